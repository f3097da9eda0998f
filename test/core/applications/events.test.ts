import { nextStepSchema } from '@app/core/api/lender-protocol.ts';
import { isAgreedDisbursal, readDisbursal } from '@app/core/applications/disbursal.ts';
import { isLinkOnSite } from '@app/core/applications/events.ts';
import { expect, test } from 'vitest';

test.each([
  ['https://bank.example', true],
  ['https://KYC.Bank.example/start?id=1', true],
  ['https://bank.example:443/kyc', true],
  ['http://bank.example/kyc', false],
  ['https://otherbank.example/kyc', false],
  ['https://bank.example.other.example/kyc', false],
  ['https://bank.example@other.example/kyc', false],
  ['https://other.example\\@bank.example/kyc', false],
  ['https://other.example/bank.example/', false],
  ['javascript:alert(1)//bank.example/', false],
])('the link %s is on bank.example: %s', (link, expected) => {
  const { url } = nextStepSchema.parse({ kind: 'kyc', url: link });
  expect(isLinkOnSite(url, 'bank.example')).toBe(expected);
});

test.each([
  [197_637, false],
  [197_638, true],
  [200_000, true],
  [200_001, false],
])('a disbursal of %i on ₹2,00,000 less ₹2,360 is as agreed: %s', (disbursedAmount, expected) => {
  expect(isAgreedDisbursal(disbursedAmount, { amount: 200_000, netDisbursed: 197_640 })).toBe(
    expected,
  );
});

// prettier-ignore
test.each([
  ['keeps plausible dates',                  '2027-01-11', '2027-02-05', '2027-01-11', '2027-02-05'],
  ['fills in missing dates',                 undefined,    undefined,    '2027-01-12', '2027-02-11'],
  ['replaces a day before the application',  '2027-01-09', undefined,    '2027-01-12', '2027-02-11'],
  ['replaces a day in the future',           '2027-01-13', undefined,    '2027-01-12', '2027-02-11'],
  ['replaces a due day before the payout',   '2027-01-11', '2027-01-05', '2027-01-11', '2027-02-10'],
  ['replaces a due day in the wrong year',   '2027-01-11', '2028-02-05', '2027-01-11', '2027-02-10'],
])('readDisbursal %s', (_name, disbursedOn, firstDueOn, expectedDisbursedOn, expectedFirstDueOn) => {
  const facts = { submittedOn: '2027-01-10', today: '2027-01-12', firstInstalmentAfterDays: 30 };
  expect(readDisbursal({ disbursedAmount: 197_639.5, disbursedOn, firstDueOn }, facts)).toEqual({
    disbursedAmount: 197_640,
    disbursedOn: expectedDisbursedOn,
    firstDueOn: expectedFirstDueOn,
  });
});
