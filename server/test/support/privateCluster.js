// A PostgreSQL cluster in a temporary directory, for tests that crash it. It listens only on a socket there.
import {execFile, spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const DEBIAN_ROOT_DIRECTORY = '/usr/lib/postgresql';
const ROLE_NAME = 'smetka';

const readOutput = (program, ...args) =>
  spawnSync(program, args, {encoding: 'utf8'}).stdout?.trim();

function findBinaryDirectory() {
  const debianVersions = existsSync(DEBIAN_ROOT_DIRECTORY)
    ? readdirSync(DEBIAN_ROOT_DIRECTORY)
    : [];
  const directory = [
    readOutput('pg_config', '--bindir'),
    ...debianVersions.map(version =>
      path.join(DEBIAN_ROOT_DIRECTORY, version, 'bin'),
    ),
  ].find(candidate => candidate && existsSync(path.join(candidate, 'initdb')));
  if (!directory) {
    throw new Error(
      `initdb is neither in "pg_config --bindir" nor under ${DEBIAN_ROOT_DIRECTORY}`,
    );
  }
  return directory;
}

/** Returns the `uid` and `gid` to run PostgreSQL with. It refuses to run as root. */
function getClusterOwner() {
  return process.getuid() === 0
    ? {
        uid: Number(readOutput('id', '-u', 'postgres')),
        gid: Number(readOutput('id', '-g', 'postgres')),
      }
    : {uid: process.getuid(), gid: process.getgid()};
}

export async function createPrivateCluster() {
  const binaryDirectory = findBinaryDirectory();
  const owner = getClusterOwner();
  const directory = await mkdtemp(path.join(tmpdir(), 'smetka-pg-'));
  await chown(directory, owner.uid, owner.gid);
  const runProgram = (name, ...args) =>
    promisify(execFile)(path.join(binaryDirectory, name), args, {
      ...owner,
      cwd: directory,
      env: {
        PGDATA: path.join(directory, 'data'),
        PGHOST: directory,
        PGUSER: ROLE_NAME,
        LC_ALL: 'C',
      },
    });
  const startCluster = () =>
    runProgram(
      'pg_ctl',
      'start',
      '--log=postgres.log',
      `--options=-h '' -k '${directory}'`,
    );
  // Immediate mode writes no checkpoint, so the next start runs crash recovery.
  const crashCluster = () => runProgram('pg_ctl', 'stop', '--mode=immediate');

  await runProgram(
    'initdb',
    `--username=${ROLE_NAME}`,
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await startCluster();
  return {
    getDatabaseUrl: name =>
      `postgresql:///${name}?host=${directory}&port=5432&user=${ROLE_NAME}`,
    runProgram,
    startCluster,
    crashCluster,
    removeCluster: () =>
      crashCluster().finally(() => rm(directory, {recursive: true})),
  };
}
