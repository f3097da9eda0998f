import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase, createPool, type Database } from '@app/server/db/database.ts';
import {
  buildProductionSettings,
  startServerProcess,
  type ServerProcess,
} from '../production/server-process.ts';
import { createScratchStorage } from '../scratch.ts';
import { startDatabaseProxy, type DatabaseProxy } from '../stand-ins/database-proxy.ts';
import { findFreePort, LOOPBACK_HOST } from '../stand-ins/loopback.ts';
import { startStandIns, type StandIns } from '../stand-ins/stand-ins.ts';
import { startBalancer, type Balancer } from './balancer.ts';

const ROLES = ['api', 'api', 'worker', 'worker'] as const;

/** With the queue's and the file store's pools, the four processes hold at most 40 connections. */
const DATABASE_POOL_SIZE = '4';
const OBSERVER_POOL_SIZE = 2;

/** Marks the processes' connections in pg_stat_activity. */
export const APPLICATION_NAME = 'drill-server';

export const LENDER_STEP_DELAY_MS = 2000;

/** Makes a delivery last long enough for its worker to be killed during it. */
const LENDER_REPLY_DELAY_MS = 200;

/** A production process that is restarted after each kill. */
export interface ClusterNode extends Pick<ServerProcess, 'sendSignal'>, AsyncDisposable {
  role: (typeof ROLES)[number];
  /** Counts the times that `killProcess` found the process already ended, by an exit or a signal. */
  crashCount: number;
  /** Returns the log of the current process. */
  readLog(): Promise<string>;
  killProcess(): Promise<void>;
  restartProcess(): Promise<void>;
}

export interface Cluster extends AsyncDisposable {
  /** Bypasses `databaseProxy`, so no fault affects it. */
  db: Database;
  databaseProxy: DatabaseProxy;
  balancer: Balancer;
  standIns: StandIns;
  nodes: ClusterNode[];
}

async function startNode(
  role: ClusterNode['role'],
  settings: Record<string, string>,
  logPathPrefix: string,
  balancer: Balancer,
): Promise<ClusterNode> {
  const port = await findFreePort();
  let startCount = 0;
  const getLogFile = (): string => `${logPathPrefix}-${startCount}.log`;

  async function startProcess(): Promise<ServerProcess> {
    startCount += 1;
    const nodeSettings = { ...settings, ROLE: role, PORT: String(port) };
    const startedProcess = await startServerProcess(nodeSettings, getLogFile());
    if (role === 'api') balancer.ports.add(port);
    return startedProcess;
  }

  let serverProcess = await startProcess();
  const node: ClusterNode = {
    role,
    crashCount: 0,
    readLog: () => readFile(getLogFile(), 'utf8'),
    sendSignal: (signal) => serverProcess.sendSignal(signal),
    async killProcess() {
      if (serverProcess.hasExited()) node.crashCount += 1;
      await serverProcess.stop('SIGKILL');
      balancer.ports.delete(port);
    },
    async restartProcess() {
      serverProcess = await startProcess();
    },
    [Symbol.asyncDispose]: () => node.killProcess(),
  };
  return node;
}

/** Starts two APIs behind a balancer and two workers, on a scratch database and the stand-ins. */
export async function startCluster(logDirectory?: string): Promise<Cluster> {
  await using resources = new AsyncDisposableStack();
  const { databaseUrl, stateDirectory } = resources.use(await createScratchStorage());
  const db = resources.use(createDatabase(createPool(databaseUrl, OBSERVER_POOL_SIZE)));
  const databaseProxy = resources.use(await startDatabaseProxy(databaseUrl));
  const balancer = resources.use(await startBalancer());
  const standIns = await startStandIns({
    apiUrl: balancer.url,
    stateDirectory,
    lenderStepDelayMs: LENDER_STEP_DELAY_MS,
  });
  resources.defer(() => standIns.stop());
  for (const lender of standIns.lenders.all) {
    lender.setBehaviour({ delayMs: LENDER_REPLY_DELAY_MS });
  }

  const settings = {
    ...buildProductionSettings(standIns, databaseProxy.databaseUrl),
    DATABASE_POOL_SIZE,
    PGAPPNAME: APPLICATION_NAME,
    TRUSTED_PROXIES: LOOPBACK_HOST,
  };
  const nodeStarts = ROLES.map(async (role, index) => {
    const logPathPrefix = join(logDirectory ?? stateDirectory, `${role}-${index}`);
    return resources.use(await startNode(role, settings, logPathPrefix, balancer));
  });
  // If one start fails, the others must still be registered for disposal.
  await Promise.allSettled(nodeStarts);
  const nodes = await Promise.all(nodeStarts);

  const runningResources = resources.move();
  return {
    db,
    databaseProxy,
    balancer,
    standIns,
    nodes,
    [Symbol.asyncDispose]: () => runningResources.disposeAsync(),
  };
}
