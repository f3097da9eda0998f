import { randomUUID } from 'node:crypto';
import { documentsApi, findMissingDocumentKinds } from '@app/core/api/documents.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import {
  holdDocuments,
  listHeldDocuments,
  readFile,
  releaseHeldDocuments,
  reviewDocument,
} from '@app/server/features/documents/service.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
const originalPdf = await createSamplePdf('Original');
let borrower;
let document;
let fileId;
beforeEach(async () => {
  borrower = await registerBorrower(environment);
  document = await uploadDocument(borrower, 'pan', originalPdf);
  ({ fileId } = await environment.context.db
    .selectFrom('documents')
    .select('fileId')
    .where('id', '=', document.id)
    .executeTakeFirstOrThrow());
});

async function isStoredAfterDays(dayCount) {
  environment.clock.advanceDays(dayCount);
  await environment.runDueWork();
  return (await environment.context.ports.fileStore.get(fileId)) !== null;
}

describe('retention', () => {
  async function createHold() {
    const applicationId = randomUUID();
    await uploadDocument(borrower, 'address');
    await holdDocuments(environment.context, borrower.userId, applicationId);
    return applicationId;
  }

  test('a document is deleted 90 days after its upload', async () => {
    expect(await isStoredAfterDays(89)).toBe(true);
    expect(await isStoredAfterDays(1)).toBe(false);
  });

  test('a replaced document is deleted by the next sweep', async () => {
    await uploadDocument(borrower, 'pan');
    expect(await isStoredAfterDays(0)).toBe(false);
  });

  test('an application keeps the document that was replaced after Apply', async () => {
    const applicationId = await createHold();
    await uploadDocument(borrower, 'pan');
    await environment.runDueWork();
    const heldDocuments = await listHeldDocuments(environment.context, applicationId);
    const held = heldDocuments.find(({ kind }) => kind === 'pan');
    expect((await readFile(environment.context, held.fileId)).bytes).toEqual(originalPdf);
  });

  test('the 90 days restart when the last application ends', async () => {
    const applicationId = await createHold();
    expect(await isStoredAfterDays(100)).toBe(true);
    await releaseHeldDocuments(environment.context, applicationId);
    expect(await isStoredAfterDays(89)).toBe(true);
    expect(await isStoredAfterDays(1)).toBe(false);
  });
});

describe('review', () => {
  const rejectDocument = () =>
    reviewDocument(environment.context, document.id, {
      status: 'rejected',
      reason: 'Blurred',
      expectedVersion: 1,
    });

  test('a rejected document does not count toward the gate', async () => {
    await uploadDocument(borrower, 'address');
    await rejectDocument();
    const { documents } = await borrower.call(documentsApi.listDocuments);
    expect(findMissingDocumentKinds(documents)).toEqual(['pan']);
  });

  test('the borrower is told the reason for a rejection', async () => {
    await rejectDocument();
    const { notifications } = await borrower.call(notificationsApi.listNotifications);
    expect(notifications).toMatchObject([
      { params: { reason: 'Blurred' }, subject: { kind: 'documents' } },
    ]);
  });

  test('a second review of the same version is a conflict', async () => {
    await reviewDocument(environment.context, document.id, {
      status: 'verified',
      expectedVersion: 1,
    });
    await expect(rejectDocument()).rejects.toThrow('edit-conflict');
  });
});
