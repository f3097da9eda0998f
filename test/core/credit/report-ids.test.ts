import { randomUUID } from 'node:crypto';
import { assignReportIds } from '@app/core/credit/report-ids.ts';
import { buildCard, buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const TODAY = '2027-01-12';
const card = buildCard(TODAY);
const loan = buildLoan(TODAY);
const enquiry = buildEnquiry('2026-12-18');

function assignIds(items, previous = null) {
  const report = {
    score: 750,
    noScoreReason: null,
    controlNumber: null,
    accounts: [],
    enquiries: [],
  };
  return assignReportIds({ ...report, ...items }, previous, randomUUID);
}

const listIds = ({ report }) => [...report.accounts, ...report.enquiries].map(({ id }) => id);

describe('accounts', () => {
  test.each([
    ['a renamed lender', loan, { lender: 'KOELFIN' }],
    ['a renumbered loan', loan, { last4: '77AB' }],
    [
      'a reissued card with a higher limit',
      card,
      { last4: '9001', creditLimit: 90_000, highCredit: 61_000 },
    ],
    ['a loan renamed and renumbered at once', loan, { lender: 'KOELFIN', last4: '1000' }],
    ['a card renamed and reissued at once', card, { lender: 'PEEPALCARD', last4: '1000' }],
    ['a corrected type and amount', loan, { typeCode: '69', highCredit: 210_000 }],
    ['a corrected opening date', loan, { openedOn: '2025-03-07' }],
    ['a closure', loan, { status: 'closed', balance: 0, closedOn: TODAY }],
  ])('%s keeps the id', (_description, account, changes) => {
    const first = assignIds({ accounts: [account] });
    expect(listIds(assignIds({ accounts: [{ ...account, ...changes }] }, first))).toEqual(
      listIds(first),
    );
  });

  test.each([
    ['the same lender and amount on another day', { last4: '1000', openedOn: '2026-12-01' }],
    ['the same lender and day with another amount', { last4: '1000', highCredit: 50_000 }],
    [
      'the same last four at another lender',
      { lender: 'JUGNU SAMPLE LOANS', openedOn: '2026-12-01' },
    ],
  ])('a loan with %s is new, even as the old one drops out', (_description, changes) => {
    const second = assignIds(
      { accounts: [{ ...loan, ...changes }] },
      assignIds({ accounts: [loan] }),
    );
    expect(second.newItems.accounts).toHaveLength(1);
  });

  test('absent numbers and dates do not make two lenders match', () => {
    const sparseLoan = { ...loan, last4: null, openedOn: null };
    const second = assignIds(
      { accounts: [{ ...sparseLoan, lender: 'JUGNU SAMPLE LOANS' }] },
      assignIds({ accounts: [sparseLoan] }),
    );
    expect(second.newItems.accounts).toHaveLength(1);
  });

  test('a look-alike listed before a known loan does not take its id', () => {
    const second = assignIds(
      { accounts: [{ ...loan, last4: '0933' }, loan] },
      assignIds({ accounts: [loan] }),
    );
    expect(second.newItems.accounts).toMatchObject([{ last4: '0933' }]);
  });

  test('two look-alike loans that are both renumbered are told apart by balance', () => {
    const first = assignIds({
      accounts: [
        { ...loan, balance: 90_000 },
        { ...loan, last4: '0933', balance: 40_000 },
      ],
    });
    const second = assignIds(
      {
        accounts: [
          { ...loan, last4: '5001', balance: 37_000 },
          { ...loan, last4: '5002', balance: 87_000 },
        ],
      },
      first,
    );
    expect(listIds(second)).toEqual(listIds(first).toReversed());
  });

  test('a duplicate does not take the id of a look-alike that skips a month', () => {
    const lookAlike = { ...loan, last4: '0933' };
    const first = assignIds({ accounts: [loan, lookAlike] });
    const duplicated = assignIds({ accounts: [loan, loan] }, first);
    expect(duplicated.absentItems.accounts).toMatchObject([{ last4: '0933' }]);
    expect(assignIds({ accounts: [loan, loan, lookAlike] }, duplicated).newItems.accounts).toEqual(
      [],
    );
  });

  test('a true duplicate gets its own id, and the original id survives its removal', () => {
    const original = assignIds({ accounts: [loan] });
    const duplicated = assignIds({ accounts: [loan, loan] }, original);
    const stillDuplicated = assignIds({ accounts: [loan, loan] }, duplicated);
    expect(new Set(listIds(duplicated)).size).toBe(2);
    expect(listIds(stillDuplicated)).toEqual(listIds(duplicated));
    expect(listIds(assignIds({ accounts: [loan] }, stillDuplicated))).toEqual(listIds(original));
  });
});

describe('two cards that one lender opened on one day', () => {
  const otherCard = { ...card, last4: '4418' };
  const closedCard = { ...card, status: 'closed', closedOn: TODAY, balance: 0 };
  const reissuedCard = { ...card, last4: '9001' };

  test('a replacement beside its closed card does not take the id of the absent one', () => {
    const first = assignIds({ accounts: [card, otherCard] });
    const second = assignIds({ accounts: [closedCard, reissuedCard] }, first);
    expect(second.newItems.accounts).toMatchObject([{ last4: '9001' }]);
    expect(second.absentItems.accounts).toMatchObject([{ last4: '4418' }]);
  });

  test('one that is renumbered as the other closes keeps its id', () => {
    const largerCard = { ...otherCard, creditLimit: 90_000 };
    const first = assignIds({ accounts: [card, largerCard] });
    const second = assignIds({ accounts: [closedCard, { ...largerCard, last4: '9001' }] }, first);
    expect(listIds(second)).toEqual(listIds(first));
  });

  test('a renumbered one is recognised by its late month before its balance', () => {
    const lateCard = buildCard(TODAY, { statusByMonth: { '2026-05': 30 }, balance: 3000 });
    const first = assignIds({ accounts: [otherCard, lateCard] });
    const second = assignIds(
      { accounts: [{ ...lateCard, last4: '9001', balance: otherCard.balance }] },
      first,
    );
    expect(second.absentItems.accounts).toMatchObject([{ last4: '4418' }]);
  });
});

describe('enquiries', () => {
  test.each([
    ['with a control number', enquiry],
    ['without a control number', { ...enquiry, controlNumber: null }],
  ])('an enquiry %s keeps its id when the lender is renamed', (_description, known) => {
    const first = assignIds({ enquiries: [known] });
    expect(listIds(assignIds({ enquiries: [{ ...known, lender: 'MYNACRED' }] }, first))).toEqual(
      listIds(first),
    );
  });

  test('a second enquiry on the same day for the same amount is new', () => {
    const second = assignIds(
      { enquiries: [{ ...enquiry, controlNumber: '42' }, enquiry] },
      assignIds({ enquiries: [enquiry] }),
    );
    expect(second.newItems.enquiries).toMatchObject([{ controlNumber: '42' }]);
  });
});

test('items that drop out for two months return with their ids and are not new', () => {
  const items = { accounts: [card, loan], enquiries: [enquiry] };
  const first = assignIds(items);
  const returned = assignIds(items, assignIds({}, assignIds({}, first)));
  expect(listIds(returned)).toEqual(listIds(first));
  expect(returned.newItems).toEqual({ accounts: [], enquiries: [] });
});

test('300 accounts keep their ids in any order while their lender is renamed', async () => {
  const accounts = Array.from({ length: 300 }, (_, index) => ({
    ...loan,
    last4: String(1000 + index),
  }));
  const first = assignIds({ accounts });
  const mapIds = ({ report }) => new Map(report.accounts.map(({ last4, id }) => [last4, id]));
  await fc.assert(
    fc.property(fc.shuffledSubarray(accounts, { minLength: 300 }), (shuffled) => {
      const renamed = shuffled.map((account) => ({ ...account, lender: 'KOELFIN' }));
      expect(mapIds(assignIds({ accounts: renamed }, first))).toEqual(mapIds(first));
    }),
    { seed: 1, numRuns: 10 },
  );
});

describe('hundreds of look-alikes', () => {
  const buildLookAlikes = (count, fields = {}) =>
    Array.from({ length: count }, (_, index) => ({ ...loan, balance: 1000 + index, ...fields }));

  test('keep their ids when the order changes', () => {
    const accounts = buildLookAlikes(100);
    const first = assignIds({ accounts });
    const second = assignIds({ accounts: accounts.toReversed() }, first);
    expect(listIds(second)).toEqual(listIds(first).toReversed());
  });

  test('take ten times the comparisons for ten times the accounts', () => {
    function countHistoryReads(accountCount) {
      let readCount = 0;
      const entry = {
        month: '2026-12',
        get status() {
          readCount += 1;
          return 0;
        },
      };
      const accounts = buildLookAlikes(accountCount, { history: [entry] });
      assignIds({ accounts }, assignIds({ accounts }));
      return readCount;
    }
    expect(countHistoryReads(300) / countHistoryReads(30)).toBe(10);
  });
});
