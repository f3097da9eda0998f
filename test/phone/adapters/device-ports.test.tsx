import { createDevicePorts } from '@app/phone/adapters/device-ports.ts';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';

jest.mock('@wuba/react-native-echarts/svgChart', () => ({}));
jest.mock('expo-local-authentication');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-device', () => ({ modelName: 'Redmi 12' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: null }, { languageCode: 'hi' }],
}));

const { SecurityLevel } = LocalAuthentication;
const API_URL = 'https://api.saaf-credit.example';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
});

test('the ports describe the device and the API', () => {
  expect(createDevicePorts()).toMatchObject({
    apiUrl: API_URL,
    deviceName: 'Redmi 12',
    deviceLanguages: ['hi'],
  });
});

test('a missing API address is named', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(createDevicePorts).toThrow('EXPO_PUBLIC_API_URL');
});

test.each([
  ['no screen lock', SecurityLevel.NONE, false],
  ['only a passcode', SecurityLevel.SECRET, true],
  ['a fingerprint', SecurityLevel.BIOMETRIC_STRONG, true],
])('enrolment on a phone with %s', async (_name, level, expected) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await createDevicePorts().biometrics.isEnrolled()).toBe(expected);
});

test('the biometric prompt falls back to the passcode', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  expect(
    await createDevicePorts().biometrics.authenticate({ message: 'Unlock', cancelLabel: 'Cancel' }),
  ).toBe(true);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
    disableDeviceFallback: false,
  });
});

test('the network port reports the current state, then each change', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  createDevicePorts().subscribeToNetwork(listener);
  await Promise.resolve();
  const [reportChange] = Network.addNetworkStateListener.mock.lastCall;
  reportChange({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
