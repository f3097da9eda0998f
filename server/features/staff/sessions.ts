import { randomBytes } from 'node:crypto';
import { ApiError } from '@app/core/api/errors.ts';
import { CSRF_HEADER, type StaffRole } from '@app/core/api/staff.ts';
import { runInTransaction, type Context } from '../../context.ts';
import type { Authenticators, HttpContext, StaffCaller } from '../../http/route.ts';
import { appendAuditEntry } from './audit-log.ts';
import { clearCookie, readCookie, SESSION_COOKIE, writeCookie } from './cookies.ts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashToken({ keyring }: Context, token: string): string {
  return keyring.hash('staff-session', token);
}

export async function startSession(
  context: Context,
  http: HttpContext,
  staffId: string,
): Promise<void> {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + SESSION_COOKIE.lifetimeSeconds * 1000).toISOString();
  await context.db
    .deleteFrom('staff_sessions')
    .where('expiresAt', '<=', new Date().toISOString())
    .execute();
  await runInTransaction(context, async (context) => {
    await context.db
      .insertInto('staff_sessions')
      .values({ tokenHash: hashToken(context, token), staffId, expiresAt })
      .execute();
    await appendAuditEntry(context, { staffId, action: 'signed-in' });
  });
  writeCookie(context, http, SESSION_COOKIE, token);
}

export async function endSession(context: Context, http: HttpContext): Promise<void> {
  const tokenHash = hashToken(context, readCookie(context, http, SESSION_COOKIE));
  await context.db.deleteFrom('staff_sessions').where('tokenHash', '=', tokenHash).execute();
  clearCookie(context, http, SESSION_COOKIE);
}

/** Reads the member on every request, so that a change of role or access takes effect at once. */
export function createStaffAuthenticators(context: Context): Pick<Authenticators, StaffRole> {
  async function authenticateStaff(
    http: HttpContext,
    allowedRoles: StaffRole[],
  ): Promise<StaffCaller> {
    const { staffId, role } = await context.db
      .selectFrom('staff_sessions')
      .innerJoin('staff_members', 'staff_members.id', 'staffId')
      .select(['staffId', 'role'])
      .where('tokenHash', '=', hashToken(context, readCookie(context, http, SESSION_COOKIE)))
      .where('expiresAt', '>', new Date().toISOString())
      .where('isActive', 'is', true)
      .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
    if (!http.req.header(CSRF_HEADER) || !allowedRoles.includes(role))
      throw new ApiError('forbidden');
    return { staffId };
  }

  return {
    reviewer: (http) => authenticateStaff(http, ['reviewer', 'admin']),
    admin: (http) => authenticateStaff(http, ['admin']),
  };
}
