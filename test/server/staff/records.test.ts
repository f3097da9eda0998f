import { randomUUID } from 'node:crypto';
import { disputesApi } from '@app/core/api/disputes.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import { planApi } from '@app/core/api/plan.ts';
import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { startMonitoring } from '../../support/monitoring.ts';
import {
  createContradictoryEvent,
  createFailedDelivery,
  fileComplaint,
  listAuditActions,
  setUpAdmin,
} from '../../support/staff.ts';

const TODAY = '12/01/2027';
const ENDPOINTS = { ...staffRecordsApi, ...staffBorrowersApi };

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

async function createBorrower() {
  const borrower = await startMonitoring(environment);
  return { borrower, params: { borrowerId: borrower.userId }, expectedVersion: 1 };
}

async function createDocument(bytes?: Buffer) {
  const borrower = await registerBorrower(environment);
  const { id } = await uploadDocument(borrower, 'pan', bytes);
  return { borrower, params: { recordId: id }, expectedVersion: 1 };
}

async function createDispute() {
  const borrower = await startMonitoring(environment);
  const { id, version } = await borrower.disputeLoan('not-mine');
  await borrower.call(disputesApi.uploadProof, {
    params: { disputeId: id },
    bytes: await createSamplePdf('Proof'),
  });
  const { proofs } = await borrower.getDispute(id);
  return { borrower, params: { recordId: id, proofId: proofs[0].id }, expectedVersion: version };
}

async function createFiledDispute() {
  const dispute = await createDispute();
  await sendChange('recordDisputeFiling', dispute, { receivedOn: TODAY });
  return { ...dispute, expectedVersion: dispute.expectedVersion + 1 };
}

async function createComplaint() {
  const borrower = await registerBorrower(environment);
  const { id } = await fileComplaint(borrower);
  return { borrower, params: { recordId: id }, expectedVersion: 1 };
}

async function createDelivery() {
  const { borrower, delivery } = await createFailedDelivery(environment, admin);
  return { borrower, params: { recordId: delivery.id }, expectedVersion: delivery.version };
}

async function createEvent() {
  const { borrower, event } = await createContradictoryEvent(environment, admin);
  return { borrower, params: { recordId: event.id }, expectedVersion: 1 };
}

function sendChange(endpointName, { params, expectedVersion }, body) {
  return admin.call(ENDPOINTS[endpointName], { params, body: { ...body, expectedVersion } });
}

describe.each([
  ['openBorrower', createBorrower, 'borrower-opened', 'applications'],
  ['openDocument', createDocument, 'document-opened', 'name'],
  ['viewDocumentFile', createDocument, 'document-file-viewed', 'documents'],
  ['openDispute', createDispute, 'dispute-opened', 'dispute'],
  ['viewDisputeProof', createDispute, 'dispute-proof-viewed', 'documents'],
  ['viewDisputeLetter', createDispute, 'dispute-letter-viewed', 'birth-date'],
  ['openComplaint', createComplaint, 'complaint-opened', 'complaint'],
  ['openLenderEvent', createEvent, 'lender-event-opened', 'applications'],
])('%s', (endpointName, createRecord, expectedAction, expectedField) => {
  let userId;

  beforeAll(async () => {
    const { borrower, params } = await createRecord();
    userId = borrower.userId;
    await admin.call(ENDPOINTS[endpointName], { params });
  });

  test('is in the audit log', async () => {
    expect(await listAuditActions(admin, { borrowerId: userId })).toEqual([expectedAction]);
  });

  test("is among the borrower's disclosures", async () => {
    const disclosures = await environment.context.db
      .selectFrom('disclosures')
      .select('fields')
      .where((eb) => eb.and({ userId, recipientKind: 'staff' }))
      .execute();
    expect(disclosures).toEqual([{ fields: expect.arrayContaining([expectedField]) }]);
  });

  test('answers not-found for an unknown id', async () => {
    const params = { borrowerId: randomUUID(), recordId: randomUUID(), proofId: randomUUID() };
    await expect(admin.call(ENDPOINTS[endpointName], { params })).rejects.toThrow('not-found');
  });
});

