import { applyForOffer } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { requestOffer } from '@app/dev/borrowers/steps/offers.ts';
import { runInTransaction } from '@app/server/context.ts';
import { reviewDocument } from '@app/server/features/documents/service.ts';
import { lockBorrower, saveProfile } from '@app/server/features/profile/service.ts';
import { updateAccount } from '@app/server/features/sign-in/service.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment();

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(environment.context.db);
  return rows.length;
}

/** Commits `applyChange` only once Apply is waiting for one of its locks. */
async function applyDuringChange(borrower, applyChange) {
  const offer = await requestOffer(borrower, { lenderId: LENDER_ID });
  const { submission } = await runInTransaction(environment.context, async (context) => {
    await applyChange(context);
    const submission = applyForOffer(borrower, offer.id);
    await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
    return { submission };
  });
  return submission;
}

test('Apply is refused when a required document is rejected at the same time', async () => {
  const borrower = await createReadyBorrower(environment);
  const { id } = await uploadDocument(borrower, 'pan');
  const submission = applyDuringChange(borrower, (context) =>
    reviewDocument(context, id, { expectedVersion: 1, status: 'rejected', reason: 'Blurred' }),
  );
  await expect(submission).rejects.toThrow('documents-required');
});

test('Apply is refused when the profile changes at the same time', async () => {
  const borrower = await createReadyBorrower(environment);
  const submission = applyDuringChange(borrower, (context) =>
    saveProfile(context, borrower.userId, { ...borrower.profile, monthlyIncome: 20_000 }),
  );
  await expect(submission).rejects.toThrow('offer-void');
});

test('an application made while deletion is requested never reaches the lender', async () => {
  const borrower = await createReadyBorrower(environment);
  const { id } = await applyDuringChange(borrower, async (context) => {
    await lockBorrower(context, borrower.userId);
    await updateAccount(context, borrower.userId, { purgeOn: '2027-01-19' });
  });
  await environment.drainJobs();
  expect(environment.lenders.getLender(LENDER_ID).rawRequests.join()).not.toContain(id);
});
