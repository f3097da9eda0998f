export { selectScoreSummary, toScoreSummary } from './score-summary.ts';
export {
  findLatestSnapshot,
  findLatestSnapshotWithIdentity,
  selectScoreHistory,
  selectSnapshots,
  type Snapshot,
} from './snapshot-queries.ts';
export { deleteBureauData, type SnapshotEvent } from './snapshot-store.ts';
