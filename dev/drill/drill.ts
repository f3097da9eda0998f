import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from '@app/core/credit/model/numbers.ts';
import { sql } from 'kysely';
import { waitUntil } from '../wait-until.ts';
import { checkJourneys, hasBreach, type Observations } from './checks.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { collectEvidence, type JourneyEvidence } from './evidence.ts';
import { injectFaults, ROUND_MS, type FaultTally } from './fault-schedule.ts';
import type { JourneyRecord } from './journey-context.ts';
import { runJourney } from './journey.ts';
import { measureResumption } from './worker-kill.ts';

const MIN_JOURNEY_INTERVAL_MS = 200;

/** Makes a slow machine take longer, where a fixed arrival rate would overload it. */
const MAX_CONCURRENT_JOURNEYS = 100;

const BASE_TIMEOUT_MS = 300_000;
const TIMEOUT_PER_JOURNEY_MS = 1500;

export interface DrillOptions {
  seed: number;
  journeyCount: number;
  /** Keeps the processes' logs, which are otherwise deleted with the scratch storage. */
  logDirectory?: string;
  /** Ends the drill early, as its deadline does. */
  stopSignal?: AbortSignal;
  onJourneyEnd?: (endedCount: number) => void;
}

export interface DrillResult extends Observations {
  faults: FaultTally[];
}

/** Returns the first evidence that passes every check, or the last one before the deadline. */
async function collectSettledEvidence(
  cluster: Cluster,
  records: JourneyRecord[],
  signal: AbortSignal,
): Promise<JourneyEvidence[]> {
  for (;;) {
    const journeys = structuredClone(await collectEvidence(cluster, records));
    const finishedJourneys = journeys.filter(({ record }) => record.failure === undefined);
    if (signal.aborted || !hasBreach(checkJourneys(finishedJourneys))) return journeys;
    await sleep(1000);
  }
}

/** A job that is still queued could yet send something twice. */
async function isQueueEmpty({ db }: Cluster): Promise<boolean> {
  const { rows } = await sql`select from graphile_worker.jobs limit 1`.execute(db);
  return rows.length === 0;
}

/** Resolves once the last journey has started. */
async function startJourneys(
  cluster: Cluster,
  { seed, journeyCount, onJourneyEnd }: DrillOptions,
  signal: AbortSignal,
): Promise<Promise<JourneyRecord>[]> {
  const intervalMs = Math.max(ROUND_MS / journeyCount, MIN_JOURNEY_INTERVAL_MS);
  const journeyRuns: Promise<JourneyRecord>[] = [];
  let endedCount = 0;
  const countEnd = (): void => {
    endedCount += 1;
    onJourneyEnd?.(endedCount);
  };
  for (let index = 0; index < journeyCount; index++) {
    await waitUntil(() => index - endedCount < MAX_CONCURRENT_JOURNEYS, { intervalMs: 50, signal });
    journeyRuns.push(runJourney(cluster, { seed, index, signal }).finally(countEnd));
    if (!signal.aborted) await sleep(intervalMs);
  }
  return journeyRuns;
}

export async function runDrill(options: DrillOptions): Promise<DrillResult> {
  const { seed, journeyCount, logDirectory, stopSignal = new AbortController().signal } = options;
  await using cluster = await startCluster(logDirectory);
  const deadline = AbortSignal.timeout(BASE_TIMEOUT_MS + journeyCount * TIMEOUT_PER_JOURNEY_MS);
  const signal = AbortSignal.any([deadline, stopSignal]);
  setMaxListeners(Infinity, signal);

  let hasUnstartedJourneys = true;
  const resumptions: Promise<number>[] = [];
  const [journeyRuns, faults] = await Promise.all([
    startJourneys(cluster, options, signal).finally(() => (hasUnstartedJourneys = false)),
    injectFaults(cluster, {
      seed,
      shouldStartRound: () => hasUnstartedJourneys,
      onJobInterrupted: (job) => resumptions.push(measureResumption(cluster.db, job, signal)),
    }),
  ]);
  // Skips the minute that a borrower waits for a new code after one was lost to a fault.
  await sql`delete from rate_limits`.execute(cluster.db);

  const records = await Promise.all(journeyRuns);
  const resumptionsMs = await Promise.all(resumptions);
  const hasQueueEmptied = await waitUntil(() => isQueueEmpty(cluster), { intervalMs: 250, signal });
  const journeys = await collectSettledEvidence(cluster, records, signal);
  await Promise.all(cluster.nodes.map((node) => node.killProcess()));
  return {
    faults,
    journeys,
    resumptionsMs,
    hasQueueEmptied,
    statuses: cluster.balancer.statuses,
    crashCount: sumBy(cluster.nodes, ({ crashCount }) => crashCount),
  };
}
