import { randomInt, randomUUID } from 'node:crypto';
import { ApiError } from '@app/core/api/errors.ts';
import { applicantSchema, type Applicant } from '@app/core/api/lender-protocol.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { grantConsent, requireConsent } from '../consents/service.ts';
import { holdDocuments } from '../documents/service.ts';
import { claimOffer } from '../offers/service.ts';
import { lockBorrower, requireFullProfile } from '../profile/service.ts';
import { enqueueDelivery } from './outbox.ts';
import { getConsentScope, HAS_ACTIVE_STATUS } from './store.ts';

/** Has no vowels, so it spells nothing, and no characters that look alike. */
const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
const REFERENCE_GROUP_LENGTH = 5;

/** Such as `7K3M9-Q2XBD`. */
function generateReference(): string {
  const generateGroup = (): string =>
    Array.from({ length: REFERENCE_GROUP_LENGTH }, () =>
      REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
    ).join('');
  return `${generateGroup()}-${generateGroup()}`;
}

async function readApplicant(context: Context, userId: string): Promise<Applicant> {
  const profile = await requireFullProfile(context, userId);
  const { mobile } = await context.db
    .selectFrom('users')
    .select('mobile')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (mobile === null) throw new ApiError('application-needs-mobile');
  // Parsing drops every field that the protocol does not list.
  return applicantSchema.parse({ ...profile, mobile });
}

/** Returns the application's id. An offer has one application, so a repeat returns the same id. */
export function submitApplication(
  context: Context,
  userId: string,
  offerId: string,
): Promise<string> {
  return runInTransaction(context, async (context) => {
    const { db, keyring } = context;
    await lockBorrower(context, userId);
    const existingApplication = await db
      .selectFrom('applications')
      .select('id')
      .where('offerId', '=', offerId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (existingApplication) return existingApplication.id;

    await requireConsent(context, userId, 'data-use');
    const { lenderId, lender, terms } = await claimOffer(context, userId, offerId);
    const applicant = JSON.stringify(await readApplicant(context, userId));
    const id = randomUUID();
    const now = getNow(context);
    await db
      .insertInto('applications')
      .values({
        id,
        reference: generateReference(),
        userId,
        lenderId,
        offerId,
        amount: terms.amount,
        tenureMonths: terms.tenureMonths,
        status: 'submitted',
        applicantEncrypted: keyring.encrypt('applications.applicantEncrypted', id, applicant),
        submittedAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'lenderId']).where(HAS_ACTIVE_STATUS).doNothing(),
      )
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('application-already-active', { lenderName: lender.name }),
      );
    await db
      .insertInto('application_history')
      .values({ applicationId: id, status: 'submitted', recordedAt: now })
      .execute();
    await grantConsent(context, userId, getConsentScope({ id, lenderName: lender.name }));
    await holdDocuments(context, userId, id);
    await enqueueDelivery(context, { applicationId: id, kind: 'application' });
    return id;
  });
}
