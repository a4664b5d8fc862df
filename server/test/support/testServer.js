// Starts the real server on a new database and a free loopback port. Also used by e2e tests and benchmarks.
import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {FakeCodeSender} from '../../dev/FakeCodeSender.js';
import {readDevelopmentConfig} from '../../dev/developmentConfig.js';
import {
  dropDatabase,
  getDevelopmentDatabaseUrl,
  prepareDatabase,
  replaceDatabaseName,
} from '../../dev/localDatabase.js';
import {createLogger} from '../../src/logger.js';
import {createMediaStorage} from '../../src/media/mediaStorage.js';
import {startServer} from '../../src/server.js';

export function createTestDatabaseUrl() {
  return replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `smetka_test_${randomUUID().slice(0, 8)}`,
  );
}

/**
 * Returns the server's dependencies, its `url`, and `stopServer`, which also drops the database.
 * @param {object} [options] `settings` override environment settings. The rest override dependencies.
 */
export async function startTestServer({settings, ...overrides} = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'smetka-media-'));
  const config = readDevelopmentConfig({
    DATABASE_URL: createTestDatabaseUrl(),
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
    ...settings,
  });
  config.PORT = 0;
  const dependencies = {
    config,
    database: await prepareDatabase(config.DATABASE_URL),
    logger: createLogger(config.LOG_LEVEL),
    mediaStorage: createMediaStorage(config),
    codeSender: new FakeCodeSender(),
    shouldValidateResponses: true,
    ...overrides,
  };
  const server = await startServer(dependencies);
  // The port is known only now. Routes read PUBLIC_URL on each request.
  config.PUBLIC_URL = server.url;

  return {
    ...dependencies,
    url: server.url,
    async stopServer() {
      await server.stopServer();
      await dependencies.database.destroy();
      await dropDatabase(config.DATABASE_URL);
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
