import { setScreenHidden } from '@app/phone/adapters/screen-privacy.ts';
import { Platform } from 'react-native';

let mockProtection = null;

// Only the native module is replaced, because the library's JavaScript has state of its own.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    preventScreenCapture: async () => (mockProtection = 'secure-flag'),
    allowScreenCapture: async () => (mockProtection = null),
    enableAppSwitcherProtection: async () => (mockProtection = 'blur'),
    disableAppSwitcherProtection: async () => (mockProtection = null),
  }),
}));

const EXPECTED_PROTECTION = Platform.select({ android: 'secure-flag', ios: 'blur' });

beforeEach(async () => {
  await setScreenHidden(false);
  await setScreenHidden(true);
});

test('hiding the screen applies the platform’s protection', () => {
  expect(mockProtection).toBe(EXPECTED_PROTECTION);
});

test('showing the screen removes the protection', async () => {
  await setScreenHidden(false);
  expect(mockProtection).toBeNull();
});

test('a recreated window is protected again', async () => {
  mockProtection = null;
  await setScreenHidden(true);
  expect(mockProtection).toBe(EXPECTED_PROTECTION);
});
