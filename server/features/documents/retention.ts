import { DAY_MS } from '@app/core/calendar.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { releaseFiles } from './files.ts';

const BATCH_SIZE = 500;

async function deleteBatch(context: Context): Promise<number> {
  const { db, ports, settings } = context;
  const cutoff = new Date(ports.clock.now().getTime() - settings.DOCUMENT_RETENTION_DAYS * DAY_MS);
  const expiredQuery = db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb('isCurrent', '=', false).or('lastUsedAt', '<=', cutoff.toISOString()))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('document_holds')
            .select('documentId')
            .whereRef('documentId', '=', 'documents.id'),
        ),
      ),
    )
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const deleted = await db
    .deleteFrom('documents')
    .where('id', 'in', expiredQuery)
    .returning('fileId')
    .execute();
  await releaseFiles(
    context,
    deleted.map(({ fileId }) => fileId),
  );
  return deleted.length;
}

/** Deletes replaced documents and those past their retention, unless an application holds them. */
export async function deleteExpiredDocuments(context: Context): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await runInTransaction(context, deleteBatch);
  } while (deletedCount >= BATCH_SIZE);
}
