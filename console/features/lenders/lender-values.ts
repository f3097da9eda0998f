// Converts between a lender and the values of its form, in which a blank field is an omitted rule.
import { newLenderSchema, type NewLender } from '@app/core/api/staff-lenders.ts';
import { MAX_SCORE } from '@app/core/credit/score-bands.ts';
import type { LendingRules, Tier } from '@app/core/offers/catalogue.ts';
import { z } from 'zod';
import { NUMBER_RULE_NAMES, type NumberRuleName } from './rules.ts';

/** A NumberInput holds a string while it is blank or ends in a decimal zero. */
export type NumberValue = number | string;

type RuleValues = Record<NumberRuleName, NumberValue> & {
  employmentTypes: string[];
  /** One text, because the list can have 20,000 entries. */
  pincodePrefixes: string;
};

interface TierValues {
  code: string;
  isForNoHistory: boolean;
  score: { min: NumberValue; max: NumberValue };
  ratePa: NumberValue;
  feePct: NumberValue;
  rules: RuleValues;
}

export interface LenderValues extends Omit<
  NewLender,
  'coolingOffDays' | 'payoutHours' | 'rules' | 'tiers'
> {
  coolingOffDays: NumberValue;
  payoutHours: NumberValue;
  rules: RuleValues;
  tiers: TierValues[];
}

const BLANK_RULES = {
  ...(Object.fromEntries(NUMBER_RULE_NAMES.map((name) => [name, ''])) as Record<
    NumberRuleName,
    string
  >),
  employmentTypes: [],
  pincodePrefixes: '',
};

export const BLANK_TIER: TierValues = {
  code: '',
  isForNoHistory: false,
  score: { min: '', max: MAX_SCORE },
  ratePa: '',
  feePct: '',
  rules: BLANK_RULES,
};

/** A new lender starts paused, because it cannot answer until it has installed its secret. */
export const BLANK_LENDER: LenderValues = {
  id: '',
  isActive: false,
  name: '',
  type: 'nbfc',
  registrationNumber: '',
  websiteHost: '',
  endpoint: '',
  bureauNames: [],
  grievanceOfficer: { name: '', phone: '', email: '' },
  coolingOffDays: '',
  payoutHours: '',
  rules: BLANK_RULES,
  tiers: [BLANK_TIER],
};

function toRuleValues({ pincodePrefixes = [], ...rules }: LendingRules): RuleValues {
  return { ...BLANK_RULES, ...rules, pincodePrefixes: pincodePrefixes.join(', ') };
}

function toTierValues({ score, rules, ...tier }: Tier): TierValues {
  const isForNoHistory = score === 'no-history';
  return {
    ...tier,
    isForNoHistory,
    score: isForNoHistory ? BLANK_TIER.score : score,
    rules: toRuleValues(rules),
  };
}

export function toLenderValues(lender: NewLender): LenderValues {
  return {
    ...lender,
    rules: toRuleValues(lender.rules),
    tiers: lender.tiers.map(toTierValues),
  };
}

export function readNumber(value: NumberValue): number | undefined {
  return value === '' ? undefined : Number(value);
}

function readList(entries: string[]): string[] | undefined {
  return entries.length > 0 ? entries : undefined;
}

export function readRules(values: RuleValues): Record<string, unknown> {
  return {
    ...Object.fromEntries(NUMBER_RULE_NAMES.map((name) => [name, readNumber(values[name])])),
    employmentTypes: readList(values.employmentTypes),
    pincodePrefixes: readList([...new Set(values.pincodePrefixes.match(/[^\s,]+/g))]),
  };
}

function readTier({ code, isForNoHistory, score, ratePa, feePct, rules }: TierValues): unknown {
  return {
    code: code.trim(),
    // A blank bound reads as 0, so that its problem is reported on its own field.
    score: isForNoHistory ? 'no-history' : { min: Number(score.min), max: Number(score.max) },
    ratePa: readNumber(ratePa),
    feePct: readNumber(feePct),
    rules: readRules(rules),
  };
}

export const lenderFormSchema = z.preprocess(
  (values: LenderValues) => ({
    ...values,
    id: values.id.trim(),
    websiteHost: values.websiteHost.trim(),
    coolingOffDays: readNumber(values.coolingOffDays),
    payoutHours: readNumber(values.payoutHours),
    rules: readRules(values.rules),
    tiers: values.tiers.map(readTier),
  }),
  newLenderSchema,
);
