import type { PlanDetails, PlanSummary } from '@app/core/api/plan.ts';
import { assessLenders, chooseExampleLoan } from '@app/core/credit/plan/lender-outlook.ts';
import { findEligibilityGaps } from '@app/core/eligibility.ts';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import type { Tables } from '../../db/tables/index.ts';
import { selectActivePolicies } from '../lenders/service.ts';
import { selectScoreHistory, selectSnapshots } from '../report/service.ts';

/** Leaves out a plan whose snapshot was deleted or describes an earlier identity. */
export function selectCurrentPlan(
  context: Context,
  userId: string,
): SelectQueryBuilder<Tables, 'plans', object> {
  return context.db
    .selectFrom('plans')
    .where('plans.userId', '=', userId)
    .where('snapshotId', '=', selectSnapshots(context, userId).select('snapshots.id').limit(1));
}

/** An SQL expression for Home. It is null before the first report. */
export function selectPlanSummary(
  context: Context,
  userId: string,
): RawBuilder<PlanSummary | null> {
  return jsonObjectFrom(selectCurrentPlan(context, userId).select(['outlook', 'nextStep']));
}

/** Lenders are matched on each read, so that a catalogue edit shows at once. */
export async function findPlan(context: Context, userId: string): Promise<PlanDetails | null> {
  const latestSearch = context.db
    .selectFrom('offer_searches')
    .select(['amount', 'tenureMonths'])
    .where('offer_searches.userId', '=', userId);
  const row = await selectCurrentPlan(context, userId)
    .innerJoin('profiles', 'profiles.userId', 'plans.userId')
    .select(['outlook', 'assessment', 'steps'])
    .select(['birthDate', 'monthlyIncome', 'employmentType', 'pincode'])
    .select(['isResident', 'hasBankAccount'])
    .select([
      selectScoreHistory(context, userId).as('scoreHistory'),
      selectActivePolicies(context).as('policies'),
      jsonObjectFrom(latestSearch).as('searchedLoan'),
    ])
    .executeTakeFirst();
  if (!row) return null;

  const { outlook, assessment, steps, scoreHistory, policies, searchedLoan, ...profile } = row;
  const { score, worstRecentDpd, affordability } = assessment;
  const today = getToday(context);
  const facts = { ...profile, score, worstRecentDpd, existingEmis: affordability.monthlyEmis };
  const loan = searchedLoan ?? chooseExampleLoan(affordability.affordableLoan);
  const isEligible = findEligibilityGaps(profile, today).length === 0;
  const lenders = isEligible ? assessLenders(policies, facts, loan) : null;
  return { today, outlook, assessment, steps, lenders, scoreHistory };
}
