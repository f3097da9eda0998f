import { APPLICATION_PAGE_SIZE, type ApplicationSummary } from '@app/core/api/applications.ts';
import { ACTIVE_STATUSES } from '@app/core/applications/status.ts';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { Operand, Placeholders, QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';

/** The borrower's applications, newest first. */
export function selectSummaries(
  { db }: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'applications' | 'lenders', ApplicationSummary> {
  return db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'applications.lenderId')
    .select((eb) => [
      'applications.id',
      'reference',
      'lenders.name as lenderName',
      'amount',
      'tenureMonths',
      'status',
      eb('deliveredAt', 'is not', null).$castTo<boolean>().as('isDelivered'),
      'nextStep',
      eb
        .selectFrom('application_messages')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('applicationId', '=', 'applications.id')
        .where('isRead', 'is', false)
        .$asScalar()
        .$notNull()
        .as('unreadCount'),
      'submittedAt',
      'updatedAt',
    ])
    .where('applications.userId', '=', userId)
    .orderBy('submittedAt', 'desc');
}

const queryApplicationPage = prepareRead(
  (context, { userId, offset }: Placeholders<{ userId: string; offset: number }>) =>
    selectSummaries(context, userId)
      .offset(offset)
      .limit(APPLICATION_PAGE_SIZE + 1),
);

export async function listApplications(
  context: Context,
  userId: string,
  pageIndex: number,
): Promise<{ applications: ApplicationSummary[]; hasMore: boolean }> {
  const rows = await queryApplicationPage(context, {
    userId,
    offset: pageIndex * APPLICATION_PAGE_SIZE,
  });
  return {
    applications: rows.slice(0, APPLICATION_PAGE_SIZE),
    hasMore: rows.length > APPLICATION_PAGE_SIZE,
  };
}

/** For Home: an expression for the active applications, newest first. */
export function selectActiveApplications(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<ApplicationSummary[]> {
  return jsonArrayFrom(selectSummaries(context, userId).where('status', 'in', ACTIVE_STATUSES));
}
