import { AssertionError } from 'node:assert';
import type { JourneyEvidence } from './evidence.ts';
import { JOURNEY_CHECKS } from './journey-checks.ts';

const MAX_RESUMPTION_MS = 120_000;

export interface Observations {
  journeys: JourneyEvidence[];
  /** For each job that a killed worker held, the time until another pool took it. */
  resumptionsMs: number[];
  hasQueueEmptied: boolean;
  /** The HTTP status of each reply from an API process. */
  statuses: number[];
  crashCount: number;
}

export interface CheckResult {
  name: string;
  breaches: string[];
}

function findBreaches(
  check: (evidence: JourneyEvidence) => void,
  evidence: JourneyEvidence,
): string[] {
  try {
    check(evidence);
    return [];
  } catch (error) {
    if (!(error instanceof AssertionError)) throw error;
    // Node appends a diff of the values to the message.
    return [`${evidence.record.pan}: ${error.message.split('\n', 1).join('')}`];
  }
}

export function checkJourneys(journeys: JourneyEvidence[]): CheckResult[] {
  return Object.entries(JOURNEY_CHECKS).map(([name, check]) => ({
    name,
    breaches: journeys.flatMap((evidence) => findBreaches(check, evidence)),
  }));
}

function findLateResumptions(resumptionsMs: number[]): string[] {
  if (resumptionsMs.length === 0) return ['no worker was killed while it held a job'];
  return resumptionsMs
    .filter((waitMs) => waitMs > MAX_RESUMPTION_MS)
    .map((waitMs) => `a job waited ${Math.round(waitMs / 1000)} s`);
}

function reportIfNonZero(count: number, description: string): string[] {
  return count === 0 ? [] : [`${count} ${description}`];
}

export function checkObservations(observations: Observations): CheckResult[] {
  const { journeys, resumptionsMs, hasQueueEmptied, statuses, crashCount } = observations;
  const findReplies = (forbiddenStatus: number): string[] =>
    reportIfNonZero(
      statuses.filter((status) => status === forbiddenStatus).length,
      `replies with status ${forbiddenStatus}`,
    );
  return [
    ...checkJourneys(journeys),
    {
      name: "each killed worker's jobs resumed within two minutes",
      breaches: findLateResumptions(resumptionsMs),
    },
    { name: 'the job queue emptied', breaches: hasQueueEmptied ? [] : ['the deadline came first'] },
    { name: 'no request was answered 500', breaches: findReplies(500) },
    { name: 'nobody was signed out', breaches: findReplies(401) },
    { name: 'no process exited by itself', breaches: reportIfNonZero(crashCount, 'exits') },
  ];
}

export function hasBreach(results: CheckResult[]): boolean {
  return results.some(({ breaches }) => breaches.length > 0);
}
