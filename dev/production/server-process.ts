import { randomBytes } from 'node:crypto';
import { openSync, closeSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildConsole } from '../console-build.ts';
import manifest from '../../package.json' with { type: 'json' };
import { REPOSITORY_DIRECTORY } from '../expo-cli.ts';
import { loadDevSettings, MAIL_FROM } from '../settings.ts';
import { findFreePort, LOOPBACK_HOST } from '../stand-ins/loopback.ts';
import type { StandIns } from '../stand-ins/stand-ins.ts';

export const SERVER_ENTRY_FILE = join(import.meta.dirname, '../../server/main.ts');
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  pid: number | undefined;
  metricsUrl: string;
  sendSignal(signal: NodeJS.Signals): void;
  /** Resolves to the exit code, or to null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function generateProductionSecrets(): Record<string, string> {
  const generateSecret = (): string => randomBytes(32).toString('base64');
  return {
    TOKEN_SECRET: generateSecret(),
    HASH_SECRET: generateSecret(),
    ENCRYPTION_KEYS: `1:${generateSecret()}`,
  };
}

/** Settings that the production entry accepts once TLS or TRUSTED_PROXIES is added. */
export function buildProductionSettings(
  standIns: StandIns,
  databaseUrl: string,
): Record<string, string> {
  return {
    ...loadDevSettings(standIns.stateDirectory),
    ...standIns.bureau.settings,
    ...standIns.identityProvider.settings,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: standIns.apiUrl.replace(/^http:/, 'https:'),
    ...generateProductionSecrets(),
    LENDER_CATALOGUE_FILE: standIns.lenders.catalogueFile,
    SMS_SENDER_MODULE: join(import.meta.dirname, 'sms-module.ts'),
    SMS_GATEWAY_URL: standIns.inbox.smsGatewayUrl,
    SMTP_URL: standIns.inbox.smtpUrl,
    MAIL_FROM,
  };
}

/** Runs the production entry with its log appended to `logFile`, and resolves once it is ready. */
export async function startServerProcess(
  settings: Record<string, string>,
  logFile: string,
): Promise<ServerProcess> {
  buildConsole();
  const metricsPort = await findFreePort();
  const metricsUrl = `http://${LOOPBACK_HOST}:${metricsPort}`;
  const logDescriptor = openSync(logFile, 'a');
  // The start script sets the memory options, and its `exec` makes the child's pid the server's.
  const child = spawn(manifest.scripts.start, {
    shell: true,
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, ...settings, METRICS_PORT: String(metricsPort) },
    stdio: ['ignore', logDescriptor, 'inherit'],
  });
  closeSync(logDescriptor);
  const exited = once(child, 'exit');

  const isReady = (): Promise<boolean> =>
    fetch(`${metricsUrl}/health/ready`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null)
      throw new Error(`Server exited with ${exitReason} before it was ready`);
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    pid: child.pid,
    metricsUrl,
    sendSignal: (signal) => void child.kill(signal),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
