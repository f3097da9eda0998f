import { inspect } from 'node:util';
import { profileApi } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { applyForOffer } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower, signIn, verifyEmail } from '@app/dev/borrowers/steps/sign-in.ts';
import { sql } from 'kysely';
import request from 'supertest';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { findCopies, readAllColumns } from '../../support/data-search.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { setUpAdmin } from '../../support/staff.ts';

const PAN = 'QZXPW4821K';
const DOCUMENT_TEXT = 'Planted salary slip text';
const CODE = vi.hoisted(() => '739184');

// Every six-digit code becomes CODE, because a random one could equal an amount in an offer.
vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  const randomInt = (...bounds) =>
    bounds.at(-1) === 1_000_000 ? Number(CODE) : crypto.randomInt(...bounds);
  return { ...crypto, randomInt };
});

const environment = setUpEnvironment({ settings: { LOG_LEVEL: 'debug' } });
const admin = setUpAdmin(environment);
const secretsByName = {
  PAN: [PAN],
  'one-time code': [CODE],
  'document text': [DOCUMENT_TEXT],
  token: [],
};
const consoleLines = [];

const expectRefusal = (reply, code) => expect(reply).rejects.toMatchObject({ code });

async function sendInvalidRequests(borrower) {
  const client = request.agent(environment.apiUrl).set(borrower.headers).type('json');
  await client.put('/v1/profile').send({ pan: PAN, monthlyIncome: PAN }).expect(400);
  await client.put('/v1/profile').send(`{"pan": ${PAN}}`).expect(400);
  await client.post('/v1/sign-in').send(`{"code": "${CODE}"`).expect(400);
  await client.get(`/v1/offers/${PAN}?token=${borrower.accessToken}`).expect(400);
  await client.get(`/v1/unknown/${borrower.refreshToken}`).expect(404);
  await client
    .post('/v1/sign-in/refresh')
    .send({ refreshToken: `${borrower.refreshToken}x` })
    .expect(401);
  await expect(uploadDocument(borrower, 'pan', Buffer.from(DOCUMENT_TEXT))).rejects.toThrow();
  await expect(
    uploadDocument(borrower, 'pan', Buffer.from(`%PDF-1.7 ${DOCUMENT_TEXT}`)),
  ).rejects.toThrow();
  await admin.call(staffBorrowersApi.findBorrower, { body: { searchTerm: PAN } });

  const { requestId } = await borrower.call(signInApi.requestEmailCode, {
    body: { email: 'unverified@borrower.example' },
  });
  await expectRefusal(
    borrower.call(signInApi.verifyEmail, { body: { requestId, code: '000000' } }),
    'code-incorrect',
  );
}

async function failOutsideSystems({ borrower, recordIds }) {
  const { inbox, bureau, lenders, clock, context } = environment;
  // Gateways quote the request in their errors.
  vi.spyOn(context.ports.smsSender, 'send').mockImplementationOnce((sms) =>
    Promise.reject(new Error(`Refused ${JSON.stringify(sms)}`)),
  );
  await expectRefusal(signIn(environment), 'code-not-sent');
  inbox.mailMode = 'down';
  await expectRefusal(verifyEmail(environment, borrower, 'down@borrower.example'), 'code-not-sent');

  await lenders.getLender('teal-river').approveApplication(recordIds.applicationId);
  lenders.getLender('marigold').setBehaviour({ availability: 'down' });
  await applyForOffer(borrower, recordIds.offerId);
  await environment.drainJobs();

  clock.advanceDays(25);
  bureau.behaviour.mode = 'down';
  await expectRefusal(checkScore(environment, borrower), 'bureau-unavailable');
  bureau.behaviour.mode = 'malformed';
  await expectRefusal(checkScore(environment, borrower), 'bureau-reply-unreadable');
}

async function failStorage(borrower) {
  const { db, ports } = environment.context;
  vi.spyOn(ports.fileStore, 'put').mockImplementationOnce((_key, bytes) =>
    Promise.reject(Object.assign(new Error('Disk full'), { bytes })),
  );
  await expectRefusal(
    uploadDocument(borrower, 'pan', await createSamplePdf(DOCUMENT_TEXT)),
    'internal-error',
  );

  await sql`alter table profiles add constraint refuse_writes check (false) not valid`.execute(db);
  await expectRefusal(registerBorrower(environment, { pan: PAN }), 'internal-error');
  await expectRefusal(
    borrower.call(profileApi.saveProfile, { body: { ...borrower.profile, monthlyIncome: 90_000 } }),
    'internal-error',
  );
}

beforeAll(async () => {
  for (const method of ['log', 'info', 'warn', 'error']) {
    vi.spyOn(console, method).mockImplementation((...values) =>
      consoleLines.push(inspect(values, { depth: null, maxStringLength: null })),
    );
  }
  const journey = await runFullJourney(environment, admin, {
    profile: { pan: PAN },
    documentText: DOCUMENT_TEXT,
  });
  const { borrower } = journey;
  const { accessToken, refreshToken } = borrower;
  await sendInvalidRequests(borrower);
  await failOutsideSystems(journey);
  await failStorage(borrower);
  const rotatedTokens = await borrower.call(signInApi.refreshTokens, { body: { refreshToken } });
  vi.restoreAllMocks();

  const [, staffToken] = admin.headers.cookie.split('=');
  const lenderSecrets = environment.lenders.all.map((lender) => lender.getSecret());
  secretsByName.token.push(
    accessToken,
    refreshToken,
    ...Object.values(rotatedTokens),
    staffToken,
    ...lenderSecrets,
  );
});

const readLogs = () =>
  [...environment.logLines, ...consoleLines].map((text) => ({ location: text, text }));

test('the journey used the planted code for SMS, mail and the bureau', () => {
  const codes = environment.inbox.messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  expect(new Set(codes)).toEqual(new Set([CODE]));
});

test('the journey logged its errors', () => {
  const messages = environment.logLines.map((line) => JSON.parse(line).msg);
  expect(messages).toEqual(
    expect.arrayContaining([
      'request failed',
      'code delivery failed',
      'job failed and will be retried',
    ]),
  );
});

describe.each(Object.entries(secretsByName))('the %s', (_name, secrets) => {
  test('is in no log line', () => {
    expect(findCopies(readLogs(), secrets)).toEqual([]);
  });

  test('is in no column', async () => {
    expect(findCopies(await readAllColumns(environment), secrets)).toEqual([]);
  });

  test('control: is found once it is logged', ({ onTestFinished }) => {
    environment.context.logger.info({ leaked: secrets[0] }, 'planted copy');
    onTestFinished(() => environment.logLines.pop());

    expect(findCopies(readLogs(), secrets)).toEqual([expect.stringContaining('planted copy')]);
  });

  test('control: is found as text, JSON, bytes, hex and base64', async ({ onTestFinished }) => {
    const { db } = environment.context;
    await sql`create table planted (plain text, document jsonb, bytes bytea, hex text, base64 text)`.execute(
      db,
    );
    onTestFinished(() => sql`drop table planted`.execute(db));
    const text = `copy ${secrets[0]} ends`;
    const bytes = Buffer.from(text);
    const values = [
      text,
      JSON.stringify({ text }),
      bytes,
      bytes.toString('hex'),
      bytes.toString('base64'),
    ];
    await sql`insert into planted values (${sql.join(values)})`.execute(db);

    expect(findCopies(await readAllColumns(environment), secrets)).toEqual([
      'planted.base64',
      'planted.bytes',
      'planted.document',
      'planted.hex',
      'planted.plain',
    ]);
  });
});
