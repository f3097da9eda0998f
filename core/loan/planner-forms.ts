// Input rules of the planner's tools.
import { z } from 'zod';
import { lumpSumField, monthCountField, percentField, rupeesField } from '../api/fields.ts';
import { repaysPrincipal } from './external-quote.ts';
import { chargesField, feePctField, limitField, ratePaField, tenureMonthsField } from './fields.ts';
import { PLANNER_LIMITS } from './limits.ts';
import { PREPAYMENT_FREQUENCIES, PREPAYMENT_REDUCTIONS } from './prepayment.ts';

const amountField = limitField(lumpSumField, PLANNER_LIMITS.amount, 'planner-amount-range');
const paymentField = limitField(rupeesField, PLANNER_LIMITS.payment, 'planner-payment-range');
const monthsField = limitField(monthCountField, PLANNER_LIMITS.months, 'planner-months-range');
const rateField = limitField(percentField, PLANNER_LIMITS.ratePa, 'planner-rate-range');

export const foreclosureFormSchema = z
  .object({
    amount: amountField,
    tenureMonths: monthsField,
    ratePa: rateField,
    afterInstalment: monthCountField,
    chargePct: feePctField,
  })
  .refine(
    ({ afterInstalment, tenureMonths }) => afterInstalment >= 1 && afterInstalment < tenureMonths,
    {
      path: ['afterInstalment'],
      message: 'instalment-range',
    },
  );
export type ForeclosureForm = z.output<typeof foreclosureFormSchema>;

export const prepaymentFormSchema = foreclosureFormSchema.safeExtend({
  prepaymentAmount: paymentField,
  frequency: z.enum(PREPAYMENT_FREQUENCIES),
  reduction: z.enum(PREPAYMENT_REDUCTIONS),
});
export type PrepaymentForm = z.output<typeof prepaymentFormSchema>;

export const affordabilityFormSchema = z.object({
  emi: paymentField,
  tenureMonths: tenureMonthsField,
  ratePa: ratePaField,
});

export const flatRateFormSchema = z
  .object({
    amount: amountField,
    flatRatePa: rateField,
    tenureMonths: monthsField,
    upfrontCharges: chargesField,
  })
  .refine(({ amount, upfrontCharges }) => upfrontCharges < amount, {
    path: ['upfrontCharges'],
    message: 'charges-exceed-amount',
  });

export const instalmentsFormSchema = z
  .object({ netDisbursed: amountField, emi: paymentField, tenureMonths: monthsField })
  .refine(repaysPrincipal, { path: ['emi'], message: 'emi-too-low' });
