import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import type { FileStore } from '../ports.ts';
import { partnerUrlSetting } from '../settings.ts';

const TIMEOUTS = { connectionTimeout: 5000, requestTimeout: 30_000, throwOnRequestTimeout: true };

/** Credentials come from the AWS SDK's own chain, such as AWS_ACCESS_KEY_ID or an instance role. */
export const s3SettingsSchema = z.object({
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('ap-south-1'),
  /** For a store other than Amazon's. */
  S3_ENDPOINT: partnerUrlSetting.optional(),
});

export async function createS3FileStore(
  settings: z.infer<typeof s3SettingsSchema>,
): Promise<FileStore> {
  // Imported here, because the SDK takes 20 MB that a process without a bucket need not pay.
  const { NoSuchKey, S3 } = await import('@aws-sdk/client-s3');
  const { S3_BUCKET: Bucket, S3_REGION: region, S3_ENDPOINT: endpoint } = settings;
  const client = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    requestHandler: TIMEOUTS,
  });
  return {
    async put(key, bytes) {
      await client.putObject({ Bucket, Key: key, Body: bytes });
    },
    async get(key) {
      try {
        const { Body } = await client.getObject({ Bucket, Key: key });
        return Body ? await buffer(Body.transformToWebStream()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await client.deleteObject({ Bucket, Key: key });
    },
    close: () => Promise.resolve(client.destroy()),
  };
}
