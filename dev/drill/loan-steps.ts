import { setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode } from '@app/core/api/errors.ts';
import { REQUIRED_DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import { createSamplePdf } from '../borrowers/sample-files.ts';
import {
  applyForOffer,
  sendMessage,
  withdrawApplication,
} from '../borrowers/steps/applications.ts';
import { uploadDocument } from '../borrowers/steps/documents.ts';
import { searchOffers } from '../borrowers/steps/offers.ts';
import { LENDER_STEP_DELAY_MS } from './cluster.ts';
import type { JourneyContext } from './journey-context.ts';
import { RETRY_INTERVAL_MS } from './retrying-client.ts';

const MAX_MESSAGE_COUNT = 3;

/** Every file differs, so one that reaches a lender with the wrong application is noticed. */
export async function uploadUniqueDocuments({ client, record }: JourneyContext): Promise<void> {
  for (const kind of REQUIRED_DOCUMENT_KINDS.toSorted()) {
    const bytes = await createSamplePdf(`${kind} document of ${record.mobile}`);
    const { id } = await uploadDocument(client, kind, bytes);
    record.documents.push({ id, kind, contentBase64: bytes.toString('base64') });
  }
}

/** Returns the application's id. */
export async function applyToRandomLender(journey: JourneyContext): Promise<string> {
  const { client, random, record, signal } = journey;
  let { offers } = await searchOffers(client);
  while (offers.length === 0) {
    await sleep(RETRY_INTERVAL_MS, undefined, { signal });
    ({ offers } = await searchOffers(client));
  }
  const { id } = await applyForOffer(client, random.pickItem(offers).id);
  record.applicationId = id;
  return id;
}

export async function sendMessages(
  { client, random, record }: JourneyContext,
  applicationId: string,
): Promise<void> {
  const messageCount = random.pickInteger(1, MAX_MESSAGE_COUNT);
  for (let index = 0; index < messageCount; index++) {
    const message = `Question ${index + 1} from ${record.mobile}`;
    await sendMessage(client, applicationId, message);
    record.messages.push(message);
  }
}

/** The delay spans the lender's review, so that the withdrawal races delivery and approval. */
export async function attemptWithdrawal(
  { client, random, record }: JourneyContext,
  applicationId: string,
): Promise<void> {
  await sleep(random.pickInteger(0, 3 * LENDER_STEP_DELAY_MS));
  try {
    await withdrawApplication(client, applicationId);
    record.isWithdrawn = true;
  } catch (error) {
    if (!hasErrorCode(error, 'application-not-withdrawable')) throw error;
  }
}
