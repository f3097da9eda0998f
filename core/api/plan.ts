import { z } from 'zod';
import { assessmentSchema, outlookSchema } from '../credit/plan/build-plan.ts';
import { lenderOutlookSchema } from '../credit/plan/lender-outlook.ts';
import { planStepSchema, stepStatusSchema } from '../credit/plan/step.ts';
import { defineEndpoint } from './endpoint.ts';
import { daySchema } from './fields.ts';
import { scoreHistoryEntrySchema } from './report.ts';

export const planErrors = {} as const;

const MAX_STEP_ID_LENGTH = 100;

/** What Home shows. */
export const planSummarySchema = z.object({
  outlook: outlookSchema,
  /** Null when no step is left to do. */
  nextStep: planStepSchema.nullable(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

const planDetailsSchema = z.object({
  today: daySchema,
  outlook: outlookSchema,
  assessment: assessmentSchema,
  steps: z.array(planStepSchema),
  /** Null for a borrower who is not eligible for offers. */
  lenders: lenderOutlookSchema.nullable(),
  scoreHistory: z.array(scoreHistoryEntrySchema),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const planApi = {
  getPlan: defineEndpoint({
    method: 'get',
    path: '/v1/plan',
    summary: 'Get the assessment, improvement plan and score history, or null before a report',
    access: 'borrower',
    response: z.object({ plan: planDetailsSchema.nullable() }),
  }),
  updateStep: defineEndpoint({
    method: 'patch',
    path: '/v1/plan/steps/{stepId}',
    summary: 'Mark a step as done, dismissed or to do',
    access: 'borrower',
    params: z.object({ stepId: z.string().max(MAX_STEP_ID_LENGTH) }),
    body: z.object({ status: stepStatusSchema }),
    response: z.object({ steps: z.array(planStepSchema) }),
  }),
};
