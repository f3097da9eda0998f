import { groupDigits } from '@app/core/money.ts';
import { readCibilReport } from '@app/server/adapters/cibil/read-report.ts';
import { BureauError } from '@app/server/ports/bureau-client.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { wrapAssets } from './replies.ts';

const RUN_OPTIONS = { seed: 2027, numRuns: 500 };
const ABSENT_SPELLINGS = [undefined, '', '   ', null, 'NA', '-', '-1', '-1.00', -1];

const dayArbitrary = fc
  .date({ min: new Date('2005-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const amountArbitrary = fc.option(fc.integer({ min: 0, max: 50_000_000 }));
const lenderArbitrary = fc.constantFrom('KOEL SAMPLE FINANCE', 'NEEMCARD', 'SARUS FIN');
const typeCodeArbitrary = fc.option(fc.constantFrom('00', '02', '05', '10', '69', '83'));

const accountArbitrary = fc.record({
  lender: lenderArbitrary,
  last4: fc.option(fc.stringMatching(/^[0-9A-Z]{4}$/)),
  typeCode: typeCodeArbitrary,
  facilityCode: fc.option(fc.constantFrom('00', '02', '03', '13', '99')),
  balance: fc.oneof(amountArbitrary, fc.integer({ min: -200_000, max: -2 })),
  creditLimit: amountArbitrary,
  highCredit: amountArbitrary,
  overdueAmount: amountArbitrary,
  settlementAmount: amountArbitrary,
  openedOn: fc.option(dayArbitrary),
  closedOn: fc.option(dayArbitrary),
  history: fc
    .array(fc.oneof(fc.nat(900), fc.constantFrom('STD', 'SMA', 'SUB', 'XXX', 'ZZZ')), {
      maxLength: 9,
    })
    .map((statuses) => statuses.map((status, index) => ({ month: `2026-0${9 - index}`, status }))),
});

const reportArbitrary = fc.record({
  score: fc.option(fc.integer({ min: 300, max: 900 })),
  accounts: fc.array(accountArbitrary, { maxLength: 3 }),
  enquiries: fc.array(
    fc.record({
      lender: lenderArbitrary,
      date: fc.option(dayArbitrary),
      purposeCode: typeCodeArbitrary,
      amount: amountArbitrary,
    }),
    { maxLength: 3 },
  ),
});

const choicesArbitrary = fc.array(fc.nat(1000), { minLength: 40, maxLength: 40 });

/** Writes `report` as a reply. `choices` selects one equivalent spelling for each value. */
function writeReply(report, choices) {
  let choiceIndex = 0;
  const chooseSpelling = (spellings) =>
    spellings[choices[choiceIndex++ % choices.length] % spellings.length];
  const createWriter = (listSpellings) => (value) =>
    chooseSpelling(value === null ? ABSENT_SPELLINGS : listSpellings(value));

  const writeText = createWriter((text) => [text, ` ${text}  `]);
  const writeDay = createWriter((day) => [day, `${day}+05:30`, `${day}T00:00:00.000+05:30`]);
  const writeCode = createWriter((code) => [code, Number(code), String(Number(code))]);
  const writeNumber = createWriter((value) => {
    const sign = value < 0 ? '-' : '';
    const magnitude = Math.abs(value);
    return [
      value,
      `${value}`,
      `${value}.0`,
      ` ${value} `,
      `${sign}000${magnitude}`,
      sign + groupDigits(magnitude),
    ];
  });
  function writeList(items) {
    if (items.length === 0) return chooseSpelling([[], undefined, null, '']);
    return items.length === 1 ? chooseSpelling([items, items[0]]) : items;
  }
  function writeHistory(history) {
    const entries = history.map(({ month, status }) => ({
      date: writeDay(`${month}-01`),
      status: typeof status === 'number' ? writeNumber(status) : writeText(status),
    }));
    return { MonthlyPayStatus: writeList(chooseSpelling([entries, entries.toReversed()])) };
  }

  const accounts = report.accounts.map((account) => ({
    accountTypeSymbol: writeCode(account.typeCode),
    Tradeline: {
      creditorName: writeText(account.lender),
      accountNumber: writeText(account.last4 && `5500${account.last4}`),
      AccountCondition: writeList([
        { symbol: writeCode(account.facilityCode), abbreviation: 'creditFacilityStatus' },
      ]),
      currentBalance: writeNumber(account.balance),
      highBalance: writeNumber(account.highCredit),
      settlementAmount: writeNumber(account.settlementAmount),
      dateOpened: writeDay(account.openedOn),
      dateClosed: writeDay(account.closedOn),
      GrantedTrade: {
        CreditLimit: writeNumber(account.creditLimit),
        amountPastDue: writeNumber(account.overdueAmount),
        PayStatusHistory: writeHistory(account.history),
      },
    },
  }));
  const enquiries = report.enquiries.map((enquiry) => ({
    Inquiry: {
      subscriberName: writeText(enquiry.lender),
      inquiryDate: writeDay(enquiry.date),
      inquiryType: writeCode(enquiry.purposeCode),
      amount: writeNumber(enquiry.amount),
    },
  }));
  const TrueLinkCreditReport = {
    Borrower: { CreditScore: { riskScore: writeNumber(report.score) } },
    TradeLinePartition: writeList(accounts),
    InquiryPartition: writeList(enquiries),
  };
  return JSON.parse(JSON.stringify(wrapAssets(writeList([{ TrueLinkCreditReport }]))));
}

/** Returns the parent and the key of every value in `node`. */
function listLocations(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    { parent: node, key },
    ...listLocations(child),
  ]);
}

function replaceValue(locations, locationIndex, value) {
  const { parent, key } = locations[locationIndex % locations.length];
  parent[key] = value;
}

test('every equivalent spelling gives the same report', async () => {
  await fc.assert(
    fc.property(reportArbitrary, choicesArbitrary, (report, choices) => {
      const actual = readCibilReport(writeReply(report, choices));
      expect(actual).toMatchObject(report);
      expect(actual).toEqual(readCibilReport(writeReply(report, [0])));
    }),
    RUN_OPTIONS,
  );
});

test('an invalid value for any structure, number or date makes the reply unreadable', async () => {
  const isStrictlyTyped = ({ parent, key }) =>
    (typeof parent[key] === 'object' && parent[key] !== null) ||
    /balance|amount|limit|date|riskScore/i.test(key);
  const invalidValueArbitrary = fc.constantFrom('<truncated', '12x', '2026-13-45', true, [
    ['nested'],
  ]);
  await fc.assert(
    fc.property(
      reportArbitrary,
      choicesArbitrary,
      fc.nat(),
      invalidValueArbitrary,
      (report, choices, locationIndex, invalidValue) => {
        const reply = writeReply(report, choices);
        replaceValue(listLocations(reply).filter(isStrictlyTyped), locationIndex, invalidValue);
        expect(() => readCibilReport(reply)).toThrow(
          expect.objectContaining({ failure: 'unreadable-reply' }),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('arbitrary JSON anywhere in a reply throws nothing but a BureauError', async () => {
  await fc.assert(
    fc.property(
      reportArbitrary,
      choicesArbitrary,
      fc.nat(),
      fc.jsonValue(),
      (report, choices, locationIndex, value) => {
        const reply = writeReply(report, choices);
        replaceValue(listLocations(reply), locationIndex, value);
        try {
          readCibilReport(reply);
        } catch (error) {
          expect(error).toBeInstanceOf(BureauError);
        }
      },
    ),
    RUN_OPTIONS,
  );
});
