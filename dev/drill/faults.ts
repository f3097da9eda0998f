import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from '@app/core/credit/model/numbers.ts';
import { sql } from 'kysely';
import type { BureauBehaviour } from '../stand-ins/bureau/behaviour.ts';
import type { DatabaseMode } from '../stand-ins/database-proxy.ts';
import type { Inbox } from '../stand-ins/inbox.ts';
import type { LenderBehaviour } from '../stand-ins/lenders/state.ts';
import { applyTemporarily } from './apply-temporarily.ts';
import { APPLICATION_NAME, type Cluster } from './cluster.ts';
import type { Random } from './random.ts';
import { killBusyWorker, type HeldJob } from './worker-kill.ts';

export interface FaultContext {
  cluster: Cluster;
  random: Random;
  durationMs: number;
  onJobInterrupted: (job: HeldJob) => void;
}

export interface Fault {
  name: string;
  /** What `inject` counts. */
  unit: string;
  /** Resolves once the fault has been lifted, with how many of `unit` it affected. */
  inject: (context: FaultContext) => Promise<number>;
}

const apiKill: Fault = {
  name: 'API killed',
  unit: 'processes',
  async inject({ cluster, random }) {
    const api = random.pickItem(cluster.nodes.filter(({ role }) => role === 'api'));
    await api.killProcess();
    await api.restartProcess();
    return 1;
  },
};

const workerKill: Fault = {
  name: 'worker killed',
  unit: 'jobs',
  async inject({ cluster, random, onJobInterrupted }) {
    const workers = random.shuffleItems(cluster.nodes.filter(({ role }) => role === 'worker'));
    const kill = await killBusyWorker(cluster.db, workers);
    if (!kill) return 0;
    for (const job of kill.heldJobs) onJobInterrupted(job);
    await kill.worker.restartProcess();
    return kill.heldJobs.length;
  },
};

const replyLoss: Fault = {
  name: 'API replies lost',
  unit: 'replies',
  inject: ({ cluster: { balancer }, durationMs }) =>
    applyTemporarily(
      [balancer],
      { isLosingReplies: true },
      durationMs,
      () => balancer.statuses.length,
    ),
};

const backendTermination: Fault = {
  name: 'database sessions terminated',
  unit: 'connections',
  async inject({ cluster }) {
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}
    `.execute(cluster.db);
    return rows.length;
  },
};

function createDatabaseFault(mode: DatabaseMode): Fault {
  return {
    name: `database ${mode}`,
    unit: 'connections',
    async inject({ cluster: { databaseProxy }, durationMs }) {
      const initialCount = databaseProxy.failedConnectionCount;
      databaseProxy.setMode(mode);
      await sleep(durationMs);
      databaseProxy.setMode('normal');
      return databaseProxy.failedConnectionCount - initialCount;
    },
  };
}

function createBureauFault(mode: BureauBehaviour['mode']): Fault {
  return {
    name: `bureau ${mode}`,
    unit: 'requests',
    inject({ cluster, durationMs }) {
      const { bureau } = cluster.standIns;
      return applyTemporarily([bureau.behaviour], { mode }, durationMs, () =>
        bureau.countRequests(),
      );
    },
  };
}

function createLenderFault(availability: LenderBehaviour['availability']): Fault {
  return {
    name: `lenders ${availability}`,
    unit: 'requests',
    inject({ cluster, random, durationMs }) {
      const { all } = cluster.standIns.lenders;
      const lenders = random.shuffleItems(all).slice(0, all.length / 2);
      const behaviours = lenders.map(({ behaviour }) => behaviour);
      return applyTemporarily(behaviours, { availability }, durationMs, () =>
        sumBy(lenders, ({ rawRequests }) => rawRequests.length),
      );
    },
  };
}

const webhookRepetition: Fault = {
  name: 'lenders repeating',
  unit: 'webhooks',
  inject({ cluster, durationMs }) {
    const lenders = cluster.standIns.lenders.all;
    const behaviours = lenders.map(({ behaviour }) => behaviour);
    return applyTemporarily(behaviours, { isRepeating: true }, durationMs, () =>
      sumBy(
        lenders.flatMap((lender) => lender.listApplications()),
        ({ eventCount, replyCount }) => eventCount + replyCount,
      ),
    );
  },
};

function createMailFault(mailMode: Inbox['mailMode']): Fault {
  return {
    name: `mail ${mailMode}`,
    unit: 'messages',
    inject({ cluster, durationMs }) {
      const { inbox } = cluster.standIns;
      return applyTemporarily([inbox], { mailMode }, durationMs, () => inbox.mailAttemptCount);
    },
  };
}

function createSmsFault(smsMode: Inbox['smsMode']): Fault {
  return {
    name: `SMS ${smsMode}`,
    unit: 'messages',
    inject({ cluster, durationMs }) {
      const { inbox } = cluster.standIns;
      return applyTemporarily([inbox], { smsMode }, durationMs, () => inbox.smsAttemptCount);
    },
  };
}

/** One target's faults take turns. Those of different targets overlap. */
export const FAULTS_BY_TARGET: Record<string, Fault[]> = {
  api: [apiKill],
  worker: [workerKill],
  balancer: [replyLoss],
  database: [backendTermination, createDatabaseFault('down'), createDatabaseFault('hanging')],
  bureau: [createBureauFault('down'), createBureauFault('hanging'), createBureauFault('malformed')],
  lenders: [createLenderFault('down'), createLenderFault('hanging'), webhookRepetition],
  mail: [createMailFault('down'), createMailFault('hanging'), createMailFault('repeating')],
  sms: [createSmsFault('down'), createSmsFault('hanging')],
};
