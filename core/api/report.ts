import { z } from 'zod';
import { STATE_CODES } from '../credit/codes.ts';
import { reportChangeSchema } from '../credit/report-changes.ts';
import { creditReportSchema, reportIdentitySchema } from '../credit/report.ts';
import { normalizeTypedText } from '../typed-input.ts';
import { defineEndpoint } from './endpoint.ts';
import {
  createLineField,
  daySchema,
  emailField,
  idSchema,
  mobileField,
  monthSchema,
} from './fields.ts';

export const reportErrors = {
  'bureau-details-required': 409,
  'bureau-pulls-paused': 409,
  'bureau-unavailable': 503,
  'bureau-reply-unreadable': 502,
  'bureau-record-locked': 409,
  'bureau-multiple-records': 409,
  'bureau-pan-in-use': 409,
  'bureau-name-mismatch': 422,
  'bureau-order-refused': 409,
  'bureau-report-mismatch': 409,
  'bureau-attempts-exhausted': 429,
  'challenge-failed': 422,
  'score-check-outdated': 409,
} as const;

export const MAX_CHALLENGE_QUESTIONS = 10;
const MAX_ANSWER_LENGTH = 500;

/** What only the bureau needs, beyond the profile. */
export const bureauDetailsSchema = z.object({
  gender: z.enum(['female', 'male', 'transgender'], 'required'),
  street: createLineField(200),
  city: createLineField(60),
  stateCode: z.enum(STATE_CODES, 'required'),
  email: emailField,
});
export type BureauDetails = z.infer<typeof bureauDetailsSchema>;

const challengeQuestionSchema = z.object({
  key: z.string(),
  kind: z.enum(['code', 'mobile', 'choice', 'text']),
  /** The bureau's own wording. */
  text: z.string(),
  choices: z.array(z.object({ id: z.string(), text: z.string() })),
  canResend: z.boolean(),
  canSkip: z.boolean(),
  isLastChance: z.boolean(),
});
export type ChallengeQuestion = z.infer<typeof challengeQuestionSchema>;

/** The rule for the answer to one question, for the form and the server. */
export function createAnswerField({ kind, choices }: ChallengeQuestion): z.ZodType<string, string> {
  switch (kind) {
    case 'code':
      return createLineField(MAX_ANSWER_LENGTH)
        .overwrite((text) => normalizeTypedText(text).replace(/[ -]/g, ''))
        .regex(/^\d{4,8}$/, 'bureau-code-format');
    case 'mobile':
      return mobileField;
    case 'choice':
      return z
        .string('required')
        .refine((id) => choices.some((choice) => choice.id === id), 'required');
    case 'text':
      return createLineField(MAX_ANSWER_LENGTH).overwrite(normalizeTypedText);
  }
}

const challengeResponseSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('answer'),
    /** `value` is the typed text, or the id of the chosen answer. */
    answers: z
      .array(
        z.object({
          questionKey: z.string().max(MAX_ANSWER_LENGTH),
          value: z.string().max(MAX_ANSWER_LENGTH),
        }),
      )
      .max(MAX_CHALLENGE_QUESTIONS),
  }),
  z.object({ action: z.literal('resend') }),
  z.object({ action: z.literal('skip') }),
]);
export type ChallengeResponse = z.infer<typeof challengeResponseSchema>;

/** The state of this calendar month's bureau order. */
const scoreCheckSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('not-started'),
    details: bureauDetailsSchema.extend({ email: z.string() }).nullable(),
    hasConsent: z.boolean(),
  }),
  /** Another request or the monthly job is calling the bureau. */
  z.object({ status: z.literal('in-progress') }),
  z.object({
    status: z.literal('challenge'),
    questions: z.array(challengeQuestionSchema),
    wasAnswerRejected: z.boolean(),
  }),
  z.object({ status: z.literal('no-record'), remainingAttemptCount: z.number() }),
  z.object({
    status: z.literal('completed'),
    snapshotId: idSchema,
    pulledOn: daySchema,
    nextRefreshOn: daySchema,
    /** The snapshot was there before this request. */
    isCached: z.boolean(),
  }),
]);
export type ScoreCheck = z.infer<typeof scoreCheckSchema>;

const snapshotFactsSchema = z.object({
  pulledOn: daySchema,
  nextRefreshOn: daySchema,
  scoreChange: z.number().nullable(),
  /** False for a confirmed "no record found". */
  hasBureauRecord: z.boolean(),
  isBaseline: z.boolean(),
});

/** The score card on Home. */
export const scoreSummarySchema = z.object({
  latest: snapshotFactsSchema
    .extend(creditReportSchema.pick({ score: true, noScoreReason: true }).shape)
    .nullable(),
  /** `latest.nextRefreshOn` has passed without a new snapshot. */
  isRefreshOverdue: z.boolean(),
  /** What the borrower must do before the next pull. */
  requiredAction: z
    .enum(['renew-consent', 'answer-challenge', 'confirm-details', 'verify-identity'])
    .nullable(),
});
export type ScoreSummary = z.infer<typeof scoreSummarySchema>;

export const scoreHistoryEntrySchema = z.object({
  month: monthSchema,
  pulledOn: daySchema,
  score: z.number().nullable(),
});
export type ScoreHistoryEntry = z.infer<typeof scoreHistoryEntrySchema>;

const reportSnapshotSchema = snapshotFactsSchema.extend({
  id: idSchema,
  report: creditReportSchema,
  identity: reportIdentitySchema,
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

const reportComparisonSchema = z.object({
  previousPulledOn: daySchema,
  pulledOn: daySchema,
  previousScore: z.number().nullable(),
  score: z.number().nullable(),
  changes: z.array(reportChangeSchema),
});
export type ReportComparison = z.infer<typeof reportComparisonSchema>;

export const reportApi = {
  getReport: defineEndpoint({
    method: 'get',
    path: '/v1/report',
    summary: 'Get the latest credit report',
    access: 'borrower',
    response: z.object({ snapshot: reportSnapshotSchema.nullable() }),
  }),
  getReportChanges: defineEndpoint({
    method: 'get',
    path: '/v1/report/changes',
    summary: 'List the differences between the latest two reports',
    access: 'borrower',
    response: z.object({ comparison: reportComparisonSchema.nullable() }),
  }),
  getScoreCheck: defineEndpoint({
    method: 'get',
    path: '/v1/score-check',
    summary: "Get the state of this month's bureau order",
    access: 'borrower',
    response: scoreCheckSchema,
  }),
  startScoreCheck: defineEndpoint({
    method: 'post',
    path: '/v1/score-check',
    summary: "Order this month's report, resume its order, or return the snapshot already pulled",
    access: 'borrower',
    body: z.object({
      /** Required the first time. */
      details: bureauDetailsSchema.optional(),
      /** Renews a bureau consent that has lapsed or was withdrawn. */
      bureauConsent: z.literal(true).optional(),
    }),
    response: scoreCheckSchema,
  }),
  respondToChallenge: defineEndpoint({
    method: 'post',
    path: '/v1/score-check/challenge',
    summary: "Answer or skip the bureau's identity questions, or have its code sent again",
    access: 'borrower',
    body: challengeResponseSchema,
    response: scoreCheckSchema,
  }),
  confirmNoRecord: defineEndpoint({
    method: 'post',
    path: '/v1/score-check/no-record',
    summary: 'Confirm the details for which the bureau found no record, which counts as no history',
    access: 'borrower',
    response: scoreCheckSchema,
  }),
};
