import { sumBy } from '@app/core/credit/model/numbers.ts';
import type { CheckResult } from './checks.ts';
import type { DrillResult } from './drill.ts';
import type { JourneyEvidence } from './evidence.ts';
import { wasCancelled } from './journey-checks.ts';

const MAX_PRINTED_BREACHES = 10;

function formatFaults({ faults }: DrillResult): string[] {
  return faults.map(
    ({ name, injectionCount, affectedCount, unit }) =>
      `${name}: ${injectionCount} times, affecting ${affectedCount} ${unit}`,
  );
}

function formatWork({ journeys, statuses, resumptionsMs }: DrillResult): string[] {
  const countAll = (getCount: (evidence: JourneyEvidence) => number | boolean): number =>
    sumBy(journeys, (evidence) => Number(getCount(evidence)));
  const countCancelled = (items: 'storedApplications' | 'storedMessages'): number =>
    countAll((evidence) => evidence[items].filter((item) => wasCancelled(evidence, item)).length);
  const replyCounts = [...Map.groupBy(statuses.toSorted(), (status) => status)].map(
    ([status, replies]) => `${replies.length} × ${status}`,
  );
  const longestWaitSeconds = (Math.max(0, ...resumptionsMs) / 1000).toFixed(1);
  return [
    `applications: ${countAll(({ record }) => record.applicationId !== undefined)}`,
    `documents: ${countAll(({ record }) => record.documents.length)}`,
    `messages: ${countAll(({ record }) => record.messages.length)}`,
    `withdrawals: ${countAll(({ record }) => record.isWithdrawn)}`,
    `deliveries cancelled by a withdrawal: ${countCancelled('storedApplications')} applications, ${countCancelled('storedMessages')} messages`,
    `second-month refreshes: ${countAll(({ record }) => record.firstMonthOrderCount !== undefined)}`,
    `orders at the bureau: ${countAll(({ bureauOrderCount }) => bureauOrderCount)}`,
    `API replies: ${replyCounts.join(', ')}`,
    `longest wait of a killed worker's job: ${longestWaitSeconds} s`,
  ];
}

function formatCheck({ name, breaches }: CheckResult): string[] {
  if (breaches.length === 0) return [`PASS ${name}`];
  return [
    `FAIL ${name} (breaches: ${breaches.length})`,
    ...indentLines(breaches.slice(0, MAX_PRINTED_BREACHES)),
  ];
}

function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

export function formatReport(result: DrillResult, checks: CheckResult[]): string {
  return [
    'Faults',
    ...indentLines(formatFaults(result)),
    'Work',
    ...indentLines(formatWork(result)),
    'Checks',
    ...indentLines(checks.flatMap(formatCheck)),
  ].join('\n');
}
