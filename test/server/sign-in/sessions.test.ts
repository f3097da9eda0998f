import { signInApi } from '@app/core/api/sign-in.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { createDecoder } from 'fast-jwt';
import { beforeEach, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
let session;
beforeEach(async () => {
  session = await signIn(environment);
});

const refreshTokens = ({ refreshToken }) =>
  createApiClient(environment.apiUrl).call(signInApi.refreshTokens, { body: { refreshToken } });
const getAccount = ({ accessToken }) =>
  createApiClient(environment.apiUrl, { authorization: `Bearer ${accessToken}` }).call(
    signInApi.getAccount,
  );

test('an access token lasts 15 minutes', () => {
  const { exp, iat } = createDecoder()(session.accessToken);
  expect(exp - iat).toBe(900);
});

test('moving the business clock does not expire a token', async () => {
  environment.clock.advanceMonths(1);
  expect((await getAccount(session)).id).toBe(session.userId);
});

test('a refresh token rotates on use', async () => {
  expect((await refreshTokens(session)).refreshToken).not.toBe(session.refreshToken);
});

test('the retry of a lost refresh reply gets working tokens', async () => {
  await refreshTokens(session);
  expect((await getAccount(await refreshTokens(session))).id).toBe(session.userId);
});

test.each([
  ['access token', getAccount],
  ['refresh token', refreshTokens],
])(
  'reusing a refresh token after the next %s was used signs the device out',
  async (_kind, useTokens) => {
    const rotated = await refreshTokens(session);
    await useTokens(rotated);
    await expect(refreshTokens(session)).rejects.toThrow('unauthenticated');
    await expect(getAccount(rotated)).rejects.toThrow('unauthenticated');
  },
);

test('a forged refresh token does not sign the device out', async () => {
  await expect(
    refreshTokens({ refreshToken: session.refreshToken.replace('.1.', '.7.') }),
  ).rejects.toThrow('unauthenticated');
  expect((await getAccount(session)).id).toBe(session.userId);
});

test('sign-out voids both tokens at once', async () => {
  await session.call(signInApi.signOut);
  await expect(getAccount(session)).rejects.toThrow('unauthenticated');
  await expect(refreshTokens(session)).rejects.toThrow('unauthenticated');
});

test('one device can sign another out', async () => {
  await environment.resetRateLimits();
  const otherSession = await signIn(environment, session.mobile);
  const { devices } = await session.call(signInApi.listDevices);
  const otherDevice = devices.find((device) => !device.isCurrent);
  await session.call(signInApi.signOutDevice, { params: { deviceId: otherDevice.id } });
  await expect(getAccount(otherSession)).rejects.toThrow('unauthenticated');
});
