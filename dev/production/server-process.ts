import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import manifest from '../../package.json' with { type: 'json' };
import { buildConsole } from '../console-build.ts';
import { killChildOnCrash } from '../crash-cleanup.ts';
import { REPOSITORY_DIRECTORY } from '../paths.ts';
import { loadDevSettings, MAIL_FROM } from '../settings.ts';
import { findFreePort, isServing, LOOPBACK_HOST } from '../stand-ins/loopback.ts';
import type { StandIns } from '../stand-ins/stand-ins.ts';

export const SERVER_ENTRY_FILE = join(import.meta.dirname, '../../server/main.ts');
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  pid: number | undefined;
  metricsUrl: string;
  hasExited(): boolean;
  sendSignal(signal: NodeJS.Signals): void;
  /** Resolves to the exit code, or to null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Returns the variables and the Node options that `npm start` sets. */
export function parseStartScript(): { env: Record<string, string>; execArgv: string[] } {
  const words = manifest.scripts.start.split(' ');
  const assignments = words.filter((word) => /^\w+=/.test(word));
  return {
    env: parseEnv(assignments.join('\n')) as Record<string, string>,
    execArgv: words.filter((word) => word.startsWith('--')),
  };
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
  killChildOnCrash(child);
  const exited = once(child, 'exit');
  const getExitReason = (): number | string | null => child.exitCode ?? child.signalCode;

  while (!(await isServing(`${metricsUrl}/health/ready`))) {
    if (getExitReason() !== null) {
      throw new Error(`Server exited with ${getExitReason()} before it was ready`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    pid: child.pid,
    metricsUrl,
    hasExited: () => getExitReason() !== null,
    sendSignal: (signal) => void child.kill(signal),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
