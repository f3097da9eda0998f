import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setDefaultCACertificates } from 'node:tls';
import { applyForLoan, getApplication } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { queryDatabase } from '@app/dev/database.ts';
import { buildProductionSettings, startServerProcess } from '@app/dev/production/server-process.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { ensureCertificate } from '@app/dev/stand-ins/bureau/certificates.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { startStandIns } from '@app/dev/stand-ins/stand-ins.ts';
import { MIGRATIONS } from '@app/server/db/migrations/index.ts';
import { beforeAll, expect, test } from 'vitest';

const POLL_OPTIONS = { timeout: 45_000, interval: 200 };
let standIns;
let settings;

beforeAll(async () => {
  await using resources = new AsyncDisposableStack();
  const { databaseUrl, stateDirectory } = resources.use(await createScratchStorage());
  const port = await findFreePort();
  const { certificateFile, keyFile } = await ensureCertificate(stateDirectory, 'api');
  setDefaultCACertificates([await readFile(certificateFile)]);
  standIns = await startStandIns({
    apiUrl: `https://127.0.0.1:${port}`,
    stateDirectory,
    lenderStepDelayMs: 100,
  });
  resources.defer(() => standIns.stop());
  settings = {
    ...buildProductionSettings(standIns, databaseUrl),
    PORT: String(port),
    TLS_CERT_FILE: certificateFile,
    TLS_KEY_FILE: keyFile,
  };

  await Promise.all(
    ['api', 'worker', 'worker'].map(async (role) => {
      const server = await startServer({ ROLE: role });
      resources.defer(() => server.stop());
    }),
  );
  const runningResources = resources.move();
  return () => runningResources.disposeAsync();
});

function startServer(overrides) {
  return startServerProcess(
    { ...settings, ...overrides },
    join(standIns.stateDirectory, 'server.log'),
  );
}

async function prepareBorrower(environment) {
  const borrower = await registerBorrower(environment);
  await checkScore(environment, borrower);
  await uploadDocuments(borrower);
  return borrower;
}

test('three processes that start together apply each migration once', async () => {
  const rows = await queryDatabase(
    settings.DATABASE_URL,
    'select name from kysely_migration order by name',
  );
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});

test('a borrower goes from sign-in to a disbursed loan over TLS', async () => {
  const borrower = await prepareBorrower(standIns);
  const { id } = await applyForLoan(borrower);
  await expect
    .poll(async () => (await getApplication(borrower, id)).status, POLL_OPTIONS)
    .toBe('disbursed');
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const port = await findFreePort();
  const server = await startServer({ ROLE: 'both', PORT: String(port) });
  const borrower = await prepareBorrower({ ...standIns, apiUrl: `https://127.0.0.1:${port}` });
  const lender = standIns.lenders.getLender('teal-river');
  lender.setBehaviour({ delayMs: 1500 });
  const earlierRequestCount = lender.rawRequests.length;

  const search = searchOffers(borrower);
  await expect
    .poll(() => lender.rawRequests.length, POLL_OPTIONS)
    .toBeGreaterThan(earlierRequestCount);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect((await search).offers).not.toEqual([]);
});
