import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { CatalogueLender } from '@app/core/offers/catalogue.ts';
import { parseCatalogue } from '@app/core/offers/parse-catalogue.ts';
import type { Context } from '../../context.ts';
import { SettingsError } from '../../settings.ts';
import { insertMissingLenders } from './rows.ts';

function createCatalogueError(path: string, problems: string[]): SettingsError {
  const lines = problems.map((problem) => `  ${problem}`);
  return new SettingsError([`Invalid LENDER_CATALOGUE_FILE ${path}:`, ...lines].join('\n'));
}

async function readCatalogueFile(path: string): Promise<CatalogueLender[]> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw createCatalogueError(path, [error.message]);
  });
  if (!isUtf8(bytes)) throw createCatalogueError(path, ['not encoded in UTF-8']);
  // TextDecoder drops the byte order mark that some editors write.
  const reading = parseCatalogue(new TextDecoder().decode(bytes));
  if (!reading.ok) throw createCatalogueError(path, reading.problems);
  return reading.lenders;
}

/** Adds the lenders that the database lacks. It never overwrites one, as staff may have edited it. */
export async function loadCatalogue(context: Context): Promise<void> {
  const lenders = await readCatalogueFile(context.settings.LENDER_CATALOGUE_FILE);
  const addedCount = await insertMissingLenders(context, lenders);
  context.logger.info({ lenderCount: lenders.length, addedCount }, 'catalogue loaded');
}
