import { carryOverProgress, setStepStatus, verifySteps } from '@app/core/credit/plan/progress.ts';
import type { PlanStep, StepStatus } from '@app/core/credit/plan/step.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { expect, test } from 'vitest';
import { createCard, createLoan, createReport, TODAY } from '../model/records.ts';
import { createPlan } from './plans.ts';

const card = createCard({ balance: 36_000 });

function createMarkedSteps(status: StepStatus) {
  return createPlan(createReport([card])).steps.map((step) => setStepStatus(step, status));
}

function applyNextReport(steps: PlanStep[], cardChanges: Partial<ReportAccount>) {
  const report = createReport([{ ...card, ...cardChanges }]);
  return carryOverProgress(createPlan(report).steps, verifySteps(steps, report, TODAY));
}

test.each([
  ['done', 15_000, { status: 'done', verification: 'confirmed', amount: 21_000 }],
  ['todo', 15_000, { status: 'done', verification: 'confirmed', amount: 21_000 }],
  ['done', 30_000, { status: 'done', verification: 'not-shown-yet', amount: 15_000 }],
  ['todo', 30_000, { status: 'todo', verification: null, amount: 15_000 }],
  ['dismissed', 30_000, { status: 'dismissed', verification: null }],
] as const)('a %s step, after a report with a balance of %i', (status, balance, expected) => {
  expect(applyNextReport(createMarkedSteps(status), { balance })).toMatchObject([expected]);
});

test('a confirmed step leaves the plan with the following report', () => {
  const confirmedSteps = applyNextReport(createMarkedSteps('done'), { balance: 0 });
  expect(applyNextReport(confirmedSteps, { balance: 0 })).toEqual([]);
});

test('a confirmed step is to do again when the balance returns', () => {
  const confirmedSteps = applyNextReport(createMarkedSteps('done'), { balance: 0 });
  expect(applyNextReport(confirmedSteps, {})).toMatchObject([
    { status: 'todo', verification: null },
  ]);
});

test('a settlement does not confirm a payment step', () => {
  const steps = applyNextReport(createMarkedSteps('done'), { status: 'settled', balance: 0 });
  expect(steps).toMatchObject([{ kind: 'close-settled', status: 'todo' }]);
});

test('a confirmed step cannot be unmarked', () => {
  const steps = applyNextReport(createMarkedSteps('done'), { balance: 0 });
  expect(steps.map((step) => setStepStatus(step, 'todo').status)).toEqual(['done']);
});

test('a duplicate that changes places with its original is not confirmed as corrected', () => {
  const [original, duplicate] = [createLoan(), createLoan()];
  const alerts = [{ itemId: duplicate.id, cause: 'duplicate-account', status: 'open' } as const];
  const steps = createPlan(createReport([original, duplicate]), { alerts }).steps.map((step) =>
    setStepStatus(step, 'done'),
  );
  expect(verifySteps(steps, createReport([duplicate, original]), TODAY)).toMatchObject([
    { kind: 'dispute-duplicate', verification: 'not-shown-yet' },
  ]);
});
