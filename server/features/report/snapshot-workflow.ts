import type { Context } from '../../context.ts';
import { insertSnapshot, type SnapshotEvent, type SnapshotInput } from './snapshot-store.ts';

/** Saves a snapshot and all that follows from it. The caller's transaction holds the borrower's lock. */
export async function saveSnapshot(context: Context, input: SnapshotInput): Promise<SnapshotEvent> {
  const event = await insertSnapshot(context, input);
  return event;
}
