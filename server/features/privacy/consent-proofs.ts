// What outlives an account: its consents and disclosures, found by a keyed hash of its number.
import { addDays } from '@app/core/calendar.ts';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import type { Keyring } from '../../db/keyring.ts';
import type { Tables } from '../../db/tables/index.ts';
import { deleteConsentProofs } from '../consents/service.ts';

const BATCH_SIZE = 500;

interface ConsentProof extends Omit<Selectable<Tables['deletion_requests']>, 'mobileHash'> {
  consentEvents: Selectable<Tables['consent_events']>[];
  disclosures: Selectable<Tables['disclosures']>[];
}

export function hashMobile(keyring: Keyring, mobile: string): string {
  return keyring.hash('consent-proof', mobile);
}

/** One proof for each account that requested deletion with `mobile`, oldest first. */
export function findConsentProofs(
  { db, keyring }: Pick<Context, 'db' | 'keyring'>,
  mobile: string,
): Promise<ConsentProof[]> {
  return db
    .selectFrom('deletion_requests as request')
    .select(['userId', 'referenceNumber', 'requestedAt', 'purgedOn'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('consent_events')
          .selectAll('consent_events')
          .whereRef('userId', '=', 'request.userId')
          .orderBy('id'),
      ).as('consentEvents'),
      jsonArrayFrom(
        eb
          .selectFrom('disclosures')
          .selectAll('disclosures')
          .whereRef('userId', '=', 'request.userId')
          .orderBy('id'),
      ).as('disclosures'),
    ])
    .where('mobileHash', '=', hashMobile(keyring, mobile))
    .orderBy('referenceNumber')
    .execute();
}

async function deleteProofBatch(context: Context): Promise<number> {
  const { db, settings } = context;
  const expiredQuery = db
    .selectFrom('deletion_requests')
    .select('userId')
    .where('purgedOn', '<=', addDays(getToday(context), -settings.CONSENT_PROOF_RETENTION_DAYS))
    .limit(BATCH_SIZE);
  const requests = await db
    .deleteFrom('deletion_requests')
    .where('userId', 'in', expiredQuery)
    .returning('userId')
    .execute();
  const userIds = requests.map(({ userId }) => userId);
  await deleteConsentProofs(context, userIds);
  return userIds.length;
}

export async function deleteExpiredProofs(context: Context): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await runInTransaction(context, deleteProofBatch);
  } while (deletedCount === BATCH_SIZE);
}
