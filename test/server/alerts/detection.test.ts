import { alertsApi } from '@app/core/api/alerts.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { reportApi } from '@app/core/api/report.ts';
import { applyForLoan } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { generatePan } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildCard, buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import {
  deleteMonitoringData,
  monitorSnapshot,
  selectAlertSummary,
} from '@app/server/features/alerts/service.ts';
import { unlockIdentity } from '@app/server/features/profile/service.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

const [JANUARY, FEBRUARY, MARCH, APRIL] = ['2027-01-12', '2027-02-12', '2027-03-12', '2027-04-12'];
const CLOSED_WITH_BALANCE = buildLoan(JANUARY, {
  status: 'closed',
  closedOn: '2026-10-05',
  balance: 4200,
});
const MONITORING_TABLES = ['alerts', 'known_report_items', 'own_report_items', 'disputes'] as const;

function readMonitoringRows(userId: string) {
  const { db } = environment.context;
  return Promise.all(
    MONITORING_TABLES.map((table) =>
      db.selectFrom(table).selectAll().where('userId', '=', userId).execute(),
    ),
  );
}

test('the baseline raises no alert for its items, and invites a look through them', async () => {
  const borrower = await startMonitoring(environment, { enquiries: [buildEnquiry('2027-01-02')] });

  expect(await borrower.listAlerts()).toEqual([]);
  expect(await borrower.listNotificationNames('alerts')).toEqual(['baseline']);
});

test('an error alerts on the baseline, and not again while it lasts', async () => {
  const file = { accounts: [CLOSED_WITH_BALANCE] };
  const borrower = await startMonitoring(environment, file);
  await borrower.pullNextMonth(file);

  expect(await borrower.listAlerts()).toMatchObject([
    { kind: 'report-error', cause: 'closed-with-balance', status: 'open', item: { balance: 4200 } },
  ]);
  expect(await borrower.listNotificationNames('alerts')).toEqual(['baseline', 'raised']);
});

test('an error that leaves the report no longer needs an answer', async () => {
  const borrower = await startMonitoring(environment, { accounts: [CLOSED_WITH_BALANCE] });
  await borrower.pullNextMonth({ accounts: [{ ...CLOSED_WITH_BALANCE, balance: 0 }] });

  expect(await borrower.call(alertsApi.listAlerts)).toMatchObject({
    openCount: 0,
    alerts: [{ isCleared: true }],
  });
});

test('an unanswered error that returns reopens its own alert', async () => {
  const borrower = await startMonitoring(environment, { accounts: [CLOSED_WITH_BALANCE] });
  const { id } = await borrower.getOnlyAlert();
  await borrower.pullNextMonth({ accounts: [] });
  await borrower.pullNextMonth({ accounts: [CLOSED_WITH_BALANCE] });

  expect(await borrower.call(alertsApi.listAlerts)).toMatchObject({
    openCount: 1,
    alerts: [{ id, isCleared: false }],
  });
});

test('an account opened for someone with no history alerts', async () => {
  const borrower = await startMonitoring(environment, { score: null, accounts: [] });
  await borrower.pullNextMonth({ accounts: [buildLoan(FEBRUARY, { openedOn: '2027-01-20' })] });

  expect(await borrower.listAlerts()).toMatchObject([{ kind: 'new-account', applicationId: null }]);
});

test('a second run of late payments is a second alert', async () => {
  const statusByMonth = { '2027-01': 12, '2027-03': 5 };
  const borrower = await startMonitoring(environment, { accounts: [buildCard(JANUARY)] });
  for (const today of [FEBRUARY, MARCH, APRIL]) {
    await borrower.pullNextMonth({ accounts: [buildCard(today, { statusByMonth })] });
  }

  expect(await borrower.listAlerts()).toMatchObject([
    { cause: 'newly-late', item: { lateMonths: ['2027-03'] } },
    { cause: 'newly-late', item: { lateMonths: ['2027-01'] } },
  ]);
});

test("an enquiry that follows the borrower's own application alerts, and names the application", async () => {
  const borrower = await startMonitoring(environment, { score: 790 });
  await uploadDocuments(borrower);
  const application = await applyForLoan(borrower, { lenderId: 'teal-river' });
  await environment.drainJobs();
  const { bureauNames } = await environment.context.db
    .selectFrom('lenders')
    .select('bureauNames')
    .where('id', '=', 'teal-river')
    .executeTakeFirstOrThrow();

  await borrower.pullNextMonth({
    enquiries: [
      buildEnquiry('2027-01-13', { lender: bureauNames[0] }),
      buildEnquiry('2027-01-13', { lender: 'JUGNU SAMPLE LOANS' }),
    ],
  });

  expect(await borrower.listAlerts()).toMatchObject([
    { status: 'open', applicationId: application.id },
    { status: 'open', applicationId: null },
  ]);
});

