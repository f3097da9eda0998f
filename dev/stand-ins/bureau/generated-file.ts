import { hash } from 'node:crypto';
import { addDays, addMonths } from '@app/core/calendar.ts';
import type { BureauAccount } from '@app/core/credit/report.ts';
import type { CreditFile, Timeline } from './credit-file.ts';
import { buildCard, buildEnquiry, buildLoan } from './report-builders.ts';

const LENDERS = [
  'PEEPAL SAMPLE BANK',
  'KOEL SAMPLE FINANCE',
  'NEEM SAMPLE BANK',
  'SARUS SAMPLE FINCORP',
  'DEODAR SAMPLE BANK',
] as const;

/** Returns an integer from `min` to `max` inclusive that depends only on `seed`. */
function drawInteger(seed: string, min: number, max: number): number {
  return min + (hash('sha256', seed, 'buffer').readUInt32BE() % (max - min + 1));
}

function generateAccount(pan: string, index: number, timeline: Timeline): BureauAccount {
  const { startedOn, today, monthIndex } = timeline;
  const drawNumber = (name: string, min: number, max: number): number =>
    drawInteger(`${pan}:${index}:${name}`, min, max);
  const drawOpeningDay = (minMonthsAgo: number, maxMonthsAgo: number): string =>
    addDays(addMonths(startedOn, -drawNumber('age', minMonthsAgo, maxMonthsAgo)), -index);
  const fields = {
    lender: LENDERS[drawNumber('lender', 0, LENDERS.length - 1)],
    last4: String(1000 + ((drawInteger(pan, 0, 8999) + index * 1237) % 9000)),
  };
  if (index % 3 === 0) {
    const creditLimit = drawNumber('limit', 5, 15) * 10_000;
    const balance = (creditLimit / 1000) * drawNumber(`use:${monthIndex}`, 120, 420);
    return buildCard(today, { ...fields, creditLimit, balance, openedOn: drawOpeningDay(30, 80) });
  }
  if (index === 1) {
    const amount = drawNumber('amount', 8, 16) * 10_000;
    return buildLoan(today, { ...fields, amount, openedOn: drawOpeningDay(8, 24) });
  }
  return buildLoan(today, {
    ...fields,
    typeCode: index % 2 === 0 ? '06' : '13',
    amount: drawNumber('amount', 25, 90) * 1000,
    tenureMonths: drawNumber('tenure', 2, 4) * 6,
    openedOn: drawOpeningDay(28, 70),
  });
}

/** A clean file that depends only on the PAN. Each month its balances, score and order change. */
export function generateCreditFile(
  pan: string,
  accountCount: number,
  timeline: Timeline,
): CreditFile {
  const { startedOn, monthIndex } = timeline;
  const accounts = Array.from({ length: accountCount }, (_, index) =>
    generateAccount(pan, index, timeline),
  );
  return {
    score: drawInteger(`${pan}:score`, 720, 785) + drawInteger(`${pan}:score:${monthIndex}`, 0, 9),
    accounts: monthIndex % 2 === 0 ? accounts : accounts.toReversed(),
    enquiries: accounts.slice(0, 2).map(({ lender, openedOn, typeCode, creditLimit, highCredit }) =>
      buildEnquiry(addDays(openedOn ?? startedOn, -4), {
        lender,
        purposeCode: typeCode,
        amount: creditLimit ?? highCredit,
      }),
    ),
  };
}
