import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** SQLSTATE class 22, whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** Keeps an allow-list of fields: pg and HTTP clients attach row values and bodies to errors. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValue =
    error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: error.name,
    message: quotesValue ? 'data exception' : error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
