import { addDays, addMonths, toMonth, type Day } from '@app/core/calendar.ts';
import type { CreditFile, Timeline } from './credit-file.ts';
import { PERSONA_MONTH_COUNT, type PersonaName } from './personas.ts';
import { buildCard, buildEnquiry, buildLoan } from './report-builders.ts';

const LAST_MONTH_INDEX = PERSONA_MONTH_COUNT - 1;

/** Returns a day in the month with `monthIndex`, which is negative before the first report. */
function getDay({ startedOn }: Timeline, monthIndex: number, dayOfMonth = 5): Day {
  return addDays(addMonths(`${toMonth(startedOn)}-01`, monthIndex), dayOfMonth - 1);
}

/** The last value stays once the story has ended. */
function pickForMonth({ monthIndex }: Timeline, values: number[]): number | null {
  return values[Math.min(monthIndex, LAST_MONTH_INDEX)] ?? null;
}

/** Maps consecutive months, from `firstMonthIndex`, to their days past due. */
function buildStatusByMonth(
  timeline: Timeline,
  firstMonthIndex: number,
  daysPastDue: number[],
): Record<string, number> {
  return Object.fromEntries(
    daysPastDue.map((days, index) => [toMonth(getDay(timeline, firstMonthIndex + index)), days]),
  );
}

function buildExcellentFile(timeline: Timeline): CreditFile {
  const { today } = timeline;
  return {
    score: pickForMonth(timeline, [791, 794, 794, 799, 803, 806]),
    accounts: [
      buildLoan(today, {
        lender: 'DEODAR SAMPLE BANK',
        last4: '2260',
        typeCode: '02',
        amount: 3_200_000,
        ratePa: 8.6,
        tenureMonths: 240,
        openedOn: getDay(timeline, -62),
      }),
      buildCard(today, {
        last4: '8105',
        creditLimit: 400_000,
        balance: pickForMonth(timeline, [46_200, 38_900, 51_400, 33_750, 29_300, 31_800]),
        openedOn: getDay(timeline, -110, 17),
      }),
      buildLoan(today, {
        lender: 'NEEM SAMPLE BANK',
        last4: '7743',
        typeCode: '01',
        amount: 600_000,
        ratePa: 9.2,
        tenureMonths: 48,
        openedOn: getDay(timeline, -70, 9),
      }),
    ],
    enquiries: [
      buildEnquiry(getDay(timeline, -20, 12), {
        lender: 'PEEPAL SAMPLE BANK',
        purposeCode: '10',
        amount: 400_000,
      }),
    ],
  };
}

function buildStretchedFile(timeline: Timeline): CreditFile {
  const { today } = timeline;
  return {
    score: pickForMonth(timeline, [688, 692, 690, 701, 706, 718]),
    accounts: [
      buildCard(today, {
        balance: pickForMonth(timeline, [47_500, 45_800, 46_900, 42_300, 39_600, 36_000]),
        highCredit: 49_200,
        openedOn: getDay(timeline, -44, 14),
        statusByMonth: buildStatusByMonth(timeline, -9, [27]),
      }),
      buildCard(today, {
        lender: 'NEEM SAMPLE BANK',
        last4: '9021',
        creditLimit: 80_000,
        balance: pickForMonth(timeline, [44_000, 41_200, 43_500, 33_900, 28_400, 22_700]),
        openedOn: getDay(timeline, -19, 22),
      }),
      buildLoan(today, {
        last4: '5508',
        amount: 180_000,
        ratePa: 16,
        tenureMonths: 36,
        openedOn: getDay(timeline, -13),
      }),
      buildLoan(today, {
        lender: 'SARUS SAMPLE FINCORP',
        last4: '3174',
        typeCode: '06',
        amount: 42_000,
        tenureMonths: 12,
        openedOn: getDay(timeline, -30, 2),
      }),
    ],
    enquiries: [
      buildEnquiry(getDay(timeline, -1, 24)),
      buildEnquiry(getDay(timeline, -1, 19), { lender: 'SARUS SAMPLE FINCORP', amount: 100_000 }),
      buildEnquiry(getDay(timeline, -2, 8), {
        lender: 'DEODAR SAMPLE BANK',
        purposeCode: '10',
        amount: 60_000,
      }),
    ],
  };
}

