import { z } from 'zod';
import { pointRangeSchema } from '../model/estimate.ts';
import { accountReferenceSchema } from '../report-changes.ts';
import type { ReportAccount } from '../report.ts';

/** In ascending order. */
const IMPACTS = ['low', 'medium', 'high'] as const;
export type Impact = (typeof IMPACTS)[number];

interface StepRule {
  /** The step's impact on the borrower's chances with lenders, however few points it is worth. */
  minImpact: Impact;
  /** Months from doing the step until a report shows it. */
  monthsToShow: { min: number; max: number } | null;
}

const NEXT_REPORTS = { min: 1, max: 2 };
const AFTER_LENDER_REVIEW = { min: 2, max: 3 };

/** A plan lists its steps in this order. */
export const STEP_RULES = {
  'clear-overdue': { minImpact: 'high', monthsToShow: NEXT_REPORTS },
  'ask-overdue-amount': { minImpact: 'high', monthsToShow: NEXT_REPORTS },
  'check-account': { minImpact: 'high', monthsToShow: null },
  'dispute-closure': { minImpact: 'medium', monthsToShow: NEXT_REPORTS },
  'dispute-duplicate': { minImpact: 'medium', monthsToShow: NEXT_REPORTS },
  'dispute-dates': { minImpact: 'medium', monthsToShow: NEXT_REPORTS },
  'dispute-balance': { minImpact: 'medium', monthsToShow: NEXT_REPORTS },
  'follow-dispute': { minImpact: 'medium', monthsToShow: NEXT_REPORTS },
  'review-alerts': { minImpact: 'medium', monthsToShow: null },
  'check-identity': { minImpact: 'medium', monthsToShow: null },
  'follow-other-disputes': { minImpact: 'low', monthsToShow: NEXT_REPORTS },
  'contact-guaranteed-borrower': { minImpact: 'high', monthsToShow: NEXT_REPORTS },
  'ask-about-suit': { minImpact: 'high', monthsToShow: null },
  'repay-written-off': { minImpact: 'high', monthsToShow: AFTER_LENDER_REVIEW },
  'pay-down-card': { minImpact: 'low', monthsToShow: NEXT_REPORTS },
  'pay-off-card': { minImpact: 'low', monthsToShow: NEXT_REPORTS },
  'close-settled': { minImpact: 'medium', monthsToShow: AFTER_LENDER_REVIEW },
  'pay-on-time': { minImpact: 'low', monthsToShow: { min: 6, max: 7 } },
  'pay-full-bills': { minImpact: 'low', monthsToShow: NEXT_REPORTS },
  'avoid-new-emis': { minImpact: 'medium', monthsToShow: null },
  'pause-applications': { minImpact: 'low', monthsToShow: null },
  'start-history': { minImpact: 'high', monthsToShow: { min: 6, max: 7 } },
  'build-history': { minImpact: 'high', monthsToShow: null },
  'apply-sparingly': { minImpact: 'low', monthsToShow: null },
} satisfies Record<string, StepRule>;
export type StepKind = keyof typeof STEP_RULES;
export const STEP_KINDS = Object.keys(STEP_RULES) as StepKind[];

export const stepStatusSchema = z.enum(['todo', 'done', 'dismissed']);
export type StepStatus = z.infer<typeof stepStatusSchema>;

export const planStepSchema = z.object({
  /** The same in every plan that holds this kind of step for this account. */
  id: z.string(),
  kind: z.enum(STEP_KINDS),
  account: accountReferenceSchema.nullable(),
  /** The rupees to pay. Null unless this is a payment step. */
  amount: z.number().nullable(),
  /** Values for the other placeholders in the step's text. `context` selects a variant of it. */
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  disputeId: z.string().nullable(),
  impact: z.enum(IMPACTS),
  /** Null when there is no score, or the model expects no gain. */
  points: pointRangeSchema.nullable(),
  monthsToShow: z.object({ min: z.number(), max: z.number() }).nullable(),
  status: stepStatusSchema,
  /** What reports have shown since a step was done. Null when no report can show it. */
  verification: z.enum(['awaiting-report', 'not-shown-yet', 'confirmed']).nullable(),
});
export type PlanStep = z.infer<typeof planStepSchema>;

/** A step before its impact is estimated. */
export interface StepDraft extends Partial<
  Pick<PlanStep, 'amount' | 'params' | 'disputeId' | 'monthsToShow'>
> {
  kind: StepKind;
  account?: ReportAccount;
  /** A function, because it scores the whole report and only the listed steps need it. */
  computeRiskAfter?: () => number;
}
