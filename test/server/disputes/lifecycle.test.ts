import { disputesApi } from '@app/core/api/disputes.ts';
import { buildCard, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { deleteMonitoringData } from '@app/server/features/alerts/service.ts';
import { notifyOverdueDisputes } from '@app/server/features/disputes/overdue.ts';
import { deleteExpiredDisputes } from '@app/server/features/disputes/retention.ts';
import {
  recordStaffFiling,
  rejectDispute,
  resolveDispute,
} from '@app/server/features/disputes/staff-actions.ts';
import { deleteBureauData } from '@app/server/features/report/service.ts';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

const RAISED_ON = '2027-01-12';
const WITHOUT_LOAN = { accounts: [buildCard('2027-02-12')] };

async function raiseDispute() {
  const { context, clock } = environment;
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  const getDispute = () => borrower.getDispute(disputeId);
  const getVersion = async () => ({ disputeId, expectedVersion: (await getDispute()).version });
  return {
    borrower,
    params: { disputeId },
    getDispute,
    fileAsBorrower: (receivedOn = RAISED_ON) =>
      borrower.call(disputesApi.recordOwnFiling, {
        params: { disputeId },
        body: { receivedOn, bureauReference: ' ' },
      }),
    fileAsStaff: async () =>
      recordStaffFiling(context, {
        ...(await getVersion()),
        receivedOn: RAISED_ON,
        bureauReference: 'D123',
      }),
    resolveAsStaff: async () =>
      resolveDispute(context, { ...(await getVersion()), closedOn: clock.getToday() }),
    rejectAsStaff: async (rejectReason: string) =>
      rejectDispute(context, { ...(await getVersion()), closedOn: clock.getToday(), rejectReason }),
  };
}

describe('raising', () => {
  test("a raised dispute quotes the report's control number and has no clock", async () => {
    const { borrower, getDispute } = await raiseDispute();
    environment.clock.advanceDays(45);

    expect(await getDispute()).toMatchObject({
      status: 'raised',
      controlNumber: borrower.baseline.report.controlNumber,
      clock: null,
      ombudsman: null,
    });
  });

  test('simultaneous requests open one dispute for an item', async () => {
    const borrower = await startMonitoring(environment);

    const results = await Promise.allSettled([
      borrower.disputeLoan('not-mine'),
      borrower.disputeLoan('wrong-balance'),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'dispute-already-open' } },
    ]);
  });

  test('an item can be disputed again after a rejection', async () => {
    const { borrower, rejectAsStaff } = await raiseDispute();
    await rejectAsStaff('The lender confirmed the account.');

    await borrower.disputeLoan('not-mine');

    expect(await borrower.listDisputes()).toMatchObject([
      { status: 'raised' },
      { status: 'rejected' },
    ]);
  });

  test.each([
    ['paid-on-time', { reason: 'dispute-reason-required' }],
    ['wrong-identity', { reason: 'dispute-reason-required' }],
    ['other', { note: 'dispute-note-required' }],
  ] as const)(
    'reason %s with a blank note does not fit a loan that was never late',
    async (reason, fields) => {
      const borrower = await startMonitoring(environment);

      await expect(borrower.disputeLoan(reason, '  ')).rejects.toMatchObject({ fields });
    },
  );

  test('an address that is not on the report cannot be disputed', async () => {
    const borrower = await startMonitoring(environment);
    const item = { kind: 'address', value: '9 Other Street, Pune, 411001' } as const;

    await expect(
      borrower.call(disputesApi.raiseDispute, { body: { item, reason: 'not-mine' } }),
    ).rejects.toThrow('item-not-on-report');
  });

  test('of two similar addresses, the dispute names the one that was chosen', async () => {
    const item = { kind: 'address', value: '12, 7 GULMOHAR ROAD, PUNE, 411001' } as const;
    const borrower = await startMonitoring(environment, {
      identity: { addresses: ['12 GULMOHAR ROAD, PUNE, 411001', item.value] },
    });

    const dispute = await borrower.call(disputesApi.raiseDispute, {
      body: { item, reason: 'not-mine' },
    });

    expect(dispute.item).toEqual(item);
  });

  test.each(['getDispute', 'cancelDispute', 'removeOwnFiling'] as const)(
    "%s does not find another borrower's dispute",
    async (name) => {
      const { params } = await raiseDispute();
      const otherBorrower = await startMonitoring(environment);

      await expect(otherBorrower.call(disputesApi[name], { params })).rejects.toThrow('not-found');
    },
  );
});

