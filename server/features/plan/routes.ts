import { planApi } from '@app/core/api/plan.ts';
import { serializeFields } from '../../http/json-text.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { serializePlan } from './plan-queries.ts';
import { updateStepStatus } from './plan-store.ts';

export const planRoutes: Route[] = [
  implementEndpoint(planApi.getPlan, async (context, { userId }) =>
    serializeFields({ plan: await serializePlan(context, userId) }),
  ),
  implementEndpoint(planApi.updateStep, async (context, { userId, params, body }) => ({
    steps: await updateStepStatus(context, userId, params.stepId, body.status),
  })),
];
