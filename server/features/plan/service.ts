export { selectPlanSummary } from './plan-queries.ts';
export { deletePlan, rebuildPlan } from './plan-store.ts';
