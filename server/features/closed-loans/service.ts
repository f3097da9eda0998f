import { isDeepStrictEqual } from 'node:util';
import {
  MAX_CLAIM_COUNT,
  type Claim,
  type ClaimInput,
  type ClaimList,
} from '@app/core/api/closed-loans.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { checkClaim, findClaimedAccount } from '@app/core/credit/monitoring/claims.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getNow, getToday, type Context } from '../../context.ts';
import { prepareRead, requireRow, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { selectHasConsent } from '../consents/service.ts';
import { sendNotification } from '../notifications/service.ts';
import type { Snapshot } from '../report/service.ts';

const CLAIM_COLUMNS = [
  'id',
  'accountId',
  'lender',
  'last4',
  'typeCode',
  'closedOn',
  'verdict',
  'pendingReason',
  'reportedStatus',
] as const;

const queryClaims = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const { db } = context;
  const claimsQuery = db
    .selectFrom('closed_loan_claims as claims')
    .select(CLAIM_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('disputes')
        .select('disputes.id')
        .where('disputes.userId', '=', userId)
        .where('itemId', '=', eb.cast<string>('claims.accountId', 'text'))
        .where('disputes.closedOn', 'is', null)
        .as('openDisputeId'),
    )
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc');
  const nextCheckQuery = db
    .selectFrom('bureau_customers')
    .select('refreshDueOn')
    .where('userId', '=', userId)
    .where(selectHasConsent(context, userId, { purpose: 'bureau' }));
  return db.selectNoFrom([
    jsonArrayFrom(claimsQuery).as('claims'),
    nextCheckQuery.as('refreshDueOn'),
  ]);
});

export async function listClaims(context: Context, userId: string): Promise<ClaimList> {
  const { claims, refreshDueOn } = requireRow(await queryClaims(context, { userId }));
  const isUpcoming = refreshDueOn !== null && refreshDueOn >= getToday(context);
  return { claims, nextCheckOn: isUpcoming ? refreshDueOn : null };
}

function buildClaim(input: ClaimInput, snapshot: Snapshot | null): Omit<Claim, 'id'> {
  const { closedOn } = input;
  const accounts = snapshot?.report.accounts ?? [];
  const account =
    input.source === 'report'
      ? accounts.find(({ id }) => id === input.accountId)
      : findClaimedAccount({ ...input, accountId: null }, accounts);
  if (account?.openedOn && closedOn < account.openedOn) {
    throw new ApiError('invalid-request', {}, { closedOn: 'closed-before-opening' });
  }
  const names = input.source === 'typed' ? input : account;
  if (!names) throw new ApiError('item-not-on-report');
  const { lender, last4 } = names;
  const uncheckedClaim = {
    accountId: account?.id ?? null,
    lender,
    last4,
    typeCode: null,
    closedOn,
    verdict: 'pending',
    pendingReason: 'no-report',
    reportedStatus: null,
  } as const;
  return snapshot ? checkClaim(uncheckedClaim, accounts, snapshot.pulledOn) : uncheckedClaim;
}

/** The caller's transaction holds the borrower's lock. */
export async function addClaim(
  context: Context,
  userId: string,
  input: ClaimInput,
  snapshot: Snapshot | null,
): Promise<Claim> {
  if (input.closedOn > getToday(context)) {
    throw new ApiError('invalid-request', {}, { closedOn: 'closed-in-future' });
  }
  const { claimCount } = await context.db
    .selectFrom('closed_loan_claims')
    .select((eb) => eb.fn.countAll<number>().as('claimCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (claimCount >= MAX_CLAIM_COUNT) {
    throw new ApiError('too-many-claims', { maxCount: MAX_CLAIM_COUNT });
  }
  return context.db
    .insertInto('closed_loan_claims')
    .values({ ...buildClaim(input, snapshot), userId, createdAt: getNow(context) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(CLAIM_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('claim-exists'));
}

export function removeClaim({ db }: Context, userId: string, claimId: string): Promise<Claim> {
  return db
    .deleteFrom('closed_loan_claims')
    .where('id', '=', claimId)
    .where('userId', '=', userId)
    .returning(CLAIM_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}

/** Checks every claim against a new snapshot, and returns the claims as they now stand. */
export async function recheckClaims(
  context: Context,
  userId: string,
  { report, pulledOn }: Snapshot,
): Promise<Claim[]> {
  const storedClaims = await context.db
    .selectFrom('closed_loan_claims')
    .select(CLAIM_COLUMNS)
    .where('userId', '=', userId)
    .execute();
  const claimedIds = new Set(storedClaims.map(({ accountId }) => accountId));

  const claims: Claim[] = [];
  for (const { id, ...stored } of storedClaims) {
    const availableAccounts = report.accounts.filter(
      (account) => account.id === stored.accountId || !claimedIds.has(account.id),
    );
    const checked = checkClaim(stored, availableAccounts, pulledOn);
    claimedIds.add(checked.accountId);
    claims.push({ id, ...checked });
    if (isDeepStrictEqual(checked, stored)) continue;

    await context.db.updateTable('closed_loan_claims').set(checked).where('id', '=', id).execute();
    if (checked.verdict === 'ok' && stored.verdict !== 'ok') {
      await sendNotification(context, userId, {
        template: 'closedLoans:notifications.verified',
        params: { pulledOn },
        subject: { kind: 'closed-loans' },
      });
    }
  }
  return claims;
}

/** Keeps the claims that never matched an account, which hold only what the borrower typed. */
export async function deleteMatchedClaims({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('closed_loan_claims')
    .where('userId', '=', userId)
    .where('accountId', 'is not', null)
    .execute();
}
