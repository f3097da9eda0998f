import { runInTransaction, type Context } from '../context.ts';

const BATCH_SIZE = 100;

/**
 * Runs `handleBatch` until nothing is due, each time in a new transaction, so that a backlog holds
 * few locks and a failure keeps the earlier batches. `handleBatch` returns the number of its rows.
 */
export async function runInBatches(
  context: Context,
  handleBatch: (context: Context, batchSize: number) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runInTransaction(context, (context) => handleBatch(context, BATCH_SIZE));
  } while (rowCount >= BATCH_SIZE);
}
