import { LOAN_LIMITS, PLANNER_LIMITS, type Range } from '../loan/limits.ts';
import { formatPercent, formatRupees } from '../money.ts';
import { defineText } from './define-text.ts';

type DescribeRange = (min: string, max: string) => string;

/** Builds the range messages from the limits, so that the two cannot diverge. */
function buildRangeProblems(
  describeValues: DescribeRange,
  describeMonths: DescribeRange,
): Record<string, string> {
  const describeRupees = ({ min, max }: Range): string =>
    describeValues(formatRupees(min), formatRupees(max));
  const describePercent = ({ min, max }: Range): string =>
    describeValues(formatPercent(min), formatPercent(max));
  const describeTenure = ({ min, max }: Range): string => describeMonths(String(min), String(max));
  return {
    'loan-amount-range': describeRupees(LOAN_LIMITS.amount),
    'loan-tenure-range': describeTenure(LOAN_LIMITS.tenureMonths),
    'loan-rate-range': describePercent(LOAN_LIMITS.ratePa),
    'loan-fee-range': describePercent(LOAN_LIMITS.feePct),
    'planner-amount-range': describeRupees(PLANNER_LIMITS.amount),
    'planner-payment-range': describeRupees(PLANNER_LIMITS.payment),
    'planner-months-range': describeTenure(PLANNER_LIMITS.months),
    'planner-rate-range': describePercent(PLANNER_LIMITS.ratePa),
  };
}

/** The field problems of core/loan. Part of the `calculator` namespace. */
export const loanProblemsText = defineText({
  en: {
    ...buildRangeProblems(
      (min, max) => `Enter ${min} to ${max}.`,
      (min, max) => `Enter ${min} to ${max} months.`,
    ),
    'whole-months': 'Enter a whole number of months.',
    'charges-exceed-amount': 'The charges must add up to less than the loan amount.',
    'instalment-range': 'Choose an EMI from the first to the one before the last.',
    'emi-too-low': 'These EMIs add up to less than you receive. Check the EMI and the months.',
  },
  hi: {
    ...buildRangeProblems(
      (min, max) => `${min} से ${max} के बीच लिखें।`,
      (min, max) => `${min} से ${max} महीने के बीच लिखें।`,
    ),
    'whole-months': 'पूरे महीने लिखें।',
    'charges-exceed-amount': 'सारे शुल्क मिलाकर लोन की रकम से कम होने चाहिए।',
    'instalment-range': 'पहली से लेकर आखिरी से पहले वाली किस्त तक कोई किस्त चुनें।',
    'emi-too-low': 'इन किस्तों का जोड़ आपको मिलने वाली रकम से कम है। किस्त और महीने जाँचें।',
  },
});
