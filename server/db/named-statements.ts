import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Holds one entry for each `prepareQuery` call in the source, which bounds it. */
const namesByText = new Map<string, string>();

export function registerNamedStatement(text: string): void {
  if (!namesByText.has(text)) namesByText.set(text, `query_${namesByText.size}`);
}

/** pg prepares a statement once for each connection if it has a name, and kysely passes none. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: namesByText.get(text), text, values });
      return {
        query: runQuery as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
  };
}
