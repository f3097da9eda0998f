// Needs an S3-compatible server at S3_ENDPOINT. .ci/test-s3 starts one.
import { randomUUID } from 'node:crypto';
import {
  createS3Client,
  createS3FileStore,
  s3SettingsSchema,
} from '@app/server/adapters/s3-file-store.ts';
import { parseSettings } from '@app/server/settings.ts';
import { afterAll } from 'vitest';

/** Gives a test file an empty bucket. */
export async function setUpBucket() {
  const Bucket = `test-${randomUUID()}`;
  const settings = parseSettings(s3SettingsSchema.required({ S3_ENDPOINT: true }), {
    ...process.env,
    S3_BUCKET: Bucket,
  });
  const client = await createS3Client(settings);
  await client.createBucket({ Bucket });
  const fileStore = await createS3FileStore(settings);
  afterAll(() => fileStore.close());
  return { Bucket, client, fileStore };
}
