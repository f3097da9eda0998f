import { randomUUID } from 'node:crypto';
import { getToday, runInTransaction } from '@app/server/context.ts';
import { prepareRead, type BorrowerPlaceholders } from '@app/server/db/batched-read.ts';
import { prepareQuery, type Placeholders } from '@app/server/db/prepared-query.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

describe('prepareQuery', () => {
  const queryEcho = prepareQuery(({ db, today }, { text }: Placeholders<{ text: string }>) =>
    db.selectNoFrom([sql`${text}::text`.as('echo'), sql`${today}::date`.as('today')]),
  );

  test('binds the values of each call', async () => {
    await queryEcho(environment.context, { text: 'first' });
    const rows = await queryEcho(environment.context, { text: "D'Souza $1" });
    expect(rows).toMatchObject([{ echo: "D'Souza $1" }]);
  });

  test('follows the business clock', async () => {
    await queryEcho(environment.context, { text: '' });
    environment.clock.advanceDays(1);
    const rows = await queryEcho(environment.context, { text: '' });
    expect(rows).toMatchObject([{ today: getToday(environment.context) }]);
  });

  test('prepares one statement on a connection, whatever the values', async () => {
    const { rows } = await runInTransaction(environment.context, async (context) => {
      for (const text of ['first', 'second']) await queryEcho(context, { text });
      return sql`select from pg_prepared_statements where statement like '%"echo"%'`.execute(
        context.db,
      );
    });
    expect(rows).toHaveLength(1);
  });
});

describe('prepareRead', () => {
  const queryUser = prepareRead(({ db }, { userId }: BorrowerPlaceholders) =>
    db.selectFrom('users').select(['mobile', 'language']).where('users.id', '=', userId),
  );
  const queryCountdown = prepareRead(({ db }, { beforeId }: Placeholders<{ beforeId: number }>) =>
    db
      .selectFrom(sql<{ value: number }>`generate_series(0, ${beforeId} - 1)`.as('value'))
      .select('value')
      .orderBy('value', 'desc'),
  );

  test("gives each concurrent caller that borrower's row and no other", async () => {
    const [first, second] = [await signIn(environment), await signIn(environment)];
    const userIds = [second.userId, randomUUID(), first.userId, second.userId];
    const results = await Promise.all(
      userIds.map((userId) => queryUser(environment.context, { userId })),
    );
    expect(results.map((rows) => rows.map(({ mobile }) => mobile))).toEqual([
      [second.mobile],
      [],
      [first.mobile],
      [second.mobile],
    ]);
  });

  test("keeps each caller's rows in order across several batches", async () => {
    const limits = [...Array(35).keys()];
    const results = await Promise.all(
      limits.map((beforeId) => queryCountdown(environment.context, { beforeId })),
    );
    expect(results).toEqual(
      limits.map((limit) => [...Array(limit).keys()].reverse().map((value) => ({ value }))),
    );
  });

  test('shows an uncommitted change only inside its transaction', async () => {
    const { userId } = await signIn(environment);
    const results = await runInTransaction(environment.context, async (context) => {
      await context.db
        .updateTable('users')
        .set({ language: 'hi' })
        .where('id', '=', userId)
        .execute();
      return Promise.all(
        [context, environment.context].map((reader) => queryUser(reader, { userId })),
      );
    });
    expect(results).toMatchObject([[{ language: 'hi' }], [{ language: 'en' }]]);
  });
});