test("Home's summary counts the open alerts and leads with a new account", async () => {
  const { context } = environment;
  const borrower = await startMonitoring(environment, { accounts: [] });
  await borrower.pullNextMonth({
    accounts: [buildLoan(FEBRUARY, { openedOn: '2027-01-20' })],
    enquiries: [buildEnquiry('2027-01-18')],
  });

  const { rows } =
    await sql`select ${selectAlertSummary(context, borrower.userId)} as summary`.execute(
      context.db,
    );

  expect(rows).toMatchObject([
    { summary: { openCount: 2, newest: { cause: 'new-account', occurredOn: '2027-01-20' } } },
  ]);
});

test('a snapshot with no change costs one statement', async () => {
  const { userId, profile, baseline } = await startMonitoring(environment, {
    accounts: [CLOSED_WITH_BALANCE],
  });
  let statementCount = 0;
  const db = environment.context.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statementCount += 1;
      return result;
    },
  });

  await monitorSnapshot(
    { ...environment.context, db },
    {
      userId,
      profile,
      previous: baseline,
      current: { ...baseline, isBaseline: false },
      newEnquiries: [],
    },
  );

  expect(statementCount).toBe(1);
});

test('300 new accounts are all listed, with one notification', async () => {
  const borrower = await startMonitoring(environment, { accounts: [] });
  const accounts = Array.from({ length: 300 }, (_, index) =>
    buildLoan(FEBRUARY, { last4: String(1000 + index) }),
  );
  await borrower.pullNextMonth({ accounts });

  const { alerts, openCount } = await borrower.call(alertsApi.listAlerts);

  expect([alerts.length, openCount]).toEqual([300, 300]);
  expect(await borrower.listNotificationNames('alerts')).toEqual(['raisedSeveral']);
});

test('identity data is never stored in the clear', async () => {
  const borrower = await startMonitoring(environment);
  await borrower.pullNextMonth({
    identity: {
      name: 'ZUBIN DASTUR',
      birthDate: '1971-03-09',
      addresses: ['88 QUARRY LANE, FARIDABAD, 121006'],
      phones: ['9000000099'],
    },
  });
  const alerts = await borrower.listAlerts();
  for (const alert of alerts) await borrower.answerAlert(alert, 'disputed');

  const storedText = (await readMonitoringRows(borrower.userId))
    .flat()
    .flatMap((row) => Object.values(row).map(String))
    .join();

  expect(alerts).toHaveLength(4);
  expect(storedText).not.toMatch(/ZUBIN|1971-03-09|QUARRY|9000000099/);
});

test('deleting the monitoring data leaves no alert and no closed dispute', async () => {
  const borrower = await startMonitoring(environment, { accounts: [CLOSED_WITH_BALANCE] });
  await borrower.answerAlert(await borrower.getOnlyAlert(), 'disputed');
  await borrower.pullNextMonth({ accounts: [{ ...CLOSED_WITH_BALANCE, balance: 0 }] });

  await deleteMonitoringData(environment.context, borrower.userId);

  expect((await readMonitoringRows(borrower.userId)).flat()).toEqual([]);
});

test('purging the user removes an alert together with its open dispute', async () => {
  const borrower = await startMonitoring(environment, { accounts: [CLOSED_WITH_BALANCE] });
  await borrower.answerAlert(await borrower.getOnlyAlert(), 'disputed');

  await environment.context.db.deleteFrom('users').where('id', '=', borrower.userId).execute();

  expect((await readMonitoringRows(borrower.userId)).flat()).toEqual([]);
});

test("a report under a corrected PAN starts afresh, without the other report's alerts", async () => {
  const borrower = await startMonitoring(environment, { accounts: [CLOSED_WITH_BALANCE] });
  await unlockIdentity(environment.context, borrower.userId);
  await borrower.call(profileApi.saveProfile, {
    body: { ...borrower.profile, pan: generatePan() },
  });
  environment.clock.advanceMonths(1);

  await checkScore(environment, borrower);

  expect(await borrower.listAlerts()).toEqual([]);
});

test('old accounts are not new after a "no record" under a mistyped PAN', async () => {
  const borrower = await startMonitoring(environment);
  const savePan = (pan: string) =>
    borrower.call(profileApi.saveProfile, { body: { ...borrower.profile, pan } });
  environment.clock.advanceMonths(1);
  await unlockIdentity(environment.context, borrower.userId);
  await savePan(generatePan());
  environment.bureau.behaviour.failureCode = 'NO_HIT';
  await borrower.call(reportApi.startScoreCheck, { body: {} });
  await borrower.call(reportApi.confirmNoRecord);
  environment.bureau.reset();
  await savePan(borrower.profile.pan);

  await checkScore(environment, borrower);

  expect(await borrower.listAlerts()).toEqual([]);
});

test('raises more alerts than one statement has parameters for', async () => {
  const indexes = [...Array(2000).keys()];
  const borrower = await startMonitoring(environment, { accounts: [buildCard(JANUARY)] });
  await borrower.pullNextMonth({
    accounts: indexes.map((index) => ({
      ...CLOSED_WITH_BALANCE,
      last4: String(1000 + index),
      history: [],
    })),
    enquiries: indexes.map((index) => buildEnquiry(JANUARY, { amount: 10_000 + index })),
  });

  expect(await borrower.listAlerts()).toHaveLength(6000);
});
