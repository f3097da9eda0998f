export { checkDisputedItems } from './corrections.ts';
export { getDispute, listOpenDisputes } from './queries.ts';
export { cancelDispute, getItemId, raiseDispute } from './raise.ts';
export { deleteClosedDisputes } from './retention.ts';
