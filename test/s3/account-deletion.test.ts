import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../support/environment.ts';
import { setUpBucket } from './bucket.ts';

const { Bucket, client, fileStore } = await setUpBucket();
const environment = setUpEnvironment({ fileStore });

async function listObjectKeys() {
  const { Contents } = await client.listObjectsV2({ Bucket });
  return Contents.map(({ Key }) => Key);
}

test("deleting an account removes its objects and no other borrower's", async () => {
  await uploadDocuments(await registerBorrower(environment), ['pan']);
  const otherKeys = await listObjectKeys();
  const borrower = await registerBorrower(environment);
  await uploadDocuments(borrower, ['pan', 'address']);
  expect(await listObjectKeys()).toHaveLength(3);

  await requestDeletion(environment, borrower);
  environment.clock.advanceDays(environment.context.settings.DELETION_DELAY_DAYS);
  await environment.runDueWork();
  expect(await listObjectKeys()).toEqual(otherKeys);
});
