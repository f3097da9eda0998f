import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@app/core/api/errors.ts';
import { buildPlan, type Plan } from '@app/core/credit/plan/build-plan.ts';
import type { MonitoringState } from '@app/core/credit/plan/concerns.ts';
import {
  carryOverProgress,
  findNextStep,
  setStepStatus,
  verifySteps,
} from '@app/core/credit/plan/progress.ts';
import type { PlanStep, StepStatus } from '@app/core/credit/plan/step.ts';
import type { Insertable } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { runInTransaction, type Context } from '../../context.ts';
import { prepareRead, requireRow, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { prepareQuery, type Placeholders } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { lockBorrower } from '../profile/service.ts';
import { findLatestSnapshot, type Snapshot } from '../report/service.ts';
import { selectCurrentPlan } from './plan-queries.ts';

interface StoredPlan extends Plan {
  snapshotId: string;
}

interface PlanSources {
  monthlyIncome: number;
  monitoring: MonitoringState;
  storedPlan: StoredPlan | null;
}

const queryPlanSources = prepareRead(({ db }, { userId }: BorrowerPlaceholders) => {
  const alertsQuery = db
    .selectFrom('alerts')
    .select(['itemId', 'cause', 'status'])
    .where('userId', '=', userId)
    .where('isCleared', 'is', false)
    .where('applicationId', 'is', null);
  const disputesQuery = db
    .selectFrom('disputes')
    .select(['id', 'itemId', 'reason', 'status', 'correction'])
    .where('userId', '=', userId)
    .orderBy('raisedAt');
  const claimsQuery = db
    .selectFrom('closed_loan_claims')
    .select('accountId')
    .where('userId', '=', userId)
    .where('verdict', '!=', 'ok');
  const planQuery = db
    .selectFrom('plans')
    .select(['snapshotId', 'outlook', 'assessment', 'steps'])
    .where('userId', '=', userId);
  return db
    .selectFrom('profiles')
    .select([
      'monthlyIncome',
      jsonArrayFrom(alertsQuery).as('alerts'),
      jsonArrayFrom(disputesQuery).as('disputes'),
      jsonArrayFrom(claimsQuery).as('claims'),
      jsonObjectFrom(planQuery).as('storedPlan'),
    ])
    .where('userId', '=', userId);
});

async function readPlanSources(context: Context, userId: string): Promise<PlanSources> {
  const { alerts, disputes, claims, ...sources } = requireRow(
    await queryPlanSources(context, { userId }),
  );
  const claimedAccountIds = claims.flatMap(({ accountId }) => accountId ?? []);
  return { ...sources, monitoring: { alerts, disputes, claimedAccountIds } };
}

function listPreviousSteps(storedPlan: StoredPlan | null, snapshot: Snapshot): PlanStep[] {
  if (storedPlan?.snapshotId === snapshot.id) return storedPlan.steps;
  // A stored plan that precedes a baseline belongs to an earlier identity.
  if (!storedPlan || snapshot.isBaseline) return [];
  return verifySteps(storedPlan.steps, snapshot.report, snapshot.pulledOn);
}

function toStepColumns(steps: PlanStep[]): { steps: string; nextStep: string } {
  return { steps: JSON.stringify(steps), nextStep: JSON.stringify(findNextStep(steps)) };
}

const upsertPlan = prepareQuery(
  ({ db }, { userId, ...columns }: Placeholders<Insertable<Tables['plans']>>) =>
    db
      .insertInto('plans')
      .values({ userId, ...columns })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns)),
);

async function savePlanForSnapshot(
  context: Context,
  userId: string,
  snapshot: Snapshot,
): Promise<void> {
  const { storedPlan, ...sources } = await readPlanSources(context, userId);
  const plan = buildPlan({ ...sources, report: snapshot.report, pulledOn: snapshot.pulledOn });
  const steps = carryOverProgress(plan.steps, listPreviousSteps(storedPlan, snapshot));
  if (isDeepStrictEqual(storedPlan, { ...plan, steps, snapshotId: snapshot.id })) return;

  await upsertPlan(context, {
    userId,
    snapshotId: snapshot.id,
    outlook: plan.outlook,
    assessment: JSON.stringify(plan.assessment),
    ...toStepColumns(steps),
  });
}

export async function deletePlan({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('plans').where('userId', '=', userId).execute();
}

/**
 * Reassesses the borrower and keeps their marks. Call it after a change to the report, profile,
 * alerts, disputes or claims. A caller that passes `latestSnapshot` must hold the borrower's lock,
 * and then pays for one read and at most one write.
 */
export function rebuildPlan(
  context: Context,
  userId: string,
  latestSnapshot?: Snapshot,
): Promise<void> {
  if (latestSnapshot) return savePlanForSnapshot(context, userId, latestSnapshot);
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const snapshot = await findLatestSnapshot(context, userId);
    return snapshot ? savePlanForSnapshot(context, userId, snapshot) : deletePlan(context, userId);
  });
}

/** Returns all the plan's steps. */
export function updateStepStatus(
  context: Context,
  userId: string,
  stepId: string,
  status: StepStatus,
): Promise<PlanStep[]> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const plan = await selectCurrentPlan(context, userId).select('steps').executeTakeFirst();
    if (!plan?.steps.some(({ id }) => id === stepId)) throw new ApiError('not-found');
    const steps = plan.steps.map((step) =>
      step.id === stepId ? setStepStatus(step, status) : step,
    );
    await context.db
      .updateTable('plans')
      .set(toStepColumns(steps))
      .where('userId', '=', userId)
      .execute();
    return steps;
  });
}
