import { documentsApi } from '@app/core/api/documents.ts';
import { homeApi } from '@app/core/api/home.ts';
import { seedSampleBorrowers } from '@app/dev/borrowers/seed.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { createControlApp } from '@app/dev/control/app.ts';
import { createBrowserGateway } from '@app/dev/stand-ins/browser-gateway.ts';
import { PERSONAS } from '@app/dev/stand-ins/bureau/personas.ts';
import { selectSnapshots } from '@app/server/features/report/service.ts';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/environment.ts';

const environment = setUpEnvironment();
let controlApp;

beforeAll(async () => {
  await seedSampleBorrowers(environment);
  const phone = {
    browserUrl: 'http://localhost',
    gateway: createBrowserGateway(environment.apiUrl),
  };
  controlApp = createControlApp({ environment, phone });
});
beforeEach(() => environment.resetRateLimits());

async function pressControl(row, label) {
  const response = await controlApp.request('/', {
    method: 'POST',
    headers: { origin: 'http://localhost' },
    body: new URLSearchParams({ row, label }),
  });
  expect(response.headers.get('location')).toContain('Done');
}

test.each(Object.keys(PERSONAS))(
  'sample borrower %s has six months of history and three documents',
  async (name) => {
    const borrower = await signIn(environment, PERSONAS[name].mobile);
    const snapshots = await selectSnapshots(environment.context, borrower.userId)
      .select('pulledOn')
      .execute();
    expect(snapshots).toHaveLength(6);
    expect((await borrower.call(documentsApi.listDocuments)).documents).toHaveLength(3);
  },
);

test('only a toggle has a pressed state', async () => {
  const page = await (await controlApp.request('/')).text();
  expect(page).toMatch(/value="Hold"\s+aria-pressed="false"/);
  expect(page).toMatch(/value="Reset"\s*>/);
});

test('the inbox shows a sign-in code', async () => {
  const { mobile } = await signIn(environment);
  expect(await (await controlApp.request('/inbox')).text()).toContain(
    environment.inbox.getLatestCode(mobile),
  );
});

test('a lender that quotes 40% APR drops out of the offers', async () => {
  const borrower = await signIn(environment, PERSONAS.excellent.mobile);
  const listLenderIds = async () =>
    (await searchOffers(borrower)).offers.map(({ lenderId }) => lenderId);
  expect(await listLenderIds()).toContain('banyan');
  await pressControl('Banyan Sample Bank', 'Quote 40% APR');
  expect(await listLenderIds()).not.toContain('banyan');
});

test('a planted enquiry alerts after the clock moves on a month', async () => {
  const borrower = await signIn(environment, PERSONAS.excellent.mobile);
  await pressControl(`Next report of ${PERSONAS.excellent.profile.pan}`, 'Plant an enquiry');
  await pressControl('Clock', 'Move on a month');
  expect((await borrower.call(homeApi.getHome)).alerts.openCount).toBe(1);
});
