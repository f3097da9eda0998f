import { z } from 'zod';
import { CLAIM_VERDICTS, PENDING_REASONS } from '../credit/monitoring/claims.ts';
import { reportAccountSchema } from '../credit/report.ts';
import { normalizeTypedText } from '../typed-input.ts';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { createLineField, dateField, daySchema, idSchema } from './fields.ts';

export const closedLoansErrors = {
  'claim-exists': 409,
  'too-many-claims': 409,
} as const;

export const MAX_CLAIM_COUNT = 300;
const EARLIEST_CLOSING_DAY = '1980-01-01';

const closedOnField = dateField.refine((day) => day >= EARLIEST_CLOSING_DAY, 'closed-too-long-ago');

/** Also reads a masked or whole account number, of which only the end leaves the form. */
const last4Field = createLineField(64)
  .transform((text) =>
    normalizeTypedText(text)
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '')
      .slice(-4),
  )
  .pipe(z.string().length(4, 'last4-format'));

export const claimInputSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('report'), accountId: z.uuid('required'), closedOn: closedOnField }),
  z.object({
    source: z.literal('typed'),
    lender: createLineField(100),
    last4: last4Field,
    closedOn: closedOnField,
  }),
]);
export type ClaimInput = z.infer<typeof claimInputSchema>;

const claimSchema = z.object({
  id: idSchema,
  accountId: idSchema.nullable(),
  lender: z.string(),
  last4: z.string().nullable(),
  typeCode: z.string().nullable(),
  closedOn: daySchema,
  verdict: z.enum(CLAIM_VERDICTS),
  pendingReason: z.enum(PENDING_REASONS).nullable(),
  reportedStatus: reportAccountSchema.shape.status.nullable(),
});
export type Claim = z.infer<typeof claimSchema>;

const claimListSchema = z.object({
  claims: z.array(claimSchema.extend({ openDisputeId: idSchema.nullable() })),
  /** Null while no refresh is scheduled, or the scheduled one is overdue. */
  nextCheckOn: daySchema.nullable(),
});
export type ClaimList = z.infer<typeof claimListSchema>;

export const closedLoansApi = {
  listClaims: defineEndpoint({
    method: 'get',
    path: '/v1/closed-loans',
    summary: 'List the loans that the borrower says are closed, with what the report shows',
    access: 'borrower',
    response: claimListSchema,
  }),
  addClaim: defineEndpoint({
    method: 'post',
    path: '/v1/closed-loans',
    summary: 'Claim that a loan is closed, and check the claim against the latest report',
    access: 'borrower',
    body: claimInputSchema,
    response: claimSchema,
  }),
  removeClaim: defineEndpoint({
    method: 'delete',
    path: '/v1/closed-loans/{claimId}',
    summary: 'Remove a claim and its alert',
    access: 'borrower',
    params: z.object({ claimId: idSchema }),
    response: emptyResponseSchema,
  }),
};
