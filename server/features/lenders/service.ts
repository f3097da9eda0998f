export { loadCatalogue } from './catalogue.ts';
export { getLenderConnection, listQuotingLenders, type QuotingLender } from './connections.ts';
export {
  getPlatformOfficer,
  isKnownLender,
  listPartners,
  selectActivePolicies,
  selectLenderDetails,
} from './directory.ts';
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
