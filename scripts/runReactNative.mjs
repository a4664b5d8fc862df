import {execFileSync} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function getPackageDirectory(packageName) {
  return path.dirname(
    createRequire(import.meta.url).resolve(`${packageName}/package.json`),
  );
}

/** Runs the React Native CLI and returns its standard output. Throws when it fails. */
export function runReactNative(commandArguments) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
