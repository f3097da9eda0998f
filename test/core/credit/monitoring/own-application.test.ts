import { randomUUID } from 'node:crypto';
import { toAccountItem, toEnquiryItem } from '@app/core/credit/monitoring/items.ts';
import { findProbableApplication } from '@app/core/credit/monitoring/own-application.ts';
import { buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const APPLICATION = {
  id: 'application',
  lenderNames: ['Teal River Bank', 'TRB'],
  appliedOn: '2027-01-12',
  isApproved: false,
};

test.each([
  ['TRB', '2027-01-12', '05', true],
  ['TEAL RIVER BANK LTD', '2027-01-20', '05', true],
  ['TRB', '2027-01-11', '05', false],
  ['TRB', '2027-06-01', '05', false],
  ['TRB', '2027-01-12', '10', false],
  ['TRB CARD', '2027-01-12', '05', false],
])(
  'an enquiry by %s on %s for purpose %s follows the application: %s',
  (lender, date, purposeCode, expected) => {
    const item = toEnquiryItem({
      ...buildEnquiry(date, { lender, purposeCode }),
      id: randomUUID(),
    });

    expect(findProbableApplication({ cause: 'new-enquiry', item }, [APPLICATION]) !== null).toBe(
      expected,
    );
  },
);

test.each([true, false])('a new account follows only an approved application: %s', (isApproved) => {
  const item = toAccountItem({
    ...buildLoan('2027-02-12', { lender: 'TRB', openedOn: '2027-01-14' }),
    id: randomUUID(),
  });

  expect(
    findProbableApplication({ cause: 'new-account', item }, [{ ...APPLICATION, isApproved }]) !==
      null,
  ).toBe(isApproved);
});
