import { profileApi } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { ServerUnreachableError } from '@app/phone/api/errors.ts';
import { start } from '@app/server/start.ts';
import { expect, onTestFinished, test } from 'vitest';
import { startSignedInServices } from '../../support/phone-services.ts';
import { POLL_OPTIONS, restoreDatabase, setUpProxiedEnvironment } from './proxied-environment.ts';

const environment = setUpProxiedEnvironment();
const UNAVAILABLE = { code: 'service-unavailable' };

async function startSecondServer() {
  const { settings, ports } = environment.context;
  const server = await start({ ...settings, PORT: 0 }, ports);
  onTestFinished(() => server.stop());
  return server;
}

test('a request during an outage is answered with service-unavailable', async () => {
  const borrower = await registerBorrower(environment);
  environment.databaseProxy.setMode('down');
  await expect(borrower.call(profileApi.getProfile)).rejects.toMatchObject(UNAVAILABLE);
});

test('a refresh token that was refused during an outage works after it', async () => {
  const { call, refreshToken } = await registerBorrower(environment);
  const refreshTokens = () => call(signInApi.refreshTokens, { body: { refreshToken } });
  environment.databaseProxy.setMode('down');
  await expect(refreshTokens()).rejects.toMatchObject(UNAVAILABLE);
  await restoreDatabase(environment);
  await expect(refreshTokens()).resolves.toHaveProperty('accessToken');
});

test('the app treats an outage as being offline and keeps its session', async () => {
  const { api, session } = await startSignedInServices(environment);
  environment.databaseProxy.setMode('down');
  await expect(api.call(profileApi.getProfile)).rejects.toThrow(ServerUnreachableError);
  expect(session.getAccount()).not.toBeNull();
});

test.each(['down', 'hanging'])(
  'a server whose database is %s is live but not ready',
  async (mode) => {
    environment.databaseProxy.setMode(mode);
    expect((await fetch(`${environment.apiUrl}/health/live`)).status).toBe(200);
    expect((await fetch(`${environment.apiUrl}/health/ready`)).status).toBe(503);
  },
);

test('metrics are served during an outage', async () => {
  const { metricsUrl } = await startSecondServer();
  environment.databaseProxy.setMode('down');
  const response = await fetch(`${metricsUrl}/metrics`);
  expect(await response.text()).toMatch(/^job_queue_lag_seconds nan$/im);
});

test('a server that starts during an outage waits for the database', async () => {
  environment.databaseProxy.setMode('down');
  const starting = startSecondServer();
  await expect
    .poll(() => environment.logLines.join(), POLL_OPTIONS)
    .toContain('database not ready');
  environment.databaseProxy.setMode('normal');
  expect((await fetch(`${(await starting).url}/health/ready`)).status).toBe(200);
});
