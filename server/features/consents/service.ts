import { NOTICE_VERSION, type Consent } from '@app/core/api/consents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { addDays } from '@app/core/calendar.ts';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getNow, getToday, runInTransaction, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { selectToday, type Operand, type QueryContext } from '../../db/prepared-query.ts';
import { saveDeadline } from './deadlines.ts';

export { claimExpiredRetention, sendRenewalReminders } from './deadlines.ts';
export { recordDisclosure, serializeDisclosures } from './disclosures.ts';

export type AccountPurpose = 'bureau' | 'data-use';

export type ConsentScope =
  | { purpose: AccountPurpose }
  | { purpose: 'lender-sharing'; applicationId: string; recipientName: string };

function appendConsentEvent(
  context: Context,
  userId: string,
  scope: ConsentScope,
  isGranted: boolean,
): Promise<void> {
  const validDayCount = isGranted ? context.settings.BUREAU_CONSENT_DAYS : 0;
  const lapsesOn = scope.purpose === 'bureau' ? addDays(getToday(context), validDayCount) : null;
  return runInTransaction(context, async (context) => {
    // The deadline's row lock comes first, so that concurrent events commit in the order of their ids.
    if (lapsesOn !== null)
      await saveDeadline(context, { userId, lapsesOn, needsReminder: isGranted });
    await context.db
      .insertInto('consent_events')
      .values({
        ...scope,
        userId,
        isGranted,
        noticeVersion: NOTICE_VERSION,
        lapsesOn,
        recordedAt: getNow(context),
      })
      .execute();
  });
}

export function grantConsent(context: Context, userId: string, scope: ConsentScope): Promise<void> {
  return appendConsentEvent(context, userId, scope, true);
}

export function withdrawConsent(
  context: Context,
  userId: string,
  scope: ConsentScope,
): Promise<void> {
  return appendConsentEvent(context, userId, scope, false);
}

/** An SQL condition that is true while the consent stands. `userId` can be an outer column. */
export function selectHasConsent(
  context: QueryContext,
  userId: Operand<string>,
  scope:
    { purpose: AccountPurpose } | { purpose: 'lender-sharing'; applicationId: Operand<string> },
): RawBuilder<boolean> {
  const applicationId = 'applicationId' in scope ? scope.applicationId : null;
  const latestEventQuery = context.db
    .selectFrom('consent_events')
    .select((eb) =>
      eb('isGranted', 'is', true)
        .and(eb('lapsesOn', 'is', null).or('lapsesOn', '>', selectToday(context)))
        .as('isInForce'),
    )
    .where('consent_events.userId', '=', userId)
    .where('purpose', '=', scope.purpose)
    .where('applicationId', 'is not distinct from', applicationId)
    .orderBy('id', 'desc')
    .limit(1);
  return sql<boolean>`coalesce(${latestEventQuery}, false)`;
}

export async function hasConsent(
  context: Context,
  userId: string,
  scope: ConsentScope,
): Promise<boolean> {
  const { isInForce } = await context.db
    .selectNoFrom(selectHasConsent(context, userId, scope).as('isInForce'))
    .executeTakeFirstOrThrow();
  return isInForce;
}

export async function requireConsent(
  context: Context,
  userId: string,
  purpose: AccountPurpose,
): Promise<void> {
  if (!(await hasConsent(context, userId, { purpose })))
    throw new ApiError(`${purpose}-consent-required`);
}

const queryLatestEvents = prepareRead(({ db }, { userId }: BorrowerPlaceholders) =>
  db
    .selectFrom('consent_events')
    .distinctOn(['purpose', 'applicationId'])
    .select([
      'purpose',
      'applicationId',
      'recipientName',
      'isGranted',
      'noticeVersion',
      'recordedAt',
      'lapsesOn',
    ])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('applications')
          .select(['reference', 'status'])
          .whereRef('applications.id', '=', 'applicationId'),
      ).as('application'),
    )
    .where('userId', '=', userId)
    .orderBy('purpose')
    .orderBy('applicationId')
    .orderBy('id', 'desc'),
);

/** Returns the latest state of each consent that the borrower ever gave. */
export async function listConsents(context: Context, userId: string): Promise<Consent[]> {
  const latestEvents = await queryLatestEvents(context, { userId });
  const today = getToday(context);
  return latestEvents.map(({ isGranted, ...consent }) => {
    if (!isGranted) return { ...consent, status: 'withdrawn' };
    const hasLapsed = consent.lapsesOn !== null && consent.lapsesOn <= today;
    return { ...consent, status: hasLapsed ? 'lapsed' : 'granted' };
  });
}

/** The append-only triggers refuse this while any of the users exists. */
export async function deleteConsentProofs({ db }: Context, userIds: string[]): Promise<void> {
  for (const table of ['consent_events', 'disclosures'] as const) {
    await db
      .deleteFrom(table)
      .where((eb) => eb('userId', '=', eb.fn.any(eb.val(userIds))))
      .execute();
  }
}
