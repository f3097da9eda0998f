// The fictional requests that the protocol check sends.
import { randomUUID } from 'node:crypto';
import { DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import { NOTICE_VERSION } from '@app/core/api/consents.ts';
import {
  PROTOCOL_CHECK_TIER_CODE,
  type ApplicationSubmission,
  type DeliveryRequest,
  type QuoteRequest,
} from '@app/core/api/lender-protocol.ts';
import sharp from 'sharp';

const SMALL_DOCUMENT_BYTES = 1024;

export function buildQuoteRequest(tierCode = PROTOCOL_CHECK_TIER_CODE): QuoteRequest {
  return { reference: randomUUID(), tierCode, amount: 100_000, tenureMonths: 12 };
}

/** A blank PNG, padded after its last chunk to `sizeBytes`. */
async function createBlankImage(sizeBytes: number): Promise<Buffer> {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
  return Buffer.concat([await image.png().toBuffer()], sizeBytes);
}

export async function buildSubmission(
  offer: ApplicationSubmission['offer'],
  documentSizeBytes = SMALL_DOCUMENT_BYTES,
): Promise<DeliveryRequest> {
  const applicationId = randomUUID();
  const contentBase64 = (await createBlankImage(documentSizeBytes)).toString('base64');
  return {
    type: 'application.submitted',
    data: {
      applicationId,
      reference: `CHECK-${applicationId.slice(0, 5).toUpperCase()}`,
      offer,
      applicant: {
        fullName: 'Protocol Check जाँच',
        mobile: '+916000000000',
        birthDate: '1990-01-01',
        pan: 'ZZZPZ0000Z',
        pincode: '400001',
        employmentType: 'salaried',
        employerName: 'Protocol Check',
        monthlyIncome: 50_000,
        isIdentityVerified: false,
      },
      consent: { grantedAt: new Date().toISOString(), noticeVersion: NOTICE_VERSION },
      documents: DOCUMENT_KINDS.map((kind) => ({ kind, contentType: 'image/png', contentBase64 })),
    },
  };
}

export function buildMessage(applicationId: string): DeliveryRequest {
  const text = 'Protocol check.\nयह एक जाँच है।';
  return { type: 'message.sent', data: { applicationId, text, sentAt: new Date().toISOString() } };
}

export function buildWithdrawal(applicationId: string): DeliveryRequest {
  return { type: 'application.withdrawn', data: { applicationId, reason: 'withdrawn' } };
}
