import type { ColumnType } from 'kysely';

/** A `timestamptz` column, read and written as an ISO timestamp. */
export type Timestamp = string;

/** A `json` or `jsonb` column: read as `Value`, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
