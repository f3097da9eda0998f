import { ApiError } from '@app/core/api/errors.ts';
import type { NewStaffMember, StaffMember, StaffMemberEdit } from '@app/core/api/staff.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisory-lock.ts';
import { appendAuditEntry } from './audit-log.ts';

const MAX_LISTED_MEMBERS = 2000;

export function getMember({ db }: Context, staffId: string): Promise<StaffMember> {
  return db
    .selectFrom('staff_members')
    .selectAll()
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow();
}

export function listMembers({ db }: Context): Promise<StaffMember[]> {
  return db
    .selectFrom('staff_members')
    .selectAll()
    .orderBy('isActive', 'desc')
    .orderBy('email')
    .limit(MAX_LISTED_MEMBERS)
    .execute();
}

function insertMissingMember(
  { db }: Context,
  member: NewStaffMember,
): Promise<StaffMember | undefined> {
  return db
    .insertInto('staff_members')
    .values(member)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** FIRST_ADMIN_EMAIL joins at its first sign-in. From then on it is a member like any other. */
export async function admitMember(context: Context, verifiedEmail: string): Promise<StaffMember> {
  const email = verifiedEmail.toLowerCase();
  if (email === context.settings.FIRST_ADMIN_EMAIL.toLowerCase()) {
    await insertMissingMember(context, { email, role: 'admin' });
  }
  return context.db
    .selectFrom('staff_members')
    .selectAll()
    .where('email', '=', email)
    .where('isActive', 'is', true)
    .executeTakeFirstOrThrow(() => new ApiError('not-staff'));
}

export function addMember(
  context: Context,
  adminId: string,
  newMember: NewStaffMember,
): Promise<StaffMember> {
  return runInTransaction(context, async (context) => {
    const member = await insertMissingMember(context, newMember);
    if (!member) throw new ApiError('staff-exists');
    await appendAuditEntry(context, {
      staffId: adminId,
      action: `staff-added-as-${member.role}`,
      recordId: member.id,
    });
    return member;
  });
}

async function requireActiveAdmin({ db }: Context): Promise<void> {
  await db
    .selectFrom('staff_members')
    .select('id')
    .where('role', '=', 'admin')
    .where('isActive', 'is', true)
    .executeTakeFirstOrThrow(() => new ApiError('last-admin'));
}

export function editMember(
  context: Context,
  adminId: string,
  { memberId, expectedVersion, role, isActive }: StaffMemberEdit & { memberId: string },
): Promise<StaffMember> {
  return runInTransaction(context, async (context) => {
    const { db } = context;
    // Without the lock, two admins could each disable the other.
    await acquireAdvisoryLock(db, 'staff_members');
    const member = await db
      .updateTable('staff_members')
      .set({ role, isActive, version: expectedVersion + 1 })
      .where('id', '=', memberId)
      .where('version', '=', expectedVersion)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
    await requireActiveAdmin(context);
    if (!isActive) await db.deleteFrom('staff_sessions').where('staffId', '=', memberId).execute();
    await appendAuditEntry(context, {
      staffId: adminId,
      action: isActive ? `staff-made-${role}` : 'staff-disabled',
      recordId: memberId,
    });
    return member;
  });
}
