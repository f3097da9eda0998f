import { privacyApi } from '@app/core/api/privacy.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { setConsent } from '@app/dev/borrowers/steps/privacy.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { sendRenewalReminders } from '@app/server/features/consents/service.ts';
import { sendNotification } from '@app/server/features/notifications/service.ts';
import { deleteExpiredReports } from '@app/server/features/privacy/report-retention.ts';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';
import { listPrivacyNotifications, readBorrowerTables } from '../../support/privacy.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);
resetBeforeEach(environment);

function runSweepsAfter(dayCount) {
  environment.clock.advanceDays(dayCount);
  return environment.runDueWork();
}

async function hasReports({ userId }) {
  return (await readBorrowerTables(environment, userId)).snapshots.length > 0;
}

describe('the reminder to renew a 180-day consent', () => {
  test.each([
    [165, []],
    [166, ['consentLapsing']],
    [180, ['consentLapsed']],
  ])('first swept on day %i sends %j', async (dayCount, expectedNames) => {
    const session = await signIn(environment);
    await runSweepsAfter(dayCount);
    expect(await listPrivacyNotifications(session)).toEqual(expectedNames);
  });

  test.each([
    [165, false],
    [166, true],
    [179, true],
    [180, false],
  ])('on day %i has isRenewalDue %s', async (dayCount, isRenewalDue) => {
    const session = await signIn(environment);
    environment.clock.advanceDays(dayCount);
    expect(await session.call(privacyApi.listConsents)).toMatchObject({ isRenewalDue });
  });

  test('is sent once by concurrent and later sweeps', async () => {
    const session = await signIn(environment);
    environment.clock.advanceDays(166);
    await Promise.all([
      sendRenewalReminders(environment.context),
      sendRenewalReminders(environment.context),
    ]);
    await runSweepsAfter(20);
    expect(await listPrivacyNotifications(session)).toEqual(['consentLapsing']);
  });

  test('is sent again for the renewed consent', async () => {
    const session = await signIn(environment);
    await runSweepsAfter(166);
    await setConsent(session, 'bureau', true);
    await runSweepsAfter(166);
    expect(await listPrivacyNotifications(session)).toEqual(['consentLapsing', 'consentLapsing']);
  });

  test('is not sent for a withdrawn consent', async () => {
    const session = await signIn(environment);
    await setConsent(session, 'bureau', false);
    await runSweepsAfter(1);
    expect(await listPrivacyNotifications(session)).toEqual([]);
  });
});

describe('reports', () => {
  test('go on the announced day, 30 days after a withdrawal', async () => {
    const borrower = await startMonitoring(environment);
    expect(await setConsent(borrower, 'bureau', false)).toMatchObject({
      reportsDeletedOn: '2027-02-11',
    });

    await runSweepsAfter(29);
    expect(await hasReports(borrower)).toBe(true);
    await runSweepsAfter(1);
    expect(await hasReports(borrower)).toBe(false);
  });

  test('go 30 days after a consent lapses, with a notification', async () => {
    const borrower = await startMonitoring(environment);

    await runSweepsAfter(209);
    expect(await hasReports(borrower)).toBe(true);
    await runSweepsAfter(1);
    expect(await hasReports(borrower)).toBe(false);
    expect(await listPrivacyNotifications(borrower)).toEqual(['consentLapsed', 'reportsDeleted']);
  });

  test('stay when the consent is given again in time', async () => {
    const borrower = await startMonitoring(environment);
    await setConsent(borrower, 'bureau', false);
    await runSweepsAfter(29);
    await setConsent(borrower, 'bureau', true);
    await runSweepsAfter(1);
    expect(await hasReports(borrower)).toBe(true);
  });

  test('are not kept longer by a repeated withdrawal', async () => {
    const borrower = await startMonitoring(environment);
    await setConsent(borrower, 'bureau', false);
    await runSweepsAfter(29);
    await setConsent(borrower, 'bureau', false);
    await runSweepsAfter(1);
    expect(await hasReports(borrower)).toBe(false);
  });

  test('take with them all that was derived from them, and nothing else', async () => {
    const { borrower } = await runFullJourney(environment, admin);
    await setConsent(borrower, 'bureau', false);
    const tablesBefore = await readBorrowerTables(environment, borrower.userId);

    environment.clock.advanceDays(30);
    await deleteExpiredReports(environment.context);

    const tablesAfter = await readBorrowerTables(environment, borrower.userId);
    const emptiedTables = Object.keys(tablesAfter).filter(
      (table) => tablesBefore[table].length > 0 && tablesAfter[table].length === 0,
    );
    expect(emptiedTables.sort()).toEqual([
      'alerts',
      'bureau_consent_deadlines',
      'bureau_customers',
      'bureau_orders',
      'closed_loan_claims',
      'known_report_items',
      'offer_searches',
      'own_report_items',
      'plans',
      'snapshots',
    ]);
  });

  test('take their notifications with them, except those of an open dispute', async () => {
    const { borrower, recordIds } = await runFullJourney(environment, admin);
    const openDispute = { kind: 'dispute', id: recordIds.disputeId };
    await sendNotification(environment.context, borrower.userId, {
      template: 'disputes:notifications.overdue',
      subject: openDispute,
    });
    await setConsent(borrower, 'bureau', false);

    environment.clock.advanceDays(30);
    await deleteExpiredReports(environment.context);

    const { notifications } = await readBorrowerTables(environment, borrower.userId);
    const reportSubjects = notifications
      .map(({ subject }) => subject)
      .filter(({ kind }) => !['application', 'complaint', 'documents', 'privacy'].includes(kind));
    expect(reportSubjects).toEqual([openDispute]);
  });

  test('start from a new baseline when the borrower returns', async () => {
    const borrower = await startMonitoring(environment);
    await setConsent(borrower, 'bureau', false);
    await runSweepsAfter(30);
    await setConsent(borrower, 'bureau', true);
    expect(await checkScore(environment, borrower)).toMatchObject({ isBaseline: true });
  });
});
