import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { startEnvironment } from '@app/dev/environment.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { getDocumentForReview } from '@app/server/features/documents/staff-queries.ts';
import { beforeAll, expect, test } from 'vitest';
import { OPERATIONS_MANUAL, runDocumentedCommand } from '../support/operations-manual.ts';
import { setUpBucket } from './bucket.ts';

const VERSIONS_PER_PAGE = 1000;

const { Bucket, client, fileStore } = await setUpBucket();
let environment;
let documents;

function readDocumentedJson(optionName) {
  return JSON.parse(new RegExp(`${optionName} '([^']+)'`).exec(OPERATIONS_MANUAL)[1]);
}

async function configureBucket() {
  await client.putBucketVersioning({
    Bucket,
    VersioningConfiguration: readDocumentedJson('--versioning-configuration'),
  });
  await client.putBucketLifecycleConfiguration({
    Bucket,
    LifecycleConfiguration: readDocumentedJson('--lifecycle-configuration'),
  });
}

/** These keys sort before every file's id. */
async function fillFirstPage() {
  for (let index = 0; index < VERSIONS_PER_PAGE; index += 1) {
    await fileStore.put(`0-${index}`, Buffer.from('filler'));
  }
}

function restoreFiles(databaseUrl) {
  return promisify(exec)('npm run files:restore', {
    env: { ...process.env, DATABASE_URL: databaseUrl, S3_BUCKET: Bucket },
  });
}

async function addDocument({ context }, borrower, kind) {
  const bytes = await createSamplePdf(`Backed-up ${kind}`);
  const { id } = await uploadDocument(borrower, kind, bytes);
  const { fileId } = await getDocumentForReview(context, id);
  return { id, fileId, bytes };
}

async function takeBackupThenDeleteFiles(original) {
  const borrower = await registerBorrower(original);
  const deletedBefore = await addDocument(original, borrower, 'pan');
  const deletedAfter = await addDocument(original, borrower, 'pan');
  const deletedTwice = await addDocument(original, borrower, 'professional');
  const kept = await addDocument(original, borrower, 'address');
  await original.runDueWork();

  const { DATABASE_URL } = original.context.settings;
  await runDocumentedCommand('pg_dump', DATABASE_URL, original.stateDirectory);

  await uploadDocument(borrower, 'pan');
  await uploadDocument(borrower, 'professional');
  await original.runDueWork();
  await fileStore.delete(deletedTwice.fileId);
  expect(await fileStore.get(deletedAfter.fileId)).toBeNull();
  return { deletedBefore, deletedAfter, deletedTwice, kept };
}

beforeAll(async () => {
  await using resources = new AsyncDisposableStack();
  const { databaseUrl: originalUrl, stateDirectory } = resources.use(await createScratchStorage());
  const { databaseUrl: restoredUrl } = resources.use(await createScratchStorage());
  const options = {
    stateDirectory,
    fileStore,
    apiPort: await findFreePort(),
    settings: { ROLE: 'api', DATABASE_POOL_SIZE: '5' },
    logDestination: { write: () => undefined },
  };
  await configureBucket();
  await fillFirstPage();

  const original = await startEnvironment({ ...options, databaseUrl: originalUrl });
  documents = await takeBackupThenDeleteFiles(original).finally(() => original.stop());

  await runDocumentedCommand('pg_restore', restoredUrl, stateDirectory);
  await restoreFiles(restoredUrl);
  environment = await startEnvironment({ ...options, databaseUrl: restoredUrl });
  resources.defer(() => environment.stop());
  const runningResources = resources.move();
  return () => runningResources.disposeAsync();
});

test.each([
  ['that was never deleted', 'kept'],
  ['deleted after the dump', 'deletedAfter'],
  ['that two sweeps deleted after the dump', 'deletedTwice'],
])('a document %s opens byte for byte', async (_description, name) => {
  const staff = await signInStaff(environment);
  const params = { recordId: documents[name].id };
  const { bytes } = await staff.call(staffRecordsApi.viewDocumentFile, { params });
  expect(Buffer.from(bytes)).toEqual(documents[name].bytes);
});

test('a document deleted before the dump stays deleted', async () => {
  expect(await fileStore.get(documents.deletedBefore.fileId)).toBeNull();
});

test('the command names a file whose versions have expired, and exits with 1', async () => {
  const { fileId } = await addDocument(environment, await registerBorrower(environment), 'pan');
  const { VersionId } = await client.headObject({ Bucket, Key: fileId });
  await client.deleteObject({ Bucket, Key: fileId, VersionId });
  await expect(restoreFiles(environment.context.settings.DATABASE_URL)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(fileId),
  });
});
