// Needs an S3-compatible server at S3_ENDPOINT. .ci/test-s3 starts one.
import { randomUUID } from 'node:crypto';
import { createS3FileStore, s3SettingsSchema } from '@app/server/adapters/s3-file-store.ts';
import { parseSettings } from '@app/server/settings.ts';
import { S3 } from '@aws-sdk/client-s3';
import { afterAll, beforeAll } from 'vitest';
import { testFileStoreContract } from '../support/file-store-contract.ts';

const settings = parseSettings(s3SettingsSchema.required({ S3_ENDPOINT: true }), {
  ...process.env,
  S3_BUCKET: `test-${randomUUID()}`,
});
const fileStore = await createS3FileStore(settings);

beforeAll(async () => {
  const client = new S3({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: true,
  });
  await client.createBucket({ Bucket: settings.S3_BUCKET });
});
afterAll(() => fileStore.close());

testFileStoreContract(() => fileStore);
