import {beforeEach, expect, test} from 'vitest';
import {seedEntries} from '../../dev/seedEntries.js';
import {changeAccountRecords} from '../../src/database/accountTransaction.js';
import {pushEntries} from '../../src/sync/pushEntries.js';
import {buildDelete, buildInsert, buildUpdate} from '../support/entries.js';
import {waitForBlockedQueries} from '../support/locks.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;

async function seedRecords(count, table, fields) {
  const entries = Array.from({length: count}, () => buildInsert(table, fields));
  await seedEntries(server, account.id, entries);
  return entries.map(({payload}) => payload.id);
}

beforeEach(async () => {
  account = await createTestAccount(server, {isPro: true});
});

test('returns nothing for a current cursor', async () => {
  const {cursor} = await account.syncEntries([buildInsert('clients')]);

  const response = await account.syncEntries([], cursor);

  expect([response.records, response.cursor]).toEqual([{}, cursor]);
});

test('returns on the second page what changed after the first', async () => {
  const ids = await seedRecords(9999, 'price_items');
  const firstPage = await account.syncEntries();
  await seedEntries(server, account.id, [
    buildUpdate('price_items', ids[0], {unit: 'м²'}),
    buildDelete('price_items', ids[1]),
  ]);

  const secondPage = await account.syncEntries([], firstPage.cursor);

  expect(firstPage.records.price_items).toHaveLength(9998);
  expect([firstPage.has_more, secondPage.has_more]).toEqual([true, false]);
  expect(secondPage.records.price_items.map(({id}) => id).sort()).toEqual(
    [ids[0], ids.at(-1)].sort(),
  );
  expect(secondPage.deleted_ids).toEqual({price_items: [ids[1]]});
});

test('returns a written record on a page that ends before it', async () => {
  await seedRecords(300, 'clients', {notes: 'я'.repeat(10_000)});

  const firstPage = await account.syncEntries([
    buildInsert('price_items', {name: 'Грунтовка'}),
  ]);

  expect(firstPage).toMatchObject({
    has_more: true,
    records: {price_items: [{name: 'Грунтовка'}]},
  });
});

test('splits large records into pages of about 4 MiB', async () => {
  await seedRecords(300, 'clients', {notes: 'я'.repeat(10_000)});

  const firstPage = await account.syncEntries();
  const secondPage = await account.syncEntries([], firstPage.cursor);

  expect([firstPage.has_more, secondPage.has_more]).toEqual([true, false]);
  expect(
    firstPage.records.clients.length + secondPage.records.clients.length,
  ).toBe(300);
});

test('skips no record when two transactions overlap a pull', async () => {
  const {cursor} = await account.syncEntries();
  const pendingResponses = await changeAccountRecords(
    server,
    account.id,
    async scope => {
      await pushEntries(scope, [buildInsert('clients', {name: 'Анна'})]);
      const requests = [
        account.syncEntries([], cursor),
        account.syncEntries([buildInsert('clients', {name: 'Игорь'})]),
      ];
      await Promise.all([requests[0], waitForBlockedQueries(server, 1)]);
      return requests;
    },
  );

  const [firstPull] = await Promise.all(pendingResponses);
  const secondPull = await account.syncEntries([], firstPull.cursor);

  const clients = [firstPull, secondPull].flatMap(
    ({records}) => records.clients ?? [],
  );
  expect(clients.map(({name}) => name).sort()).toEqual(['Анна', 'Игорь']);
});

test('refuses a malformed cursor', async () => {
  expect(
    await account.api.post('/sync').send({cursor: 'yesterday', entries: []}),
  ).toMatchObject({
    status: 400,
    body: {field: 'cursor'},
  });
});

test('applies nothing when the cursor is ahead of the database', async () => {
  await account.api
    .post('/sync')
    .send({cursor: '99:', entries: [buildInsert('clients')]})
    .expect(409);

  expect(await account.readRecords('clients')).toEqual([]);
});
