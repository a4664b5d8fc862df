// Production entry point.
import {createCodeSender} from './auth/codeSender.js';
import {runCommand} from './commands/runCommand.js';
import {readConfig} from './config.js';
import {connectDatabase} from './database/connection.js';
import {createLogger} from './logger.js';
import {createMediaStorage} from './media/mediaStorage.js';
import {startServer} from './server.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL);
  const [, pendingMigrations] = await database.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new Error(
      `The database has ${pendingMigrations.length} pending migrations. Run "npm run migrate".`,
    );
  }
  const {url, stopServer} = await startServer({
    config,
    database,
    logger,
    codeSender: createCodeSender(config),
    mediaStorage: createMediaStorage(config),
  });

  const handleSignal = async signal => {
    logger.info({signal}, 'server stopping');
    await stopServer();
    await database.destroy();
    process.exit(0);
  };
  process.once('SIGTERM', handleSignal).once('SIGINT', handleSignal);
  logger.info({url}, 'server listening');
});
