import type { Alert } from '@app/core/api/alerts.ts';
import { toDay } from '@app/core/calendar.ts';
import { ALERT_CAUSES } from '@app/core/credit/monitoring/findings.ts';
import type { BureauReport } from '@app/core/credit/report.ts';
import { registerBorrower, type Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { writeAssets } from '@app/dev/stand-ins/bureau/write-report.ts';
import { readCibilReport } from '@app/server/adapters/cibil/read-report.ts';
import { runInTransaction } from '@app/server/context.ts';
import { listAlerts } from '@app/server/features/alerts/queries.ts';
import { saveSnapshot } from '@app/server/features/report/snapshot-workflow.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import {
  buildCreditFile,
  HARMLESS_EVENTS,
  PLANTED_EVENTS,
  simulateMonth,
  startSimulation,
  type Simulation,
} from './credit-simulation.ts';

const SEED = 20_270_112;
const BORROWER_COUNT = 200;
const MONTH_COUNT = 12;
const TIMEOUT_MS = 300_000;

const environment = setUpEnvironment();

const eventArbitrary = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(HARMLESS_EVENTS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(PLANTED_EVENTS)) },
  ),
  choice: fc.nat(999),
});
const yearArbitrary = fc.array(fc.array(eventArbitrary, { maxLength: 6 }), {
  minLength: MONTH_COUNT,
  maxLength: MONTH_COUNT,
});

/** Writes the file as a CIBIL reply, then reads and saves it as a refresh does. */
async function pullReport({ userId, profile }: Borrower, simulation: Simulation) {
  const assets = writeAssets({
    ...buildCreditFile(simulation),
    pan: profile.pan,
    controlNumber: '1234567890',
    createdOn: simulation.today,
  });
  const replyJson = JSON.stringify({
    GetCustomerAssetsResponse: { GetCustomerAssetsSuccess: assets },
  });
  const { identity, pans, createdOn, ...report } = readCibilReport(JSON.parse(replyJson));
  await runInTransaction(environment.context, (context) =>
    saveSnapshot(context, {
      userId,
      profile: { ...profile, identityVersion: 1 },
      hasBureauRecord: true,
      report: report as BureauReport,
      identity,
    }),
  );
}

function getLabel({ item }: Alert) {
  if (item.kind === 'account') return item.last4;
  return item.kind === 'enquiry' ? item.controlNumber : item.value;
}

test(
  'each planted event alerts once, in its month, and nothing else does',
  { timeout: TIMEOUT_MS },
  async () => {
    const { clock, context } = environment;
    const stories = [];
    for (const eventsByMonth of await fc.sample(yearArbitrary, {
      seed: SEED,
      numRuns: BORROWER_COUNT,
    })) {
      await environment.resetRateLimits();
      const borrower = await registerBorrower(environment);
      const simulation = startSimulation(clock.getToday(), borrower.mobile);
      await pullReport(borrower, simulation);
      stories.push({ borrower, simulation, eventsByMonth, expectedAlerts: [] as string[] });
    }

    for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex += 1) {
      clock.advanceMonths(1);
      const today = clock.getToday();
      for (const { borrower, simulation, eventsByMonth, expectedAlerts } of stories) {
        const plantedAlerts = simulateMonth(simulation, today, eventsByMonth[monthIndex] ?? []);
        expectedAlerts.push(
          ...plantedAlerts.map(({ cause, label }) => `${today} ${cause} ${label}`),
        );
        await pullReport(borrower, simulation);
      }
    }

    const raisedCauses = new Set();
    for (const [index, { borrower, expectedAlerts }] of stories.entries()) {
      const { alerts } = await listAlerts(context, borrower.userId);
      const actualAlerts = alerts.map(
        (alert) => `${toDay(alert.createdAt)} ${alert.cause} ${getLabel(alert)}`,
      );
      expect
        .soft(actualAlerts.sort(), `borrower ${index} of seed ${SEED}`)
        .toEqual(expectedAlerts.sort());
      for (const { cause } of alerts) raisedCauses.add(cause);
    }
    // A closure mismatch needs a claim, which the closed-loan tests make.
    expect(ALERT_CAUSES.filter((cause) => !raisedCauses.has(cause))).toEqual(['closure-mismatch']);
  },
);
