import pg from 'pg';

const DEADLOCK_CODE = '40P01';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a demoted primary
  '25P03', // idle-in-transaction timeout
  DEADLOCK_CODE,
  '53', // insufficient resources
  '57', // operator intervention, which includes shutdown and the statement timeout
];

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg, pg-pool and kysely give these errors neither a class nor a code. */
const DRIVER_ERROR_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Client was closed and is not queryable',
  'Connection terminated',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Postgres connection has been discarded',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

export function isDeadlockError(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_CODE;
}

/** True when the statement was not at fault, so that it can succeed later. */
export function isUnavailableError(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, cause } = error;
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => code.startsWith(prefix));
  }
  if (SOCKET_ERROR_CODES.includes(code) || DRIVER_ERROR_MESSAGES.includes(message)) return true;
  return cause instanceof Error && isUnavailableError(cause);
}
