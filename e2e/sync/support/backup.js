import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';

const runCommand = promisify(execFile);

/** Dumps the database, and returns a function that restores the dump. */
export async function createBackup(server) {
  const directory = await mkdtemp(path.join(tmpdir(), 'smetka-backup-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const dumpPath = path.join(directory, 'database.dump');
  const databaseOption = `--dbname=${server.config.DATABASE_URL}`;
  await runCommand('pg_dump', [
    databaseOption,
    '--format=custom',
    `--file=${dumpPath}`,
  ]);
  return () =>
    runCommand('pg_restore', [
      databaseOption,
      '--clean',
      '--single-transaction',
      dumpPath,
    ]);
}
