// Connects to PostgreSQL. Dates and timestamps are read as ISO strings, and all numbers as numbers.
import {fileURLToPath} from 'node:url';
import knex from 'knex';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const {builtins, getTypeParser, setTypeParser} = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.DATE, text => text);
setTypeParser(builtins.TIMESTAMPTZ, text =>
  new Date(parseTimestamp(text)).toISOString(),
);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Statements that a transaction starts together are sent without waiting, and still run in order.
    pipeline: true,
    // Releases an account's lock when the host of the process that holds it has stopped answering.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

export function connectDatabase(databaseUrl) {
  return knex({
    client: 'pg',
    connection: getConnectionOptions(databaseUrl),
    pool: {min: 0, max: 10},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values out of error messages, and so out of the log.
    compileSqlOnError: false,
    migrations: {directory: MIGRATIONS_DIRECTORY},
    // A connection failure also rejects the query, and the caller reports it.
    log: {warn: () => {}},
  });
}

/** Returns whether PostgreSQL refused a value: SQLSTATE class 22 (data) or 23 (constraint). */
export function isRefusedValueError(error) {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code);
}
