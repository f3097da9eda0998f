import { APPLICATION_PAGE_SIZE, applicationsApi } from '@app/core/api/applications.ts';
import { applyForLoan, withdrawApplication } from '@app/dev/borrowers/steps/applications.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment({ settings: { WRITES_PER_MINUTE: '1000' } });

test('the pages hold every application once, newest first', async () => {
  const borrower = await createReadyBorrower(environment);
  const expectedApplications = [];
  for (let index = 0; index <= APPLICATION_PAGE_SIZE; index++) {
    const { id } = await applyForLoan(borrower);
    await withdrawApplication(borrower, id);
    expectedApplications.unshift({ id });
  }
  const fetchPage = (pageIndex) =>
    borrower.call(applicationsApi.listApplications, { query: { pageIndex } });
  expect([await fetchPage(0), await fetchPage(1)]).toMatchObject([
    { applications: expectedApplications.slice(0, -1), hasMore: true },
    { applications: expectedApplications.slice(-1), hasMore: false },
  ]);
});