function buildDefaultedFile(timeline: Timeline): CreditFile {
  const { today, monthIndex } = timeline;
  // Two instalments were missed and never made up, so the loan stays 60 days behind.
  const daysPastDue = [30, ...Array<number>(monthIndex + 2).fill(60)];
  return {
    score: pickForMonth(timeline, [583, 574, 571, 572, 576, 579]),
    accounts: [
      buildLoan(today, {
        last4: '6612',
        amount: 150_000,
        ratePa: 19,
        tenureMonths: 48,
        openedOn: getDay(timeline, -22),
        overdueAmount: 8970,
        statusByMonth: buildStatusByMonth(timeline, -3, daysPastDue),
      }),
      buildCard(today, {
        last4: '1189',
        status: 'written-off',
        balance: 38_400,
        overdueAmount: 38_400,
        writtenOffAmount: 38_400,
        creditLimit: 40_000,
        openedOn: getDay(timeline, -58, 11),
        reportedOn: getDay(timeline, -8, 28),
        lastPaymentOn: getDay(timeline, -14),
        statusByMonth: buildStatusByMonth(timeline, -13, [30, 60, 90, 120, 150, 180]),
      }),
      buildLoan(today, {
        lender: 'SARUS SAMPLE FINCORP',
        last4: '40KL',
        typeCode: '06',
        status: 'settled',
        amount: 55_000,
        tenureMonths: 18,
        balance: 0,
        settlementAmount: 14_000,
        openedOn: getDay(timeline, -27),
        closedOn: getDay(timeline, -11, 20),
        statusByMonth: buildStatusByMonth(timeline, -15, [30, 60, 90, 120]),
      }),
    ],
    enquiries: [buildEnquiry(getDay(timeline, -4, 16), { amount: 80_000 })],
  };
}

function buildFraudVictimFile(timeline: Timeline): CreditFile {
  const { today, monthIndex, identity } = timeline;
  const file = {
    score: pickForMonth(timeline, [768, 771, 771, 774, 776, 741]),
    accounts: [
      buildCard(today, {
        lender: 'NEEM SAMPLE BANK',
        last4: '3356',
        creditLimit: 150_000,
        balance: pickForMonth(timeline, [21_300, 18_750, 24_100, 19_900, 17_200, 20_450]),
        openedOn: getDay(timeline, -66, 19),
      }),
      buildLoan(today, {
        lender: 'DEODAR SAMPLE BANK',
        last4: '8820',
        typeCode: '01',
        amount: 520_000,
        ratePa: 9.4,
        openedOn: getDay(timeline, -25, 7),
      }),
    ],
    enquiries: [
      buildEnquiry(getDay(timeline, -25, 2), {
        lender: 'DEODAR SAMPLE BANK',
        purposeCode: '01',
        amount: 520_000,
      }),
    ],
  };
  if (monthIndex < LAST_MONTH_INDEX) return file;

  const fraudulentLoan = { lender: 'JUGNU SAMPLE LOANS', amount: 95_000 };
  const getFraudDay = (dayOfMonth: number): Day =>
    getDay(timeline, LAST_MONTH_INDEX - 1, dayOfMonth);
  return {
    score: file.score,
    accounts: [
      ...file.accounts,
      buildLoan(today, {
        ...fraudulentLoan,
        last4: '7391',
        ratePa: 24,
        tenureMonths: 18,
        openedOn: getFraudDay(20),
      }),
    ],
    enquiries: [
      ...file.enquiries,
      buildEnquiry(getFraudDay(18), fraudulentLoan),
      buildEnquiry(getFraudDay(17)),
    ],
    identity: {
      addresses: [...identity.addresses, '88 SAMPLE MARKET, SECTOR 9, FARIDABAD, 121006'],
      phones: [...identity.phones, '9000000099'],
    },
  };
}

function buildReportErrorsFile(timeline: Timeline): CreditFile {
  const { today } = timeline;
  const twoWheelerLoan = buildLoan(today, {
    typeCode: '13',
    amount: 110_000,
    ratePa: 11.5,
    tenureMonths: 48,
    openedOn: getDay(timeline, -27, 4),
  });
  return {
    score: pickForMonth(timeline, [704, 706, 703, 708, 709, 711]),
    accounts: [
      twoWheelerLoan,
      buildCard(today, {
        last4: '6230',
        creditLimit: 120_000,
        balance: pickForMonth(timeline, [30_100, 27_600, 34_800, 26_200, 28_900, 25_400]),
        openedOn: getDay(timeline, -52, 23),
      }),
      twoWheelerLoan,
      buildLoan(today, {
        lender: 'SARUS SAMPLE FINCORP',
        last4: '5147',
        amount: 120_000,
        tenureMonths: 24,
        balance: 16_800,
        openedOn: getDay(timeline, -34, 10),
      }),
    ],
    enquiries: [
      buildEnquiry(getDay(timeline, -27, 1), {
        lender: twoWheelerLoan.lender,
        purposeCode: '13',
        amount: 110_000,
      }),
    ],
    identity: { birthDate: '1988-04-05' },
  };
}

export const PERSONA_FILE_BUILDERS: Record<PersonaName, (timeline: Timeline) => CreditFile> = {
  excellent: buildExcellentFile,
  stretched: buildStretchedFile,
  defaulted: buildDefaultedFile,
  'new-to-credit': () => ({ score: null, accounts: [], enquiries: [] }),
  'fraud-victim': buildFraudVictimFile,
  'report-errors': buildReportErrorsFile,
};
