import {
  applicantSchema,
  type ApplicationSubmission,
  type DeliveryRequest,
} from '@app/core/api/lender-protocol.ts';
import type { Context } from '../../context.ts';
import { listHeldDocuments, readFile } from '../documents/service.ts';
import type { OutboxItem } from './outbox.ts';

async function readDocuments(
  context: Context,
  applicationId: string,
): Promise<ApplicationSubmission['documents']> {
  const documents = await listHeldDocuments(context, applicationId);
  return Promise.all(
    documents.map(async ({ kind, fileId }) => {
      const { contentType, bytes } = await readFile(context, fileId);
      return { kind, contentType, contentBase64: bytes.toString('base64') };
    }),
  );
}

async function buildSubmission(context: Context, id: string): Promise<DeliveryRequest | null> {
  const row = await context.db
    .selectFrom('applications')
    .innerJoin('offers', 'offers.id', 'applications.offerId')
    .innerJoin('consent_events as consent', (join) =>
      join
        .onRef('consent.userId', '=', 'applications.userId')
        .onRef('consent.applicationId', '=', 'applications.id')
        .on('consent.isGranted', 'is', true),
    )
    .select(['reference', 'applicantEncrypted', 'quoteReference', 'tierCode', 'terms'])
    .select(['consent.recordedAt as grantedAt', 'consent.noticeVersion'])
    .where('applications.id', '=', id)
    .executeTakeFirst();
  if (!row?.applicantEncrypted) return null;

  const { reference, applicantEncrypted, quoteReference, tierCode, grantedAt, noticeVersion } = row;
  const { proposalNumber, amount, tenureMonths, ratePa } = row.terms;
  const applicant = context.keyring.decrypt(
    'applications.applicantEncrypted',
    id,
    applicantEncrypted,
  );
  return {
    type: 'application.submitted',
    data: {
      applicationId: id,
      reference,
      offer: { quoteReference, tierCode, proposalNumber, amount, tenureMonths, ratePa },
      applicant: applicantSchema.parse(JSON.parse(applicant.toString())),
      consent: { grantedAt, noticeVersion },
      documents: await readDocuments(context, id),
    },
  };
}

async function buildMessage({ db }: Context, item: OutboxItem): Promise<DeliveryRequest | null> {
  const message = await db
    .selectFrom('lender_deliveries')
    .innerJoin('application_messages', 'application_messages.id', 'lender_deliveries.messageId')
    .select(['body as text', 'sentAt'])
    .where('lender_deliveries.id', '=', item.id)
    .executeTakeFirst();
  return message
    ? { type: 'message.sent', data: { applicationId: item.applicationId, ...message } }
    : null;
}

/** Reads the file store, so call it outside a transaction. Null if the item was just cancelled. */
export async function buildDeliveryRequest(
  context: Context,
  item: OutboxItem,
): Promise<DeliveryRequest | null> {
  const { applicationId } = item;
  switch (item.kind) {
    case 'application':
      return await buildSubmission(context, applicationId);
    case 'message':
      return await buildMessage(context, item);
    case 'withdrawal':
      return { type: 'application.withdrawn', data: { applicationId, reason: 'withdrawn' } };
    case 'expiry':
      return { type: 'application.withdrawn', data: { applicationId, reason: 'expired' } };
  }
}
