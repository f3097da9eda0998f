import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Keyring } from './keyring.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  errorCode: ErrorCode;
  /** Counts in this process's memory, which saves a database write. */
  isPerProcess?: boolean;
}

/** Uses a connection of its own, so a call inside a transaction can exhaust the pool. */
export interface RateLimiter {
  /** Counts one use, and throws the limit's error once it is exceeded. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one use. */
  refund(limit: RateLimit, subject: string): Promise<void>;
  /** Throws the limit's error if no use is left, without counting one. */
  assertAvailable(limit: RateLimit, subject: string): Promise<void>;
  /** Deletes the stored counters of `subjects` under every limit. */
  deleteCounters(subjects: string[]): Promise<void>;
}

type Counter = RateLimiterMemory | RateLimiterPostgres;

function createCounter(pool: pg.Pool, limit: RateLimit): Counter {
  const options = { keyPrefix: limit.name, points: limit.maxCount, duration: limit.windowSeconds };
  if (limit.isPerProcess) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

function createLimitError(limit: RateLimit, { msBeforeNext }: RateLimiterRes): ApiError {
  return new ApiError(limit.errorCode, { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}

export function createRateLimiter(pool: pg.Pool, keyring: Keyring): RateLimiter {
  const countersByName = new Map<string, Counter>();

  function getCounter(limit: RateLimit): Counter {
    const counter = countersByName.get(limit.name) ?? createCounter(pool, limit);
    countersByName.set(limit.name, counter);
    return counter;
  }

  /** A subject can be a mobile number or an IP address, so the table holds only its hash. */
  function hashSubject(subject: string): string {
    return keyring.hash('rate-limit', subject);
  }

  function getKey(limit: RateLimit, subject: string): string {
    return limit.isPerProcess ? subject : hashSubject(subject);
  }

  return {
    async consume(limit, subject) {
      try {
        await getCounter(limit).consume(getKey(limit, subject));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createLimitError(limit, error) : error;
      }
    },
    async refund(limit, subject) {
      await getCounter(limit).reward(getKey(limit, subject));
    },
    async assertAvailable(limit, subject) {
      const usage = await getCounter(limit).get(getKey(limit, subject));
      if (usage?.remainingPoints === 0) throw createLimitError(limit, usage);
    },
    async deleteCounters(subjects) {
      await pool.query(`delete from rate_limits where split_part(key, ':', 2) = any($1)`, [
        subjects.map(hashSubject),
      ]);
    },
  };
}
