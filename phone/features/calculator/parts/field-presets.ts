import { LOAN_LIMITS } from '@app/core/loan/limits.ts';
import { groupDigits } from '@app/core/money.ts';
import { readLumpSum, readMonthCount, readPercent } from '@app/core/typed-input.ts';

/** Props of a `SliderField` for each loan input. */
export const LOAN_SLIDERS = {
  amount: {
    ...LOAN_LIMITS.amount,
    step: 5_000,
    prefix: '₹',
    readValue: readLumpSum,
    formatValue: groupDigits,
  },
  tenureMonths: {
    ...LOAN_LIMITS.tenureMonths,
    step: 1,
    inputMode: 'numeric',
    readValue: readMonthCount,
  },
  ratePa: { ...LOAN_LIMITS.ratePa, step: 0.25, suffix: '%', readValue: readPercent },
  feePct: { ...LOAN_LIMITS.feePct, step: 0.25, suffix: '%', readValue: readPercent },
} as const;

export const COUNT_INPUT = { inputMode: 'numeric', selectTextOnFocus: true } as const;
export const PERCENT_INPUT = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  suffix: '%',
} as const;
