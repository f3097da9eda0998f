export { withdrawAllApplications, withdrawSharingConsent } from './closure.ts';
export { getApplication } from './details.ts';
export { getThread } from './messages.ts';
export {
  closeDelivery,
  closeLenderEvent,
  retryDelivery,
  retryLenderEvent,
} from './staff-actions.ts';
export { listApplications, selectActiveApplications } from './summaries.ts';
