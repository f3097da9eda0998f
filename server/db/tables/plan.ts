import type { Assessment, Outlook } from '@app/core/credit/plan/build-plan.ts';
import type { PlanStep } from '@app/core/credit/plan/step.ts';
import type { Json } from '../columns.ts';

export interface PlanTables {
  /** One row per borrower, because a plan is always read and rebuilt whole. */
  plans: {
    userId: string;
    /** The plan is shown only while this is the borrower's latest snapshot. */
    snapshotId: string;
    outlook: Outlook;
    assessment: Json<Assessment>;
    steps: Json<PlanStep[]>;
    /** A copy of the first step to do, so that Home does not read `steps`. */
    nextStep: Json<PlanStep | null>;
  };
}
