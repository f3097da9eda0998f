import {
  createEmptyInput,
  createScenarioSchema,
  listScenarioOptions,
  type ScenarioInput,
} from '@app/core/credit/model/scenario-form.ts';
import { simulateScenario, type Scenario } from '@app/core/credit/model/simulator.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { describe, expect, test } from 'vitest';
import { createCard, createLoan, createReport, OVERDUE, TODAY } from './records.ts';

const card = createCard({ balance: 36_000 });
const overdueLoan = createLoan(OVERDUE);

function simulateAccounts(accounts: ReportAccount[], scenario: Scenario) {
  return simulateScenario(createReport(accounts), 718, scenario, TODAY);
}

describe('simulateScenario', () => {
  test('paying a card from 72% to 30% gains 5 to 20 points', () => {
    expect(simulateAccounts([card], { cardPayments: { [card.id]: 21_000 } })).toEqual({
      min: 5,
      max: 20,
    });
  });

  test('closing an empty card loses points, because its limit goes', () => {
    const emptyCard = createCard({ balance: 0, creditLimit: 200_000 });
    expect(
      simulateAccounts([card, emptyCard], { closedAccountIds: [emptyCard.id] }).min,
    ).toBeLessThan(0);
  });

  test('waiting recovers part of a missed payment', () => {
    const missedAccountIds = [card.id];
    const afterOneYear = simulateAccounts([card], { missedAccountIds, waitMonths: 12 });
    expect(afterOneYear.min).toBeGreaterThan(simulateAccounts([card], { missedAccountIds }).min);
    expect(afterOneYear.min).toBeLessThan(0);
  });

  test('waiting with unpaid arrears loses points', () => {
    expect(simulateAccounts([overdueLoan], { waitMonths: 6 }).max).toBeLessThan(0);
  });

  test('two changes together gain more than one', () => {
    const clearing = { clearedAccountIds: [overdueLoan.id] };
    const both = { ...clearing, cardPayments: { [card.id]: 36_000 } };
    expect(simulateAccounts([card, overdueLoan], both).max).toBeGreaterThan(
      simulateAccounts([card, overdueLoan], clearing).max,
    );
  });
});

describe('the scenario form', () => {
  const options = listScenarioOptions([card, overdueLoan]);
  const parseInput = (input: Partial<ScenarioInput>) =>
    createScenarioSchema(options).safeParse({ ...createEmptyInput(options), ...input });

  test('reads numbers as people type them', () => {
    const { data } = parseInput({
      cardPayments: { [card.id]: 'Rs. 21,000/-' },
      newLoanAmount: '',
      waitMonths: '1 year',
    });
    expect(data).toMatchObject({
      cardPayments: { [card.id]: 21_000 },
      newLoanAmount: 0,
      waitMonths: 12,
    });
  });

  test.each([
    ['payment-above-balance', { cardPayments: { [card.id]: '36001' } }],
    ['wait-too-long', { waitMonths: '25' }],
    ['loan-amount-range', { newLoanAmount: '500001' }],
  ])('reports %s', (problem, input) => {
    expect(parseInput(input).error?.issues.map(({ message }) => message)).toEqual([problem]);
  });
});
