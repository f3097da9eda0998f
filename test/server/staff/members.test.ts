import { staffApi } from '@app/core/api/staff.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { listAuditActions, signInNewMember } from '../../support/staff.ts';

const environment = setUpEnvironment();
let admin;

beforeEach(async () => {
  await sql`truncate staff_members cascade`.execute(environment.context.db);
  admin = await signInStaff(environment);
});

function editMember({ id, role, isActive, version }, changes, editor = admin) {
  return editor.call(staffApi.editMember, {
    params: { memberId: id },
    body: { role, isActive, expectedVersion: version, ...changes },
  });
}

test('an address cannot be added twice, however it is typed', async () => {
  const body = { email: ` ${admin.member.email.toUpperCase()} `, role: 'reviewer' };
  await expect(admin.call(staffApi.addMember, { body })).rejects.toThrow('staff-exists');
});

test('a reviewer is refused every route for lenders, staff and the audit log', async () => {
  const reviewer = await signInNewMember(environment, admin, 'reviewer');
  const adminRoutes = ROUTES.filter(({ endpoint }) =>
    /^\/v1\/staff\/(lenders|rule-trials|members|audit-log)/.test(endpoint.path),
  );
  expect(adminRoutes).not.toEqual([]);
  for (const { endpoint } of adminRoutes) {
    await expect(reviewer.call(endpoint), endpoint.path).rejects.toThrow('forbidden');
  }
});

test('a change of role applies to a session that is already open', async () => {
  const colleague = await signInNewMember(environment, admin, 'admin');
  await editMember(colleague.member, { role: 'reviewer' });
  await expect(colleague.call(staffApi.listMembers)).rejects.toThrow('forbidden');
});

test('disabling a member ends their session for good', async () => {
  const reviewer = await signInNewMember(environment, admin, 'reviewer');
  const disabledMember = await editMember(reviewer.member, { isActive: false });
  await editMember(disabledMember, { isActive: true });
  await expect(reviewer.call(staffApi.getSession)).rejects.toThrow('unauthenticated');
});

test('FIRST_ADMIN_EMAIL cannot sign in once it is disabled', async () => {
  const colleague = await signInNewMember(environment, admin, 'admin');
  await editMember(admin.member, { isActive: false }, colleague);
  await expect(signInStaff(environment)).rejects.toThrow('not-staff');
});

test.each([{ isActive: false }, { role: 'reviewer' }])(
  'the last admin is refused %o',
  async (changes) => {
    await expect(editMember(admin.member, changes)).rejects.toThrow('last-admin');
  },
);

test('when every admin steps down at once, one remains', async () => {
  const admins = [
    admin,
    await signInNewMember(environment, admin, 'admin'),
    await signInNewMember(environment, admin, 'admin'),
  ];
  const results = await Promise.allSettled(
    admins.map((session) => editMember(session.member, { role: 'reviewer' }, session)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'last-admin' } },
  ]);
});

test('an edit from an outdated version is refused', async () => {
  const { member } = await signInNewMember(environment, admin, 'reviewer');
  await editMember(member, { isActive: false });
  await expect(editMember(member, { role: 'admin' })).rejects.toThrow('edit-conflict');
});

test('each change to the staff is in the audit log', async () => {
  const { member } = await signInNewMember(environment, admin, 'reviewer');
  await editMember(await editMember(member, { role: 'admin' }), { isActive: false });
  expect(await listAuditActions(admin, { staffId: admin.member.id })).toEqual([
    'signed-in',
    'staff-added-as-reviewer',
    'staff-made-admin',
    'staff-disabled',
  ]);
});
