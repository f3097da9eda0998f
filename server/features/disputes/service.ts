export { checkDisputedItems } from './corrections.ts';
export { readProof } from './proofs.ts';
export { getDispute, listDisputes } from './queries.ts';
export {
  cancelDispute,
  getItemId,
  listOpenDisputes,
  raiseDispute,
  type OpenDispute,
} from './raise.ts';
export { deleteClosedDisputes } from './retention.ts';
export { recordStaffFiling, rejectDispute, resolveDispute } from './staff-actions.ts';
