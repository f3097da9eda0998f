import { privacyApi } from '@app/core/api/privacy.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { deleteExpiredDocuments } from '@app/server/features/documents/retention.ts';
import { deleteUnusedFiles } from '@app/server/features/documents/service.ts';
import { exportData } from '@app/server/features/privacy/export.ts';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { findCopies } from '../../support/data-search.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import {
  downloadExport,
  listPrivacyNotifications,
  listUuids,
  readBorrowerTables,
} from '../../support/privacy.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

afterEach(() => vi.restoreAllMocks());

/** `file_contents` is exported as files. `rate_limits` holds counters that last a day at most. */
const TABLES_WITHOUT_BORROWER_ROWS = [
  'file_contents',
  'kysely_migration',
  'kysely_migration_lock',
  'lender_quote_stats',
  'lenders',
  'rate_limits',
  'staff_members',
  'staff_sessions',
  'worker_heartbeats',
];

const KFS_ITEM_NUMERAL = /\([iv]+\)/g;

describe('the export of a borrower who used every feature', () => {
  let borrower;
  let otherBorrower;
  let archive;

  beforeAll(async () => {
    ({ borrower } = await runFullJourney(environment, admin, { documentText: 'Exported scan' }));
    ({ borrower: otherBorrower } = await runFullJourney(environment, admin));
    archive = await downloadExport(borrower);
  });

  test('covers every table of the database that can hold borrower rows', async () => {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      environment.context.db,
    );
    const omittedTables = rows
      .map(({ tablename }) => tablename)
      .filter((table) => !(table in archive.tables));
    expect(omittedTables.sort()).toEqual(TABLES_WITHOUT_BORROWER_ROWS);
  });

  test('has rows from each table but those of a pending deletion or code', () => {
    const emptyTables = Object.keys(archive.tables).filter(
      (table) => archive.tables[table].length === 0,
    );
    expect(emptyTables).toEqual(['deletion_requests', 'one_time_codes']);
  });

  test('holds encrypted values in the clear', () => {
    expect(archive.tables).toMatchObject({
      profiles: [{ pan: borrower.profile.pan }],
      bureau_customers: [{ details: { city: 'Bengaluru' } }],
      snapshots: Array(2).fill({ identity: { birthDate: borrower.profile.birthDate } }),
    });
  });

  test('holds no key, hash or staff identity', () => {
    expect(
      JSON.stringify(archive.tables).match(/"(key|\w+Hash|\w+Encrypted|staffId)":/g),
    ).toBeNull();
  });

  test('holds each uploaded file', () => {
    const uploads = Object.entries(archive.files).filter(([name]) => name.startsWith('documents/'));
    expect(uploads.map(([, bytes]) => strFromU8(bytes, true))).toEqual(
      Array(5).fill(expect.stringContaining('Exported scan')),
    );
  });

  test("holds each application's Key Facts Statement and agreement", () => {
    const expectedNames = archive.tables.applications.flatMap(({ reference }) => [
      `applications/${reference}/key-facts.pdf`,
      `applications/${reference}/agreement.html`,
    ]);
    expect(Object.keys(archive.files)).toEqual(expect.arrayContaining(expectedNames));
  });

  test("holds nothing of another borrower's", async () => {
    const otherIds = listUuids(await readBorrowerTables(environment, otherBorrower.userId));
    const targets = Object.entries(archive.files).map(([name, bytes]) => ({
      location: name,
      text: name + strFromU8(bytes, true),
    }));
    expect(
      findCopies(targets, [...otherIds, otherBorrower.mobile, otherBorrower.profile.pan]),
    ).toEqual([]);
  });

  test.each([
    ['en', '<dt>Date of birth</dt><dd>15 Apr 1992</dd>', 'A copy of your data was requested'],
    ['hi', '<dt>जन्म तिथि</dt><dd>15 अप्रैल 1992</dd>', 'आपके डेटा की कॉपी माँगी गई'],
  ])('has a page with labels, dates and notifications in %s', async (language, field, title) => {
    await environment.resetRateLimits();
    const { html } = await downloadExport(borrower, language);
    expect(html).toContain(field);
    expect(html).toContain(title);
  });

  test.each([
    ['a consent', '<h2>Getting your credit report</h2>'],
    ['an action of staff', '<dt>Viewed a dispute’s proof</dt>'],
    ["an application's status", '<dt>Status</dt><dd>Under review</dd>'],
    ['a payment history', '<dd>Dec 2023 – Nov 2026: On time</dd>'],
    ['a step of the plan', '<h3>Pay ₹30,000 off your card ending 4417</h3>'],
  ])('has a page that describes %s in words', (_name, expectedMarkup) => {
    expect(archive.html).toContain(expectedMarkup);
  });

  test('has a page with no empty label or value, and no unfilled placeholder', () => {
    expect(archive.html.match(/<(dt|dd|h2|h3|p|small|summary)><\/|\{\{|undefined|NaN/g)).toBeNull();
  });

  test('has a Hindi page with no lower-case English but typed text and file names', async () => {
    await environment.resetRateLimits();
    const { html } = await downloadExport(borrower, 'hi');
    const textWithoutTypedValues = html
      .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
      .replace(KFS_ITEM_NUMERAL, '')
      .replace(/\S+@\S+|Please look into this|Sample phone|Sample repo rate/g, '');

    expect(textWithoutTypedValues.match(/\b[a-z][\w.-]+/g)).toEqual([
      'documents',
      'applications',
      'my-data.json',
    ]);
  });
});

test('an account without a profile can be exported', async () => {
  const session = await signIn(environment);
  expect((await downloadExport(session)).tables).toMatchObject({
    users: [{ mobile: session.mobile }],
    profiles: [],
  });
});

test.each([500, 501, 1100])(
  'all %i rows of a table are exported once, in order',
  async (rowCount) => {
    const session = await signIn(environment);
    const names = Array.from({ length: rowCount }, (_value, index) => `Lender ${index}`);
    const rows = names.map((recipientName) => ({
      userId: session.userId,
      recipientKind: 'lender',
      recipientName,
      fields: ['name'],
      recordedAt: environment.clock.now().toISOString(),
    }));
    await environment.context.db.insertInto('disclosures').values(rows).execute();

    const { tables } = await downloadExport(session);
    expect(tables.disclosures.map(({ recipientName }) => recipientName)).toEqual(names);
  },
);

test('a row is read only when the client has reached it', async () => {
  const borrower = await registerBorrower(environment);

  const { bytes } = await exportData(environment.context, borrower.userId, 'en');
  const chunks = [];
  for await (const chunk of bytes) {
    chunks.push(chunk);
    if (strFromU8(chunk).startsWith('<!doctype html>')) await uploadDocuments(borrower, ['pan']);
  }

  const html = strFromU8(unzipSync(Buffer.concat(chunks))['my-data.html']);
  expect(html).toContain('<h2>PAN card</h2>');
});

test('a file is read only when the client has reached it', async () => {
  const borrower = await registerBorrower(environment);
  await uploadDocuments(borrower, ['pan', 'address', 'professional']);
  const readStoredFile = vi.spyOn(environment.context.ports.fileStore, 'get');

  const { bytes } = await exportData(environment.context, borrower.userId, 'en');
  const readCounts = [];
  for await (const chunk of bytes) {
    if (strFromU8(chunk, true).startsWith('%PDF'))
      readCounts.push(readStoredFile.mock.calls.length);
  }
  expect(readCounts).toEqual([1, 2, 3]);
});

test('a file that is deleted during the download is left out of a complete archive', async () => {
  const borrower = await registerBorrower(environment);
  await uploadDocuments(borrower, ['pan', 'address']);

  const { bytes } = await exportData(environment.context, borrower.userId, 'en');
  const chunks = [];
  for await (const chunk of bytes) {
    chunks.push(chunk);
    if (strFromU8(chunk, true).startsWith('%PDF')) {
      await uploadDocuments(borrower, ['pan', 'address']);
      await deleteExpiredDocuments(environment.context);
      await deleteUnusedFiles(environment.context);
    }
  }

  expect(Object.keys(unzipSync(Buffer.concat(chunks)))).toEqual([
    'my-data.html',
    'my-data.json',
    expect.stringMatching(/^documents\//),
  ]);
});

describe('when the file store fails during an export', () => {
  async function startFailingExport() {
    const borrower = await registerBorrower(environment);
    await uploadDocuments(borrower, ['pan']);
    vi.spyOn(environment.context.ports.fileStore, 'get').mockRejectedValue(
      new Error('Store is down'),
    );
    vi.spyOn(console, 'error').mockReturnValue();
    return borrower.call(privacyApi.exportData, { body: { language: 'en' } });
  }

  test('the download fails instead of ending as a truncated archive', async () => {
    await expect(startFailingExport()).rejects.toThrow(TypeError);
  });

  test('the cause is logged', async () => {
    environment.logLines.length = 0;
    await Promise.allSettled([startFailingExport()]);
    expect(environment.logLines).toContainEqual(expect.stringContaining('Store is down'));
  });
});

test('an export notifies the borrower', async () => {
  const session = await signIn(environment);
  await downloadExport(session);
  expect(await listPrivacyNotifications(session)).toEqual(['dataExported']);
});

test('a fourth export within an hour is refused', async () => {
  const session = await signIn(environment);
  for (let count = 0; count < 3; count++) await downloadExport(session);
  await expect(downloadExport(session)).rejects.toMatchObject({ code: 'export-limit' });
});
