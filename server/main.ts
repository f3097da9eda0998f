import { existsSync } from 'node:fs';
import { destination } from 'pino';
import { createCibilClient } from './adapters/cibil/client.ts';
import { createLenderGateway } from './adapters/lender-gateway.ts';
import { createOidcIdentityProvider } from './adapters/oidc-identity-provider.ts';
import { createPostgresFileStore } from './adapters/postgres-file-store.ts';
import { createS3FileStore } from './adapters/s3-file-store.ts';
import { loadSmsSender } from './adapters/sms-sender-module.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { CONSOLE_PAGE_FILE } from './http/console.ts';
import type { Ports } from './ports.ts';
import { productionSettingsSchema } from './production-settings.ts';
import { readSettingsOrExit } from './settings.ts';
import { start } from './start.ts';

const settings = readSettingsOrExit(productionSettingsSchema);
if (settings.ROLE !== 'worker' && !existsSync(CONSOLE_PAGE_FILE)) {
  console.error(
    `The operations console is not built (${CONSOLE_PAGE_FILE} is missing): run npm run build`,
  );
  process.exit(1);
}

const ports: Ports = {
  clock: { now: () => new Date() },
  smsSender: await loadSmsSender(settings),
  mailer: createSmtpMailer(settings),
  fileStore: settings.S3_BUCKET
    ? createS3FileStore(settings)
    : createPostgresFileStore(settings.DATABASE_URL),
  bureauClient: createCibilClient(settings),
  lenderGateway: createLenderGateway(),
  identityProvider: createOidcIdentityProvider(settings),
  logDestination: destination({ sync: false }),
};
const stopRequest = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
const server = await start(settings, ports);

server.context.logger.info({ signal: await stopRequest }, 'stopping');
await server.stop();
await Promise.all([ports.fileStore.close(), ports.bureauClient.close()]);
