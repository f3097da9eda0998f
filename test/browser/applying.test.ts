import { applicationsApi } from '@app/core/api/applications.ts';
import { requestOffer } from '@app/dev/borrowers/steps/offers.ts';
import { afterEach, expect, test } from 'vitest';
import { applyToLender, consentAndApply, openApplication } from '../support/application-steps.ts';
import { createApplication, LENDER_ID, LENDER_NAME } from '../support/applications.ts';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';
import { getButton } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();
afterEach(() => environment.lenders.resetBehaviour());

async function openOfferDetail() {
  const borrower = await createReadyBorrower(environment);
  const offer = await requestOffer(borrower, { lenderId: LENDER_ID });
  return { borrower, page: await environment.openApp({ borrower, path: `/offers/${offer.id}` }) };
}

async function listApplications(borrower) {
  return (await borrower.call(applicationsApi.listApplications)).applications;
}

test('acceptance check 9: Apply without ticking consent is blocked', async () => {
  const { borrower, page } = await openOfferDetail();
  await getButton(page, 'Apply').click();
  await waitForText(page, 'Tick the box to apply');
  expect(environment.gateway.requests).not.toContain('POST /v1/applications');
  expect(await listApplications(borrower)).toEqual([]);
});

test('acceptance check 10: an application under review is withdrawn, and another offer can be applied for', async () => {
  const { id, borrower, lender, page } = await openApplication(environment);
  await lender.reviewApplication(id);
  await waitForText(page, 'The lender is reviewing it');
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Yes, withdraw').click();
  await waitForText(page, 'This application was withdrawn');

  await getButton(page, 'See other offers').click();
  await applyToLender(page, 'Marigold Sample Finance');
  await waitForText(page, 'The lender has your application');
  expect(await listApplications(borrower)).toMatchObject([
    { lenderName: 'Marigold Sample Finance', status: 'submitted' },
    { lenderName: LENDER_NAME, status: 'withdrawn' },
  ]);
});

test('the consent lists what the lender gets and warns of the enquiry', async () => {
  const { page } = await openOfferDetail();
  await waitForText(page, /^Your name, mobile number, date of birth, PAN, .*, monthly income\.$/);
  await waitForText(page, 'Your documents: PAN card, address proof.');
  await waitForText(page, 'That adds an enquiry');
});

test('after a lost reply the offer shows as applied, with one application', async () => {
  const { borrower, page } = await openOfferDetail();
  await page.route('**/v1/applications', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await consentAndApply(page);
  await waitForText(page, 'You applied for this offer');
  expect(await listApplications(borrower)).toHaveLength(1);
});

test('the tracker says that a lender which is down has not received the application', async () => {
  const { page } = await openOfferDetail();
  environment.lenders.getLender(LENDER_ID).setBehaviour({ availability: 'down' });
  await consentAndApply(page);
  await waitForText(page, 'The lender has not received it yet');
  environment.lenders.resetBehaviour();
  await environment.drainJobs();
  await waitForText(page, 'The lender has your application');
});

test('a second offer of the same lender leads to the active application', async () => {
  const { id, borrower } = await createApplication(environment);
  const offer = await requestOffer(borrower, { lenderId: LENDER_ID, amount: 100_000 });
  const page = await environment.openApp({ borrower, path: `/offers/${offer.id}` });
  await getButton(page, 'Open your application').click();
  await page.waitForURL(`/applications/${id}`);
});
