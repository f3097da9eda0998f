export { loadCatalogue } from './catalogue.ts';
export { getLenderConnection, listQuotingLenders, type QuotingLender } from './connections.ts';
export {
  getPlatformOfficer,
  isKnownLender,
  listPartners,
  selectLenderDetails,
} from './directory.ts';
export { loadPolicy, selectActivePolicyKeys } from './policies.ts';
export {
  deleteOldQuoteStats,
  listQuoteStats,
  recordQuoteAttempts,
  type QuoteAttempt,
} from './quote-stats.ts';
export {
  addLender,
  editLender,
  generateLenderSecret,
  listLenderSettings,
  matchTrialProfile,
  rotateLenderSecret,
  setLenderActive,
} from './staff-actions.ts';
