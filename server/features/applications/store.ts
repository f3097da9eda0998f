import { ApiError } from '@app/core/api/errors.ts';
import type { Notification } from '@app/core/api/notifications.ts';
import {
  ACTIVE_STATUSES,
  isActiveStatus,
  isLegalMove,
  type ApplicationStatus,
} from '@app/core/applications/status.ts';
import type { LenderDetails } from '@app/core/offers/catalogue.ts';
import type { OfferPrice } from '@app/core/offers/pricing.ts';
import type { OfferTerms } from '@app/core/offers/terms.ts';
import type { EnglishResources } from '@app/core/text/resources.ts';
import { sql, type Selectable, type Updateable } from 'kysely';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import type { ApplicationsTables } from '../../db/tables/applications.ts';
import type { ConsentScope } from '../consents/service.ts';
import { releaseHeldDocuments } from '../documents/service.ts';
import { sendNotification } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';

type ApplicationTable = ApplicationsTables['applications'];

/** Written with literals, because a generic plan cannot match parameters to a partial index. */
export const HAS_ACTIVE_STATUS = sql<boolean>`status in (${sql.join(ACTIVE_STATUSES.map((status) => sql.lit(status)))})`;

export interface LockedApplication extends Selectable<ApplicationTable> {
  lenderName: string;
  websiteHost: string;
  /** As the Key Facts Statement shows it. */
  lender: LenderDetails;
  terms: OfferTerms;
  price: OfferPrice;
}

/** A borrower's request sets `userId`, and a lender's sets `lenderId`. */
export interface ApplicationKey {
  id: string;
  userId?: string;
  lenderId?: string;
}

export interface BorrowerApplicationKey extends ApplicationKey {
  userId: string;
}

/** Runs `work` in a transaction that holds the borrower's lock. Throws `not-found`. */
export function runOnApplication<Result>(
  context: Context,
  key: ApplicationKey,
  work: (context: Context, application: LockedApplication) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    const application = await lockApplication(context, key);
    if (!application) throw new ApiError('not-found');
    return work(context, application);
  });
}

/** Call it in a transaction. */
export async function lockApplication(
  context: Context,
  key: ApplicationKey,
): Promise<LockedApplication | undefined> {
  const owner = await context.db
    .selectFrom('applications')
    .select('userId')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!owner) return undefined;
  await lockBorrower(context, owner.userId);
  return context.db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'applications.lenderId')
    .innerJoin('offers', 'offers.id', 'applications.offerId')
    .selectAll('applications')
    .select(['lenders.name as lenderName', 'websiteHost', 'lender', 'terms', 'price'])
    .where('applications.id', '=', key.id)
    .executeTakeFirst();
}

/** The only writer of `status`. `moves` are applied in order, and each gets a history row. */
export async function moveApplication(
  context: Context,
  { id, status: currentStatus }: LockedApplication,
  moves: ApplicationStatus[],
  columns: Updateable<ApplicationTable> = {},
): Promise<void> {
  let status = currentStatus;
  for (const nextStatus of moves) {
    if (!isLegalMove(status, nextStatus)) {
      throw new Error(`Illegal move of application ${id} from ${status} to ${nextStatus}`);
    }
    status = nextStatus;
  }
  const now = getNow(context);
  await context.db
    .updateTable('applications')
    .set({ ...columns, status, nextStep: null, nextStepSequence: null, updatedAt: now })
    .where('id', '=', id)
    .execute();
  await context.db
    .insertInto('application_history')
    .values(moves.map((move) => ({ applicationId: id, status: move, recordedAt: now })))
    .execute();
  if (!isActiveStatus(status)) await releaseHeldDocuments(context, id);
}

export function notifyBorrower(
  context: Context,
  { id, userId, lenderName, amount }: LockedApplication,
  name: keyof EnglishResources['applications']['notifications'],
  params: Notification['params'] = {},
): Promise<void> {
  return sendNotification(context, userId, {
    template: `applications:notifications.${name}`,
    params: { lenderName, amount, ...params },
    subject: { kind: 'application', id },
  });
}

export function getConsentScope(application: { id: string; lenderName: string }): ConsentScope {
  return {
    purpose: 'lender-sharing',
    applicationId: application.id,
    recipientName: application.lenderName,
  };
}
