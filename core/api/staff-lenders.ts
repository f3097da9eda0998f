import { z } from 'zod';
import { MAX_SCORE, MIN_SCORE } from '../credit/score-bands.ts';
import { loanAmountField, tenureMonthsField } from '../loan/fields.ts';
import {
  catalogueLenderSchema,
  lenderIdSchema,
  lenderSettingsSchema,
  tierSchema,
} from '../offers/catalogue.ts';
import { mismatchSchema } from '../offers/matching.ts';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { daySchema, pincodeField, rupeesField } from './fields.ts';
import { employmentTypeSchema } from './profile.ts';
import { versionedEditSchema } from './staff.ts';

/** Fits a full list of PIN codes for the lender and for each of its tiers. */
const MAX_SETTINGS_BYTES = 10 * 1024 * 1024;

export const newLenderSchema = catalogueLenderSchema.omit({ secret: true });
export type NewLender = z.infer<typeof newLenderSchema>;

const storedLenderSchema = newLenderSchema.extend({ version: z.number() });
export type StoredLender = z.infer<typeof storedLenderSchema>;

/** A compromised secret stops working at once, with no time for the lender to switch. */
export const secretRotationSchema = z.object({ isCompromised: z.boolean() });

/** The only reply that ever holds the secret. */
const lenderCredentialsSchema = z.object({ secret: z.string(), webhookUrl: z.string() });
export type LenderCredentials = z.infer<typeof lenderCredentialsSchema>;

const quoteStatsSchema = z.object({
  lenderId: z.string(),
  day: daySchema,
  requestCount: z.number(),
  failureCount: z.number(),
  discardCount: z.number(),
  totalDurationMs: z.number(),
  maxDurationMs: z.number(),
  lastProblem: z.string().nullable(),
});

/** A made-up borrower and request, with which staff try the catalogue's rules. */
export const trialProfileSchema = z.object({
  score: z.int().min(MIN_SCORE).max(MAX_SCORE).nullable(),
  monthlyIncome: rupeesField,
  employmentType: employmentTypeSchema,
  pincode: pincodeField,
  worstRecentDpd: z.int().min(0).max(999),
  existingEmis: rupeesField,
  amount: loanAmountField,
  tenureMonths: tenureMonthsField,
});
export type TrialProfile = z.infer<typeof trialProfileSchema>;

const trialResultSchema = storedLenderSchema.pick({ id: true, name: true, isActive: true }).extend({
  match: z.union([
    z.object({ isMatch: z.literal(true), tier: tierSchema }),
    z.object({ isMatch: z.literal(false), reasons: z.array(mismatchSchema) }),
  ]),
});
export type TrialResult = z.infer<typeof trialResultSchema>;

const LENDER_ENDPOINT = {
  access: 'admin',
  params: z.object({ lenderId: lenderIdSchema }),
} as const;

export const staffLendersApi = {
  listLenders: defineEndpoint({
    method: 'get',
    path: '/v1/staff/lenders',
    summary: 'List every lender with its rules and tiers',
    access: 'admin',
    response: z.object({ lenders: z.array(storedLenderSchema) }),
  }),
  addLender: defineEndpoint({
    method: 'post',
    path: '/v1/staff/lenders',
    summary: 'Add a lender and get its signing secret',
    access: 'admin',
    body: newLenderSchema,
    maxBodyBytes: MAX_SETTINGS_BYTES,
    response: lenderCredentialsSchema,
  }),
  editLender: defineEndpoint({
    ...LENDER_ENDPOINT,
    method: 'put',
    path: '/v1/staff/lenders/{lenderId}',
    summary: "Replace a lender's details, rules and tiers",
    body: versionedEditSchema.extend({ settings: lenderSettingsSchema }),
    maxBodyBytes: MAX_SETTINGS_BYTES,
    response: emptyResponseSchema,
  }),
  setLenderActive: defineEndpoint({
    ...LENDER_ENDPOINT,
    method: 'put',
    path: '/v1/staff/lenders/{lenderId}/activation',
    summary: 'Pause or activate a lender',
    body: versionedEditSchema.extend({ isActive: z.boolean() }),
    response: emptyResponseSchema,
  }),
  rotateLenderSecret: defineEndpoint({
    ...LENDER_ENDPOINT,
    method: 'post',
    path: '/v1/staff/lenders/{lenderId}/secret',
    summary: "Replace a lender's signing secret",
    body: versionedEditSchema.extend(secretRotationSchema.shape),
    response: lenderCredentialsSchema,
  }),
  listQuoteStats: defineEndpoint({
    ...LENDER_ENDPOINT,
    method: 'get',
    path: '/v1/staff/lenders/{lenderId}/quote-stats',
    summary: "List a lender's response times and failures by day, newest first",
    response: z.object({ days: z.array(quoteStatsSchema) }),
  }),
  matchTrialProfile: defineEndpoint({
    method: 'post',
    path: '/v1/staff/rule-trials',
    summary: "Match a made-up profile against every lender's rules",
    access: 'admin',
    body: trialProfileSchema,
    response: z.object({ results: z.array(trialResultSchema) }),
  }),
};
