// The states that no URL opens. Each generator yields once per state, when it is on screen.
import { reportApi } from '@app/core/api/report.ts';
import { LOAN_LIMITS } from '@app/core/loan/limits.ts';
import { calculatorText } from '@app/core/text/calculator.ts';
import { deviceText } from '@app/core/text/device.ts';
import { reportText } from '@app/core/text/report.ts';
import { checkScore, SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { CHALLENGE_KINDS } from '@app/dev/stand-ins/bureau/challenges.ts';
import { buildCard, buildEnquiry } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { restartApp, waitForText, type BrowserEnvironment } from '../../support/browser.ts';
import { getButton, getTextbox } from '../../support/onboarding-steps.ts';
import { LONG_PROFILE } from './tours.ts';
import { waitUntilLoaded, type VisitOptions, type Visits } from './visits.ts';

const TODAY = '2027-01-12';
const LONG_LENDER_NAME = 'Sample Infrastructure and Housing Finance Limited';

export async function* visitChallenges(
  environment: BrowserEnvironment,
  options: VisitOptions,
): Visits {
  const { challenge } = reportText[options.language];
  for (const kind of CHALLENGE_KINDS) {
    await environment.resetRateLimits();
    const borrower = await registerBorrower(environment);
    environment.bureau.behaviour.challengeKind = kind;
    await borrower.call(reportApi.startScoreCheck, { body: { details: SAMPLE_BUREAU_DETAILS } });
    environment.bureau.reset();

    const page = await environment.openApp({ ...options, borrower, path: '/check-score' });
    await getButton(page, challenge.submit).click();
    await page.getByRole('alert').first().waitFor();
    yield { page, name: `${kind} challenge with field errors` };
    await page.close();
  }
}

export async function* visitLockScreen(
  environment: BrowserEnvironment,
  options: VisitOptions,
): Visits {
  const { lock } = deviceText[options.language];
  const borrower = await registerBorrower(environment);
  const page = await environment.openApp({ ...options, borrower, path: '/settings' });
  // The browser's confirm dialog stands in for the prompt, and Playwright dismisses later ones.
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: lock.setting }).click();
  await page.getByRole('switch', { name: lock.setting, checked: true }).waitFor();
  await restartApp(page);
  await waitForText(page, lock.title);
  yield { page, name: 'lock screen' };
}

/** Three loans of the maximum amount and tenure give the widest figures. */
export async function* visitScenarioComparison(
  environment: BrowserEnvironment,
  options: VisitOptions,
): Visits {
  const { fields, scenarios } = calculatorText[options.language];
  const query = new URLSearchParams({
    amount: String(LOAN_LIMITS.amount.max),
    tenureMonths: String(LOAN_LIMITS.tenureMonths.max),
    ratePa: '12',
    lenderName: LONG_LENDER_NAME,
  });
  const page = await environment.openApp({ ...options, path: `/emi-calculator?${query}` });
  for (const ratePa of [12, 18, LOAN_LIMITS.ratePa.max]) {
    await getTextbox(page, fields.ratePa).fill(String(ratePa));
    await getButton(page, scenarios.save).click();
    await waitForText(page, scenarios.saved);
  }
  yield { page, name: 'scenario comparison' };

  await getTextbox(page, fields.ratePa).fill('15');
  await getButton(page, scenarios.save).click();
  await page.getByRole('dialog').waitFor();
  yield { page, name: 'scenario replacement sheet' };
}

export async function* visitReportTabs(
  environment: BrowserEnvironment,
  options: VisitOptions,
): Visits {
  const { tabs } = reportText[options.language];
  const borrower = await registerBorrower(environment, LONG_PROFILE);
  environment.bureau.setReport(borrower.profile.pan, {
    accounts: [buildCard(TODAY)],
    enquiries: [buildEnquiry(TODAY), buildEnquiry(TODAY, { lender: LONG_LENDER_NAME })],
  });
  await checkScore(environment, borrower);
  const page = await environment.openApp({ ...options, borrower, path: '/report' });
  for (const tab of ['enquiries', 'details'] as const) {
    await page.getByRole('radio', { name: tabs[tab] }).check();
    await waitUntilLoaded(page);
    yield { page, name: `report ${tab} tab` };
  }
}
