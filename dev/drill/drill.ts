import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from '@app/core/credit/model/numbers.ts';
import { sql } from 'kysely';
import { checkJourneys, hasBreach, type Observations } from './checks.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { collectEvidence, type JourneyEvidence } from './evidence.ts';
import { injectFaults, ROUND_MS, type FaultTally } from './fault-schedule.ts';
import type { JourneyRecord } from './journey-context.ts';
import { runJourney } from './journey.ts';
import { waitUntil } from './wait-until.ts';
import { measureResumption } from './worker-kill.ts';

const JOURNEYS_PER_ROUND = 60;

/** How long the system has, after the last round, to finish every journey and delivery. */
const RECOVERY_TIMEOUT_MS = 240_000;

export interface DrillOptions {
  seed: number;
  journeyCount: number;
  /** Keeps the processes' logs, which are otherwise deleted with the scratch storage. */
  logDirectory?: string;
  onJourneyEnd?: () => void;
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

export async function runDrill(options: DrillOptions): Promise<DrillResult> {
  const { seed, journeyCount, logDirectory, onJourneyEnd } = options;
  await using cluster = await startCluster(logDirectory);
  const roundCount = Math.ceil(journeyCount / JOURNEYS_PER_ROUND);
  const signal = AbortSignal.timeout(roundCount * ROUND_MS + RECOVERY_TIMEOUT_MS);
  setMaxListeners(Infinity, signal);

  const journeyRuns = Array.from({ length: journeyCount }, async (_value, index) => {
    await sleep((index / journeyCount) * roundCount * ROUND_MS);
    return runJourney(cluster, { seed, index, signal }).finally(onJourneyEnd);
  });
  const resumptions: Promise<number>[] = [];
  const faults = await injectFaults(cluster, {
    seed,
    roundCount,
    signal,
    onJobInterrupted: (job) => resumptions.push(measureResumption(cluster.db, job, signal)),
  });
  // Skips the wait, of up to an hour, that follows codes lost to a fault.
  await sql`delete from rate_limits`.execute(cluster.db);

  const records = await Promise.all(journeyRuns);
  const resumptionsMs = await Promise.all(resumptions);
  await waitUntil(() => isQueueEmpty(cluster), { intervalMs: 250, signal });
  const journeys = await collectSettledEvidence(cluster, records, signal);
  await Promise.all(cluster.nodes.map((node) => node.killProcess()));
  return {
    faults,
    journeys,
    resumptionsMs,
    statuses: cluster.balancer.statuses,
    crashCount: sumBy(cluster.nodes, ({ crashCount }) => crashCount),
  };
}
