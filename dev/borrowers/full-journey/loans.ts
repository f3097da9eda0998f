import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import type { LenderStandIn } from '../../stand-ins/lenders/lender.ts';
import { applyForLoan, sendMessage, withdrawApplication } from '../steps/applications.ts';
import { uploadDocument } from '../steps/documents.ts';
import { requestOffer } from '../steps/offers.ts';
import type { JourneyState } from './state.ts';

/** `applicationId` is under review, and `offerId` is open. */
export type LoanRecordIds = Record<
  'documentId' | 'offerId' | 'applicationId' | 'disbursedApplicationId' | 'rejectedApplicationId',
  string
>;

/** Returns the id of the PAN card, which staff have verified. */
async function uploadReviewedDocuments({
  borrower,
  staff,
  freeText,
  documentBytes,
}: JourneyState): Promise<string> {
  const rejectedDocument = await uploadDocument(borrower, 'address', documentBytes);
  await staff.call(staffRecordsApi.rejectDocument, {
    params: { recordId: rejectedDocument.id },
    body: { expectedVersion: 1, reason: freeText },
  });
  await uploadDocument(borrower, 'address', documentBytes);
  await uploadDocument(borrower, 'professional', documentBytes);

  const panCard = await uploadDocument(borrower, 'pan', documentBytes);
  const params = { recordId: panCard.id };
  await staff.call(staffRecordsApi.openDocument, { params });
  await staff.call(staffRecordsApi.viewDocumentFile, { params });
  await staff.call(staffRecordsApi.verifyDocument, { params, body: { expectedVersion: 1 } });
  return panCard.id;
}

async function deliverApplication(
  { borrower, environment }: JourneyState,
  lenderId: string,
): Promise<{ id: string; lender: LenderStandIn }> {
  const { id } = await applyForLoan(borrower, { lenderId });
  await environment.drainJobs();
  return { id, lender: environment.lenders.getLender(lenderId) };
}

export async function exerciseLoanFeatures(state: JourneyState): Promise<LoanRecordIds> {
  const { borrower, freeText } = state;
  const documentId = await uploadReviewedDocuments(state);

  const withdrawn = await deliverApplication(state, 'marigold');
  await withdrawApplication(borrower, withdrawn.id);

  const rejected = await deliverApplication(state, 'marigold');
  await rejected.lender.rejectApplication(rejected.id, {
    reason: freeText,
    counterOffer: { amount: 100_000 },
  });
  // Contradicts the rejection, so its payload is kept for staff.
  await rejected.lender.approveApplication(rejected.id);

  const disbursed = await deliverApplication(state, 'banyan');
  await disbursed.lender.approveApplication(disbursed.id, 'kyc');
  await disbursed.lender.disburseLoan(disbursed.id);

  const active = await deliverApplication(state, 'teal-river');
  await active.lender.reviewApplication(active.id);
  await sendMessage(borrower, active.id, freeText);
  await active.lender.sendReply(active.id, freeText);

  const offer = await requestOffer(borrower, { lenderId: 'marigold' });
  return {
    documentId,
    offerId: offer.id,
    applicationId: active.id,
    disbursedApplicationId: disbursed.id,
    rejectedApplicationId: rejected.id,
  };
}
