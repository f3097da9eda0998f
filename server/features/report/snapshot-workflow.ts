import type { Context } from '../../context.ts';
import { monitorSnapshot } from '../alerts/service.ts';
import { rebuildPlan } from '../plan/service.ts';
import { insertSnapshot, type SnapshotEvent, type SnapshotInput } from './snapshot-store.ts';

/** Saves a snapshot and all that follows from it. The caller's transaction holds the borrower's lock. */
export async function saveSnapshot(context: Context, input: SnapshotInput): Promise<SnapshotEvent> {
  const event = await insertSnapshot(context, input);
  await monitorSnapshot(context, event);
  // After monitoring, because the plan has a step for each error that it found.
  await rebuildPlan(context, event.userId, event.current);
  return event;
}
