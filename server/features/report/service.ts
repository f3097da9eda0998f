export { selectScoreSummary, toScoreSummary } from './score-summary.ts';
export {
  findLatestSnapshot,
  findLatestSnapshotWithIdentity,
  requireLatestSnapshot,
  selectScoreHistory,
  selectSnapshots,
  type Snapshot,
  type SnapshotWithIdentity,
} from './snapshot-queries.ts';
export { deleteBureauData, type SnapshotEvent } from './snapshot-store.ts';
