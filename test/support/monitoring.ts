import { alertsApi, type Alert } from '@app/core/api/alerts.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import type { CreditFile } from '@app/dev/stand-ins/bureau/credit-file.ts';
import { buildCard, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { assert, beforeEach } from 'vitest';
import { TEST_START_TIME, type TestEnvironment } from './environment.ts';

export const LOAN_LAST4 = '0932';

/** For tests that move the clock. */
export function resetBeforeEach(environment: TestEnvironment) {
  beforeEach(async () => {
    environment.clock.setTime(TEST_START_TIME);
    await environment.resetRateLimits();
  });
}

/** Registers a borrower and pulls their baseline. A report has a card and a loan by default. */
export async function startMonitoring(
  environment: TestEnvironment,
  baseline: Partial<CreditFile> = {},
) {
  const borrower = await registerBorrower(environment);

  function pullReport(file: Partial<CreditFile>) {
    const today = environment.clock.getToday();
    const accounts = [buildCard(today), buildLoan(today)];
    environment.bureau.setReport(borrower.profile.pan, { accounts, enquiries: [], ...file });
    return checkScore(environment, borrower);
  }

  let snapshot = await pullReport(baseline);

  function getAccountId(last4: string) {
    const account = snapshot.report.accounts.find((account) => account.last4 === last4);
    assert(account, `the report has no account ending in ${last4}`);
    return account.id;
  }

  async function listAlerts() {
    return (await borrower.call(alertsApi.listAlerts)).alerts;
  }

  return {
    ...borrower,
    baseline: snapshot,
    getAccountId,
    listAlerts,
    async pullNextMonth(file: Partial<CreditFile> = {}) {
      environment.clock.advanceMonths(1);
      snapshot = await pullReport(file);
    },
    async getOnlyAlert() {
      const [alert, ...otherAlerts] = await listAlerts();
      assert(alert && otherAlerts.length === 0, 'expected exactly one alert');
      return alert;
    },
    answerAlert: ({ id }: Pick<Alert, 'id'>, status: Alert['status']) =>
      borrower.call(alertsApi.answerAlert, { params: { alertId: id }, body: { status } }),
    disputeLoan: (reason: DisputeReason, note?: string) =>
      borrower.call(disputesApi.raiseDispute, {
        body: { item: { kind: 'account', id: getAccountId(LOAN_LAST4) }, reason, note },
      }),
    async getDispute(disputeId: string) {
      return (await borrower.call(disputesApi.getDispute, { params: { disputeId } })).dispute;
    },
    async listDisputes() {
      return (await borrower.call(disputesApi.listDisputes)).disputes;
    },
    /** The names of one namespace's notifications, oldest first. */
    async listNotificationNames(namespace: string) {
      const { notifications } = await borrower.call(notificationsApi.listNotifications);
      const prefix = `${namespace}:notifications.`;
      return notifications
        .filter(({ template }) => template.startsWith(prefix))
        .map(({ template }) => template.slice(prefix.length))
        .reverse();
    },
  };
}
