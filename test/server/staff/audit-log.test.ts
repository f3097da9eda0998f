import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { STAFF_PAGE_SIZE, staffApi } from '@app/core/api/staff.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

async function openNewBorrower(openingCount = 1) {
  const { userId } = await registerBorrower(environment);
  for (let index = 0; index < openingCount; index++) {
    await admin.call(staffBorrowersApi.openBorrower, { params: { borrowerId: userId } });
  }
  return userId;
}

test.each([
  'delete from audit_log',
  "update audit_log set action = 'lender-added'",
  'update audit_log set "userId" = null',
])('the database refuses: %s', async (statement) => {
  await openNewBorrower();
  await expect(sql.raw(statement).execute(environment.context.db)).rejects.toThrow('append-only');
});

test('deleting a borrower keeps their entries and unlinks them', async () => {
  const userId = await openNewBorrower();
  await environment.context.db.deleteFrom('users').where('id', '=', userId).execute();
  const { items } = await admin.call(staffApi.listAuditEntries);
  expect(items[0]).toMatchObject({ action: 'borrower-opened', borrowerId: null });
});

test('the next page holds the remaining entries', async () => {
  const borrowerId = await openNewBorrower(STAFF_PAGE_SIZE + 1);
  const { nextCursor: cursor } = await admin.call(staffApi.listAuditEntries, {
    query: { borrowerId },
  });
  expect(
    await admin.call(staffApi.listAuditEntries, { query: { borrowerId, cursor } }),
  ).toMatchObject({ items: [{ borrowerId }], nextCursor: null });
});
