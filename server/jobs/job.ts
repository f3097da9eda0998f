import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.ts';

/** A payload holds ids only: the queue is neither encrypted nor covered by a cascade. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** The first try included. The wait before retry n is about e^n seconds. */
  maxAttempts: number;
}

export interface JobAttempt {
  isLastAttempt: boolean;
}

/** Each pool has worker slots of its own, so jobs that hang in one cannot delay the other's. */
export type PoolName = 'general' | 'deliveries';

export interface Job {
  name: string;
  poolName: PoolName;
  /** Whether the worker also runs it on a schedule, with no payload. */
  isSweep: boolean;
  run(context: Context, payload: unknown, attempt: JobAttempt): Promise<void>;
}

interface EnqueueOptions {
  /** Real time. The default is now. */
  runAt?: Date;
  /** Replaces a waiting job that has the same key. `removeJobs` expects the form `name:recordId`. */
  jobKey?: string;
  /** Jobs with the same queue name never run concurrently. A retry can be overtaken. */
  queueName?: string;
}

export function defineJobType<Payload>(jobType: JobType<Payload>): JobType<Payload> {
  return jobType;
}

/** `run` must be safe to run twice. */
export function implementJob<Payload>(
  { name, payloadSchema }: JobType<Payload>,
  run: (context: Context, payload: Payload, attempt: JobAttempt) => Promise<void>,
  { poolName = 'general' }: { poolName?: PoolName } = {},
): Job {
  return {
    name,
    poolName,
    isSweep: false,
    run: (context, payload, attempt) => run(context, payloadSchema.parse(payload), attempt),
  };
}

/** A sweep handles all that is due by the Clock, so a missed run loses nothing. */
export function implementSweep(name: string, run: (context: Context) => Promise<void>): Job {
  return { name, poolName: 'general', isSweep: true, run: (context) => run(context) };
}

/** Enqueues through SQL, so that the job commits or rolls back with the caller's transaction. */
export async function enqueueJob<Payload>(
  { db }: Pick<Context, 'db'>,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
  options: EnqueueOptions = {},
): Promise<void> {
  const query = sql`select from graphile_worker.add_job(
    ${jobType.name},
    payload => ${JSON.stringify(payload)}::json,
    max_attempts => ${jobType.maxAttempts},
    run_at => ${options.runAt ?? null},
    job_key => ${options.jobKey ?? null},
    queue_name => ${options.queueName ?? null}
  ) where id is not null`;
  // add_job adds nothing if a worker takes the job with the same key at that instant. That worker
  // cannot see the caller's uncommitted change, so a job must still be added.
  let isAdded = false;
  while (!isAdded) isAdded = (await query.execute(db)).rows.length > 0;
}

/** Removes every waiting job whose key names one of `recordIds`. */
export async function removeJobs({ db }: Context, recordIds: string[]): Promise<void> {
  await sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where split_part(key, ':', 2) = any(${recordIds})
  `.execute(db);
}
