import { addDays } from '@app/core/calendar.ts';
import type { Selectable } from 'kysely';
import { getToday, type Context } from '../../context.ts';
import type { LendersTables } from '../../db/tables/lenders.ts';

const STATS_RETENTION_DAYS = 90;

export interface QuoteAttempt {
  lenderId: string;
  durationMs: number;
  /** `failure`: no valid reply. `discard`: the terms broke a limit. */
  problem: { kind: 'failure' | 'discard'; code: string } | null;
}

/** Call it outside a transaction: every search updates the same rows. At most one attempt a lender. */
export async function recordQuoteAttempts(
  context: Context,
  attempts: QuoteAttempt[],
): Promise<void> {
  if (attempts.length === 0) return;
  const day = getToday(context);
  // Sorted, so that concurrent searches lock the rows in the same order.
  const rows = attempts
    .toSorted((first, second) => first.lenderId.localeCompare(second.lenderId))
    .map(({ lenderId, durationMs, problem }) => ({
      lenderId,
      day,
      requestCount: 1,
      failureCount: problem?.kind === 'failure' ? 1 : 0,
      discardCount: problem?.kind === 'discard' ? 1 : 0,
      totalDurationMs: durationMs,
      maxDurationMs: durationMs,
      lastProblem: problem?.code ?? null,
    }));
  await context.db
    .insertInto('lender_quote_stats')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['lenderId', 'day']).doUpdateSet((eb) => ({
        requestCount: eb('lender_quote_stats.requestCount', '+', 1),
        failureCount: eb('lender_quote_stats.failureCount', '+', eb.ref('excluded.failureCount')),
        discardCount: eb('lender_quote_stats.discardCount', '+', eb.ref('excluded.discardCount')),
        totalDurationMs: eb(
          'lender_quote_stats.totalDurationMs',
          '+',
          eb.ref('excluded.totalDurationMs'),
        ),
        maxDurationMs: eb.fn('greatest', [
          'lender_quote_stats.maxDurationMs',
          'excluded.maxDurationMs',
        ]),
        lastProblem: eb.fn.coalesce('excluded.lastProblem', 'lender_quote_stats.lastProblem'),
      })),
    )
    .execute();
}

/** Newest day first. */
export function listQuoteStats(
  { db }: Context,
  lenderId: string,
): Promise<Selectable<LendersTables['lender_quote_stats']>[]> {
  return db
    .selectFrom('lender_quote_stats')
    .selectAll()
    .where('lenderId', '=', lenderId)
    .orderBy('day', 'desc')
    .execute();
}

export async function deleteOldQuoteStats(context: Context): Promise<void> {
  await context.db
    .deleteFrom('lender_quote_stats')
    .where('day', '<', addDays(getToday(context), -STATS_RETENTION_DAYS))
    .execute();
}
