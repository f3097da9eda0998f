import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { MAX_QUEUE_COUNT, staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createApplication } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';
import { fileComplaint, setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);
resetBeforeEach(environment);

async function getQueueCounts(queueName) {
  const { queues } = await admin.call(staffQueuesApi.getOverview);
  return queues.find(({ name }) => name === queueName);
}

describe('a queue', () => {
  beforeEach(async () => {
    await environment.context.db.deleteFrom('users').execute();
  });

  async function insertComplaints(rowCount) {
    const { userId } = await registerBorrower(environment);
    const rows = Array.from({ length: rowCount }, (_, index) => ({
      userId,
      description: 'No reply',
      filedOn: `2027-01-0${1 + (index % 3)}`,
    }));
    return environment.context.db
      .insertInto('complaints')
      .values(rows)
      .returning(['id', 'filedOn'])
      .execute();
  }

  test("masks the borrower's name and number", async () => {
    const borrower = await registerBorrower(environment, { mobile: '+919812345678' });
    await uploadDocument(borrower, 'pan');
    const { items } = await admin.call(staffQueuesApi.listDocuments, { query: {} });
    expect(items).toMatchObject([
      { borrower: { maskedName: 'A••••', maskedMobile: '••••••5678' } },
    ]);
  });

  test('leaves out a document that was replaced', async () => {
    const borrower = await registerBorrower(environment);
    await uploadDocument(borrower, 'pan');
    const { id } = await uploadDocument(borrower, 'pan');
    expect(await admin.call(staffQueuesApi.listDocuments, { query: {} })).toMatchObject({
      items: [{ id }],
    });
  });

  test('can be narrowed to one borrower', async () => {
    await fileComplaint(await registerBorrower(environment));
    const borrower = await registerBorrower(environment);
    const { id } = await fileComplaint(borrower);
    const { items } = await admin.call(staffQueuesApi.listComplaints, {
      query: { borrowerId: borrower.userId },
    });
    expect(items).toMatchObject([{ id }]);
  });

  test('pages through every row once, oldest first', async () => {
    const complaints = await insertComplaints(60);
    const listedKeys = [];
    let cursor;
    do {
      const page = await admin.call(staffQueuesApi.listComplaints, { query: { cursor } });
      listedKeys.push(...page.items.map(({ queuedOn, id }) => queuedOn + id));
      cursor = page.nextCursor;
    } while (cursor !== null);
    expect(listedKeys).toEqual(complaints.map(({ filedOn, id }) => filedOn + id).sort());
  });

  test('is counted only up to MAX_QUEUE_COUNT', async () => {
    await insertComplaints(MAX_QUEUE_COUNT + 1);
    expect(await getQueueCounts('complaints')).toMatchObject({ waitingCount: MAX_QUEUE_COUNT });
  });

  test.each([
    ['documents', 'listDocuments', '2027-01-14T23:58:00+05:30', 0, 0],
    ['documents', 'listDocuments', '2027-01-15T00:00:00+05:30', -1, 1],
    ['complaints', 'listComplaints', '2027-02-11T23:58:00+05:30', 0, 0],
    ['complaints', 'listComplaints', '2027-02-12T00:00:00+05:30', -1, 1],
  ])(
    'of %s (%s) at %s has %i days left and %i overdue',
    async (queueName, endpointName, time, daysLeft, overdueCount) => {
      const borrower = await registerBorrower(environment);
      await uploadDocument(borrower, 'pan');
      await fileComplaint(borrower);
      environment.clock.setTime(new Date(time));
      expect(await admin.call(staffQueuesApi[endpointName])).toMatchObject({
        items: [{ daysLeft }],
      });
      expect(await getQueueCounts(queueName)).toMatchObject({ waitingCount: 1, overdueCount });
    },
  );
});

describe('the borrower search', () => {
  const records = {};
  const findBorrower = (searchTerm) =>
    admin.call(staffBorrowersApi.findBorrower, { body: { searchTerm } });

  beforeAll(async () => {
    const { borrower, fetchApplication } = await createApplication(environment);
    Object.assign(records, {
      borrower,
      application: await fetchApplication(),
      complaint: await fileComplaint(borrower),
    });
  });

  test.each([
    ['a mobile number', ({ borrower }) => borrower.mobile],
    [
      'a mobile number as people write it',
      ({ borrower }) => `0${borrower.mobile.slice(3, 8)} ${borrower.mobile.slice(8)}`,
    ],
    ['an application reference', ({ application }) => application.reference],
    [
      'a reference in lower case, without its hyphen',
      ({ application }) => application.reference.replace('-', ' ').toLowerCase(),
    ],
    ['an application id', ({ application }) => application.id],
    ['a complaint number', ({ complaint }) => `#${complaint.referenceNumber}`],
  ])('finds %s', async (_name, getSearchTerm) => {
    expect(await findBorrower(getSearchTerm(records))).toEqual({
      borrowerId: records.borrower.userId,
    });
  });

  test("finds the bureau's reference of a dispute", async () => {
    const borrower = await startMonitoring(environment);
    const { id, version } = await borrower.disputeLoan('wrong-balance');
    await admin.call(staffRecordsApi.recordDisputeFiling, {
      params: { recordId: id },
      body: { expectedVersion: version, receivedOn: '2027-01-12', bureauReference: 'CDS-4471' },
    });
    expect(await findBorrower('cds-4471')).toEqual({ borrowerId: borrower.userId });
  });

  test.each(['9000000000', '99999999999999999999', '%', 'आशा'])(
    'finds nobody for %s',
    async (searchTerm) => {
      expect(await findBorrower(searchTerm)).toEqual({ borrowerId: null });
    },
  );

  test('keeps the term out of the server log and the audit log', async () => {
    const digits = records.borrower.mobile.slice(3);
    await findBorrower(digits);
    const auditRows = await environment.context.db.selectFrom('audit_log').selectAll().execute();
    expect(JSON.stringify([environment.logLines, auditRows])).not.toContain(digits);
  });
});
