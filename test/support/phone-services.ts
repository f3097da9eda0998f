import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { createBrowserGateway } from '@app/dev/stand-ins/browser-gateway.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { getServices } from '@app/phone/api/services.ts';
import type { Ports } from '@app/phone/ports.ts';
import { onlineManager } from '@tanstack/react-query';
import { onTestFinished } from 'vitest';
import type { TestEnvironment } from './environment.ts';
import { createTestDevice } from './phone-ports.ts';

/** The app without its screens, signed in as a new borrower, behind a gateway that can fail. */
export async function startSignedInServices(
  environment: TestEnvironment,
  overrides?: Partial<Ports>,
) {
  const gateway = createBrowserGateway(environment.apiUrl);
  const listener = await serveOnLoopback(gateway.app.fetch);
  onTestFinished(() => listener.stop());
  onlineManager.setOnline(true);

  const borrower = await registerBorrower(environment);
  const device = createTestDevice(listener.url);
  const ports = device.createPorts(overrides);
  const services = await getServices(ports);
  await services.session.start({ ...borrower, account: { ...borrower.account, hasProfile: true } });
  return {
    ...services,
    borrower,
    device,
    gateway,
    ports,
    restart: (newOverrides?: Partial<Ports>) => getServices(device.createPorts(newOverrides)),
  };
}
