import { documentsApi } from '@app/core/api/documents.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { ServerUnreachableError } from '@app/phone/api/errors.ts';
import { onlineManager } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { startSignedInServices } from '../../support/phone-services.ts';

const environment = setUpEnvironment();
const REFRESH_REQUEST = 'POST /v1/sign-in/refresh';

async function startWithRefusedToken(overrides?) {
  const app = await startSignedInServices(environment, overrides);
  await app.session.saveTokens({ accessToken: 'refused', refreshToken: app.borrower.refreshToken });
  return app;
}

function advanceSystemTime(minuteCount) {
  const nowSpy = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * 60_000);
  onTestFinished(() => nowSpy.mockRestore());
}

describe('token refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const { api, gateway } = await startWithRefusedToken();
    await Promise.all(Array.from({ length: 5 }, () => api.call(profileApi.getProfile)));
    expect(gateway.requests.filter((request) => request === REFRESH_REQUEST)).toHaveLength(1);
  });

  test('a token about to expire is refreshed before the request', async () => {
    const { api, gateway } = await startSignedInServices(environment);
    advanceSystemTime(14.5);
    await api.call(profileApi.getProfile);
    expect(gateway.requests).toEqual([REFRESH_REQUEST, 'GET /v1/profile']);
  });

  test('the session survives a failure to store the new tokens', async () => {
    const { api, ports } = await startWithRefusedToken();
    vi.spyOn(ports.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));
    await expect(api.call(profileApi.getProfile)).rejects.toThrow('Storage is full');
    await expect(api.call(profileApi.getProfile)).resolves.toHaveProperty('profile');
  });

  test('an outage during a refresh keeps the session', async () => {
    const { api, gateway, session } = await startSignedInServices(environment);
    advanceSystemTime(20);
    gateway.mode = 'down';
    await expect(api.call(profileApi.getProfile)).rejects.toThrow(ServerUnreachableError);
    expect(gateway.requests).toEqual([REFRESH_REQUEST]);
    expect(session.getAccount()).not.toBeNull();
  });

  test('a refused refresh ends the session', async () => {
    const { api, borrower, session } = await startSignedInServices(environment);
    await borrower.call(signInApi.signOut);
    await expect(api.call(profileApi.getProfile)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(session.getAccount()).toBeNull();
  });
});

describe('replies', () => {
  test('a refusal carries its code and field problems', async () => {
    const { api } = await startSignedInServices(environment);
    await expect(
      api.call(signInApi.requestEmailCode, { body: { email: 'asha' } }),
    ).rejects.toMatchObject({
      code: 'invalid-request',
      fields: { email: 'email-format' },
    });
  });

  test('a proxy’s error page marks the app offline', async () => {
    const { api, gateway } = await startSignedInServices(environment);
    gateway.mode = 'down';
    await expect(api.call(profileApi.getProfile)).rejects.toThrow(ServerUnreachableError);
    expect(onlineManager.isOnline()).toBe(false);
  });

  test('a reply that arrives after sign-out is discarded', async () => {
    const { api, gateway, session } = await startSignedInServices(environment);
    vi.spyOn(gateway.requests, 'push').mockImplementation(() => session.end());
    await expect(api.call(profileApi.getProfile)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('a deletion requested elsewhere restricts the session', async () => {
    const { api, borrower, session } = await startSignedInServices(environment);
    await environment.context.db
      .updateTable('users')
      .set({ purgeOn: '2027-01-19' })
      .where('id', '=', borrower.userId)
      .execute();
    await expect(api.call(profileApi.getProfile)).rejects.toMatchObject({
      code: 'deletion-pending',
    });
    expect(session.getAccount()).toMatchObject({
      restriction: 'deletion-pending',
      purgeOn: '2027-01-19',
    });
  });
});

describe('uploads', () => {
  const input = { params: { kind: 'pan' }, file: { uri: 'file:///scan.pdf' } };

  async function uploadFile(_file, { url, method, headers }) {
    const response = await fetch(url, { method, headers, body: await createSamplePdf('PAN card') });
    return { status: response.status, body: await response.text() };
  }

  test('an upload is sent again after a refresh', async () => {
    const { api } = await startWithRefusedToken({ uploadFile });
    await expect(api.upload(documentsApi.uploadDocument, input)).resolves.toMatchObject({
      kind: 'pan',
      status: 'uploaded',
    });
  });

  test('a refused upload carries the server’s code', async () => {
    const body = JSON.stringify({ error: { code: 'body-too-large', params: {} } });
    const { api } = await startSignedInServices(environment, {
      uploadFile: async () => ({ status: 413, body }),
    });
    await expect(api.upload(documentsApi.uploadDocument, input)).rejects.toMatchObject({
      code: 'body-too-large',
    });
  });

  test('a dropped connection is an unreachable server', async () => {
    const { api } = await startSignedInServices(environment, {
      uploadFile: () => Promise.reject(new Error('Connection reset')),
    });
    await expect(api.upload(documentsApi.uploadDocument, input)).rejects.toThrow(
      ServerUnreachableError,
    );
  });
});
