// Runs the production entry and the operator's commands as child processes.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Returns an environment that holds the required settings and nothing else. */
export function buildEnvironment(settings) {
  return {
    DATABASE_URL: 'postgresql:///smetka',
    PUBLIC_URL: 'https://smetka.test',
    AUTH_SECRET: 'a-test-secret-with-32-characters',
    SMTP_URL: 'smtp://smetka.test',
    MAIL_FROM: 'hello@smetka.test',
    MEDIA_DIRECTORY: tmpdir(),
    ...settings,
  };
}

// PGPORT, PGPASSWORD and the like can be part of a developer's database address.
const getProcessOptions = environment => ({
  cwd: SERVER_DIRECTORY,
  env: {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
    ),
    ...environment,
  },
});

/** Runs `node ...args` to its end, and returns `{exitCode, output}`. */
export function runScript(args, environment) {
  return new Promise(resolve =>
    execFile(
      process.execPath,
      args,
      getProcessOptions(environment),
      (error, stdout, stderr) =>
        resolve({
          exitCode: error ? error.code : 0,
          output: (stdout + stderr).trim(),
        }),
    ),
  );
}

/** Runs `node ...args` on the database of the test `server`. */
export function runServerScript({config}, ...args) {
  return runScript(args, buildEnvironment({DATABASE_URL: config.DATABASE_URL}));
}

/** Starts the production entry. `stopProcess(signal)` returns its exit code. */
export async function spawnServerProcess(settings) {
  const child = spawn(process.execPath, ['src/index.js'], {
    ...getProcessOptions(
      buildEnvironment({
        PORT: await findFreePort(),
        // As in the `start` script.
        MALLOC_ARENA_MAX: '2',
        ...settings,
      }),
    ),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stopProcess = async signal => {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  };

  const logMessages = [];
  const url = await new Promise((resolve, reject) => {
    exit.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logMessages.push(entry.msg);
      if (entry.msg === 'server listening') {
        resolve(entry.url);
      }
    });
  });
  return {url, pid: child.pid, logMessages, stopProcess};
}

/** Runs spawnServerProcess for the rest of the current test. */
export async function startServerProcess(settings) {
  const serverProcess = await spawnServerProcess(settings);
  onTestFinished(() => serverProcess.stopProcess('SIGKILL'));
  return serverProcess;
}
