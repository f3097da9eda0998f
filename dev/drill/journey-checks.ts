// Each check throws an AssertionError when the evidence breaks its guarantee.
import assert from 'node:assert/strict';
import { isActiveStatus } from '@app/core/applications/status.ts';
import type { JourneyEvidence } from './evidence.ts';

function checkCompletion({ record }: JourneyEvidence): void {
  assert.equal(record.failure, undefined, `journey ended with ${record.failure}`);
}

/** A withdrawal cancels what has not been sent, which a lender may or may not have received. */
export function wasCancelled(
  { storedApplications: [application] }: JourneyEvidence,
  { deliveryStatus }: { deliveryStatus: string | null },
): boolean {
  return Boolean(application?.withdrawnAt) && deliveryStatus === 'cancelled';
}

function checkApplication(evidence: JourneyEvidence): void {
  const { record, storedApplications, submissions, lenderApplication } = evidence;
  if (record.applicationId === undefined) return;
  const [application] = storedApplications;
  assert.equal(storedApplications.length, 1, `${storedApplications.length} applications stored`);
  assert.equal(application?.id, record.applicationId, 'another application is stored');
  assert.ok(
    submissions.every(({ lenderId }) => lenderId === application.lenderId),
    `a lender other than ${application.lenderId} received the application`,
  );
  if (!lenderApplication && wasCancelled(evidence, application)) return;
  const submissionCount = lenderApplication?.submissionCount ?? 0;
  assert.equal(submissionCount, 1, `lender received ${submissionCount} distinct submissions`);
  assert.ok(submissions.length > 0, "no submission carries the borrower's PAN");
}

function checkDocuments({ record, storedDocumentIds, submissions }: JourneyEvidence): void {
  assert.ok(
    record.documents.every(({ id }) => storedDocumentIds.includes(id)),
    'an acknowledged document is not the current one of its kind',
  );
  if (record.failure === undefined) {
    assert.equal(storedDocumentIds.length, record.documents.length, 'a document is stored twice');
  }
  const listContents = (documents: { kind: string; contentBase64: string }[]): string[][] =>
    documents.map(({ kind, contentBase64 }) => [kind, contentBase64]);
  for (const { documents } of submissions) {
    assert.deepEqual(
      listContents(documents),
      listContents(record.documents),
      'documents at the lender differ from the uploads',
    );
  }
}

function checkMessages(evidence: JourneyEvidence): void {
  const { record, storedMessages, lenderApplication } = evidence;
  const { borrower: messages = [], lender: replies = [] } = Object.groupBy(
    storedMessages,
    ({ sender }) => sender,
  );
  const { messages: receivedMessages = [], replyCount = 0 } = lenderApplication ?? {};
  const dueCount = messages.filter((message) => !wasCancelled(evidence, message)).length;
  const bodies = messages.map(({ body }) => body);
  // A journey that was cut short can have stored a message that was never acknowledged.
  assert.deepEqual(
    record.failure === undefined ? bodies : bodies.slice(0, record.messages.length),
    record.messages,
    'stored messages differ from the acknowledged ones',
  );
  assert.deepEqual(
    receivedMessages,
    bodies.slice(0, Math.max(dueCount, receivedMessages.length)),
    'messages at the lender differ from the stored ones',
  );
  assert.equal(replies.length, replyCount, `${replies.length} of ${replyCount} replies stored`);
}

function checkStatus({ record, storedApplications, lenderApplication }: JourneyEvidence): void {
  for (const { status, withdrawnAt } of storedApplications) {
    const lenderStatus = lenderApplication?.status ?? 'withdrawn';
    assert.ok(!isActiveStatus(status), `application is still ${status}`);
    assert.equal(
      status,
      lenderStatus,
      `application is ${status}, and ${lenderStatus} at the lender`,
    );
    if (record.isWithdrawn) assert.ok(withdrawnAt, 'the acknowledged withdrawal is not stored');
  }
}

function checkPulls({ record, bureauOrderCount }: JourneyEvidence): void {
  const { firstMonthOrderCount, failure } = record;
  const allowedCounts = failure === undefined ? [1] : [0, 1];
  const monthlyCounts =
    firstMonthOrderCount === undefined
      ? [bureauOrderCount]
      : [firstMonthOrderCount, bureauOrderCount - firstMonthOrderCount];
  assert.ok(
    monthlyCounts.every((orderCount) => allowedCounts.includes(orderCount)),
    `bureau orders by month: ${monthlyCounts.join(', ')}`,
  );
}

export const JOURNEY_CHECKS: Record<string, (evidence: JourneyEvidence) => void> = {
  'every journey finished': checkCompletion,
  'each application exists once and reached only its lender': checkApplication,
  'each document exists once and reached the lender byte for byte': checkDocuments,
  'each message exists once and reached the lender in order': checkMessages,
  "each application's final status agrees with its lender's": checkStatus,
  'the bureau took one order for each borrower and month': checkPulls,
};
