import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lendersApi } from '@app/core/api/lenders.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { getLenderConnection, loadCatalogue } from '@app/server/features/lenders/service.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { buildCatalogueEntry } from '../../support/offers.ts';

const environment = setUpEnvironment();

async function loadFile(content: string | Buffer) {
  const { context, stateDirectory } = environment;
  const path = join(stateDirectory, `${randomUUID()}.json`);
  await writeFile(path, content);
  await loadCatalogue({
    ...context,
    settings: { ...context.settings, LENDER_CATALOGUE_FILE: path },
  });
}

function serializeLenders(...overrides: object[]) {
  return JSON.stringify({ lenders: overrides.map(buildCatalogueEntry) });
}

async function findPartner(lenderId: string) {
  const { lenders } = await createApiClient(environment.apiUrl).call(lendersApi.listPartners);
  return lenders.find(({ id }) => id === lenderId);
}

test('adds a lender that the database lacks', async () => {
  await loadFile(serializeLenders({ id: 'added', name: 'Added Bank' }));
  expect(await findPartner('added')).toMatchObject({ name: 'Added Bank', isActive: true });
});

test('never overwrites a stored lender', async () => {
  await loadFile(serializeLenders({ id: 'teal-river', name: 'Renamed' }));
  expect(await findPartner('teal-river')).toMatchObject({ name: 'Teal River Sample Bank' });
});

test('loads when several processes start together', async () => {
  const lenders = Array.from({ length: 30 }, (_value, index) => ({ id: `concurrent-${index}` }));
  const files = [lenders, lenders.toReversed(), lenders].map((entries) =>
    serializeLenders(...entries),
  );
  await Promise.all(files.map(loadFile));
  expect(await findPartner('concurrent-29')).toBeDefined();
});

test('adds no lender from a file with one invalid field', async () => {
  await expect(
    loadFile(serializeLenders({ id: 'valid' }, { id: 'invalid', payoutHours: 0 })),
  ).rejects.toThrow('lender "invalid", field payoutHours');
  expect(await findPartner('valid')).toBeUndefined();
});

test('reads a file with a byte order mark', async () => {
  await loadFile(`\ufeff${serializeLenders({ id: 'marked' })}`);
  expect(await findPartner('marked')).toBeDefined();
});

test('refuses another encoding, which would garble names', async () => {
  const bytes = Buffer.from(serializeLenders({ id: 'latin', name: 'Crédit' }), 'latin1');
  await expect(loadFile(bytes)).rejects.toThrow('not encoded in UTF-8');
});

test('stores the secret encrypted', async () => {
  const { secretEncrypted } = await environment.context.db
    .selectFrom('lenders')
    .select('secretEncrypted')
    .where('id', '=', 'kite')
    .executeTakeFirstOrThrow();
  expect(secretEncrypted.includes('whsec_')).toBe(false);
});

test('an unknown lender has no connection', async () => {
  expect(await getLenderConnection(environment.context, 'unknown')).toBeNull();
});
