import { planApi } from '@app/core/api/plan.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { findPlan } from './plan-queries.ts';
import { updateStepStatus } from './plan-store.ts';

export const planRoutes: Route[] = [
  implementEndpoint(planApi.getPlan, async (context, { userId }) => ({
    plan: await findPlan(context, userId),
  })),
  implementEndpoint(planApi.updateStep, async (context, { userId, params, body }) => ({
    steps: await updateStepStatus(context, userId, params.stepId, body.status),
  })),
];
