import { buffer } from 'node:stream/consumers';
import type { S3 } from '@aws-sdk/client-s3';
import { z } from 'zod';
import { FileStoreUnavailableError, type FileStore } from '../ports.ts';
import { partnerUrlSetting } from '../settings.ts';

const CONNECTION_TIMEOUT_MS = 5000;
/** For a whole call, with the SDK's retries and the reply's body. */
const CALL_TIMEOUT_MS = 30_000;

/** Credentials come from the AWS SDK's own chain, such as AWS_ACCESS_KEY_ID or an instance role. */
export const s3SettingsSchema = z.object({
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('ap-south-1'),
  /** For a store other than Amazon's. */
  S3_ENDPOINT: partnerUrlSetting.optional(),
});
type S3Settings = z.infer<typeof s3SettingsSchema>;

export async function createS3Client({ S3_REGION, S3_ENDPOINT }: S3Settings): Promise<S3> {
  // Imported here, because the SDK takes 20 MB that a process without a bucket need not pay.
  const { S3 } = await import('@aws-sdk/client-s3');
  return new S3({
    region: S3_REGION,
    endpoint: S3_ENDPOINT,
    forcePathStyle: S3_ENDPOINT !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS },
  });
}

export async function createS3FileStore(
  settings: S3Settings,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<FileStore> {
  const { NoSuchKey, S3ServiceException } = await import('@aws-sdk/client-s3');
  const client = await createS3Client(settings);
  const { S3_BUCKET: Bucket } = settings;

  async function callStore<Result>(
    call: (options: { abortSignal: AbortSignal }) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call({ abortSignal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      const status = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
      if (status && status < 500) throw error;
      throw new FileStoreUnavailableError('S3 failed or did not answer', { cause: error });
    }
  }

  return {
    async put(key, bytes) {
      await callStore((options) => client.putObject({ Bucket, Key: key, Body: bytes }, options));
    },
    async get(key) {
      try {
        return await callStore(async (options) => {
          const { Body } = await client.getObject({ Bucket, Key: key }, options);
          return Body ? buffer(Body.transformToWebStream()) : null;
        });
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await callStore((options) => client.deleteObject({ Bucket, Key: key }, options));
    },
    close: () => Promise.resolve(client.destroy()),
  };
}
