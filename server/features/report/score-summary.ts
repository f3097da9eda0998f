import type { ScoreSummary } from '@app/core/api/report.ts';
import { type Day } from '@app/core/calendar.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import type { RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import type { OrderStatus } from '../../db/tables/report.ts';
import { selectHasConsent } from '../consents/service.ts';
import { selectCurrentMonth, selectSnapshots } from './snapshot-queries.ts';

interface ScoreSummaryRow {
  latest: Omit<NonNullable<ScoreSummary['latest']>, 'nextRefreshOn'> | null;
  orderStatus: OrderStatus | null;
  hasConsent: boolean;
  isIdentityVerified: boolean;
}

/** An SQL expression for `toScoreSummary`. Its value is null for a borrower with no profile. */
export function selectScoreSummary(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<ScoreSummaryRow | null> {
  const latestQuery = selectSnapshots(context, userId)
    .select(['pulledOn', 'scoreChange', 'hasBureauRecord', 'isBaseline', 'score', 'noScoreReason'])
    .limit(1);
  return jsonObjectFrom(
    context.db
      .selectFrom('profiles')
      .leftJoin('bureau_orders', (join) =>
        join
          .onRef('bureau_orders.userId', '=', 'profiles.userId')
          .onRef('bureau_orders.identityVersion', '=', 'profiles.identityVersion')
          .on('bureau_orders.month', '=', selectCurrentMonth(context)),
      )
      .select([
        'isIdentityVerified',
        'bureau_orders.status as orderStatus',
        selectHasConsent(context, userId, { purpose: 'bureau' }).as('hasConsent'),
        jsonObjectFrom(latestQuery).as('latest'),
      ])
      .where('profiles.userId', '=', userId),
  );
}

function getRequiredAction(row: ScoreSummaryRow): ScoreSummary['requiredAction'] {
  if (!row.hasConsent) return 'renew-consent';
  if (row.orderStatus === 'challenge') return 'answer-challenge';
  if (row.orderStatus === 'no-record') return 'confirm-details';
  const needsVerification = !row.isIdentityVerified || row.orderStatus === 'challenge-failed';
  return row.latest?.hasBureauRecord && needsVerification ? 'verify-identity' : null;
}

export function toScoreSummary(row: ScoreSummaryRow | null, today: Day): ScoreSummary {
  const requiredAction = row && getRequiredAction(row);
  if (!row?.latest) return { latest: null, isRefreshOverdue: false, requiredAction };
  const nextRefreshOn = getNextRefreshDay(row.latest.pulledOn);
  return {
    latest: { ...row.latest, nextRefreshOn },
    isRefreshOverdue: nextRefreshOn < today,
    requiredAction,
  };
}
