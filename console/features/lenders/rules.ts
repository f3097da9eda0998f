import { formatRupees } from '@app/core/money.ts';
import type { LendingRules } from '@app/core/offers/catalogue.ts';
import { EMPLOYMENT_NAMES } from '../../ui/labels.ts';

const MAX_SHOWN_PREFIXES = 20;

export type NumberRuleName = Exclude<keyof LendingRules, 'employmentTypes' | 'pincodePrefixes'>;

export const NUMBER_RULES: Record<
  NumberRuleName,
  { label: string; unit: '₹' | '% of income' | 'months' | 'days' }
> = {
  minAmount: { label: 'Smallest loan', unit: '₹' },
  maxAmount: { label: 'Largest loan', unit: '₹' },
  minTenureMonths: { label: 'Shortest tenure', unit: 'months' },
  maxTenureMonths: { label: 'Longest tenure', unit: 'months' },
  minMonthlyIncome: { label: 'Lowest monthly income', unit: '₹' },
  maxRecentDpd: { label: 'Worst lateness in a year', unit: 'days' },
  maxExistingEmiPct: { label: 'Existing EMIs, up to', unit: '% of income' },
  maxTotalEmiPct: { label: 'All EMIs, up to', unit: '% of income' },
};

export const NUMBER_RULE_NAMES = Object.keys(NUMBER_RULES) as NumberRuleName[];

function formatRuleValue(name: NumberRuleName, value: number): string {
  const { unit } = NUMBER_RULES[name];
  if (unit === '₹') return formatRupees(value);
  return unit === '% of income' ? `${value}${unit}` : `${value} ${unit}`;
}

function formatPrefixes(prefixes: string[]): string {
  const shownText = prefixes.slice(0, MAX_SHOWN_PREFIXES).join(', ');
  const hiddenCount = prefixes.length - MAX_SHOWN_PREFIXES;
  return hiddenCount > 0
    ? `${shownText} and ${hiddenCount.toLocaleString('en-IN')} more`
    : shownText;
}

/** Maps the label of each rule that is set to its value in words. */
export function describeRules(rules: LendingRules): Record<string, string> {
  const facts: Record<string, string> = {};
  for (const name of NUMBER_RULE_NAMES) {
    const value = rules[name];
    if (value !== undefined) facts[NUMBER_RULES[name].label] = formatRuleValue(name, value);
  }
  if (rules.employmentTypes)
    facts.Employment = rules.employmentTypes.map((type) => EMPLOYMENT_NAMES[type]).join(', ');
  if (rules.pincodePrefixes) facts['PIN code prefixes'] = formatPrefixes(rules.pincodePrefixes);
  return facts;
}
