import { alertsApi } from '@app/core/api/alerts.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { PERSONA_MONTH_COUNT, PERSONAS } from '@app/dev/stand-ins/bureau/personas.ts';
import { expect, test } from 'vitest';
import { setUpBureauEnvironment } from './support.ts';

const environment = setUpBureauEnvironment();

async function pullMonthlyReports(borrower, monthCount) {
  for (let monthIndex = 0; monthIndex < monthCount; monthIndex += 1) {
    await checkScore(environment, borrower);
    environment.clock.advanceMonths(1);
  }
}

async function listAlertCauses(borrower) {
  const { alerts } = await borrower.call(alertsApi.listAlerts);
  return alerts.map(({ cause }) => cause).sort();
}

function registerPersona(name) {
  return registerBorrower(environment, {
    ...PERSONAS[name].profile,
    mobile: PERSONAS[name].mobile,
  });
}

test('a generated report of 12 accounts raises no alert in six months', async () => {
  environment.bureau.behaviour.generatedAccountCount = 12;
  const borrower = await registerBorrower(environment);
  await pullMonthlyReports(borrower, PERSONA_MONTH_COUNT);
  expect(await listAlertCauses(borrower)).toEqual([]);
});

test.each([
  ['excellent', []],
  ['stretched', []],
  ['defaulted', []],
  ['new-to-credit', []],
  ['report-errors', ['birth-date-mismatch', 'closed-with-balance', 'duplicate-account']],
])('the %s persona raises the alerts %j', async (name, expectedCauses) => {
  const borrower = await registerPersona(name);
  await pullMonthlyReports(borrower, PERSONA_MONTH_COUNT);
  expect(await listAlertCauses(borrower)).toEqual(expectedCauses);
});

test("the fraud victim's fraud appears only in the newest month", async () => {
  const borrower = await registerPersona('fraud-victim');
  await pullMonthlyReports(borrower, PERSONA_MONTH_COUNT - 1);
  expect(await listAlertCauses(borrower)).toEqual([]);
  await pullMonthlyReports(borrower, 1);
  expect(await listAlertCauses(borrower)).toEqual([
    'new-account',
    'new-address',
    'new-enquiry',
    'new-enquiry',
    'new-phone',
  ]);
});
