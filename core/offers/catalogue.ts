import { z } from 'zod';
import { createLineField } from '../api/fields.ts';
import { employmentTypeSchema } from '../api/profile.ts';
import { MAX_SCORE, MIN_SCORE } from '../credit/score-bands.ts';
import { LOAN_LIMITS, OFFER_LIMITS } from '../loan/limits.ts';

export const MAX_LENDER_COUNT = 200;

const { amount, tenureMonths, feePct } = LOAN_LIMITS;
const { ratePa } = OFFER_LIMITS;
const amountSchema = z.int().min(amount.min).max(amount.max);
const tenureSchema = z.int().min(tenureMonths.min).max(tenureMonths.max);
const scoreSchema = z.int().min(MIN_SCORE).max(MAX_SCORE);
const sharePercentSchema = z.number().min(0).max(100);

export const lenderIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'must be 1 to 40 lower-case letters, digits or hyphens');

export const tierCodeSchema = z
  .string()
  .regex(/^[\w-]{1,32}$/, 'must be 1 to 32 letters, digits, hyphens or underscores');

export const lenderSecretSchema = z
  .string()
  .regex(
    /^whsec_([A-Za-z0-9+/]{4}){8,21}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
    'must be whsec_ followed by 24 to 64 bytes in base64',
  );

/** Reports each entry whose `key` an earlier entry already has. */
function requireUnique<Key extends string>(key: Key) {
  return (entries: Record<Key, string>[], context: z.RefinementCtx): void => {
    const seenValues = new Set<string>();
    entries.forEach((entry, index) => {
      if (seenValues.has(entry[key])) {
        context.addIssue({ code: 'custom', path: [index, key], message: 'must be unique' });
      }
      seenValues.add(entry[key]);
    });
  };
}

/** An omitted rule admits everyone. */
const lendingRulesSchema = z
  .strictObject({
    minMonthlyIncome: z.int().min(0).max(100_000_000),
    employmentTypes: z.array(employmentTypeSchema).min(1).max(2),
    pincodePrefixes: z
      .array(z.string().regex(/^[1-9]\d{0,5}$/, 'must be the first 1 to 6 digits of a PIN code'))
      .min(1)
      .max(20_000),
    minAmount: amountSchema,
    maxAmount: amountSchema,
    minTenureMonths: tenureSchema,
    maxTenureMonths: tenureSchema,
    /** The most days past due on any account in the last 12 months. */
    maxRecentDpd: z.int().min(0).max(999),
    /** Existing EMIs, as a percentage of monthly income. */
    maxExistingEmiPct: sharePercentSchema,
    /** Existing EMIs plus this loan's, as a percentage of monthly income. */
    maxTotalEmiPct: sharePercentSchema,
  })
  .partial()
  .refine(({ minAmount = 0, maxAmount = Infinity }) => minAmount <= maxAmount, {
    path: ['maxAmount'],
    error: 'must not be below minAmount',
  })
  .refine(
    ({ minTenureMonths = 0, maxTenureMonths = Infinity }) => minTenureMonths <= maxTenureMonths,
    {
      path: ['maxTenureMonths'],
      error: 'must not be below minTenureMonths',
    },
  );
export type LendingRules = z.infer<typeof lendingRulesSchema>;

const scoreBandSchema = z
  .strictObject({ min: scoreSchema, max: scoreSchema })
  .refine(({ min, max }) => min <= max, { path: ['max'], error: 'must not be below min' });

export const tierSchema = z.strictObject({
  /** All that the lender learns about the borrower before Apply. */
  code: tierCodeSchema,
  score: z.union([scoreBandSchema, z.literal('no-history')], {
    error: 'must be "no-history" or a band {min, max} within 300 to 900',
  }),
  /** The list price, used for matching and estimates. An offer carries the lender's own quote. */
  ratePa: z.number().min(ratePa.min).max(ratePa.max),
  feePct: z.number().min(feePct.min).max(feePct.max),
  /** Each rule here replaces the lender's rule of the same name. */
  rules: lendingRulesSchema.default({}),
});
export type Tier = z.infer<typeof tierSchema>;

const grievanceOfficerSchema = z.strictObject({
  name: createLineField(100),
  phone: createLineField(24).regex(/^\+?\d[\d ()-]{3,}$/, 'must be a telephone number'),
  email: z.email().max(254),
});
export type GrievanceOfficer = z.infer<typeof grievanceOfficerSchema>;

/** What a borrower may see of a lender. */
export const lenderDetailsSchema = z.strictObject({
  name: createLineField(100),
  type: z.enum(['bank', 'nbfc']),
  registrationNumber: createLineField(40),
  /** A next-step link must be on this host or a subdomain of it. */
  websiteHost: z.string().max(253).toLowerCase().regex(z.regexes.domain, 'must be a host name'),
  grievanceOfficer: grievanceOfficerSchema,
  coolingOffDays: z.int().min(1).max(90),
  /** The usual time from approval to disbursal. */
  payoutHours: z.int().min(1).max(720),
});
export type LenderDetails = z.infer<typeof lenderDetailsSchema>;

/** Plain HTTP is accepted only where it does not leave the machine, as with an egress proxy. */
const ENDPOINT_PATTERN = /^(https:\/\/[^/?#@\\]+|http:\/\/127\.0\.0\.1(:\d+)?)(\/[^?#]*)?$/;

/** All of a lender that staff can edit. */
export const lenderSettingsSchema = lenderDetailsSchema.extend({
  /** The short names under which the lender appears in credit reports. */
  bureauNames: z.array(createLineField(60)).max(10).default([]),
  endpoint: z
    .url()
    .max(300)
    .regex(ENDPOINT_PATTERN, 'must be an https URL without credentials, query or fragment'),
  rules: lendingRulesSchema.default({}),
  tiers: z.array(tierSchema).min(1).max(50).superRefine(requireUnique('code')),
});
export type LenderSettings = z.infer<typeof lenderSettingsSchema>;

export const catalogueLenderSchema = lenderSettingsSchema.extend({
  id: lenderIdSchema,
  secret: lenderSecretSchema,
  isActive: z.boolean().default(true),
});
export type CatalogueLender = z.infer<typeof catalogueLenderSchema>;

export const catalogueSchema = z.strictObject({
  lenders: z.array(catalogueLenderSchema).max(MAX_LENDER_COUNT).superRefine(requireUnique('id')),
});
