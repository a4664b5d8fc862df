// Finds the developer's PostgreSQL server, and creates and drops databases on it.
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {fileURLToPath} from 'node:url';
import {connectDatabase} from '../src/database/connection.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
// A socket URL has no host, which the URL class does not accept together with a user name.
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)(.*)$/;

/** Returns DATABASE_URL, or else the address that `psql` would use, with the database `smetka_dev`. */
export function getDevelopmentDatabaseUrl() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const {DATABASE_URL, PGHOST, PGUSER} = process.env;
  const host =
    PGHOST ??
    (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp');
  return (
    DATABASE_URL ||
    `postgresql:///smetka_dev?host=${host}&user=${PGUSER ?? userInfo().username}`
  );
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${databaseName}$3`);
}

async function runMaintenanceQuery(databaseUrl, sql) {
  const database = connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    await database.raw(sql, [DATABASE_URL_PATTERN.exec(databaseUrl)[2]]);
  } finally {
    await database.destroy();
  }
}

/** Connects to `databaseUrl`, creating the database when it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  const database = connectDatabase(databaseUrl);
  try {
    await database.raw('SELECT 1').catch(error => {
      const isDatabaseMissing = error.code === '3D000';
      if (!isDatabaseMissing) {
        throw error;
      }
      return runMaintenanceQuery(
        databaseUrl,
        "CREATE DATABASE ?? ENCODING 'UTF8' TEMPLATE template0",
      );
    });
  } catch (cause) {
    await database.destroy();
    throw new Error(
      `Cannot use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL in server/.env ` +
        'to postgresql://user:password@localhost/smetka_dev for a role that can create databases.',
      {cause},
    );
  }
  await database.migrate.latest();
  return database;
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceQuery(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
