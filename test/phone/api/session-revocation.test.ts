import { signInApi } from '@app/core/api/sign-in.ts';
import { ServerUnreachableError } from '@app/phone/api/errors.ts';
import { revokeSignedOutSession } from '@app/phone/api/session-revocation.ts';
import { expect, test, vi } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { startSignedInServices } from '../../support/phone-services.ts';

const environment = setUpEnvironment();

async function startSignedOut() {
  const app = await startSignedInServices(environment);
  await app.session.signOut();
  return app;
}

test('a sign-out during an outage ends the server’s session after it', async () => {
  const { borrower, gateway, ports } = await startSignedOut();
  gateway.mode = 'down';
  await expect(revokeSignedOutSession(ports)).rejects.toThrow(ServerUnreachableError);
  gateway.mode = 'normal';
  await revokeSignedOutSession(ports);
  await expect(borrower.call(signInApi.getAccount)).rejects.toThrow('unauthenticated');
});

test('a revoked session leaves no token on the device', async () => {
  const { device, ports } = await startSignedOut();
  await revokeSignedOutSession(ports);
  expect(device.state.secureItems.size).toBe(0);
});

test('the token of a session that has already ended is deleted', async () => {
  const { borrower, device, ports } = await startSignedOut();
  await borrower.call(signInApi.signOut);
  await revokeSignedOutSession(ports);
  expect(device.state.secureItems.size).toBe(0);
});

test('an unrevoked token does not restore the session on a restart', async () => {
  const { restart } = await startSignedOut();
  expect((await restart()).session.getTokens()).toBeNull();
});

test('a failure to queue the revocation still signs out', async () => {
  const { ports, session } = await startSignedInServices(environment);
  vi.spyOn(ports.secureStorage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  await expect(session.signOut()).rejects.toThrow('Storage is full');
  expect(session.getAccount()).toBeNull();
});

test('the session of an earlier install is revoked', async () => {
  const { borrower, device, ports, restart } = await startSignedInServices(environment);
  device.state.database.exec('drop table stored_values');
  await restart();
  await revokeSignedOutSession(ports);
  await expect(borrower.call(signInApi.getAccount)).rejects.toThrow('unauthenticated');
});
