import { readCibilReport } from '@app/server/adapters/cibil/read-report.ts';
import { describe, expect, test } from 'vitest';
import { buildReply, wrapAssets } from './replies.ts';

const readAccount = (options) => readCibilReport(buildReply(options)).accounts[0];
const buildFacility = (symbol) => ({ symbol, abbreviation: 'creditFacilityStatus' });
const buildSuit = (symbol) => ({ symbol, abbreviation: 'suitFiledStatus' });

test.each([
  ['300', 300, null],
  ['00900', 900, null],
  [742, 742, null],
  ...['-1', -1, '000-1', '0', 'NA', 'NH', '', null].map((text) => [text, null, 'no-history']),
  ['1', null, 'short-history'],
  ['00005', null, 'short-history'],
])('riskScore %j gives score %j', (riskScore, score, noScoreReason) => {
  expect(readCibilReport(buildReply({ riskScore }))).toMatchObject({ score, noScoreReason });
});

describe('status', () => {
  const dateClosed = '2026-09-20+05:30';
  test.each([
    ['active', {}],
    ['closed', { dateClosed, settlementAmount: '0', writtenOffAmtTotal: '-1' }],
    ['written-off', { dateClosed, writtenOffPrincipal: '4000' }],
    ['settled', { dateClosed, writtenOffAmtTotal: '4000', settlementAmount: '9000' }],
    ['written-off', { settlementAmount: '9000', AccountCondition: buildFacility('02') }],
    ['restructured', { AccountCondition: buildFacility('00') }],
    ['settled', { AccountCondition: buildFacility('04') }],
    ['closed', { writtenOffAmtTotal: '4000', AccountCondition: buildFacility('13') }],
    ['active', { AccountCondition: buildFacility('99') }],
    ['active', { AccountCondition: buildSuit('00') }],
    ['active', { AccountCondition: buildSuit('02') }],
  ])('is %s for %j', (status, tradeline) => {
    expect(readAccount({ tradeline }).status).toBe(status);
  });

  test('a suit and an unknown facility code are both kept', () => {
    const account = readAccount({
      tradeline: { AccountCondition: [buildSuit('01'), buildFacility('77')] },
    });
    expect(account).toMatchObject({ suit: 'suit-filed', facilityCode: '77' });
  });
});

describe('EMI', () => {
  test.each([
    ['01', 5200],
    ['02', 2600],
    ['03', 1200],
    ['', 1200],
    ['04', 400],
    ['06', 36_500],
    ['07', 200],
    ['08', 100],
  ])('₹1,200 at frequency %j is ₹%i a month', (symbol, monthlyEmi) => {
    expect(
      readAccount({ trade: { EMIAmount: '1200', PaymentFrequency: { symbol } } }),
    ).toMatchObject({ monthlyEmi, isEmiEstimated: false });
  });

  test.each([
    { EMIAmount: '-1' },
    { EMIAmount: '0' },
    { EMIAmount: '112000', PaymentFrequency: { symbol: '05' } },
  ])('is estimated for %j', (trade) => {
    expect(
      readAccount({ trade: { ...trade, interestRate: '12.00', termMonths: '12' } }),
    ).toMatchObject({ monthlyEmi: 8885, isEmiEstimated: true });
  });

  test('is estimated at 14% over 36 months when rate and tenure are absent too', () => {
    expect(readAccount({}).monthlyEmi).toBe(3418);
  });

  test.each(['12', '36', '38', '71'])(
    'of credit line type %s is estimated from its balance',
    (typeCode) => {
      const tradeline = { highBalance: '1000000', currentBalance: '100000' };
      expect(readAccount({ typeCode, tradeline }).monthlyEmi).toBe(3418);
    },
  );

  test('is never estimated above the balance', () => {
    expect(readAccount({ tradeline: { currentBalance: '500' } }).monthlyEmi).toBe(500);
  });

  test.each([{ typeCode: '10' }, { tradeline: { currentBalance: '0' } }])(
    'is not estimated for %j',
    (options) => {
      expect(readAccount(options)).toMatchObject({ monthlyEmi: null, isEmiEstimated: false });
    },
  );
});

test.each([
  [['000', '27'], 0],
  [['XXX', '027'], 27],
  [['', '-1', 'STD'], 0],
  [['SUB', '60'], 91],
  [['XXX'], null],
  [['ZZZ', '0'], null],
  [[], null],
])('monthly statuses %j, newest first, give dpd %j', (statuses, dpd) => {
  const MonthlyPayStatus = statuses.map((status, index) => ({
    date: `2026-0${9 - index}-01+05:30`,
    status,
  }));
  expect(readAccount({ trade: { PayStatusHistory: { MonthlyPayStatus } } }).dpd).toBe(dpd);
});

