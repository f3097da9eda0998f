import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { signInApi } from '@app/core/api/sign-in.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { generateMobile } from '@app/dev/borrowers/steps/sign-in.ts';
import { purgeDueAccounts } from '@app/server/features/privacy/purge.ts';
import { queueDueRefreshes } from '@app/server/features/report/refresh-queue.ts';
import { beforeAll, describe, expect, test } from 'vitest';
import { findCopies, readAllColumns, readAllTables } from '../../support/data-search.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { downloadExport, listUuids, readBorrowerTables } from '../../support/privacy.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

const PROFILE = {
  fullName: 'Zubeida Purgewala',
  employerName: 'Purgewala Looms',
  birthDate: '1988-11-23',
  mobile: generateMobile(),
};
const FREE_TEXT = 'Written by or about the purged borrower';

let borrower;
let otherBorrower;
let personalValues;
let recordIds;
let tablesBeforeSignUp;
let beforePurge;

/** Leaves a delivery, a mail and a refresh in the job queue, and a sign-in code unused. */
async function requestDeletionWithWorkPending() {
  const { context, clock } = environment;
  await context.db
    .updateTable('bureau_customers')
    .set({ refreshDueOn: clock.getToday() })
    .where('userId', '=', borrower.userId)
    .execute();
  await queueDueRefreshes(context);
  await downloadExport(borrower);
  await environment.resetRateLimits();
  await requestDeletion(environment, borrower);
  await borrower.call(signInApi.requestSignInCode, {
    body: { mobile: borrower.mobile, language: 'en' },
  });
}

function listPersonalValues() {
  const { keyring } = environment.context;
  const { userId, mobile, account, profile } = borrower;
  const hashes = [
    keyring.hash('pan', profile.pan),
    keyring.hash('rate-limit', mobile),
    keyring.hash('rate-limit', userId),
  ];
  return [
    ...Object.values(PROFILE),
    FREE_TEXT,
    mobile.slice(-10),
    account.email,
    profile.pan,
    ...hashes,
  ];
}

beforeAll(async () => {
  ({ borrower: otherBorrower } = await runFullJourney(environment, admin));
  await environment.runDueWork();
  tablesBeforeSignUp = await readAllTables(environment);

  ({ borrower } = await runFullJourney(environment, admin, {
    profile: PROFILE,
    freeText: FREE_TEXT,
    documentText: FREE_TEXT,
  }));
  await requestDeletionWithWorkPending();
  beforePurge = {
    columns: await readAllColumns(environment),
    jobs: (await readAllTables(environment))._private_jobs,
    ownTables: await readBorrowerTables(environment, borrower.userId),
    otherTables: await readBorrowerTables(environment, otherBorrower.userId),
  };
  personalValues = listPersonalValues();
  recordIds = listUuids(beforePurge.ownTables);

  environment.clock.advanceDays(7);
  await purgeDueAccounts(environment.context);
});

describe('after the purge', () => {
  test('no column holds a name, number, address, PAN, hash of one, or text', async () => {
    expect(findCopies(await readAllColumns(environment), personalValues)).toEqual([]);
  });

  test('only the proof and the audit log hold an id of theirs', async () => {
    expect(findCopies(await readAllColumns(environment), recordIds)).toEqual([
      'audit_log.recordId',
      'consent_events.applicationId',
      'consent_events.userId',
      'deletion_requests.userId',
      'disclosures.idempotencyKey',
      'disclosures.userId',
    ]);
  });

  test('only the proof and the audit log have more rows than before they signed up', async () => {
    const grownTables = Object.entries(await readAllTables(environment))
      .filter(([table, rows]) => rows.length > tablesBeforeSignUp[table].length)
      .map(([table]) => table)
      // It holds the names of 256 queues that all applications share.
      .filter((table) => table !== '_private_job_queues');
    expect(grownTables.sort()).toEqual([
      'audit_log',
      'consent_events',
      'deletion_requests',
      'disclosures',
    ]);
  });

  test('their waiting jobs are gone', async () => {
    const payloadKeys = beforePurge.jobs.flatMap(({ payload }) => Object.keys(payload));
    expect(new Set(payloadKeys)).toEqual(new Set(['userId', 'applicationId', 'notificationId']));
    expect((await readAllTables(environment))._private_jobs).toEqual([]);
  });

  test('the file store holds none of their files', async () => {
    const contents = await Promise.all(
      beforePurge.ownTables.files.map(({ id }) => environment.context.ports.fileStore.get(id)),
    );
    expect(contents).toEqual(Array(5).fill(null));
  });

  test('their session is refused', async () => {
    await expect(borrower.call(signInApi.getAccount)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('consent:proof finds every consent and disclosure by the typed number', async () => {
    const { DATABASE_URL, HASH_SECRET } = environment.context.settings;
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['server/commands/print-consent-proof.ts', borrower.mobile.slice(-10)],
      {
        env: {
          DATABASE_URL,
          HASH_SECRET,
          ENCRYPTION_KEYS: `1:${Buffer.alloc(32).toString('base64')}`,
        },
      },
    );

    const { consent_events, disclosures } = beforePurge.ownTables;
    expect(JSON.parse(stdout)).toMatchObject([
      {
        purgedOn: '2027-01-19',
        consentEvents: consent_events.map(({ purpose, isGranted }) => ({ purpose, isGranted })),
        disclosures: disclosures.map(({ recipientName, fields }) => ({ recipientName, fields })),
      },
    ]);
  });

  test("another borrower's rows are unchanged", async () => {
    expect(await readBorrowerTables(environment, otherBorrower.userId)).toEqual(
      beforePurge.otherTables,
    );
  });

  test("another borrower's files are still stored", async () => {
    const contents = await Promise.all(
      beforePurge.otherTables.files.map(({ id }) => environment.context.ports.fileStore.get(id)),
    );
    expect(contents).toEqual(Array(4).fill(expect.any(Buffer)));
  });
});

describe('control: the search', () => {
  test('found their data before the purge, also where no cascade reaches', () => {
    expect(findCopies(beforePurge.columns, [...personalValues, ...recordIds])).toEqual(
      expect.arrayContaining([
        'profiles.fullName',
        '_private_jobs.payload',
        'file_contents.key',
        'one_time_codes.recipient',
        'rate_limits.key',
      ]),
    );
  });

  test('finds a copy planted in the file store', async ({ onTestFinished }) => {
    const { fileStore } = environment.context.ports;
    await fileStore.put('planted', Buffer.from(`Copy of ${PROFILE.fullName}`));
    onTestFinished(() => fileStore.delete('planted'));

    expect(findCopies(await readAllColumns(environment), personalValues)).toEqual([
      'file_contents.bytes',
    ]);
  });
});
