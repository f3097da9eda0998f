import type { Home } from '@app/core/api/home.ts';
import { findEligibilityGaps } from '@app/core/eligibility.ts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, requireRow, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { selectAlertSummary } from '../alerts/service.ts';
import { selectActiveApplications } from '../applications/service.ts';
import { selectUnreadCount } from '../notifications/service.ts';
import { selectPlanSummary } from '../plan/service.ts';
import { selectScoreSummary, toScoreSummary } from '../report/service.ts';
import { ACCOUNT_COLUMNS } from '../sign-in/service.ts';

const queryHome = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const profileQuery = context.db
    .selectFrom('profiles')
    .select(['birthDate', 'monthlyIncome', 'isResident', 'hasBankAccount'])
    .where('userId', '=', userId);
  return context.db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .select([
      jsonObjectFrom(profileQuery).as('profile'),
      selectScoreSummary(context, userId).as('score'),
      selectAlertSummary(context, userId).as('alerts'),
      selectPlanSummary(context, userId).as('plan'),
      selectActiveApplications(context, userId).as('applications'),
      selectUnreadCount(context, userId).as('unreadCount'),
    ])
    .where('users.id', '=', userId);
});

/** One query, because every launch of the app asks for it. */
export async function getHome(context: Context, userId: string): Promise<Home> {
  const { profile, score, alerts, plan, applications, unreadCount, ...user } = requireRow(
    await queryHome(context, { userId }),
  );

  const today = getToday(context);
  return {
    account: { ...user, hasProfile: profile !== null, restriction: null },
    score: toScoreSummary(score, today),
    alerts,
    plan,
    applications,
    unreadCount,
    eligibilityGaps: findEligibilityGaps(profile ?? {}, today),
  };
}
