import { sql } from 'kysely';
import type { TestEnvironment } from './environment.ts';

export interface SearchTarget {
  location: string;
  text: string;
}

/** Every row of every table, including the job queue and the default file store. */
export async function readAllTables({ context: { db } }: TestEnvironment) {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);
  const rowsByTable: Record<string, object[]> = {};
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql<object>`select * from ${sql.id(schemaname, tablename)}`.execute(db);
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

/** One target for each stored value, located as `table.column`, with binary values decoded. */
export async function readAllColumns(environment: TestEnvironment): Promise<SearchTarget[]> {
  return Object.entries(await readAllTables(environment)).flatMap(([table, rows]) =>
    rows.flatMap(Object.entries).map(([column, value]) => ({
      location: `${table}.${column}`,
      text: Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value),
    })),
  );
}

/** The base64 characters that depend on `value` alone, for each of its three possible offsets. */
function listBase64Forms(value: string) {
  return [0, 1, 2].map((offset) =>
    Buffer.from(' '.repeat(offset) + value)
      .toString('base64')
      .slice(Math.ceil((offset * 4) / 3), Math.floor(((offset + value.length) * 4) / 3)),
  );
}

function createPlainPattern(value: string) {
  // Six digits also occur by chance inside ids and timestamps.
  const isCode = /^\d{6}$/.test(value);
  return new RegExp(isCode ? `(?<![\\da-f.])${value}(?![\\da-f])` : RegExp.escape(value), 'i');
}

/** Returns the sorted locations that hold any of the ASCII `values`: as is, in hex or in base64. */
export function findCopies(targets: SearchTarget[], values: string[]) {
  const patterns = values.map(createPlainPattern);
  const encodedForms = values.flatMap((value) => [
    Buffer.from(value).toString('hex'),
    ...listBase64Forms(value),
  ]);
  const matches = targets.filter(
    ({ text }) =>
      patterns.some((pattern) => pattern.test(text)) ||
      encodedForms.some((form) => text.includes(form)),
  );
  return [...new Set(matches.map(({ location }) => location))].sort();
}
