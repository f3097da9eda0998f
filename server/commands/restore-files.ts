// After a database restore, undeletes each S3 object that the database refers to.
import type { DeleteMarkerEntry, ListObjectVersionsOutput } from '@aws-sdk/client-s3';
import { createS3Client, s3SettingsSchema } from '../adapters/s3-file-store.ts';
import { createDatabase, createMaintenancePool } from '../db/database.ts';
import { listRetainedFileIds } from '../features/documents/service.ts';
import { readSettingsOrExit, settingsSchema } from '../settings.ts';

const settings = readSettingsOrExit(
  settingsSchema
    .pick({ DATABASE_URL: true })
    .extend(s3SettingsSchema.required({ S3_BUCKET: true }).shape),
);
const { S3_BUCKET: Bucket } = settings;
const client = await createS3Client(settings);
await using db = createDatabase(createMaintenancePool(settings.DATABASE_URL));

async function* listVersionPages(): AsyncGenerator<ListObjectVersionsOutput> {
  let page: ListObjectVersionsOutput = {};
  do {
    page = await client.listObjectVersions({
      Bucket,
      KeyMarker: page.NextKeyMarker,
      VersionIdMarker: page.NextVersionIdMarker,
    });
    yield page;
  } while (page.IsTruncated);
}

const fileIds = new Set(await listRetainedFileIds({ db }));
const missingFileIds = new Set(fileIds);
const deleteMarkers: DeleteMarkerEntry[] = [];
for await (const { Versions = [], DeleteMarkers = [] } of listVersionPages()) {
  for (const { Key = '' } of Versions) missingFileIds.delete(Key);
  deleteMarkers.push(...DeleteMarkers.filter(({ Key = '' }) => fileIds.has(Key)));
}
for (const { Key, VersionId } of deleteMarkers) {
  await client.deleteObject({ Bucket, Key, VersionId });
}

console.log(`Checked ${fileIds.size} files and removed ${deleteMarkers.length} delete markers`);
for (const fileId of missingFileIds) console.error(`S3_BUCKET has no version of file ${fileId}`);
process.exitCode = missingFileIds.size === 0 ? 0 : 1;
