import { createPostgresFileStore } from '@app/server/adapters/postgres-file-store.ts';
import { createSmtpMailer } from '@app/server/adapters/smtp-mailer.ts';
import type { Context } from '@app/server/context.ts';
import type { Ports } from '@app/server/ports.ts';
import { parseSettings, settingsSchema } from '@app/server/settings.ts';
import { start } from '@app/server/start.ts';
import { drainJobs, runDueWork } from './jobs.ts';
import { loadDevSettings } from './settings.ts';
import { startBureauStandIn, type BureauStandIn } from './stand-ins/bureau/stand-in.ts';
import { createMovableClock } from './stand-ins/clock.ts';
import { startInbox, type InboxMessage } from './stand-ins/inbox.ts';
import { startLendersStandIn, type LendersStandIn } from './stand-ins/lenders/stand-in.ts';
import { LOOPBACK_HOST } from './stand-ins/loopback.ts';
import type { StandInOptions } from './stand-ins/options.ts';

export interface EnvironmentOptions {
  databaseUrl: string;
  apiPort: number;
  stateDirectory: string;
  logDestination: Ports['logDestination'];
  /** Overrides, as environment variables. */
  settings?: Record<string, string>;
  lenderStepDelayMs?: number;
  onInboxMessage?: (message: InboxMessage) => void;
}

/** The real server, wired to a stand-in for each outside system. */
export interface Environment extends StandInOptions {
  context: Context;
  bureau: BureauStandIn;
  lenders: LendersStandIn;
  drainJobs(): Promise<void>;
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const { databaseUrl, apiPort, stateDirectory, logDestination } = options;
  await using resources = new AsyncDisposableStack();

  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const clock = createMovableClock(stateDirectory);
  const inbox = await startInbox(options.onInboxMessage);
  resources.defer(() => inbox.stop());
  const standInOptions: StandInOptions = { apiUrl, clock, inbox, stateDirectory };
  const bureau = await startBureauStandIn(standInOptions);
  resources.defer(() => bureau.stop());
  const lenders = await startLendersStandIn({
    ...standInOptions,
    stepDelayMs: options.lenderStepDelayMs,
  });
  resources.defer(() => lenders.stop());
  const fileStore = createPostgresFileStore(databaseUrl);
  resources.defer(() => fileStore.close());

  const settings = parseSettings(settingsSchema, {
    ...loadDevSettings(stateDirectory),
    DATABASE_URL: databaseUrl,
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    LENDER_CATALOGUE_FILE: lenders.catalogueFile,
    ...options.settings,
  });
  const server = await start(settings, {
    clock,
    smsSender: inbox.smsSender,
    mailer: createSmtpMailer({ SMTP_URL: inbox.smtpUrl, MAIL_FROM: 'mail@saaf-credit.example' }),
    fileStore,
    bureauClient: bureau.client,
    lenderGateway: lenders.gateway,
    logDestination,
  });
  resources.defer(() => server.stop());

  const runningResources = resources.move();
  return {
    ...standInOptions,
    context: server.context,
    bureau,
    lenders,
    drainJobs: () => drainJobs(server.context),
    runDueWork: () => runDueWork(server.context),
    stop: () => runningResources.disposeAsync(),
  };
}
