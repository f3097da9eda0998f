// Valid requests for the routes that need a one-time code or an account in a particular state.
import { privacyApi } from '@app/core/api/privacy.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { reportApi } from '@app/core/api/report.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { generateMobile, registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';

async function createCodeSamples({ inbox }, borrower) {
  async function requestCode(endpoint, recipient, body) {
    const { requestId } = await borrower.call(endpoint, { body });
    return { requestId, code: inbox.getLatestCode(recipient) };
  }
  const [mobile, newMobile] = [generateMobile(), generateMobile()];
  const email = 'new@borrower.example';
  const mobileChange = { mobile: newMobile, pan: borrower.profile.pan };
  return [
    [
      signInApi.signIn,
      await requestCode(signInApi.requestSignInCode, mobile, { mobile, language: 'en' }),
    ],
    [signInApi.verifyEmail, await requestCode(signInApi.requestEmailCode, email, { email })],
    [
      signInApi.changeMobile,
      await requestCode(signInApi.requestMobileChangeCode, newMobile, mobileChange),
    ],
    [
      privacyApi.requestDeletion,
      await requestCode(privacyApi.requestDeletionCode, borrower.mobile),
    ],
  ];
}

async function createIdleAccountSample(environment) {
  environment.clock.advanceDays(-91);
  const { mobile, profile } = await registerBorrower(environment);
  environment.clock.advanceDays(91);
  await environment.resetRateLimits();
  const { headers } = await signIn(environment, mobile);
  return { headers, pan: profile.pan };
}

async function startScoreCheck(environment, failureCode = null) {
  const { call, headers, mobile } = await registerBorrower(environment);
  environment.bureau.behaviour.failureCode = failureCode;
  await call(reportApi.startScoreCheck, { body: { details: SAMPLE_BUREAU_DETAILS } });
  environment.bureau.reset();
  return { headers, mobile };
}

async function createChallengeSample(environment) {
  const { headers, mobile } = await startScoreCheck(environment);
  const answers = [{ questionKey: 'code-0', value: environment.inbox.getLatestCode(mobile) }];
  return { headers, action: 'answer', answers };
}

export async function createAccountSamples(environment, borrower) {
  const newBorrower = await registerBorrower(environment);
  const idleAccount = await createIdleAccountSample(environment);
  const leavingBorrower = await registerBorrower(environment);
  await requestDeletion(environment, leavingBorrower);
  return [
    ...(await createCodeSamples(environment, borrower)),
    [signInApi.passPanCheck, idleAccount],
    [signInApi.startFreshAccount, idleAccount],
    [profileApi.saveProfile, {}],
    [profileApi.saveProfile, { headers: newBorrower.headers }],
    [reportApi.startScoreCheck, { headers: newBorrower.headers, details: SAMPLE_BUREAU_DETAILS }],
    [reportApi.respondToChallenge, await createChallengeSample(environment)],
    [reportApi.confirmNoRecord, await startScoreCheck(environment, 'NO_HIT')],
    [privacyApi.cancelDeletion, { headers: leavingBorrower.headers }],
    [privacyApi.downloadDeletionReceipt, { headers: leavingBorrower.headers }],
  ];
}
