import { createOidcIdentityProvider } from '@app/server/adapters/oidc-identity-provider.ts';
import { createPostgresFileStore } from '@app/server/adapters/postgres-file-store.ts';
import { createSmtpMailer } from '@app/server/adapters/smtp-mailer.ts';
import type { Context } from '@app/server/context.ts';
import type { Ports } from '@app/server/ports.ts';
import { parseSettings, settingsSchema } from '@app/server/settings.ts';
import { start } from '@app/server/start.ts';
import { sql } from 'kysely';
import { drainJobs, runDueWork } from './jobs.ts';
import { loadDevSettings, MAIL_FROM } from './settings.ts';
import { LOOPBACK_HOST } from './stand-ins/loopback.ts';
import { startStandIns, type StandIns, type StandInsOptions } from './stand-ins/stand-ins.ts';

export interface EnvironmentOptions extends Omit<StandInsOptions, 'apiUrl'> {
  databaseUrl: string;
  apiPort: number;
  logDestination: Ports['logDestination'];
  /** The default is the PostgreSQL store. The caller closes one that it passes. */
  fileStore?: Ports['fileStore'];
  /** Overrides, as environment variables. */
  settings?: Record<string, string>;
}

/** The real server, wired to a stand-in for each outside system. */
export interface Environment extends StandIns {
  context: Context;
  drainJobs(): Promise<void>;
  runDueWork(): Promise<void>;
  resetRateLimits(): Promise<void>;
}

export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const { databaseUrl, apiPort, stateDirectory, logDestination } = options;
  await using resources = new AsyncDisposableStack();

  const standIns = await startStandIns({
    ...options,
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
  });
  resources.defer(() => standIns.stop());
  const fileStore =
    options.fileStore ??
    resources.adopt(createPostgresFileStore(databaseUrl), (store) => store.close());

  const settings = parseSettings(settingsSchema, {
    ...loadDevSettings(stateDirectory),
    DATABASE_URL: databaseUrl,
    PORT: String(apiPort),
    PUBLIC_URL: standIns.apiUrl,
    LENDER_CATALOGUE_FILE: standIns.lenders.catalogueFile,
    ...options.settings,
  });
  const server = await start(settings, {
    clock: standIns.clock,
    smsSender: standIns.inbox.smsSender,
    mailer: createSmtpMailer({ SMTP_URL: standIns.inbox.smtpUrl, MAIL_FROM }),
    fileStore,
    bureauClient: standIns.bureau.client,
    lenderGateway: standIns.lenders.gateway,
    identityProvider: createOidcIdentityProvider(standIns.identityProvider.settings),
    logDestination,
  });
  resources.defer(() => server.stop());

  const { context } = server;
  const runningResources = resources.move();
  return {
    ...standIns,
    context,
    drainJobs: () => drainJobs(context),
    runDueWork: () => runDueWork(context),
    async resetRateLimits() {
      await sql`delete from rate_limits`.execute(context.db);
    },
    stop: () => runningResources.disposeAsync(),
  };
}
