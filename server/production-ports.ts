import { destination } from 'pino';
import { createCibilClient } from './adapters/cibil/client.ts';
import { createLenderGateway } from './adapters/lender-gateway.ts';
import { createOidcIdentityProvider } from './adapters/oidc-identity-provider.ts';
import { createPostgresFileStore } from './adapters/postgres-file-store.ts';
import { createS3FileStore } from './adapters/s3-file-store.ts';
import { loadSmsSender } from './adapters/sms-sender-module.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import type { Ports } from './ports.ts';
import type { ProductionSettings } from './production-settings.ts';

/** A write for each line would cost more than formatting it. pino also flushes on exit. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 200 };

export async function createProductionPorts(settings: ProductionSettings): Promise<Ports> {
  return {
    clock: { now: () => new Date() },
    smsSender: await loadSmsSender(settings),
    mailer: createSmtpMailer(settings),
    fileStore: settings.S3_BUCKET
      ? await createS3FileStore(settings)
      : createPostgresFileStore(settings.DATABASE_URL),
    bureauClient: createCibilClient(settings),
    lenderGateway: createLenderGateway(),
    identityProvider: createOidcIdentityProvider(settings),
    logDestination: destination(LOG_BUFFERING),
  };
}
