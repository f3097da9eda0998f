import type { ProfileInput } from '@app/core/api/profile.ts';
import type { BureauAccount } from '@app/core/credit/report.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import type { TestEnvironment } from './environment.ts';

interface BorrowerOptions extends Partial<ProfileInput> {
  score?: number | null;
  accounts?: BureauAccount[];
}

/** A borrower who has passed every gate. By default all six sample lenders match them. */
export async function createReadyBorrower(
  environment: TestEnvironment,
  { score = 780, accounts = [], ...profile }: BorrowerOptions = {},
) {
  const borrower = await registerBorrower(environment, profile);
  environment.bureau.setReport(borrower.profile.pan, { score, accounts, enquiries: [] });
  await uploadDocuments(borrower);
  await checkScore(environment, borrower);
  return borrower;
}
