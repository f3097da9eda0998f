// Searches every byte that every lender received over one borrower's whole journey.
import { offersApi } from '@app/core/api/offers.ts';
import { applicationsApi } from '@app/core/api/applications.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import {
  applyForOffer,
  sendMessage,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { requestOffer, searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { beforeAll, expect, test } from 'vitest';
import { LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment();
const MESSAGE = 'Please call me after six.';

let findingsBeforeConsent;
let findingsAfterJourney;

/** Returns, for each lender that received any of `valuesByName`, the names of those values. */
function searchReceivedBytes(valuesByName) {
  const entries = environment.lenders.all.map(({ id, rawRequests }) => {
    const text = rawRequests.join('\n');
    const decodedRuns = text.match(/[A-Za-z0-9+/]{12,}/g).map((run) => Buffer.from(run, 'base64'));
    const bytes = Buffer.concat([Buffer.from(text), ...decodedRuns]);
    return [id, Object.keys(valuesByName).filter((name) => bytes.includes(valuesByName[name]))];
  });
  return Object.fromEntries(entries.filter(([, names]) => names.length > 0));
}

function listQuoteRequests() {
  return environment.lenders.all
    .flatMap(({ rawRequests }) => rawRequests)
    .map((request) => JSON.parse(request.split('\n').at(-1)))
    .filter(({ type }) => type === 'quote.requested');
}

beforeAll(async () => {
  const borrower = await createReadyBorrower(environment, {
    fullName: 'Charulata Venkataraghavan',
    employerName: 'Quillfeather Looms',
  });
  const document = await createSamplePdf('Salary slip');
  await uploadDocument(borrower, 'professional', document);
  const { profile } = borrower;
  const valuesByName = {
    firstName: 'Charulata',
    lastName: 'Venkataraghavan',
    mobile: borrower.mobile.slice(-10),
    pan: profile.pan,
    birthDate: profile.birthDate,
    employer: 'Quillfeather',
    // Delimited, because a bare run of digits can occur in a random id.
    pincode: `"${profile.pincode}"`,
    income: `:${profile.monthlyIncome}`,
    document,
    message: MESSAGE,
    score: ':780',
    userId: borrower.userId,
    email: SAMPLE_BUREAU_DETAILS.email,
    street: SAMPLE_BUREAU_DETAILS.street,
    accessToken: borrower.accessToken,
  };

  await searchOffers(borrower, { amount: 100_000, tenureMonths: 12 });
  const abandonedOffer = await requestOffer(borrower, { lenderId: 'kite' });
  await withdrawApplication(borrower, (await applyForOffer(borrower, abandonedOffer.id)).id);
  const { id: offerId } = await requestOffer(borrower, { lenderId: LENDER_ID });
  for (const endpoint of [
    offersApi.getAgreement,
    offersApi.downloadKfs,
    applicationsApi.previewApplication,
  ]) {
    await borrower.call(endpoint, { params: { offerId }, query: { language: 'en' } });
  }
  await expect(
    borrower.call(applicationsApi.submitApplication, { body: { offerId, consent: false } }),
  ).rejects.toThrow();
  await environment.runDueWork();
  findingsBeforeConsent = searchReceivedBytes(valuesByName);

  const { id } = await applyForOffer(borrower, offerId);
  await sendMessage(borrower, id, MESSAGE);
  await environment.drainJobs();
  await environment.lenders.getLender(LENDER_ID).disburseLoan(id);
  await searchOffers(borrower);
  environment.clock.advanceMonths(2);
  await environment.runDueWork();
  findingsAfterJourney = searchReceivedBytes(valuesByName);
});

test('before consent, no lender has received anything about the borrower', () => {
  expect(findingsBeforeConsent).toEqual({});
});

test('afterwards, only the chosen lender has, and only what the consent lists', () => {
  expect(findingsAfterJourney).toEqual({
    [LENDER_ID]: [
      'firstName',
      'lastName',
      'mobile',
      'pan',
      'birthDate',
      'employer',
      'pincode',
      'income',
      'document',
      'message',
    ],
  });
});

test('a quote request holds a reference, a tier, an amount and a tenure', () => {
  const fieldLists = listQuoteRequests().map(({ data }) => Object.keys(data).join());
  expect(new Set(fieldLists)).toEqual(new Set(['reference,tierCode,amount,tenureMonths']));
});

test('no two quote requests share a reference', () => {
  const references = new Set(listQuoteRequests().map(({ data }) => data.reference));
  const searchCount = 4;
  expect(references.size).toBe(searchCount * environment.lenders.all.length);
});
