// npm run drill -- [--journeys COUNT] [--seed INTEGER] [--log-directory PATH]
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { checkObservations, hasBreach } from './checks.ts';
import { runDrill } from './drill.ts';
import { MAX_JOURNEY_COUNT } from './journey.ts';
import { formatReport } from './report.ts';

const PROGRESS_INTERVAL = 100;

const argumentsSchema = z.object({
  journeys: z.coerce.number().int().min(1).max(MAX_JOURNEY_COUNT).default(1000),
  seed: z.coerce.number().int().default(1),
  'log-directory': z.string().optional(),
});

const { values } = parseArgs({
  options: {
    journeys: { type: 'string' },
    seed: { type: 'string' },
    'log-directory': { type: 'string' },
  },
});
const parsedArguments = argumentsSchema.safeParse(values);
if (!parsedArguments.success) {
  console.error(z.prettifyError(parsedArguments.error));
  process.exit(2);
}
const { journeys: journeyCount, seed, 'log-directory': logDirectory } = parsedArguments.data;
if (logDirectory !== undefined) await mkdir(logDirectory, { recursive: true });

const formatElapsedTime = (): string => `${Math.round(process.uptime())} s`;

// Stopping in order ends the child processes and drops the scratch database.
const stopRequest = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopRequest.abort());

console.log(`Running ${journeyCount} journeys with seed ${seed}`);
const result = await runDrill({
  seed,
  journeyCount,
  logDirectory,
  stopSignal: stopRequest.signal,
  onJourneyEnd(endedCount) {
    if (endedCount % PROGRESS_INTERVAL === 0) {
      console.log(`  ${endedCount} ended after ${formatElapsedTime()}`);
    }
  },
});
const checks = checkObservations(result);
console.log(formatReport(result, checks));
console.log(`${hasBreach(checks) ? 'Failed' : 'Passed'} in ${formatElapsedTime()}`);
process.exitCode = hasBreach(checks) ? 1 : 0;