describe('filing', () => {
  test('the clock starts on the day of receipt, not the day it is recorded', async () => {
    const { fileAsBorrower, getDispute } = await raiseDispute();
    environment.clock.advanceDays(10);

    await fileAsBorrower('15/01/2027');

    expect(await getDispute()).toMatchObject({
      status: 'with-bureau',
      filedBy: 'borrower',
      bureauReference: null,
      clock: { deadlineOn: '2027-02-14', daysLeft: 23, compensation: 0 },
    });
  });

  test.each([
    ['2027-01-13', 'dispute-day-in-future'],
    ['2027-01-11', 'dispute-day-too-early'],
  ])('receipt on %s is refused as %s', async (receivedOn, problem) => {
    const { fileAsBorrower } = await raiseDispute();

    await expect(fileAsBorrower(receivedOn)).rejects.toMatchObject({
      fields: { receivedOn: problem },
    });
  });

  test('the borrower can undo their own filing', async () => {
    const { borrower, params, fileAsBorrower, getDispute } = await raiseDispute();
    await fileAsBorrower();

    await borrower.call(disputesApi.removeOwnFiling, { params });

    expect(await getDispute()).toMatchObject({ status: 'raised', clock: null });
  });

  test("the borrower cannot change the staff's filing", async () => {
    const { fileAsStaff, fileAsBorrower } = await raiseDispute();
    await fileAsStaff();

    await expect(fileAsBorrower()).rejects.toThrow('dispute-already-filed');
  });

  test('a staff action on a stale version is a conflict', async () => {
    const { params, fileAsBorrower } = await raiseDispute();
    await fileAsBorrower();

    await expect(
      recordStaffFiling(environment.context, {
        ...params,
        expectedVersion: 1,
        receivedOn: RAISED_ON,
      }),
    ).rejects.toThrow('edit-conflict');
  });

  test('the borrower is told once, on the day after the deadline', async () => {
    const { borrower, fileAsBorrower } = await raiseDispute();
    await fileAsBorrower();
    const notificationCounts = [];

    for (const dayCount of [30, 1, 1]) {
      environment.clock.advanceDays(dayCount);
      await notifyOverdueDisputes(environment.context);
      notificationCounts.push((await borrower.listNotificationNames('disputes')).length);
    }

    expect(notificationCounts).toEqual([0, 1, 1]);
  });
});

describe('closing', () => {
  test('compensation stops growing when the dispute is resolved', async () => {
    const { fileAsStaff, resolveAsStaff, getDispute } = await raiseDispute();
    await fileAsStaff();
    environment.clock.advanceDays(32);
    await resolveAsStaff();
    environment.clock.advanceDays(10);

    expect(await getDispute()).toMatchObject({ status: 'resolved', clock: { compensation: 200 } });
  });

  test('an unfiled dispute cannot be resolved', async () => {
    const { resolveAsStaff } = await raiseDispute();

    await expect(resolveAsStaff()).rejects.toThrow('dispute-not-filed');
  });

  test('a rejection needs a reason', async () => {
    const { rejectAsStaff } = await raiseDispute();

    await expect(rejectAsStaff(' ')).rejects.toMatchObject({
      fields: { rejectReason: 'required' },
    });
  });

  test('a rejection gives its reason and opens the ombudsman route', async () => {
    const { fileAsStaff, rejectAsStaff, getDispute } = await raiseDispute();
    await fileAsStaff();

    await rejectAsStaff('The lender confirmed the account.');

    expect(await getDispute()).toMatchObject({
      rejectReason: 'The lender confirmed the account.',
      ombudsman: { deadlineOn: '2027-04-12', isExpired: false },
    });
  });

  test('a closed dispute does not move again', async () => {
    const { fileAsStaff, rejectAsStaff } = await raiseDispute();
    await rejectAsStaff('The lender confirmed the account.');

    await expect(fileAsStaff()).rejects.toThrow('dispute-closed');
  });
});

