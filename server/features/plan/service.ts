export { findPlan, selectPlanSummary } from './plan-queries.ts';
export { deletePlan, rebuildPlan, updateStepStatus } from './plan-store.ts';
