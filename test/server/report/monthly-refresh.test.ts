import { notificationsApi } from '@app/core/api/notifications.ts';
import { reportApi } from '@app/core/api/report.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { withdrawConsent } from '@app/server/features/consents/service.ts';
import { unlockIdentity } from '@app/server/features/profile/service.ts';
import { queueDueRefreshes } from '@app/server/features/report/refresh-queue.ts';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { getScoreSummary, getSnapshot, setUpBureauEnvironment } from './support.ts';

const environment = setUpBureauEnvironment({ settings: { REFRESHES_PER_MINUTE: '1' } });

beforeEach(async () => {
  await environment.context.db.deleteFrom('users').execute();
  await environment.drainJobs();
});

const countOrders = ({ profile }) => environment.bureau.countOrders(profile.pan);

async function registerMonitored() {
  const borrower = await registerBorrower(environment);
  await checkScore(environment, borrower);
  return borrower;
}

async function runDueWorkOn(day) {
  environment.clock.setTime(new Date(`${day}T00:05:00+05:30`));
  await environment.runDueWork();
}

async function countNotifications(borrower, name) {
  const { notifications } = await borrower.call(notificationsApi.listNotifications);
  return notifications.filter(({ template }) => template === `report:notifications.${name}`).length;
}

function updateUser({ userId }, changes) {
  return environment.context.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .execute();
}

test('the report is pulled on the next refresh date and not before', async () => {
  const borrower = await registerMonitored();
  await runDueWorkOn('2027-02-11');
  expect(await getSnapshot(borrower)).toMatchObject({ pulledOn: '2027-01-12' });
  await runDueWorkOn('2027-02-12');
  expect(await getSnapshot(borrower)).toMatchObject({ pulledOn: '2027-02-12', isBaseline: false });
});

test('a repeated sweep makes one order and one notification', async () => {
  const borrower = await registerMonitored();
  for (const day of ['2027-02-12', '2027-02-12', '2027-02-13']) await runDueWorkOn(day);
  expect(countOrders(borrower)).toBe(2);
  expect(await countNotifications(borrower, 'refreshed')).toBe(1);
});

test('after months of downtime one pull catches up, and the next is on the 28th at the latest', async () => {
  const borrower = await registerMonitored();
  await runDueWorkOn('2027-03-31');
  expect(await getSnapshot(borrower)).toMatchObject({
    pulledOn: '2027-03-31',
    nextRefreshOn: '2027-04-28',
  });
  expect(countOrders(borrower)).toBe(2);
});

test('a backlog is queued one window at a time, at REFRESHES_PER_MINUTE', async () => {
  const borrowers = await Promise.all(Array.from({ length: 7 }, registerMonitored));
  environment.clock.advanceMonths(1);
  await queueDueRefreshes(environment.context);
  await queueDueRefreshes(environment.context);
  const { rows } = await sql`
    select extract(epoch from run_at - min(run_at) over ()) as delay from graphile_worker.jobs
    where task_identifier = 'refresh-report' order by run_at
  `.execute(environment.context.db);
  expect(rows.map(({ delay }) => delay)).toEqual([0, 60, 120, 180, 240]);

  await environment.drainJobs();
  await environment.runDueWork();
  expect(borrowers.map(countOrders)).toEqual(Array(7).fill(2));
});

describe.each([
  [
    'withdrew consent',
    ({ userId }) => withdrawConsent(environment.context, userId, { purpose: 'bureau' }),
  ],
  ['asked for deletion', (borrower) => updateUser(borrower, { purgeOn: '2027-12-01' })],
  ['lost the mobile number', (borrower) => updateUser(borrower, { mobile: null })],
  ['is no longer verified', ({ userId }) => unlockIdentity(environment.context, userId)],
])('a borrower who %s', (_description, stopPulls) => {
  test('is not queued', async () => {
    await stopPulls(await registerMonitored());
    environment.clock.advanceMonths(1);
    await queueDueRefreshes(environment.context);
    const { rows } =
      await sql`select id from graphile_worker.jobs where task_identifier = 'refresh-report'`.execute(
        environment.context.db,
      );
    expect(rows).toEqual([]);
  });

  test('is skipped by a job that was already queued', async () => {
    const borrower = await registerMonitored();
    environment.clock.advanceMonths(1);
    await queueDueRefreshes(environment.context);
    await stopPulls(borrower);
    await environment.drainJobs();
    expect(countOrders(borrower)).toBe(1);
  });
});

test('a lapsed consent stops the refresh', async () => {
  const borrower = await registerMonitored();
  await runDueWorkOn('2027-08-12');
  expect(countOrders(borrower)).toBe(1);
});

test('a challenge waits for the borrower, who is told once and is sent no code meanwhile', async () => {
  const borrower = await registerMonitored();
  environment.bureau.behaviour.challengesOnRefresh = true;
  const messageCount = environment.inbox.messages.length;
  await runDueWorkOn('2027-02-12');
  await runDueWorkOn('2027-02-13');
  expect(environment.inbox.messages).toHaveLength(messageCount);
  expect(await countNotifications(borrower, 'challengeWaiting')).toBe(1);
  expect(await getScoreSummary(environment, borrower)).toMatchObject({
    requiredAction: 'answer-challenge',
  });

  expect(await checkScore(environment, borrower)).toMatchObject({ pulledOn: '2027-02-13' });
  expect(countOrders(borrower)).toBe(2);
});

test('a refresh whose retries all fail is tried again the next day', async () => {
  const borrower = await registerMonitored();
  environment.bureau.behaviour.mode = 'down';
  for (let attempt = 1; attempt <= 4; attempt += 1) await runDueWorkOn('2027-02-12');
  expect(environment.logLines.join()).toContain('job failed permanently');
  environment.bureau.reset();
  await runDueWorkOn('2027-02-13');
  expect(await getSnapshot(borrower)).toMatchObject({ pulledOn: '2027-02-13' });
});

test('what changed lists a planted enquiry and the score', async () => {
  const borrower = await registerBorrower(environment);
  const { pan } = borrower.profile;
  environment.bureau.setReport(pan, { score: 706, accounts: [] });
  await checkScore(environment, borrower);
  expect(await borrower.call(reportApi.getReportChanges)).toEqual({ comparison: null });

  environment.bureau.setReport(pan, { score: 718, accounts: [] });
  const enquiry = environment.bureau.plantEnquiry(pan);
  await runDueWorkOn('2027-02-12');
  expect(await borrower.call(reportApi.getReportChanges)).toMatchObject({
    comparison: {
      previousScore: 706,
      score: 718,
      changes: [{ kind: 'enquiry', isAdded: true, enquiry }],
    },
  });
  expect(await getScoreSummary(environment, borrower)).toMatchObject({
    latest: { scoreChange: 12 },
  });
});
