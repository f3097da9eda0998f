import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from '@prometheus-io/client';
import { sql } from 'kysely';
import type { Database } from './db/database.ts';

const QUERY_TIMEOUT_MS = 3000;

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  jobRuns: Counter<'job' | 'outcome'>;
}

async function measureQueueLag(db: Database): Promise<number> {
  const { rows } = await sql<{ seconds: number | null }>`
    select extract(epoch from now() - min(run_at)) as seconds from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts
  `.execute(db, { signal: AbortSignal.timeout(QUERY_TIMEOUT_MS) });
  return rows[0]?.seconds ?? 0;
}

export function createMetrics(db: Database): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'job_queue_lag_seconds',
    help: 'How long the oldest due job has waited, or NaN without the database',
    registers,
    async collect() {
      // A rejection would fail the whole scrape, during the outage that it should show.
      this.set(await measureQueueLag(db).catch(() => NaN));
    },
  });
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time taken to answer a request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobRuns: new Counter({
      name: 'job_runs_total',
      help: 'Job attempts, by outcome: success, retry or failure',
      labelNames: ['job', 'outcome'],
      registers,
    }),
  };
}
