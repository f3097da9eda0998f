import {
  flatRateFormSchema,
  instalmentsFormSchema,
  prepaymentFormSchema,
} from '@app/core/loan/planner-forms.ts';
import { expect, test } from 'vitest';

const PREPAYMENT_FORM = {
  amount: '1,00,000',
  tenureMonths: '12',
  ratePa: '12',
  afterInstalment: '11',
  chargePct: '0',
  prepaymentAmount: '10k',
  frequency: 'once',
  reduction: 'emi',
};

test('accepts a prepayment with the penultimate instalment', () => {
  expect(prepaymentFormSchema.parse(PREPAYMENT_FORM)).toMatchObject({
    afterInstalment: 11,
    prepaymentAmount: 10_000,
  });
});

test.each([
  ['afterInstalment', '0', 'instalment-range'],
  ['afterInstalment', '12', 'instalment-range'],
  ['tenureMonths', '', 'required'],
  ['tenureMonths', '361', 'planner-months-range'],
  ['amount', '2 crore', 'planner-amount-range'],
  ['ratePa', '61', 'planner-rate-range'],
  ['prepaymentAmount', '99', 'planner-payment-range'],
])('rejects a prepayment with %s %j with only the problem %s', (field, text, problem) => {
  const { error } = prepaymentFormSchema.safeParse({ ...PREPAYMENT_FORM, [field]: text });
  expect(error.issues).toMatchObject([{ path: [field], message: problem }]);
});

test('rejects a flat-rate quote whose charges equal the amount', () => {
  const { error } = flatRateFormSchema.safeParse({
    amount: '5000',
    flatRatePa: '12',
    tenureMonths: '6',
    upfrontCharges: '5000',
  });
  expect(error.issues).toMatchObject([
    { path: ['upfrontCharges'], message: 'charges-exceed-amount' },
  ]);
});

test('rejects instalments that do not repay the amount received', () => {
  const { error } = instalmentsFormSchema.safeParse({
    netDisbursed: '50000',
    emi: '4000',
    tenureMonths: '12',
  });
  expect(error.issues).toMatchObject([{ path: ['emi'], message: 'emi-too-low' }]);
});
