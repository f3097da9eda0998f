// Loan field rules, shared by the calculator and the offer request.
import { monthCountField, percentField, rupeesField } from '../api/fields.ts';
import { isInRange, LOAN_LIMITS } from './limits.ts';

export const loanAmountField = rupeesField.refine(
  (amount) => isInRange(amount, LOAN_LIMITS.amount),
  'loan-amount-range',
);

export const tenureMonthsField = monthCountField.refine(
  (tenureMonths) => isInRange(tenureMonths, LOAN_LIMITS.tenureMonths),
  'loan-tenure-range',
);

export const ratePaField = percentField.refine(
  (ratePa) => isInRange(ratePa, LOAN_LIMITS.ratePa),
  'loan-rate-range',
);

export const feePctField = percentField.refine(
  (feePct) => isInRange(feePct, LOAN_LIMITS.feePct),
  'loan-fee-range',
);
