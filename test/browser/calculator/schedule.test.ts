import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../../support/browser.ts';
import { expectTexts, fillFields, pressButton } from './page-actions.ts';

const environment = setUpBrowser();

/** Opens the loan of RBI's Key Facts Statement illustration. */
async function openSchedule() {
  const page = await environment.openApp({ path: '/emi-calculator' });
  await fillFields(page, {
    'Loan amount': '20000',
    'Tenure (months)': '24',
    'Yearly interest rate': '15',
  });
  await pressButton(page, 'Repayment schedule');
  await fillFields(page, { 'First EMI date': '31/01/2027' });
  return page;
}

async function downloadLines(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
}

test('lists dated instalments down to a zero balance', async () => {
  const page = await openSchedule();

  await expectTexts(page, 'row').toEqual(
    expect.arrayContaining([
      '2027',
      '1 31 Jan 720 250 19,280',
      '2 28 Feb 729 241 18,552',
      '3 31 Mar 738 232 17,814',
      '2028',
      '24 31 Dec 958 12 0',
    ]),
  );
  await waitForText(page, 'a row can be ₹1 off');
});

test('hides the table while the first due date is invalid', async () => {
  const page = await openSchedule();

  await fillFields(page, { 'First EMI date': '31/02/2027' });

  await waitForText(page, 'There is no such date');
  await expectTexts(page, 'row').toEqual([]);
});

test('a link with an invalid loan shows the empty state', async () => {
  const page = await environment.openApp({ path: '/planner/schedule?tenureMonths=9999999' });

  await waitForText(page, 'No loan to show');
});

test('shares a CSV file with one record per instalment', async () => {
  const [header, ...records] = await downloadLines(await openSchedule(), 'Share as CSV');

  expect(header).toBe('\ufeffNo.,Due,Opening balance,Principal,Interest,EMI,Balance');
  expect(records).toHaveLength(24);
  expect(records[0]).toBe('1,2027-01-31,20000,720,250,970,19280');
});

test('shares a calendar file with one event and two reminders per instalment', async () => {
  const lines = await downloadLines(await openSchedule(), 'Add to calendar');

  expect(lines).toEqual(
    expect.arrayContaining([
      'SUMMARY:Loan EMI of ₹970 due',
      'DTSTART;VALUE=DATE:20270228',
      'DTEND;VALUE=DATE:20270301',
      'TRIGGER:-PT63H',
      'TRIGGER:-PT15H',
    ]),
  );
  expect(new Set(lines.filter((line) => line.startsWith('UID:'))).size).toBe(24);
  expect(lines.filter((line) => line === 'BEGIN:VALARM')).toHaveLength(48);
});
