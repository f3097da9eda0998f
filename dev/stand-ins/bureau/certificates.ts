import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@app/core/calendar.ts';
import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from '../loopback.ts';

const VALID_DAY_COUNT = 3650;
const IP_ADDRESS_NAME_TYPE = 7;

export interface CertificateFiles {
  certificateFile: string;
  keyFile: string;
}

/** Creates a self-signed certificate unless `directory` has it. The peer trusts it directly. */
export async function ensureCertificate(
  directory: string,
  name: string,
): Promise<CertificateFiles> {
  const files = {
    certificateFile: join(directory, `${name}-certificate.pem`),
    keyFile: join(directory, `${name}-key.pem`),
  };
  if (existsSync(files.certificateFile)) return files;
  const pems = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + VALID_DAY_COUNT * DAY_MS),
    extensions: [
      { name: 'extKeyUsage', serverAuth: true, clientAuth: true },
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  await mkdir(directory, { recursive: true });
  await writeFile(files.keyFile, pems.private, { mode: 0o600 });
  await writeFile(files.certificateFile, pems.cert);
  return files;
}
