import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setDefaultCACertificates } from 'node:tls';
import { staffApi } from '@app/core/api/staff.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { buildProductionSettings, startServerProcess } from '@app/dev/production/server-process.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { ensureCertificate } from '@app/dev/stand-ins/bureau/certificates.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { startStandIns } from '@app/dev/stand-ins/stand-ins.ts';
import { expect, test } from 'vitest';

test('staff sign in to the production entry, under a __Host- cookie', async () => {
  await using resources = new AsyncDisposableStack();
  const { databaseUrl, stateDirectory } = resources.use(await createScratchStorage());
  const { certificateFile, keyFile } = await ensureCertificate(stateDirectory, 'api');
  setDefaultCACertificates([await readFile(certificateFile)]);
  const port = String(await findFreePort());
  const standIns = await startStandIns({ apiUrl: `https://127.0.0.1:${port}`, stateDirectory });
  resources.defer(() => standIns.stop());
  const server = await startServerProcess(
    {
      ...buildProductionSettings(standIns, databaseUrl),
      ROLE: 'api',
      PORT: port,
      TLS_CERT_FILE: certificateFile,
      TLS_KEY_FILE: keyFile,
    },
    join(stateDirectory, 'server.log'),
  );
  resources.defer(() => server.stop());

  const admin = await signInStaff(standIns);
  expect(admin.headers.cookie).toMatch(/^__Host-staff_session=/);
  expect(await admin.call(staffApi.getSession)).toMatchObject({ role: 'admin' });
});
