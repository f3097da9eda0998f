import { ApiError } from '@app/core/api/errors.ts';
import type { Deletion } from '@app/core/api/privacy.ts';
import type { CodeAnswer, CodeRequest } from '@app/core/api/sign-in.ts';
import { isLegalMove } from '@app/core/applications/status.ts';
import { addDays, type Day } from '@app/core/calendar.ts';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getNow, getToday, runInTransaction, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { BorrowerCaller } from '../../http/route.ts';
import { withdrawAllApplications } from '../applications/service.ts';
import { sendNotification } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';
import {
  deleteOtherSessions,
  getAccount,
  sendOneTimeCode,
  updateAccount,
  verifyOneTimeCode,
} from '../sign-in/service.ts';
import { hashMobile } from './consent-proofs.ts';

function getPurgeDay(context: Context): Day {
  return addDays(getToday(context), context.settings.DELETION_DELAY_DAYS);
}

const queryDeletion = prepareRead(({ db }, { userId }: BorrowerPlaceholders) => {
  const requestQuery = db
    .selectFrom('deletion_requests')
    .select(['referenceNumber', 'requestedAt'])
    .where('userId', '=', userId);
  const lendersQuery = db
    .selectFrom('disclosures')
    .select('recipientName')
    .distinct()
    .where('userId', '=', userId)
    .where('recipientKind', '=', 'lender')
    .orderBy('recipientName');
  const applicationsQuery = db
    .selectFrom('applications')
    .select('status')
    .where('userId', '=', userId);
  return db
    .selectFrom('users')
    .select([
      'purgeOn',
      jsonObjectFrom(requestQuery).as('request'),
      jsonArrayFrom(lendersQuery).as('lenders'),
      jsonArrayFrom(applicationsQuery).as('applications'),
    ])
    .where('id', '=', userId);
});

export async function getDeletion(context: Context, userId: string): Promise<Deletion> {
  const [row] = await queryDeletion(context, { userId });
  if (!row) throw new ApiError('unauthenticated');
  const { request, lenders, applications } = row;

  const purgeOn = row.purgeOn ?? getPurgeDay(context);
  const statuses = applications.map(({ status }) => status);
  return {
    request,
    purgeOn,
    proofDeletedOn: addDays(purgeOn, context.settings.CONSENT_PROOF_RETENTION_DAYS),
    lenderNames: lenders.map(({ recipientName }) => recipientName),
    withdrawableApplicationCount: statuses.filter((status) => isLegalMove(status, 'withdrawn'))
      .length,
    hasDisbursedLoan: statuses.includes('disbursed'),
  };
}

export async function sendDeletionCode(
  context: Context,
  caller: BorrowerCaller,
  clientAddress: string,
): Promise<CodeRequest> {
  const { mobile, language } = await getAccount(context, caller);
  if (mobile === null) throw new ApiError('deletion-needs-mobile');
  return sendOneTimeCode(context, {
    purpose: 'delete-account',
    userId: caller.userId,
    recipient: mobile,
    language,
    clientAddress,
  });
}

/** Pulls, deliveries and mail each read `purgeOn` before they act, so setting it stops them. */
export async function requestDeletion(
  context: Context,
  caller: BorrowerCaller,
  answer: CodeAnswer,
): Promise<void> {
  const { userId } = caller;
  const mobile = await verifyOneTimeCode(context, { purpose: 'delete-account', userId }, answer);
  await runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    await context.db
      .insertInto('deletion_requests')
      .values({
        userId,
        mobileHash: hashMobile(context.keyring, mobile),
        requestedAt: getNow(context),
      })
      .onConflict((conflict) => conflict.column('userId').doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new ApiError('deletion-pending'));
    await updateAccount(context, userId, { purgeOn: getPurgeDay(context) });
    await withdrawAllApplications(context, userId);
    await deleteOtherSessions(context, caller);
  });
}

/** Succeeds without a request too, so that a retry is safe. */
export function cancelDeletion(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const { numDeletedRows } = await context.db
      .deleteFrom('deletion_requests')
      .where('userId', '=', userId)
      .where('purgedOn', 'is', null)
      .executeTakeFirst();
    if (numDeletedRows === 0n) return;
    await updateAccount(context, userId, { purgeOn: null });
    await sendNotification(context, userId, {
      template: 'privacy:notifications.deletionCancelled',
      subject: { kind: 'privacy' },
    });
  });
}
