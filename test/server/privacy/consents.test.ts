import { NOTICE_VERSION } from '@app/core/api/consents.ts';
import { offersApi } from '@app/core/api/offers.ts';
import { DISCLOSURE_PAGE_SIZE, privacyApi } from '@app/core/api/privacy.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import {
  applyForOffer,
  getThread,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { setConsent } from '@app/dev/borrowers/steps/privacy.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { recordDisclosure } from '@app/server/features/consents/service.ts';
import { queueDueRefreshes } from '@app/server/features/report/refresh-queue.ts';
import { describe, expect, test } from 'vitest';
import {
  createApplication,
  createDeliveredApplication,
  LENDER_NAME,
} from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment({ settings: { DOCUMENT_RETENTION_DAYS: '120' } });
resetBeforeEach(environment);

function setSharingConsent({ borrower, id }, isGranted) {
  return borrower.call(privacyApi.setSharingConsent, {
    params: { applicationId: id },
    body: { isGranted },
  });
}

test('the notice gives the periods in the settings without a sign-in', async () => {
  expect(await createApiClient(environment.apiUrl).call(privacyApi.getPrivacyNotice)).toMatchObject(
    {
      version: NOTICE_VERSION,
      dayCounts: {
        bureauConsent: 180,
        reportRetention: 30,
        documentRetention: 120,
        deletionDelay: 7,
        proofRetention: 365,
      },
    },
  );
});

test('each consent is listed with its purpose, notice version and date', async () => {
  const { borrower, id } = await createDeliveredApplication(environment);
  const granted = {
    status: 'granted',
    noticeVersion: NOTICE_VERSION,
    recordedAt: expect.stringMatching(/^2027-01-12/),
  };

  expect((await borrower.call(privacyApi.listConsents)).consents).toMatchObject([
    { ...granted, purpose: 'bureau', lapsesOn: '2027-07-11' },
    { ...granted, purpose: 'data-use' },
    { ...granted, purpose: 'lender-sharing', applicationId: id, recipientName: LENDER_NAME },
  ]);
});

describe.each(['bureau', 'data-use'])('withdrawing %s consent', (purpose) => {
  test('refuses the next score check', async () => {
    const borrower = await startMonitoring(environment);
    environment.clock.advanceMonths(1);
    await setConsent(borrower, purpose, false);

    await expect(checkScore(environment, borrower)).rejects.toMatchObject({
      code: `${purpose}-consent-required`,
    });
  });

  test('stops a refresh that is already queued', async () => {
    const borrower = await startMonitoring(environment);
    environment.clock.advanceMonths(1);
    await queueDueRefreshes(environment.context);

    await setConsent(borrower, purpose, false);
    await environment.drainJobs();

    expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(1);
  });

  test('and giving it again resumes the monthly refresh', async () => {
    const borrower = await startMonitoring(environment);
    await setConsent(borrower, purpose, false);
    await setConsent(borrower, purpose, true);

    environment.clock.advanceMonths(1);
    await environment.runDueWork();

    expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(2);
  });
});

describe('withdrawing data-use consent', () => {
  test('withdraws an unsent application, which the lender never hears of', async () => {
    const application = await createApplication(environment);

    await setConsent(application.borrower, 'data-use', false);
    await environment.drainJobs();

    expect(await application.fetchApplication()).toMatchObject({ status: 'withdrawn' });
    expect(application.listLenderRequests()).toEqual([]);
  });

  test('closes Offers and drops the last search', async () => {
    const borrower = await createReadyBorrower(environment);
    await searchOffers(borrower);

    await setConsent(borrower, 'data-use', false);

    expect(await borrower.call(offersApi.getOffers)).toEqual({
      gate: { kind: 'consent' },
      search: null,
    });
    await expect(searchOffers(borrower)).rejects.toMatchObject({
      code: 'data-use-consent-required',
    });
  });

  test('refuses an application for a counter-offer', async () => {
    const { id, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { counterOffer: { amount: 100_000 } });
    const { counterOffer } = await fetchApplication();

    await setConsent(borrower, 'data-use', false);

    await expect(applyForOffer(borrower, counterOffer.id)).rejects.toMatchObject({
      code: 'data-use-consent-required',
    });
  });

  test('and giving it again opens Offers', async () => {
    const borrower = await createReadyBorrower(environment);
    await setConsent(borrower, 'data-use', false);
    await setConsent(borrower, 'data-use', true);

    expect((await searchOffers(borrower)).offers).toHaveLength(6);
  });
});

describe("a lender's consent", () => {
  test('withdraws an active application with it', async () => {
    const application = await createDeliveredApplication(environment);
    const { consents } = await setSharingConsent(application, false);
    expect(consents.at(-1)).toMatchObject({
      status: 'withdrawn',
      application: { status: 'withdrawn' },
    });
  });

  test('cannot be given again for a withdrawn application', async () => {
    const application = await createDeliveredApplication(environment);
    await withdrawApplication(application.borrower, application.id);
    await expect(setSharingConsent(application, true)).rejects.toMatchObject({
      code: 'sharing-ended',
    });
  });

  test('closes and reopens the messages of a disbursed loan', async () => {
    const application = await createDeliveredApplication(environment);
    await application.lender.disburseLoan(application.id);

    await setSharingConsent(application, false);
    expect(await getThread(application.borrower, application.id)).toMatchObject({ isOpen: false });
    await setSharingConsent(application, true);
    expect(await getThread(application.borrower, application.id)).toMatchObject({ isOpen: true });
  });
});

describe('who has my data', () => {
  test('lists the lender and the bureau with their fields, newest first', async () => {
    const { borrower } = await createDeliveredApplication(environment);
    expect((await borrower.call(privacyApi.listDisclosures)).disclosures).toMatchObject([
      { recipientName: LENDER_NAME, fields: expect.arrayContaining(['pan', 'documents']) },
      { recipientName: 'TransUnion CIBIL', fields: expect.arrayContaining(['pan', 'address']) },
    ]);
  });

  test('continues on a second page without a gap or a repeat', async () => {
    const session = await signIn(environment);
    const names = Array.from(
      { length: DISCLOSURE_PAGE_SIZE + 2 },
      (_value, index) => `Lender ${index}`,
    );
    for (const recipientName of names) {
      await recordDisclosure(environment.context, session.userId, {
        recipientKind: 'lender',
        recipientName,
        fields: ['name'],
      });
    }

    const { disclosures: firstPage } = await session.call(privacyApi.listDisclosures);
    const { disclosures: secondPage } = await session.call(privacyApi.listDisclosures, {
      query: { beforeId: firstPage.at(-1).id },
    });

    expect(secondPage).toHaveLength(2);
    expect([...firstPage, ...secondPage].map(({ recipientName }) => recipientName)).toEqual(
      names.toReversed(),
    );
  });
});
