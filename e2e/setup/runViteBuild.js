import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {ROOT_DIRECTORY} from '../support/baseConfig.js';

export async function runViteBuild(projectDirectory, outputDirectory) {
  await promisify(execFile)(
    'npx',
    [
      'vite',
      'build',
      projectDirectory,
      '--outDir',
      outputDirectory,
      '--logLevel',
      'error',
    ],
    {cwd: ROOT_DIRECTORY},
  );
}