test.each(['00-500', '-00500', '-500.0'])(
  'a balance of %j is a credit of ₹500',
  (currentBalance) => {
    expect(readAccount({ tradeline: { currentBalance } }).balance).toBe(-500);
  },
);

test.each([77000932, '77000932.0', '7700-09 32'])(
  'account number %j ends in 0932',
  (accountNumber) => {
    expect(readAccount({ tradeline: { accountNumber } }).last4).toBe('0932');
  },
);

test('a control number, a phone number and a PIN code lose a trailing ".0"', () => {
  const Borrower = {
    BorrowerTelephone: { PhoneNumber: { Number: '9000000099.0' } },
    BorrowerAddress: { CreditAddress: { City: 'PUNE', PostalCode: '411038.0' } },
  };
  const reply = buildReply({ report: { ReferenceKey: '5000000007.0', Borrower } });
  expect(readCibilReport(reply)).toMatchObject({
    controlNumber: '5000000007',
    identity: { phones: ['9000000099'], addresses: ['PUNE, 411038'] },
  });
});

test('a history entry with neither date nor status is left out', () => {
  const PayStatusHistory = { MonthlyPayStatus: { date: '', status: '-1' } };
  expect(readAccount({ trade: { PayStatusHistory } })).toMatchObject({ history: [], dpd: null });
});

test.each([undefined, null, '', []].map((list) => ({ list })))(
  'a partition whose list is $list is empty',
  ({ list }) => {
    const report = { TradeLinePartition: { Tradeline: list }, InquiryPartition: { Inquiry: list } };
    expect(readCibilReport(buildReply({ report }))).toMatchObject({ accounts: [], enquiries: [] });
  },
);

test("a card's highBalance is not its limit", () => {
  expect(readAccount({ typeCode: '10' })).toMatchObject({ highCredit: 100_000, creditLimit: null });
});

test('neither the full account number nor OriginalData is kept', () => {
  const reply = buildReply({ report: { Sources: { Source: { OriginalData: 'T3JpZ2luYWw=' } } } });
  expect(JSON.stringify(readCibilReport(reply))).not.toMatch(/PL0077|T3JpZ2luYWw/);
});

test('text that PostgreSQL cannot store is removed from a lender name', () => {
  expect(readAccount({ tradeline: { creditorName: ' KOEL\u0000  FIN\ud800 ' } }).lender).toBe(
    'KOEL FIN',
  );
});

test('of several assets, the newest that holds a report is read', () => {
  const buildAsset = (month, riskScore) => ({
    CreationDate: `2026-${month}-05T10:00:00.000+05:30`,
    TrueLinkCreditReport: riskScore && { Borrower: { CreditScore: { riskScore } } },
  });
  const reply = wrapAssets([
    buildAsset('01', 701),
    buildAsset('02', 702),
    buildAsset('03', undefined),
  ]);
  expect(readCibilReport(reply)).toMatchObject({ score: 702, createdOn: '2026-02-05' });
});

test.each([
  ['null', null],
  ['text', '<html>'],
  ['an empty object', {}],
  ['no asset', wrapAssets([])],
  ['an empty report', wrapAssets({ TrueLinkCreditReport: {} })],
  ['an empty borrower', wrapAssets({ TrueLinkCreditReport: { Borrower: {} } })],
  ['a score out of range', buildReply({ riskScore: '950' })],
  [
    'an account with no tradeline',
    buildReply({ report: { TradeLinePartition: [{ accountTypeSymbol: '05' }] } }),
  ],
  [
    'a late month with no date',
    buildReply({ trade: { PayStatusHistory: { MonthlyPayStatus: { status: '30' } } } }),
  ],
  ['an impossible date', buildReply({ tradeline: { dateOpened: '2026-02-30+05:30' } })],
])('a reply of %s is unreadable', (_description, reply) => {
  expect(() => readCibilReport(reply)).toThrow(
    expect.objectContaining({ failure: 'unreadable-reply' }),
  );
});

test('an error names the path of the value, not the value', () => {
  expect(() => readAccount({ tradeline: { currentBalance: 'ABCPD1234E' } })).toThrow(
    /^CIBIL reply is unreadable at TrueLinkCreditReport.TradeLinePartition.0.Tradeline.0.currentBalance: \w+$/,
  );
});
