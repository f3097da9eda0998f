import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { getServices } from '@app/phone/api/services.ts';
import { Providers } from '@app/phone/features/device/providers.tsx';
import { act, configure, render } from '@testing-library/react-native';
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { ExpoRoot } from 'expo-router';
import { AppState } from 'react-native';
import { createTestDevice } from '../support/phone-ports.ts';

/** Written by start-server.mjs. */
export const FIXTURE = JSON.parse(process.env.PHONE_TEST_FIXTURE);

const ROUTES_DIRECTORY = join(process.cwd(), 'phone/app');
const appStateListeners = new Set<(state: string) => void>();

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

async function signIn(ports, storedValues) {
  const services = await getServices(ports);
  await services.session.start(FIXTURE.signedIn);
  for (const [key, value] of Object.entries(storedValues)) {
    await services.storedValues.setValue(key, value);
  }
  // A garbage collection timer would keep the jest worker alive.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity });
}

/** Renders the real routes against the real API, on a device in memory. */
export async function renderApp({
  path = '/',
  isSignedIn = true,
  storedValues = {},
  ports: overrides = {},
} = {}) {
  const device = createTestDevice(FIXTURE.apiUrl);
  const ports = device.createPorts({ chart: { SvgChart, SVGRenderer }, ...overrides });
  if (isSignedIn) await signIn(ports, storedValues);
  await render(
    <Providers ports={ports}>
      <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={path} />
    </Providers>,
  );
  return device;
}
