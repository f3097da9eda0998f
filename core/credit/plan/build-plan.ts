import { z } from 'zod';
import type { Day } from '../../calendar.ts';
import { affordabilitySchema, assessAffordability } from '../model/affordability.ts';
import { assessRecord, factorSchema } from '../model/assessment.ts';
import { estimateScoreChange, type PointRange } from '../model/estimate.ts';
import { findWorstRecentDpd } from '../obligations.ts';
import { toAccountReference } from '../report-changes.ts';
import type { CreditReport } from '../report.ts';
import { getScoreBand } from '../score-bands.ts';
import { findConcerns, type MonitoringState } from './concerns.ts';
import { draftDisputeSteps } from './dispute-steps.ts';
import { draftHabitSteps } from './habit-steps.ts';
import { draftPaymentSteps, draftSuitSteps } from './payment-steps.ts';
import { STEP_KINDS, STEP_RULES, type Impact, type PlanStep, type StepDraft } from './step.ts';

/** Further steps of a kind appear as reports confirm the first ones. */
const MAX_STEPS_PER_KIND = 10;
const HIGH_IMPACT_POINTS = 25;
const MEDIUM_IMPACT_POINTS = 15;

export const assessmentSchema = z.object({
  score: z.number().nullable(),
  worstRecentDpd: z.number(),
  factors: z.array(factorSchema),
  /** As a lender sees the report today. */
  affordability: affordabilitySchema,
  /** Without the accounts that are disputed or in doubt. Null when that changes nothing. */
  uncontestedAffordability: affordabilitySchema.nullable(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const outlookSchema = z.enum(['no-score', 'little-to-do', 'needs-time', 'can-improve']);
export type Outlook = z.infer<typeof outlookSchema>;

export interface PlanInput {
  report: CreditReport;
  pulledOn: Day;
  monthlyIncome: number;
  monitoring: MonitoringState;
}

export interface Plan {
  outlook: Outlook;
  assessment: Assessment;
  steps: PlanStep[];
}

function estimateGain(draft: StepDraft, score: number | null, risk: number): PointRange | null {
  if (score === null || !draft.computeRiskAfter) return null;
  const points = estimateScoreChange(score, risk - draft.computeRiskAfter());
  return points.max > 0 ? points : null;
}

function rateImpact(minImpact: Impact, maxPoints: number): Impact {
  if (minImpact === 'high' || maxPoints >= HIGH_IMPACT_POINTS) return 'high';
  return maxPoints >= MEDIUM_IMPACT_POINTS ? 'medium' : minImpact;
}

function toStep(draft: StepDraft, points: PointRange | null): PlanStep {
  const { kind, account } = draft;
  return {
    id: account ? `${kind}_${account.id}` : kind,
    kind,
    account: account ? toAccountReference(account) : null,
    amount: draft.amount ?? null,
    params: draft.params ?? {},
    disputeId: draft.disputeId ?? null,
    impact: rateImpact(STEP_RULES[kind].minImpact, points?.max ?? 0),
    points,
    monthsToShow: draft.monthsToShow ?? STEP_RULES[kind].monthsToShow,
    status: 'todo',
    verification: null,
  };
}

function getOutlook(score: number | null, steps: PlanStep[]): Outlook {
  if (score === null) return 'no-score';
  const isExcellent = getScoreBand(score).name === 'excellent';
  if (isExcellent && steps.every(({ impact }) => impact === 'low')) return 'little-to-do';
  return steps.length === 0 ? 'needs-time' : 'can-improve';
}

export function buildPlan({ report, pulledOn, monthlyIncome, monitoring }: PlanInput): Plan {
  const { score, accounts } = report;
  const { risk, factors } = assessRecord(report, pulledOn);
  const concerns = findConcerns(monitoring);
  const uncontestedAccounts = accounts.filter(({ id }) => !concerns.has(id));
  const reported = assessAffordability(accounts, monthlyIncome);
  const affordability = assessAffordability(uncontestedAccounts, monthlyIncome);
  const isAffordabilityContested =
    affordability.monthlyEmis !== reported.monthlyEmis ||
    affordability.isInArrears !== reported.isInArrears;

  const facts = { report, pulledOn, monitoring, concerns, uncontestedAccounts, affordability };
  const drafts = [
    ...draftDisputeSteps(facts),
    ...draftPaymentSteps(facts),
    ...draftSuitSteps(facts),
    ...draftHabitSteps(facts),
  ];
  const steps = STEP_KINDS.flatMap((kind) =>
    drafts.filter((draft) => draft.kind === kind).slice(0, MAX_STEPS_PER_KIND),
  ).map((draft) => toStep(draft, estimateGain(draft, score, risk)));

  return {
    outlook: getOutlook(score, steps),
    assessment: {
      score,
      worstRecentDpd: findWorstRecentDpd(accounts, pulledOn),
      factors,
      affordability: reported,
      uncontestedAffordability: isAffordabilityContested ? affordability : null,
    },
    steps,
  };
}