// prettier-ignore
const CHANGES = [
  ['unlockIdentity', createBorrower, {}, 'identity-unlocked', ['identityUnlocked']],
  ['verifyDocument', createDocument, {}, 'document-verified', ['pan-verified']],
  ['rejectDocument', createDocument, { reason: 'Blurred' }, 'document-rejected', ['pan-rejected']],
  ['recordDisputeFiling', createDispute, { receivedOn: TODAY }, 'dispute-filed', ['filed']],
  ['resolveDispute', createFiledDispute, { closedOn: TODAY }, 'dispute-resolved', ['resolved']],
  ['rejectDispute', createDispute, { closedOn: TODAY, rejectReason: 'Yours' }, 'dispute-rejected', ['rejected']],
  ['replyToComplaint', createComplaint, { reply: 'Sorry.' }, 'complaint-answered', ['answered']],
  ['retryDelivery', createDelivery, {}, 'delivery-retried', ['delivery-retried']],
  ['closeDelivery', createDelivery, {}, 'delivery-closed', ['application-cancelled']],
  ['retryLenderEvent', createEvent, {}, 'lender-event-retried', []],
  ['closeLenderEvent', createEvent, {}, 'lender-event-closed', ['event-reviewed']],
];

describe.each(CHANGES)(
  '%s, sent twice at once',
  (endpointName, createRecord, body, expectedAction, expectedNotifications) => {
    let borrower;
    let results;
    let earlierNotificationCount;

    async function listNotificationNames() {
      const { notifications } = await borrower.call(notificationsApi.listNotifications);
      return notifications.map(({ template }) => template.split('.').at(-1)).reverse();
    }

    beforeAll(async () => {
      const record = await createRecord();
      borrower = record.borrower;
      earlierNotificationCount = (await listNotificationNames()).length;
      results = await Promise.allSettled([
        sendChange(endpointName, record, body),
        sendChange(endpointName, record, body),
      ]);
    });

    test('refuses one of the two as a conflict', () => {
      expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
        { reason: { code: 'edit-conflict' } },
      ]);
    });

    test('is in the audit log once', async () => {
      const actions = await listAuditActions(admin, { borrowerId: borrower.userId });
      expect(actions.filter((action) => action === expectedAction)).toHaveLength(1);
    });

    test(`notifies the borrower of [${expectedNotifications}]`, async () => {
      expect((await listNotificationNames()).slice(earlierNotificationCount)).toEqual(
        expectedNotifications,
      );
    });
  },
);

test("a document's file is the one that the borrower uploaded", async () => {
  const uploadedBytes = await createSamplePdf('PAN card');
  const { params } = await createDocument(uploadedBytes);
  const { bytes } = await admin.call(staffRecordsApi.viewDocumentFile, { params });
  expect(Buffer.from(bytes)).toEqual(uploadedBytes);
});

test("a dispute gives no access to another dispute's proof", async () => {
  const { recordId } = (await createDispute()).params;
  const { proofId } = (await createDispute()).params;
  await expect(
    admin.call(staffRecordsApi.viewDisputeProof, { params: { recordId, proofId } }),
  ).rejects.toThrow('not-found');
});

test('a rejection needs a reason', async () => {
  await expect(
    sendChange('rejectDocument', await createDocument(), { reason: ' ' }),
  ).rejects.toMatchObject({ fields: { reason: 'required' } });
});

test("resolving a dispute rebuilds the borrower's plan", async () => {
  const dispute = await createFiledDispute();
  const readPlan = async () => JSON.stringify(await dispute.borrower.call(planApi.getPlan));
  const earlierPlan = await readPlan();
  await sendChange('resolveDispute', dispute, { closedOn: TODAY });
  expect(await readPlan()).not.toEqual(earlierPlan);
});
