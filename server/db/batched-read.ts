// A round trip to PostgreSQL costs more than a borrower's rows do. Requests that make the same read
// in one turn of the event loop therefore share a statement. Nothing is cached.
import { ApiError } from '@app/core/api/errors.ts';
import DataLoader from 'dataloader';
import { sql, type Compilable } from 'kysely';
import type { Context } from '../context.ts';
import {
  prepareQuery,
  type BuildContext,
  type Placeholders,
  type PreparedQuery,
} from './prepared-query.ts';

/** Small enough that a burst spreads over the pool's connections. */
const MAX_BATCH_SIZE = 16;

/** The parameters that a read can take. Validate each first: a bad value fails its whole batch. */
const PARAMETER_TYPES = {
  userId: 'uuid',
  id: 'uuid',
  beforeId: 'bigint',
  offset: 'bigint',
  batchIndex: 'integer',
} as const;

type ParameterName = keyof typeof PARAMETER_TYPES;
type ReadParams = Partial<Record<ParameterName, string | number | null>>;
type ReadBuilder<Params, Row> = (
  context: BuildContext,
  placeholders: Placeholders<Params>,
) => Compilable<Row>;

export type BorrowerPlaceholders = Placeholders<{ userId: string }>;
export type RecordPlaceholders = Placeholders<{ id: string; userId: string }>;

/** Runs the read once for each index of the parameter arrays. Each run keeps its order of rows. */
function prepareBatchQuery<Params, Row>(
  build: ReadBuilder<Params, Row>,
): PreparedQuery<Record<string, unknown[]>, Row & { batchIndex: number }> {
  return prepareQuery((context, arrays) => {
    const names = Object.keys(arrays) as ParameterName[];
    // The subquery hides the array's length, so that PostgreSQL keeps one plan for every length.
    const typedArrays = names.map(
      (name) => sql`(select ${arrays[name]}::${sql.raw(PARAMETER_TYPES[name])}[])`,
    );
    const columns: object = Object.fromEntries(
      names.map((name) => [name, sql.ref(`batch.${name}`)]),
    );
    return context.db
      .selectFrom([
        sql`unnest(${sql.join(typedArrays)})`.as<'batch'>(
          sql`batch(${sql.join(names.map((name) => sql.id(name)))})`,
        ),
        sql`lateral ${build(context, columns as Placeholders<Params>)}`.as('item'),
      ])
      .select(sql.ref('batchIndex').as('batchIndex'))
      .selectAll('item')
      .$castTo<Row & { batchIndex: number }>();
  });
}

/** Like `prepareQuery`, for a select that many borrowers make at once. */
export function prepareRead<Params extends ReadParams, Row>(
  build: ReadBuilder<Params, Row>,
): PreparedQuery<Params, Row> {
  const queryBatch = prepareBatchQuery(build);
  const loaders = new WeakMap<Context, DataLoader<Params, Row[]>>();

  async function readBatch(context: Context, batch: readonly Params[]): Promise<Row[][]> {
    const requests = batch.map((params, batchIndex) => ({ ...params, batchIndex }));
    const names = Object.keys(requests[0] ?? {}) as ParameterName[];
    const arrays = names.map((name) => [name, requests.map((request) => request[name])] as const);
    const results = batch.map((): Row[] => []);
    for (const { batchIndex, ...row } of await queryBatch(context, Object.fromEntries(arrays))) {
      results[batchIndex]?.push(row as Row);
    }
    return results;
  }

  function createLoader(context: Context): DataLoader<Params, Row[]> {
    const loader = new DataLoader((batch: readonly Params[]) => readBatch(context, batch), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      // A transaction has its own context, so no other request could join its batch.
      batchScheduleFn: context.db.isTransaction ? undefined : (dispatch) => setImmediate(dispatch),
    });
    loaders.set(context, loader);
    return loader;
  }

  return (context, params) => (loaders.get(context) ?? createLoader(context)).load(params);
}

/** Returns the row of a read that yields at most one. No row means no such record. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError('not-found');
  return row;
}
