import type { PlanDetails, PlanSummary } from '@app/core/api/plan.ts';
import type { Assessment } from '@app/core/credit/plan/build-plan.ts';
import { assessLenders, chooseExampleLoan } from '@app/core/credit/plan/lender-outlook.ts';
import { findEligibilityGaps } from '@app/core/eligibility.ts';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { JsonText, serializeFields } from '../../http/json-text.ts';
import { loadPolicy, selectActivePolicyKeys } from '../lenders/service.ts';
import { selectScoreHistory, selectSnapshots } from '../report/service.ts';

/** Leaves out a plan whose snapshot was deleted or describes an earlier identity. */
export function selectCurrentPlan(
  context: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'plans', object> {
  return context.db
    .selectFrom('plans')
    .where('plans.userId', '=', userId)
    .where('snapshotId', '=', selectSnapshots(context, userId).select('snapshots.id').limit(1));
}

/** An SQL expression for Home. It is null before the first report. */
export function selectPlanSummary(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<PlanSummary | null> {
  return jsonObjectFrom(selectCurrentPlan(context, userId).select(['outlook', 'nextStep']));
}

const queryPlan = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const latestSearch = context.db
    .selectFrom('offer_searches')
    .select(['amount', 'tenureMonths'])
    .where('offer_searches.userId', '=', userId);
  return selectCurrentPlan(context, userId)
    .innerJoin('profiles', 'profiles.userId', 'plans.userId')
    .select(['outlook', 'birthDate', 'monthlyIncome', 'employmentType', 'pincode'])
    .select(['isResident', 'hasBankAccount'])
    .select((eb) => [
      eb.cast<string>('assessment', 'text').as('assessment'),
      eb.cast<string>('steps', 'text').as('steps'),
      eb.cast<string>(selectScoreHistory(context, userId), 'text').as('scoreHistory'),
      selectActivePolicyKeys(context).as('policyKeys'),
      jsonObjectFrom(latestSearch).as('searchedLoan'),
    ]);
});

/** Lenders are matched on each read, so that a catalogue edit shows at once. */
export async function serializePlan(
  context: Context,
  userId: string,
): Promise<JsonText<PlanDetails> | null> {
  const [row] = await queryPlan(context, { userId });
  if (!row) return null;

  const { outlook, assessment, steps, scoreHistory, policyKeys, searchedLoan, ...profile } = row;
  const { score, worstRecentDpd, affordability } = JSON.parse(assessment) as Assessment;
  const today = getToday(context);
  const facts = { ...profile, score, worstRecentDpd, existingEmis: affordability.monthlyEmis };
  const loan = searchedLoan ?? chooseExampleLoan(affordability.affordableLoan);
  const policies = await Promise.all(policyKeys.map((key) => loadPolicy(context, key)));
  const isEligible = findEligibilityGaps(profile, today).length === 0;
  return serializeFields({
    today,
    outlook,
    assessment: new JsonText<Assessment>(assessment),
    steps: new JsonText<PlanDetails['steps']>(steps),
    lenders: isEligible ? assessLenders(policies, facts, loan) : null,
    scoreHistory: new JsonText<PlanDetails['scoreHistory']>(scoreHistory),
  });
}
