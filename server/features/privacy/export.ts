import type { Language } from '@app/core/text/define-text.ts';
import { makeZip } from 'client-zip';
import { getToday, type Context } from '../../context.ts';
import type { RateLimit } from '../../db/rate-limiter.ts';
import type { FileStream } from '../../http/route.ts';
import { readNamedFile } from '../documents/service.ts';
import { sendNotification } from '../notifications/service.ts';
import { renderAgreementFile, renderKfsFile } from '../offers/service.ts';
import { generatePage } from './export-page/page.ts';
import { EXPORTED_TABLES, readOwnedRows } from './export-tables.ts';

const EXPORT_LIMIT: RateLimit = {
  name: 'data-exports',
  maxCount: 3,
  windowSeconds: 3600,
  errorCode: 'export-limit',
};

type ArchiveEntry = { name: string } & ({ input: Uint8Array } | { input: AsyncIterable<string> });

/** One object, with an array of rows for each table. */
async function* generateJson(context: Context, userId: string): AsyncGenerator<string> {
  yield `{\n"exportedOn": "${getToday(context)}"`;
  for (const table of EXPORTED_TABLES) {
    yield `,\n"${table}": [`;
    let separator = '\n';
    for await (const row of readOwnedRows(context, userId, table)) {
      yield separator + JSON.stringify(row);
      separator = ',\n';
    }
    yield '\n]';
  }
  yield '\n}\n';
}

async function isFileRetained({ db }: Context, fileId: string): Promise<boolean> {
  const file = await db
    .selectFrom('files')
    .select('deleteAt')
    .where('id', '=', fileId)
    .executeTakeFirst();
  return file?.deleteAt === null;
}

/** Each name holds the file's id, which the rows of `documents` and `dispute_proofs` refer to. */
async function* readUploads(context: Context, userId: string): AsyncGenerator<ArchiveEntry> {
  const files = await context.db
    .selectFrom('files')
    .leftJoin('documents', 'documents.fileId', 'files.id')
    .select(['files.id', 'kind'])
    .where('files.userId', '=', userId)
    .execute();
  for (const { id, kind } of files) {
    // Checked for each file, because a sweep can delete one while the client downloads the others.
    if (!(await isFileRetained(context, id))) continue;
    const { fileName, bytes } = await readNamedFile(
      context,
      id,
      `${kind ?? 'dispute-proof'}-${id}`,
    );
    yield { name: `documents/${fileName}`, input: bytes };
  }
}

async function* renderLoanDocuments(
  context: Context,
  userId: string,
  language: Language,
): AsyncGenerator<ArchiveEntry> {
  const applications = await context.db
    .selectFrom('applications')
    .select(['reference', 'offerId'])
    .where('userId', '=', userId)
    .execute();
  for (const { reference, offerId } of applications) {
    const request = { userId, offerId, language };
    // The files' own names hold the lender's proposal number, which may contain a slash.
    const directory = `applications/${reference}`;
    yield {
      name: `${directory}/key-facts.pdf`,
      input: (await renderKfsFile(context, request)).bytes,
    };
    yield {
      name: `${directory}/agreement.html`,
      input: (await renderAgreementFile(context, request)).bytes,
    };
  }
}

/** Nothing is compressed: Node's CompressionStream queues thousands of rows ahead of a slow client. */
async function* generateEntries(
  context: Context,
  userId: string,
  language: Language,
): AsyncGenerator<ArchiveEntry> {
  yield { name: 'my-data.html', input: generatePage(context, userId, language) };
  yield { name: 'my-data.json', input: generateJson(context, userId) };
  yield* readUploads(context, userId);
  yield* renderLoanDocuments(context, userId, language);
}

/** The reply has begun, so the error handler of the routes cannot see a failure in here. */
async function* generateArchive(
  context: Context,
  userId: string,
  language: Language,
): AsyncGenerator<Uint8Array> {
  try {
    yield* makeZip(generateEntries(context, userId, language));
  } catch (error) {
    context.logger.error({ err: error }, 'data export failed');
    // The HTTP server prints this error with all its fields, and the original may quote row values.
    throw new Error('Data export failed; see the preceding log entry');
  }
}

/** The archive is built as the client reads it, so memory holds one page of rows or one file. */
export async function exportData(
  context: Context,
  userId: string,
  language: Language,
): Promise<FileStream> {
  await context.rateLimiter.consume(EXPORT_LIMIT, userId);
  // Also goes out by e-mail, which exposes an export made from a stolen phone.
  await sendNotification(context, userId, {
    template: 'privacy:notifications.dataExported',
    subject: { kind: 'privacy' },
  });
  return {
    fileName: `saaf-credit-data-${getToday(context)}.zip`,
    contentType: 'application/zip',
    bytes: ReadableStream.from(generateArchive(context, userId, language)),
  };
}
