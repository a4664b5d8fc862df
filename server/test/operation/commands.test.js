import {readdirSync} from 'node:fs';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {runServerScript} from '../support/serverProcess.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const MIGRATION_COUNT = readdirSync(
  new URL('../../migrations', import.meta.url),
).length;

const server = useTestServer();

describe('plan:grant', () => {
  const grantPlan = (...args) =>
    runServerScript(server, 'src/commands/grantPlan.js', ...args);

  test('sends Pro to the devices of a contact as it is typed', async () => {
    const account = await createTestAccount(server, {contact: '+79123456789'});
    const {cursor} = await account.syncEntries();

    const result = await grantPlan('8 (912) 345-67-89', '2099-03-01');

    expect(result).toEqual({
      exitCode: 0,
      output: '+79123456789 has Pro until 2099-03-01.',
    });
    expect(
      (await account.syncEntries([], cursor)).records.accounts,
    ).toMatchObject([{plan: 'pro', pro_until: '2099-03-01'}]);
  });

  test('refuses a date that does not exist', async () => {
    expect(await grantPlan('anna@smetka.test', '2027-02-30')).toEqual({
      exitCode: 1,
      output: 'Usage: npm run plan:grant -- <contact> <YYYY-MM-DD>',
    });
  });

  test('refuses an unknown contact', async () => {
    expect(await grantPlan('anna@smetka.test', '2099-03-01')).toEqual({
      exitCode: 1,
      output: 'No account has the contact anna@smetka.test',
    });
  });
});

describe('after all migrations are rolled back', () => {
  beforeEach(() => server.database.migrate.rollback(undefined, true));
  afterEach(() => server.database.migrate.latest());

  test('only the tables of the migration tool remain', async () => {
    const tables = await server
      .database('pg_tables')
      .where({schemaname: 'public'})
      .pluck('tablename');

    expect(tables.sort()).toEqual(['knex_migrations', 'knex_migrations_lock']);
  });

  test('the server refuses to start', async () => {
    expect(await runServerScript(server, 'src/index.js')).toEqual({
      exitCode: 1,
      output: `The database has ${MIGRATION_COUNT} pending migrations. Run "npm run migrate".`,
    });
  });

  test('migrate applies all of them again', async () => {
    expect(await runServerScript(server, 'src/commands/migrate.js')).toEqual({
      exitCode: 0,
      output: `Applied ${MIGRATION_COUNT} migrations.`,
    });
  });
});
