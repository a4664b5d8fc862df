// storageVersion1.json is what version 1 wrote on a device. Never regenerate it: a format change needs a migration.
import {readFileSync} from 'node:fs';
import {TABLE_NAMES} from '@smetka/domain/tables';
import {expect, onTestFinished, test} from 'vitest';
import {getOrderTotals} from '../../src/redux/selectors/orderTotals.js';
import {selectOrderGroups} from '../../src/redux/selectors/recordSelectors.js';
import {FakeServer} from './FakeServer.js';
import {TestDevice} from './TestDevice.js';

const {session, storage} = JSON.parse(
  readFileSync(new URL('storageVersion1.json', import.meta.url)),
);

async function openStoredAccount() {
  const server = new FakeServer();
  const device = new TestDevice({sendRequest: server.sendRequest});
  onTestFinished(() => device.stopApp());
  device.isOnline = false;
  device.disk.session = session;
  device.disk.getStorage(`account-${session.account_id}`).values = new Map(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await device.restartApp();
  return {server, device};
}

test('a version 1 account opens with every record', async () => {
  const {device} = await openStoredAccount();

  expect(
    Object.fromEntries(
      TABLE_NAMES.map(table => [table, device.listRecords(table).length]),
    ),
  ).toMatchObject({
    accounts: 1,
    clients: 2,
    orders: 1,
    work_lines: 1,
    receipts: 2,
    materials: 1,
    photos: 1,
    tasks: 0,
    visits: 1,
    expenses: 2,
    share_links: 1,
    task_templates: 1,
    price_items: 1,
  });
});

test('a version 1 account shows its pending and failed edits', async () => {
  const {device} = await openStoredAccount();

  expect(device.listRecords('receipts')).toMatchObject([
    {amount_kopecks: 70_000, sync_status: 'pending'},
    {
      amount_kopecks: 900,
      sync_status: 'failed',
      failed_entry: {rejection: {field: 'date'}},
    },
  ]);
  expect(
    getOrderTotals(selectOrderGroups(device.state)[0]).receivedKopecks,
  ).toBe(70_000);
});

test('a version 1 account sends its pending entries in order, from its cursor', async () => {
  const {server, device} = await openStoredAccount();

  await device.runSync();

  expect(
    JSON.parse(server.requests.find(({url}) => url === '/sync').data),
  ).toMatchObject({
    cursor: storage.checkpoint.cursor,
    entries: [
      {table: 'receipts', op: 'update'},
      {table: 'clients', op: 'insert'},
      {table: 'tasks', op: 'delete'},
    ],
  });
});
