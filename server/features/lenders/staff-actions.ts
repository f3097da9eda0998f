import { randomBytes } from 'node:crypto';
import { ApiError } from '@app/core/api/errors.ts';
import type {
  NewLender,
  StoredLender,
  TrialProfile,
  TrialResult,
} from '@app/core/api/staff-lenders.ts';
import { DAY_MS } from '@app/core/calendar.ts';
import type { LenderSettings } from '@app/core/offers/catalogue.ts';
import { matchLender } from '@app/core/offers/matching.ts';
import type { Updateable } from 'kysely';
import type { Context } from '../../context.ts';
import type { LendersTables } from '../../db/tables/lenders.ts';
import { getLenderConnection } from './connections.ts';
import { isKnownLender } from './directory.ts';
import { loadPolicy } from './policies.ts';
import { DETAIL_COLUMNS, insertMissingLenders, toSettingsColumns } from './rows.ts';

/** How long the lender has to install a new secret. */
const PREVIOUS_SECRET_VALIDITY_MS = 3 * DAY_MS;

/** A lender as the staff member last read it. */
interface LenderVersion {
  lenderId: string;
  expectedVersion: number;
}

export function generateLenderSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

async function updateLender(
  context: Context,
  { lenderId, expectedVersion }: LenderVersion,
  columns: Updateable<LendersTables['lenders']>,
): Promise<void> {
  const { numUpdatedRows } = await context.db
    .updateTable('lenders')
    .set({ ...columns, version: expectedVersion + 1 })
    .where('id', '=', lenderId)
    .where('version', '=', expectedVersion)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) return;
  throw new ApiError((await isKnownLender(context, lenderId)) ? 'edit-conflict' : 'not-found');
}

export async function listLenderSettings(context: Context): Promise<StoredLender[]> {
  const rows = await context.db
    .selectFrom('lenders')
    .select([...DETAIL_COLUMNS, 'bureauNames', 'endpoint', 'id', 'isActive', 'version'])
    .orderBy('name')
    .execute();
  return Promise.all(rows.map(async (row) => ({ ...row, ...(await loadPolicy(context, row)) })));
}

/** Returns the new lender's secret, which no function returns to staff again. */
export async function addLender(context: Context, lender: NewLender): Promise<string> {
  const secret = generateLenderSecret();
  const insertedCount = await insertMissingLenders(context, [{ ...lender, secret }]);
  if (insertedCount === 0) throw new ApiError('lender-exists');
  return secret;
}

export function editLender(
  context: Context,
  target: LenderVersion,
  settings: LenderSettings,
): Promise<void> {
  return updateLender(context, target, toSettingsColumns(settings));
}

export function setLenderActive(
  context: Context,
  target: LenderVersion,
  isActive: boolean,
): Promise<void> {
  return updateLender(context, target, { isActive });
}

/**
 * Returns the new secret. Every secret still in force stays valid, because the lender may not have
 * installed the last one. With `isCompromised`, they all stop working at once.
 */
export async function rotateLenderSecret(
  context: Context,
  target: LenderVersion,
  { isCompromised } = { isCompromised: false },
): Promise<string> {
  const { keyring } = context;
  const { lenderId } = target;
  const connection = await getLenderConnection(context, lenderId);
  if (!connection) throw new ApiError('not-found');
  const previousSecrets = connection.secrets.join(' ');
  const previousSecretColumns = isCompromised
    ? { previousSecretEncrypted: null, previousSecretExpiresAt: null }
    : {
        previousSecretEncrypted: keyring.encrypt(
          'lenders.previousSecretEncrypted',
          lenderId,
          previousSecrets,
        ),
        previousSecretExpiresAt: new Date(Date.now() + PREVIOUS_SECRET_VALIDITY_MS).toISOString(),
      };
  const secret = generateLenderSecret();
  await updateLender(context, target, {
    ...previousSecretColumns,
    secretEncrypted: keyring.encrypt('lenders.secretEncrypted', lenderId, secret),
  });
  return secret;
}

/** Matches paused lenders too, so that rules can be tried before they go live. Calls no lender. */
export async function matchTrialProfile(
  context: Context,
  { amount, tenureMonths, ...facts }: TrialProfile,
): Promise<TrialResult[]> {
  const lenders = await listLenderSettings(context);
  return lenders.map(({ id, name, isActive, ...policy }) => ({
    id,
    name,
    isActive,
    match: matchLender(policy, facts, { amount, tenureMonths }),
  }));
}
