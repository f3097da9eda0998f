import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { ensureCertificate } from '@app/dev/stand-ins/bureau/certificates.ts';
import { serveWithMutualTls } from '@app/dev/stand-ins/bureau/server.ts';
import { startBureauStandIn } from '@app/dev/stand-ins/bureau/stand-in.ts';
import { createMovableClock } from '@app/dev/stand-ins/clock.ts';
import { startInbox } from '@app/dev/stand-ins/inbox.ts';
import { createCibilClient } from '@app/server/adapters/cibil/client.ts';
import { cibilSettingsSchema } from '@app/server/adapters/cibil/settings.ts';
import { parseSettings } from '@app/server/settings.ts';
import { Hono } from 'hono';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

const CUSTOMER = {
  ...SAMPLE_BUREAU_DETAILS,
  fullName: 'Asha Kumari Verma',
  birthDate: '1992-04-15',
  pan: 'ABCPV1234F',
  pincode: '560001',
  mobile: '+919876543210',
};

let options;
let bureau;

beforeEach(async () => {
  const stateDirectory = mkdtempSync(join(tmpdir(), 'cibil-test-'));
  options = {
    stateDirectory,
    clock: createMovableClock(stateDirectory),
    inbox: await startInbox(),
  };
  bureau = await startBureauStandIn(options);
  bureau.behaviour.challengeKind = null;
});

afterEach(async () => {
  await bureau.stop();
  await options.inbox.stop();
  rmSync(options.stateDirectory, { recursive: true });
});

function openSession(overrides = {}, clientKey = randomUUID()) {
  const client = createCibilClient(
    parseSettings(cibilSettingsSchema, { ...bureau.settings, ...overrides }),
  );
  onTestFinished(() => client.close());
  return client.openSession(clientKey);
}

/** Opens a session with a loopback server that answers every request through `handler`. */
async function openSessionWithHandler(handler) {
  const listener = await serveWithMutualTls(
    new Hono().post('*', handler),
    await ensureCertificate(options.stateDirectory, 'bureau-server'),
    await ensureCertificate(options.stateDirectory, 'bureau-client'),
  );
  onTestFinished(() => listener.stop());
  return openSession({ CIBIL_BASE_URL: listener.url });
}

test('the bureau delivers a report to the holder of the client certificate', async () => {
  expect(await openSession().orderReport(CUSTOMER, 'first')).toMatchObject({
    kind: 'report',
    pans: [CUSTOMER.pan],
    identity: { name: 'ASHA KUMARI VERMA' },
  });
});

test('another client certificate is refused', async () => {
  const { certificateFile, keyFile } = await ensureCertificate(options.stateDirectory, 'other');
  const session = openSession({
    CIBIL_CLIENT_CERTIFICATE_FILE: certificateFile,
    CIBIL_CLIENT_KEY_FILE: keyFile,
  });
  await expect(session.orderReport(CUSTOMER, 'first')).rejects.toMatchObject({
    failure: 'unavailable',
  });
  expect(bureau.countOrders(CUSTOMER.pan)).toBe(0);
});

test('nothing is sent to a server whose certificate is not trusted', async () => {
  await expect(
    openSession({ CIBIL_CA_FILE: '' }).orderReport(CUSTOMER, 'first'),
  ).rejects.toMatchObject({ failure: 'unavailable' });
  expect(bureau.countOrders(CUSTOMER.pan)).toBe(0);
});

test('a key that does not match the certificate fails at start-up', async () => {
  const { keyFile } = await ensureCertificate(options.stateDirectory, 'other');
  expect(() => openSession({ CIBIL_CLIENT_KEY_FILE: keyFile })).toThrow('key values mismatch');
});

test('a base URL without TLS is refused', () => {
  expect(() =>
    openSession({ CIBIL_BASE_URL: bureau.settings.CIBIL_BASE_URL.replace('https', 'http') }),
  ).toThrow('CIBIL_BASE_URL');
});

test('the timeout defaults to 20 seconds', () => {
  expect(parseSettings(cibilSettingsSchema, bureau.settings).CIBIL_TIMEOUT_MS).toBe(20_000);
});

test('one timeout covers all calls of a session', async () => {
  Object.assign(bureau.behaviour, { mode: 'slow', delayMs: 300 });
  await expect(
    openSession({ CIBIL_TIMEOUT_MS: '500' }).orderReport(CUSTOMER, 'first'),
  ).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
});

test('a wrong API key is reported with its HTTP status', async () => {
  await expect(openSession({ CIBIL_API_KEY: 'wrong' }).findOrder()).rejects.toThrow('HTTP 401');
});

test('a one-word name can order a report', async () => {
  expect(
    await openSession().orderReport({ ...CUSTOMER, fullName: 'Lalitha' }, 'first'),
  ).toMatchObject({ identity: { name: 'LALITHA' } });
});

test('a refresh for a key that the bureau has dropped enrols the borrower again', async () => {
  expect(await openSession().orderReport(CUSTOMER, 'refresh')).toMatchObject({ kind: 'report' });
});

test('a challenge whose order the bureau has dropped counts as failed, so it can be started again', async () => {
  await expect(openSession().requestChallenge()).rejects.toMatchObject({
    failure: 'challenge-failed',
  });
});

test('a failure is judged by the body, whatever the HTTP status', async () => {
  const reply = {
    FulfillOfferResponse: { FulfillOfferError: { Failure: { FailureEnum: 'NO_HIT' } } },
  };
  const session = await openSessionWithHandler((http) => http.json(reply, 500));
  await expect(session.orderReport(CUSTOMER, 'first')).rejects.toMatchObject({
    failure: 'no-record',
  });
});

test('a reply over 16 MiB is abandoned', async () => {
  const session = await openSessionWithHandler((http) => http.text(' '.repeat(17 * 1024 * 1024)));
  await expect(session.findOrder()).rejects.toMatchObject({
    cause: { code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE' },
  });
});

test('the stand-in keeps its orders across a restart', async () => {
  const delivery = await openSession({}, 'client-key').orderReport(CUSTOMER, 'first');
  await bureau.stop();
  bureau = await startBureauStandIn(options);
  expect(await openSession({}, 'client-key').findOrder()).toEqual(delivery);
});
