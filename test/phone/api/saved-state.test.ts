import { ApiError } from '@app/core/api/errors.ts';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { startSignedInServices } from '../../support/phone-services.ts';

const environment = setUpEnvironment();
const REPORT_QUERY = {
  queryKey: ['report'],
  queryFn: () => 'cached report',
  meta: { persist: true },
};

async function startWithCachedReport() {
  const app = await startSignedInServices(environment);
  await app.queryClient.query({ queryKey: ['documents'], queryFn: () => 'memory only' });
  await app.queryClient.query(REPORT_QUERY);
  await expect.poll(() => app.device.dumpTable('query_cache')).toContain('cached report');
  return app;
}

async function failRefetch(queryClient, code) {
  const queryFn = () => Promise.reject(new ApiError(code));
  await expect(queryClient.query({ ...REPORT_QUERY, queryFn })).rejects.toThrow(code);
}

describe('the query cache', () => {
  test('is restored without a request', async () => {
    const { gateway, restart } = await startWithCachedReport();
    expect((await restart()).queryClient.getQueryData(['report'])).toBe('cached report');
    expect(gateway.requests).toEqual([]);
  });

  test('writes only the queries that opt in', async () => {
    const { device } = await startWithCachedReport();
    expect(device.dumpTable('query_cache')).not.toContain('memory only');
  });

  test('keeps a reply whose refetch failed', async () => {
    const { device, queryClient, restart } = await startWithCachedReport();
    await failRefetch(queryClient, 'internal-error');
    await expect.poll(() => device.dumpTable('query_cache')).toContain('internal-error');
    expect((await restart()).queryClient.getQueryData(['report'])).toBe('cached report');
  });

  test('drops a record that the server no longer has', async () => {
    const { device, queryClient } = await startWithCachedReport();
    await failRefetch(queryClient, 'not-found');
    await expect.poll(() => device.dumpTable('query_cache')).not.toContain('cached report');
  });

  test('is discarded by another version of the app, which stays signed in', async () => {
    const { restart } = await startWithCachedReport();
    const { queryClient, session } = await restart({ appVersion: '1.1.0' });
    expect(queryClient.getQueryData(['report'])).toBeUndefined();
    expect(session.getAccount()).not.toBeNull();
  });

  test('is erased when the account awaits deletion', async () => {
    const { borrower, device, session } = await startWithCachedReport();
    await session.updateAccount({ ...borrower.account, restriction: 'deletion-pending' });
    expect(device.dumpTable('query_cache')).not.toContain('cached report');
  });
});

describe('the session', () => {
  test('leaves only the language when it ends', async () => {
    const { device, session, storedValues } = await startWithCachedReport();
    await storedValues.setValue('language', 'hi');
    await storedValues.setValue('scenarios', [{ amount: 100_000 }]);
    await session.end();
    expect(device.state.secureItems.size).toBe(0);
    expect(device.dumpTable('query_cache')).not.toContain('cached report');
    expect(JSON.parse(device.dumpTable('stored_values'))).toEqual([
      { key: 'language', value: '"hi"' },
    ]);
  });

  test('deletes the tokens of an earlier install on first launch', async () => {
    const { device, restart } = await startSignedInServices(environment);
    device.state.database.exec('drop table stored_values');
    expect((await restart()).session.getTokens()).toBeNull();
    expect(device.state.secureItems.has('tokens')).toBe(false);
  });

  test('finishes an interrupted sign-out on the next start', async () => {
    const { device, restart } = await startWithCachedReport();
    device.state.secureItems.clear();
    const { queryClient, session } = await restart();
    expect(session.getAccount()).toBeNull();
    expect(queryClient.getQueryData(['report'])).toBeUndefined();
  });

  test('is not revived by an account update during sign-out', async () => {
    const { borrower, session } = await startSignedInServices(environment);
    const ended = session.end();
    await Promise.resolve();
    await Promise.all([ended, session.updateAccount({ ...borrower.account, language: 'hi' })]);
    expect(session.getAccount()).toBeNull();
  });
});

describe('the language', () => {
  test.each([
    [['hi', 'en'], 'hi'],
    [['mr', 'hi', 'en'], 'hi'],
    [['ta'], 'en'],
  ])('on a device set to %j is %s', async (deviceLanguages, expected) => {
    const { restart } = await startSignedInServices(environment);
    expect((await restart({ deviceLanguages })).i18n.language).toBe(expected);
  });

  test('that the borrower chose wins over the device’s', async () => {
    const { restart, storedValues } = await startSignedInServices(environment);
    await storedValues.setValue('language', 'en');
    expect((await restart({ deviceLanguages: ['hi'] })).i18n.language).toBe('en');
  });
});
