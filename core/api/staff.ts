// Staff sign-in, the staff list and the audit log.
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { emailField, idSchema, timestampSchema } from './fields.ts';

export const staffErrors = {
  'staff-sign-in-failed': 401,
  'staff-email-unverified': 403,
  'not-staff': 403,
  'staff-exists': 409,
  'last-admin': 409,
  'identity-provider-unavailable': 503,
} as const;

export const CONSOLE_PATH = '/console';

/** The console page to which the identity provider redirects. */
export const SIGN_IN_CALLBACK_PATH = `${CONSOLE_PATH}/callback`;

/** Vite writes it into the console's page, and the server replaces it for each response. */
export const NONCE_PLACEHOLDER = 'CSP_NONCE';

/** Required on every staff request. Another origin cannot send it, since the API allows no CORS. */
export const CSRF_HEADER = 'x-console-request';

export const STAFF_PAGE_SIZE = 25;

/** The `version` that the staff member last read. Any other is refused with `edit-conflict`. */
export const versionedEditSchema = z.object({ expectedVersion: z.int().min(1).max(1_000_000_000) });

export const staffRoleSchema = z.enum(['reviewer', 'admin']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: staffRoleSchema,
  isActive: z.boolean(),
  version: z.number(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const newStaffMemberSchema = z.object({ email: emailField, role: staffRoleSchema });
export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;

const staffMemberEditSchema = versionedEditSchema.extend({
  role: staffRoleSchema,
  isActive: z.boolean(),
});
export type StaffMemberEdit = z.infer<typeof staffMemberEditSchema>;

const ADMINISTRATIVE_ACTIONS = [
  'signed-in',
  'staff-added-as-admin',
  'staff-added-as-reviewer',
  'staff-made-admin',
  'staff-made-reviewer',
  'staff-disabled',
  'lender-added',
  'lender-edited',
  'lender-activated',
  'lender-paused',
  'lender-secret-rotated',
] as const;

/** Their audit entries name a borrower, who finds them in the data export. */
const BORROWER_ACTIONS = [
  'borrower-found',
  'borrower-opened',
  'identity-unlocked',
  'document-opened',
  'document-file-viewed',
  'document-verified',
  'document-rejected',
  'dispute-opened',
  'dispute-proof-viewed',
  'dispute-letter-viewed',
  'dispute-filed',
  'dispute-resolved',
  'dispute-rejected',
  'complaint-opened',
  'complaint-answered',
  'delivery-retried',
  'delivery-closed',
  'lender-event-opened',
  'lender-event-retried',
  'lender-event-closed',
] as const;
export type BorrowerAuditAction = (typeof BORROWER_ACTIONS)[number];

const auditActionSchema = z.enum([...ADMINISTRATIVE_ACTIONS, ...BORROWER_ACTIONS]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditPageSchema = z.object({
  items: z.array(
    z.object({
      id: z.number(),
      staffEmail: z.string(),
      action: auditActionSchema,
      recordId: z.string().nullable(),
      /** Null where no borrower is concerned, or once the borrower has been purged. */
      borrowerId: idSchema.nullable(),
      recordedAt: timestampSchema,
    }),
  ),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

const auditQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  borrowerId: idSchema.optional(),
  staffId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const staffApi = {
  startSignIn: defineEndpoint({
    method: 'post',
    path: '/v1/staff/sign-in',
    summary: "Start a staff sign-in and get the identity provider's address",
    access: 'public',
    response: z.object({ authorizationUrl: z.string() }),
  }),
  finishSignIn: defineEndpoint({
    method: 'post',
    path: '/v1/staff/session',
    summary: "Exchange the query of the identity provider's redirect for a session cookie",
    access: 'public',
    body: z.object({ callbackQuery: z.string().max(8000) }),
    response: staffMemberSchema,
  }),
  getSession: defineEndpoint({
    method: 'get',
    path: '/v1/staff/session',
    summary: 'Get the staff member who is signed in',
    access: 'reviewer',
    response: staffMemberSchema,
  }),
  signOut: defineEndpoint({
    method: 'delete',
    path: '/v1/staff/session',
    summary: 'End this staff session',
    access: 'reviewer',
    response: emptyResponseSchema,
  }),
  listMembers: defineEndpoint({
    method: 'get',
    path: '/v1/staff/members',
    summary: 'List the staff, active members first',
    access: 'admin',
    response: z.object({ members: z.array(staffMemberSchema) }),
  }),
  addMember: defineEndpoint({
    method: 'post',
    path: '/v1/staff/members',
    summary: 'Add an admin or a reviewer',
    access: 'admin',
    body: newStaffMemberSchema,
    response: staffMemberSchema,
  }),
  editMember: defineEndpoint({
    method: 'put',
    path: '/v1/staff/members/{memberId}',
    summary: "Change a staff member's role, or disable or enable them",
    access: 'admin',
    params: z.object({ memberId: idSchema }),
    body: staffMemberEditSchema,
    response: staffMemberSchema,
  }),
  listAuditEntries: defineEndpoint({
    method: 'get',
    path: '/v1/staff/audit-log',
    summary: 'List a page of the audit log, newest first',
    access: 'admin',
    query: auditQuerySchema,
    response: auditPageSchema,
  }),
};
