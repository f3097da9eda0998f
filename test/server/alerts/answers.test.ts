import { alertsApi } from '@app/core/api/alerts.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { LOAN_LAST4, resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

const NEW_LOAN = buildLoan('2027-02-12', { openedOn: '2027-01-20' });

async function raiseNewAccountAlert() {
  const borrower = await startMonitoring(environment, { accounts: [] });
  await borrower.pullNextMonth({ accounts: [NEW_LOAN] });
  const itemId = borrower.getAccountId(LOAN_LAST4);
  return {
    borrower,
    itemId,
    alert: await borrower.getOnlyAlert(),
    markItem: (isMine: boolean) =>
      borrower.call(alertsApi.markItem, { params: { itemId }, body: { isMine } }),
    getItemStates: () => borrower.call(alertsApi.getItemStates),
  };
}

test('"Not me" raises one dispute, however often it is sent', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();

  await Promise.all(Array.from({ length: 4 }, () => borrower.answerAlert(alert, 'disputed')));

  expect(await borrower.listDisputes()).toMatchObject([{ status: 'raised', reason: 'not-mine' }]);
});

test('"Not me" puts reporting the fraud first among the tips', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();
  await borrower.answerAlert(alert, 'disputed');

  const { tips } = await borrower.call(alertsApi.listAlerts);

  expect(tips.slice(0, 2)).toEqual(['report-fraud', 'ask-lender']);
});

test('"This was me" marks the account as the borrower\'s own', async () => {
  const { borrower, alert, itemId, getItemStates } = await raiseNewAccountAlert();

  await borrower.answerAlert(alert, 'confirmed');

  expect(await getItemStates()).toMatchObject({ ownItemIds: [itemId] });
});

test.each(['confirmed', 'disputed', 'dismissed'] as const)(
  'undoing %s leaves no trace',
  async (status) => {
    const { borrower, alert, getItemStates } = await raiseNewAccountAlert();
    await borrower.answerAlert(alert, status);

    await borrower.answerAlert(alert, 'open');

    expect(await borrower.listAlerts()).toEqual([alert]);
    expect(await getItemStates()).toEqual({ ownItemIds: [], openDisputes: [], claims: [] });
  },
);

test.each(['confirmed', 'disputed', 'dismissed'] as const)(
  '%s carries over when the lender is renamed',
  async (status) => {
    const { borrower, alert } = await raiseNewAccountAlert();
    await borrower.answerAlert(alert, status);

    await borrower.pullNextMonth({ accounts: [{ ...NEW_LOAN, lender: 'KSF LTD' }] });

    expect(await borrower.listAlerts()).toMatchObject([{ id: alert.id, status, isCleared: false }]);
  },
);

test('"Not me" cannot be undone once the bureau has the dispute', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  await borrower.call(disputesApi.recordOwnFiling, {
    params: { disputeId },
    body: { receivedOn: '2027-02-12' },
  });

  await expect(borrower.answerAlert(alert, 'open')).rejects.toThrow('dispute-already-filed');

  expect(await borrower.getOnlyAlert()).toMatchObject({
    status: 'disputed',
    dispute: { id: disputeId },
  });
});

test('"Mark as mine" answers the alert, and removing the mark reopens it', async () => {
  const { borrower, markItem } = await raiseNewAccountAlert();

  await markItem(true);
  expect(await borrower.getOnlyAlert()).toMatchObject({ status: 'confirmed' });

  await markItem(false);
  expect(await borrower.getOnlyAlert()).toMatchObject({ status: 'open' });
});

test('a dispute that denies the account removes its mark', async () => {
  const { borrower, markItem, getItemStates } = await raiseNewAccountAlert();
  await markItem(true);

  await borrower.disputeLoan('not-mine');

  expect(await getItemStates()).toMatchObject({ ownItemIds: [] });
});

test('an account that a dispute denies cannot be marked', async () => {
  const { borrower, markItem } = await raiseNewAccountAlert();
  await borrower.disputeLoan('not-mine');

  await expect(markItem(true)).rejects.toThrow('item-disputed-as-not-mine');
});

test('a dispute about something else leaves the alert open', async () => {
  const { borrower } = await raiseNewAccountAlert();

  await borrower.disputeLoan('other', 'The interest rate is wrong.');

  expect(await borrower.getOnlyAlert()).toMatchObject({ status: 'open' });
});

test('"Not me" replaces an unfiled dispute that has no note or proof', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();
  await borrower.disputeLoan('duplicate');

  await borrower.answerAlert(alert, 'disputed');

  expect(await borrower.listDisputes()).toMatchObject([{ status: 'raised', reason: 'not-mine' }]);
});

test('"Not me" does not discard the note of another dispute', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();
  await borrower.disputeLoan('other', 'The interest rate is wrong.');

  await expect(borrower.answerAlert(alert, 'disputed')).rejects.toThrow(
    'denial-blocked-by-dispute',
  );
});

test('"Not me" does not discard the clock of a filed dispute', async () => {
  const { borrower, alert } = await raiseNewAccountAlert();
  const { id: disputeId } = await borrower.disputeLoan('duplicate');
  await borrower.call(disputesApi.recordOwnFiling, {
    params: { disputeId },
    body: { receivedOn: '2027-02-12' },
  });

  await expect(borrower.answerAlert(alert, 'disputed')).rejects.toThrow(
    'denial-blocked-by-dispute',
  );
});

test('a late payment on a denied account joins its dispute', async () => {
  const { borrower } = await raiseNewAccountAlert();
  const { id } = await borrower.disputeLoan('not-mine');

  await borrower.pullNextMonth({
    accounts: [
      buildLoan('2027-03-12', { openedOn: '2027-01-20', statusByMonth: { '2027-02': 8 } }),
    ],
  });

  expect(await borrower.listAlerts()).toMatchObject([
    { cause: 'newly-late', dispute: { id } },
    { cause: 'new-account', dispute: { id } },
  ]);
});

test('"I paid on time" disputes only the months of its alert', async () => {
  const statusByMonth = { '2026-05': 30, '2027-01': 10 };
  const borrower = await startMonitoring(environment, {
    accounts: [buildLoan('2027-01-12', { statusByMonth })],
  });
  await borrower.pullNextMonth({ accounts: [buildLoan('2027-02-12', { statusByMonth })] });

  await borrower.answerAlert(await borrower.getOnlyAlert(), 'disputed');

  expect(await borrower.listDisputes()).toMatchObject([
    { reason: 'paid-on-time', item: { lateMonths: ['2027-01'] } },
  ]);
});

test('a new late payment is not hidden by a dispute of an earlier one', async () => {
  const statusByMonth = { '2026-05': 30, '2027-01': 10 };
  const borrower = await startMonitoring(environment, {
    accounts: [buildLoan('2027-01-12', { statusByMonth })],
  });
  await borrower.disputeLoan('paid-on-time');

  await borrower.pullNextMonth({ accounts: [buildLoan('2027-02-12', { statusByMonth })] });

  expect(await borrower.listAlerts()).toMatchObject([{ cause: 'newly-late', status: 'open' }]);
});

test("another borrower's alert and account are not found", async () => {
  const { alert, itemId } = await raiseNewAccountAlert();
  const otherBorrower = await startMonitoring(environment);

  await expect(otherBorrower.answerAlert(alert, 'dismissed')).rejects.toThrow('not-found');
  await expect(
    otherBorrower.call(alertsApi.markItem, { params: { itemId }, body: { isMine: true } }),
  ).rejects.toThrow('not-found');
});
