import { ApiError } from '@app/core/api/errors.ts';
import type { Context } from '../../context.ts';
import { runOnApplication, type LockedApplication } from './store.ts';

/** A row as the staff member last read it. */
export interface RowVersion {
  id: string;
  expectedVersion: number;
}

/** Runs `work` under the lock of the application that the row belongs to. */
export async function runOnParentApplication<Result>(
  context: Context,
  table: 'lender_deliveries' | 'lender_events',
  rowId: string,
  work: (context: Context, application: LockedApplication) => Promise<Result>,
): Promise<Result> {
  const key = await context.db
    .selectFrom(table)
    .select('applicationId as id')
    .where('id', '=', rowId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  return runOnApplication(context, key, work);
}
