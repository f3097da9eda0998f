import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster.ts';
import { FAULTS_BY_TARGET, type Fault, type FaultContext } from './faults.ts';
import { createRandom } from './random.ts';

/** Each fault is injected once in each round. */
export const ROUND_MS = 24_000;
const MIN_FAULT_MS = 1000;
const MAX_FAULT_MS = 2500;

export interface FaultTally extends Pick<Fault, 'name' | 'unit'> {
  /** Counts only the injections that affected something. */
  injectionCount: number;
  affectedCount: number;
}

interface ScheduleOptions extends Pick<FaultContext, 'onJobInterrupted'> {
  seed: number;
  shouldStartRound: () => boolean;
}

async function injectTargetFaults(
  cluster: Cluster,
  [target, faults]: [string, Fault[]],
  { seed, shouldStartRound, onJobInterrupted }: ScheduleOptions,
): Promise<FaultTally[]> {
  const random = createRandom(seed, `faults-${target}`);
  const talliedFaults = faults.map((fault) => ({ ...fault, injectionCount: 0, affectedCount: 0 }));
  const slotMs = Math.floor(ROUND_MS / faults.length);

  while (shouldStartRound()) {
    for (const fault of random.shuffleItems(talliedFaults)) {
      const slotEnd = sleep(slotMs);
      await sleep(random.pickInteger(0, slotMs) / 2);
      const durationMs = random.pickInteger(MIN_FAULT_MS, MAX_FAULT_MS);
      const affectedCount = await fault.inject({ cluster, random, durationMs, onJobInterrupted });
      fault.injectionCount += Math.min(affectedCount, 1);
      fault.affectedCount += affectedCount;
      await slotEnd;
    }
  }
  return talliedFaults.map(({ inject, ...tally }) => tally);
}

export async function injectFaults(
  cluster: Cluster,
  options: ScheduleOptions,
): Promise<FaultTally[]> {
  const tallies = await Promise.all(
    Object.entries(FAULTS_BY_TARGET).map((entry) => injectTargetFaults(cluster, entry, options)),
  );
  return tallies.flat();
}
