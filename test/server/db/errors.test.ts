import { isUnavailableError } from '@app/server/db/errors.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

// The migrator does this when it releases its lock after a failed transaction.
test('reusing a connection that was cut in a transaction counts as unavailability', async () => {
  const reuse = environment.context.db.connection().execute(async (connection) => {
    const transaction = connection
      .transaction()
      .execute((db) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db));
    await Promise.allSettled([transaction]);
    await sql`select 1`.execute(connection);
  });
  await expect(reuse).rejects.toSatisfy(isUnavailableError);
});
