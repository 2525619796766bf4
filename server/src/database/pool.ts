import pg from 'pg';
import type {Logger} from 'pino';

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

// Socket and DNS failures; SQLSTATE classes 08 (connection) and 57P (shutdown); 53300 (too many connections).
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P..|53300)$/;
// pg's own errors for a lost connection and an exhausted pool have no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  size: number,
): pg.Pool {
  // By default a date becomes midnight in the time zone of this process.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, text => text);

  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: size,
    types,
  });
  // Without these listeners a lost connection, idle or checked out, ends the process.
  pool.on('error', error =>
    logger.warn({error}, 'An idle database connection failed'),
  );
  pool.on('connect', client =>
    client.on('error', error =>
      logger.debug({error}, 'A database connection failed'),
    ),
  );
  return pool;
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? UNAVAILABLE_CODE.test(String(error.code))
    : UNAVAILABLE_MESSAGE.test(error.message);
}
