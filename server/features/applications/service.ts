export { withdrawAllApplications, withdrawSharingConsent } from './closure.ts';
export { selectActiveApplications } from './summaries.ts';
