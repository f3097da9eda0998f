import { signInApi } from '@app/core/api/sign-in.ts';
import { applyForLoan } from '@app/dev/borrowers/steps/applications.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { LENDER_ID } from '../support/applications.ts';
import { startTestEnvironment } from '../support/environment.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';

/** Starts the real API with one borrower. Test files read both from PHONE_TEST_FIXTURE. */
export default async function startServer() {
  const environment = await startTestEnvironment();
  globalThis.testEnvironment = environment;
  const borrower = await createReadyBorrower(environment, { score: 780 });
  // The score chart needs a second month.
  environment.clock.advanceMonths(1);
  await checkScore(environment, borrower);
  const { id: applicationId, offer } = await applyForLoan(borrower, { lenderId: LENDER_ID });
  await environment.drainJobs();

  const { accessToken, refreshToken } = borrower;
  process.env.PHONE_TEST_FIXTURE = JSON.stringify({
    apiUrl: environment.apiUrl,
    signedIn: { accessToken, refreshToken, account: await borrower.call(signInApi.getAccount) },
    applicationId,
    offerId: offer.id,
  });
}