describe('later reports', () => {
  test.each([
    ['corrected', WITHOUT_LOAN],
    ['not-corrected', {}],
  ])(
    'after a resolution the borrower is told once that the item is %s',
    async (correction, file) => {
      const { borrower, fileAsStaff, resolveAsStaff, getDispute } = await raiseDispute();
      await fileAsStaff();
      await resolveAsStaff();

      await borrower.pullNextMonth(file);
      await borrower.pullNextMonth(file);

      expect(await getDispute()).toMatchObject({ correction, correctionCheckedOn: '2027-02-12' });
      expect(await borrower.listNotificationNames('disputes')).toEqual([
        'filed',
        'resolved',
        correction,
      ]);
    },
  );

  test('an open dispute stays open while the item is unchanged', async () => {
    const { borrower, fileAsBorrower, getDispute } = await raiseDispute();
    await fileAsBorrower();

    await borrower.pullNextMonth();

    expect(await getDispute()).toMatchObject({ status: 'with-bureau', correction: null });
  });

  test('a correction resolves an open dispute', async () => {
    const { borrower, fileAsBorrower, getDispute } = await raiseDispute();
    await fileAsBorrower();

    await borrower.pullNextMonth(WITHOUT_LOAN);

    expect(await getDispute()).toMatchObject({
      status: 'resolved',
      closedBy: 'report',
      correction: 'corrected',
    });
  });

  test('a dispute of a balance closes on the second report without its account, not the first', async () => {
    const borrower = await startMonitoring(environment);
    const { id } = await borrower.disputeLoan('wrong-balance');
    const statuses = [];

    for (const file of [WITHOUT_LOAN, WITHOUT_LOAN]) {
      await borrower.pullNextMonth(file);
      statuses.push((await borrower.getDispute(id)).status);
    }

    expect(statuses).toEqual(['raised', 'resolved']);
  });

  test('the borrower is told when a removed account comes back', async () => {
    const { borrower } = await raiseDispute();
    await borrower.pullNextMonth(WITHOUT_LOAN);

    await borrower.pullNextMonth();

    expect(await borrower.listNotificationNames('disputes')).toEqual([
      'corrected',
      'not-corrected',
    ]);
  });

  test.each([0, 1])(
    'a duplicate is corrected when only entry %i remains',
    async (remainingIndex) => {
      const accounts = [buildLoan(RAISED_ON), buildLoan(RAISED_ON, { balance: 190_000 })];
      const borrower = await startMonitoring(environment, { accounts });
      await borrower.answerAlert(await borrower.getOnlyAlert(), 'disputed');

      await borrower.pullNextMonth({
        accounts: accounts.slice(remainingIndex, remainingIndex + 1),
      });

      expect(await borrower.listDisputes()).toMatchObject([
        { reason: 'duplicate', correction: 'corrected' },
      ]);
    },
  );
});

describe('after the reports are deleted', () => {
  async function raiseDisputeAndDeleteReports() {
    const dispute = await raiseDispute();
    await deleteMonitoringData(environment.context, dispute.borrower.userId);
    await deleteBureauData(environment.context, dispute.borrower.userId);
    return dispute;
  }

  test('the new ids of a later report do not pass for a correction', async () => {
    const { borrower, getDispute } = await raiseDisputeAndDeleteReports();

    await borrower.pullNextMonth();

    expect(await getDispute()).toMatchObject({ status: 'raised', correction: null });
  });

  test('the dispute is deleted when the time for the ombudsman has passed', async () => {
    const { borrower, rejectAsStaff } = await raiseDisputeAndDeleteReports();
    await rejectAsStaff('The lender confirmed the account.');
    const disputeCounts = [];

    for (const dayCount of [90, 1]) {
      environment.clock.advanceDays(dayCount);
      await deleteExpiredDisputes(environment.context);
      disputeCounts.push((await borrower.listDisputes()).length);
    }

    expect(disputeCounts).toEqual([1, 0]);
  });

  test('the notification that quotes a rejection is deleted with its dispute', async () => {
    const { borrower, rejectAsStaff } = await raiseDisputeAndDeleteReports();
    await rejectAsStaff('The lender confirmed the account.');
    environment.clock.advanceDays(91);
    expect(await borrower.listNotificationNames('disputes')).toEqual(['rejected']);

    await deleteExpiredDisputes(environment.context);

    expect(await borrower.listNotificationNames('disputes')).toEqual([]);
  });
});
