import pg from 'pg';

const DEADLOCK_SQL_STATE = '40P01';
/** Connection exception, insufficient resources, operator intervention, and a closed database. */
const UNAVAILABLE_SQL_STATE_PATTERN = /^(?:08|53|57|55000|3D000)/;
/** pg reports a lost connection or a pool timeout as a plain `Error`. */
const CONNECTION_FAILURE_PATTERN =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|timeout expired/;
const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_SQL_STATE;
}

export function isQueryTimeout(error: Error): boolean {
  return error.message === 'Query read timeout';
}

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError)
    return UNAVAILABLE_SQL_STATE_PATTERN.test(error.code ?? '');
  return (
    SOCKET_ERROR_CODES.has(error.code ?? '') ||
    CONNECTION_FAILURE_PATTERN.test(error.message) ||
    isQueryTimeout(error)
  );
}

export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
