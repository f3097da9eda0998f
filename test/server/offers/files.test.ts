import { offersApi, type Offer } from '@app/core/api/offers.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { requestOffer } from '@app/dev/borrowers/steps/offers.ts';
import { registerBorrower, type Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildAgreementDocument } from '@app/server/features/offers/agreement-html.ts';
import { createCounterOffer } from '@app/server/features/offers/service.ts';
import { extractText } from 'unpdf';
import { assert, beforeAll, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { buildTerms } from '../../support/offers.ts';

const environment = setUpEnvironment();
let borrower: Borrower;
let offer: Offer;

beforeAll(async () => {
  borrower = await createReadyBorrower(environment, { score: 718 });
  offer = await requestOffer(borrower, { lenderId: 'teal-river' });
});

function buildInput(language: Language, offerId = offer.id) {
  return { params: { offerId }, query: { language } };
}

test("the PDF holds the offer's figures and both grievance officers", async () => {
  const { bytes } = await borrower.call(offersApi.downloadKfs, buildInput('en'));
  const { text } = await extractText(bytes, { mergePages: true });
  const expectedTexts = [
    offer.terms.proposalNumber,
    '₹1,97,640',
    '14.33%',
    'grievance@teal-river.example',
    'Sample Grievance',
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
});

test('the PDF is in the requested language', async () => {
  const { bytes } = await borrower.call(offersApi.downloadKfs, buildInput('hi'));
  expect((await extractText(bytes, { mergePages: true })).text).toContain('लोन');
});

test('the saved agreement is the one that is shown', async () => {
  const { html } = await borrower.call(offersApi.getAgreement, buildInput('hi'));
  const { bytes } = await borrower.call(offersApi.downloadAgreement, buildInput('hi'));
  expect(html).toContain('पर्सनल लोन एग्रीमेंट');
  expect(Buffer.from(bytes).toString()).toBe(html);
});

test('an agreement without Hindi is reported as English', async () => {
  const terms = buildTerms({ agreementHtml: { en: '<p>Terms</p>' } });
  const counterOfferId = await createCounterOffer(environment.context, offer.id, terms);
  assert(counterOfferId);
  expect(await borrower.call(offersApi.getAgreement, buildInput('hi', counterOfferId))).toEqual({
    language: 'en',
    html: expect.stringContaining('<p>Terms</p>'),
  });
});

test.each([
  ['<p onclick="run()">Terms</p><script>run()</script>', '<p>Terms</p>'],
  ['<a href="https://lender.example">Terms</a>', 'Terms'],
  ['<meta http-equiv="refresh" content="0;url=https://lender.example">Terms', 'Terms'],
  [
    '<img src="https://lender.example/pixel"><iframe src="https://lender.example"></iframe>Terms',
    'Terms',
  ],
  ['<style>p { display: none }</style><p hidden style="font-size: 0">Fee</p>', '<p>Fee</p>'],
  [
    '<html><head><title>T</title></head><body><ol start="4"><li>Fee</li></ol></body></html>',
    '<ol start="4"><li>Fee</li></ol>',
  ],
])('the agreement %s is reduced to %s', (lenderHtml, expectedBody) => {
  expect(buildAgreementDocument(lenderHtml, 'en')).toContain(`<body>\n${expectedBody}\n</body>`);
});

test.each(['getOffer', 'downloadKfs', 'getAgreement', 'downloadAgreement'] as const)(
  "%s hides another borrower's offer",
  async (endpointName) => {
    const otherBorrower = await registerBorrower(environment);
    await expect(otherBorrower.call(offersApi[endpointName], buildInput('en'))).rejects.toThrow(
      'not-found',
    );
  },
);
