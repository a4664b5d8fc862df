// Development entry point: prepares the database, seeds the test logins and prints sign-in codes.
import {findOrCreateAccount} from '../src/accounts/accountService.js';
import {generateRandomCode} from '../src/auth/signInCodes.js';
import {runCommand} from '../src/commands/runCommand.js';
import {omitEmptyValues} from '../src/config.js';
import {createLogger} from '../src/logger.js';
import {createMediaStorage} from '../src/media/mediaStorage.js';
import {startServer} from '../src/server.js';
import {FakeCodeSender} from './FakeCodeSender.js';
import {readDevelopmentConfig} from './developmentConfig.js';
import {getDevelopmentDatabaseUrl, prepareDatabase} from './localDatabase.js';
import {seedDemoData} from './seedDemoData.js';
import {TEST_LOGINS, TEST_LOGIN_CODE} from './testLogins.js';

const isTestLogin = contact =>
  TEST_LOGINS.some(login => login.contact === contact);

await runCommand(async () => {
  const config = readDevelopmentConfig({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    ...omitEmptyValues(process.env),
  });
  const dependencies = {
    config,
    database: await prepareDatabase(config.DATABASE_URL),
    logger: createLogger(config.LOG_LEVEL),
    mediaStorage: createMediaStorage(config),
    codeSender: new FakeCodeSender(console.log),
    generateSignInCode: contact =>
      isTestLogin(contact) ? TEST_LOGIN_CODE : generateRandomCode(),
  };
  for (const {contact, demoName} of TEST_LOGINS) {
    const account = await findOrCreateAccount(dependencies.database, contact);
    if (account.industry === null) {
      await seedDemoData(dependencies, account, demoName);
    }
  }
  await startServer(dependencies);
  console.log('The server is ready.');
});
