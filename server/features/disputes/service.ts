export { checkDisputedItems } from './corrections.ts';
export { readProof } from './proofs.ts';
export { getDispute } from './queries.ts';
export { cancelDispute, getItemId, listOpenDisputes, raiseDispute } from './raise.ts';
export { deleteClosedDisputes } from './retention.ts';
export { recordStaffFiling, rejectDispute, resolveDispute } from './staff-actions.ts';
