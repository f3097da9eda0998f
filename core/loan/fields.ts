// Loan field rules, shared by the calculator and the offer request.
import { z } from 'zod';
import { lumpSumField, monthCountField, percentField } from '../api/fields.ts';
import { isInRange, LOAN_LIMITS, type Range } from './limits.ts';

type NumberField = typeof lumpSumField;

/** A value outside `range` aborts validation, so cross-field rules see only valid values. */
export function limitField(field: NumberField, range: Range, problem: string): NumberField {
  return field.refine((value) => isInRange(value, range), { message: problem, abort: true });
}

export const loanAmountField = limitField(lumpSumField, LOAN_LIMITS.amount, 'loan-amount-range');
export const tenureMonthsField = limitField(
  monthCountField,
  LOAN_LIMITS.tenureMonths,
  'loan-tenure-range',
);
export const ratePaField = limitField(percentField, LOAN_LIMITS.ratePa, 'loan-rate-range');
export const feePctField = limitField(percentField, LOAN_LIMITS.feePct, 'loan-fee-range');

/** Optional charges in rupees. A blank field is 0. */
export const chargesField = z
  .union([z.string(), z.number()], 'required')
  .transform((input) => (String(input).trim() === '' ? 0 : input))
  .pipe(lumpSumField);
