import { setTimeout as sleep } from 'node:timers/promises';
import { runInTransaction } from '@app/server/context.ts';
import { createDatabase, createPool } from '@app/server/db/database.ts';
import { isUnavailableError } from '@app/server/db/errors.ts';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { setUpProxiedEnvironment } from './proxied-environment.ts';

const environment = setUpProxiedEnvironment();
const TIMEOUT_MS = 1500;

function connectWithShortTimeout() {
  const pool = createPool(environment.databaseProxy.databaseUrl, 1, TIMEOUT_MS);
  onTestFinished(() => pool.end());
  return { pool, db: createDatabase(pool) };
}

function acquireLock(db, key) {
  return sql`select pg_advisory_xact_lock(${key})`.execute(db);
}

test('a statement that runs too long is cancelled as unavailable', async () => {
  const { db } = connectWithShortTimeout();
  await expect(sql`select pg_sleep(30)`.execute(db)).rejects.toSatisfy(
    (error) => isUnavailableError(error) && error.message.includes('statement timeout'),
  );
});

test('a connection that gets no reply is closed and not reused', async () => {
  const { pool } = connectWithShortTimeout();
  const client = await pool.connect();
  environment.databaseProxy.setMode('hanging');
  const closing = new Promise((resolve) => client.on('end', resolve));
  await expect(client.query('begin')).rejects.toSatisfy(isUnavailableError);
  await closing;
  client.release();
  expect(pool.totalCount).toBe(0);
});

test('a transaction that is left idle loses its locks', async () => {
  const { db } = connectWithShortTimeout();
  const idleTransaction = db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, 1);
    await acquireLock(environment.context.db, 1);
  });
  await expect(idleTransaction).rejects.toSatisfy(
    (error) => isUnavailableError(error) && !error.message.includes('statement timeout'),
  );
});

test('an invalid statement is not taken for an outage', async () => {
  await expect(sql`select 1 / 0`.execute(environment.context.db)).rejects.not.toSatisfy(
    isUnavailableError,
  );
});

test('both sides of a deadlock commit', async () => {
  const lockedKeys = new Set();
  const lockInOrder = (firstKey, secondKey) =>
    runInTransaction(environment.context, async ({ db }) => {
      await acquireLock(db, firstKey);
      lockedKeys.add(firstKey);
      while (!lockedKeys.has(secondKey)) await sleep(10);
      await acquireLock(db, secondKey);
      return 'committed';
    });
  expect(await Promise.all([lockInOrder(2, 3), lockInOrder(3, 2)])).toEqual([
    'committed',
    'committed',
  ]);
});
