// Building a large query costs kysely more than running it, and planning it costs PostgreSQL more
// still. A prepared query is built once for each process and planned once for each connection.
import type { Day } from '@app/core/calendar.ts';
import {
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
} from 'kysely';
import { getToday, type Context } from '../context.ts';
import type { Database } from './database.ts';
import { registerNamedStatement } from './named-statements.ts';

/** A value, or SQL that stands for one: a placeholder or an outer column. */
export type Operand<Value> = Value | Expression<Value>;

/** Has no clock, settings or keys, so that nothing which can change is compiled into the SQL. */
export interface BuildContext {
  db: Database;
  today: Expression<Day>;
}

/** The first argument of a query fragment that both prepared and ordinary queries can use. */
export type QueryContext = Context | BuildContext;

export type Placeholders<Params> = { [Name in keyof Params]: Expression<Params[Name]> };

export type PreparedQuery<Params, Row> = (
  context: Context,
  params: Required<Params>,
) => Promise<Row[]>;

type ValueResolver = (context: Context, params: Record<string, unknown>) => unknown;

class Placeholder {
  readonly resolveValue: ValueResolver;

  constructor(resolveValue: ValueResolver) {
    this.resolveValue = resolveValue;
  }
}

/** Writes all but placeholders as literals, so that one plan can use limits and partial indexes. */
class PreparedQueryCompiler extends PostgresQueryCompiler {
  readonly #placeholderNumbers = new Map<Placeholder, number>();

  protected override appendValue(value: unknown): void {
    if (!(value instanceof Placeholder)) return this.appendImmediateValue(value);
    if (!this.#placeholderNumbers.has(value)) {
      this.addParameter(value);
      this.#placeholderNumbers.set(value, this.numParameters);
    }
    this.append(`$${this.#placeholderNumbers.get(value)}`);
  }
}

function createPlaceholder<Value>(resolveValue: ValueResolver): Expression<Value> {
  return sql.val(new Placeholder(resolveValue)).$castTo<Value>();
}

export function selectToday(context: QueryContext): Operand<Day> {
  return 'today' in context ? context.today : getToday(context);
}

/** Call it at module level. `build` runs once, with a placeholder for each key of `Params`. */
export function prepareQuery<Params extends object, Row>(
  build: (context: BuildContext, placeholders: Placeholders<Params>) => Compilable<Row>,
): PreparedQuery<Params, Row> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  function compileQuery(db: Database, names: string[]): CompiledQuery<Row> {
    const placeholders = Object.fromEntries(
      names.map((name) => [name, createPlaceholder((_context, params) => params[name])]),
    ) as Placeholders<Params>;
    const today = createPlaceholder<Day>(getToday);
    const { query, queryId } = build({ db, today }, placeholders).compile();
    const result = new PreparedQueryCompiler().compileQuery(query, queryId);
    registerNamedStatement(result.sql);
    return result;
  }

  return async (context, params) => {
    compiledQuery ??= compileQuery(context.db, Object.keys(params));
    const parameters = (compiledQuery.parameters as Placeholder[]).map(({ resolveValue }) =>
      resolveValue(context, params),
    );
    const { rows } = await context.db.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
