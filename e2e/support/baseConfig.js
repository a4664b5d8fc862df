// Settings that the e2e tests and the screenshots share.
import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PHONE_VIEWPORT = {width: 390, height: 844};
export const DESKTOP_VIEWPORT = {width: 1440, height: 900};

// Workers inherit both values. Each run has its own directory, so that runs can overlap.
process.env.E2E_RUN_DIRECTORY ??= path.join(
  ROOT_DIRECTORY,
  'test-results',
  String(process.pid),
);
process.env.TZ = 'Europe/Moscow';

export const PREVIEW_BUILD_DIRECTORY = path.join(
  process.env.E2E_RUN_DIRECTORY,
  'build/preview',
);
export const WEB_BUILD_DIRECTORY = path.join(
  process.env.E2E_RUN_DIRECTORY,
  'build/web',
);

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export const BUILD_PROJECTS = ['preview', 'web'].map(name => ({
  name: `build ${name}`,
  testDir: path.join(ROOT_DIRECTORY, 'e2e/setup'),
  testMatch: `${name}.setup.js`,
  timeout: 600_000,
}));

export const BASE_CONFIG = {
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'output'),
  globalTeardown: path.join(ROOT_DIRECTORY, 'e2e/setup/removeBuilds.js'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 15_000},
  // The server and the packages are plain ES modules, which need no transformation.
  build: {external: ['**/server/**', '**/packages/**']},
  use: {
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    actionTimeout: 20_000,
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
  },
};
