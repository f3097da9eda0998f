import { fileDownloadSchema } from '@app/core/api/endpoint.ts';
import { reportApi } from '@app/core/api/report.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { applyForOffer } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { generateMobile } from '@app/dev/borrowers/steps/sign-in.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { dropDatabase } from '@app/dev/database.ts';
import { startEnvironment } from '@app/dev/environment.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { beforeAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../support/environment.ts';
import { runDocumentedCommand } from '../../support/operations-manual.ts';

const READ_ENDPOINTS = ROUTES.map(({ endpoint }) => endpoint).filter(
  ({ method, access, response }) =>
    method === 'get' && access.endsWith('borrower') && response !== fileDownloadSchema,
);

let environment;
let original;

async function readAllRoutes({ borrower, recordIds }) {
  const repliesByPath = {};
  for (const endpoint of READ_ENDPOINTS) {
    const input = { params: recordIds, query: { language: 'en' } };
    repliesByPath[endpoint.path] = await borrower.call(endpoint, input);
  }
  return repliesByPath;
}

async function populateDatabase(originalEnvironment) {
  originalEnvironment.clock.setTime(TEST_START_TIME);
  const staff = await signInStaff(originalEnvironment);
  const journey = await runFullJourney(originalEnvironment, staff);
  const documentBytes = await createSamplePdf('Backed-up PAN card');
  return {
    ...journey,
    staff,
    documentBytes,
    document: await uploadDocument(journey.borrower, 'pan', documentBytes),
    unsentApplication: await applyForOffer(journey.borrower, journey.recordIds.offerId),
    repliesByPath: await readAllRoutes(journey),
  };
}

beforeAll(async () => {
  await using resources = new AsyncDisposableStack();
  const { databaseUrl: originalUrl, stateDirectory } = resources.use(await createScratchStorage());
  const { databaseUrl: restoredUrl } = resources.use(await createScratchStorage());
  // The state directory holds the keys, and what the partners remember.
  const options = {
    stateDirectory,
    apiPort: await findFreePort(),
    settings: { ROLE: 'api', DATABASE_POOL_SIZE: '5' },
    logDestination: { write: () => undefined },
  };

  const originalEnvironment = await startEnvironment({ ...options, databaseUrl: originalUrl });
  try {
    original = await populateDatabase(originalEnvironment);
    await runDocumentedCommand('pg_dump', originalUrl, stateDirectory);
  } finally {
    await originalEnvironment.stop();
  }
  await dropDatabase(originalUrl);

  await runDocumentedCommand('pg_restore', restoredUrl, stateDirectory);
  environment = await startEnvironment({ ...options, databaseUrl: restoredUrl });
  resources.defer(() => environment.stop());
  const runningResources = resources.move();
  return () => runningResources.disposeAsync();
});

test("each of the borrower's reads answers as it did before the backup", async () => {
  expect(original.repliesByPath[reportApi.getReport.path].snapshot).not.toBeNull();
  expect(await readAllRoutes(original)).toEqual(original.repliesByPath);
});

test('the PAN is still recognised', async () => {
  const { borrower } = original;
  const body = { mobile: generateMobile(), pan: borrower.profile.pan };
  await expect(borrower.call(signInApi.requestMobileChangeCode, { body })).resolves.toBeDefined();
});

test('a document opens byte for byte', async () => {
  const { staff, document, documentBytes } = original;
  const params = { recordId: document.id };
  const { bytes } = await staff.call(staffRecordsApi.viewDocumentFile, { params });
  expect(Buffer.from(bytes)).toEqual(documentBytes);
});

test('an application that was waiting in the queue reaches its lender whole', async () => {
  const { borrower, unsentApplication, documentBytes } = original;
  await environment.drainJobs();
  const [{ data }] = environment.lenders.getRecipient(unsentApplication.id).requests;
  expect(data.applicant.pan).toBe(borrower.profile.pan);
  expect(data.documents.map(({ contentBase64 }) => contentBase64)).toContain(
    documentBytes.toString('base64'),
  );
});
