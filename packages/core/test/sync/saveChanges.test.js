import {DAY_MS} from '@smetka/domain/dates';
import {
  SAMPLE_FIELDS,
  buildClient,
  buildOrder,
} from '@smetka/domain/test/builders';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createId, createInsert, createUpdate} from '../../src/changes.js';
import {
  moveFailedEntry,
  saveChanges,
} from '../../src/redux/thunks/outboxThunks.js';
import {createSignedInDevice} from './FakeServer.js';

const client = buildClient();
const order = buildOrder({client_id: client.id, title: 'Kitchen'});

const createDevice = () =>
  createSignedInDevice({clients: [client], orders: [order]});
const buildInserts = (table, rowCount, fields) =>
  Array.from({length: rowCount}, () =>
    createInsert(table, {...SAMPLE_FIELDS[table], ...fields}),
  );

test.each([
  ['only changed fields', {title: 'Kitchen', notes: 'New'}, {notes: 'New'}],
  [
    'related fields together',
    {status: 'completed'},
    {status: 'completed', archived: false},
  ],
  ['no undefined value', {title: undefined}, {}],
])('an update carries %s', (_name, fields, expectedFields) => {
  expect(createUpdate('orders', order, fields).fields).toStrictEqual(
    expectedFields,
  );
});

test.each([
  ['client_limit_reached', buildInserts('clients', 5)],
  ['row_limit_reached', buildInserts('tasks', 3001, {order_id: order.id})],
  ['parent_not_found', buildInserts('tasks', 1, {order_id: createId()})],
  [
    'record_not_found',
    [createUpdate('clients', buildClient(), {name: 'Deleted'})],
  ],
  ['order_not_archivable', [createUpdate('orders', order, {archived: true})]],
])('%s refuses the whole save', async (code, changes) => {
  const {device} = await createDevice();

  await expect(
    device.dispatch(
      saveChanges([...buildInserts('price_items', 1), ...changes]),
    ),
  ).rejects.toMatchObject({code});

  expect(device.outbox).toEqual([]);
});

test.each([
  ['500 entries', buildInserts('price_items', 1001), [500, 500, 1]],
  [
    '300,000 characters',
    buildInserts('task_templates', 3, {
      steps: Array(200).fill('x'.repeat(500)),
    }),
    [2, 1],
  ],
])('a request carries at most %s', async (_name, changes, expectedCounts) => {
  const {server, device} = await createDevice();

  await device.dispatch(saveChanges(changes));
  await device.runSync();

  expect(
    server.requests
      .map(({data}) => JSON.parse(data).entries?.length)
      .filter(Boolean),
  ).toEqual(expectedCounts);
});

test("an entry's time follows the server's clock", async () => {
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime('2027-03-10T12:00:00.000Z');
  const {server, device} = await createDevice();
  server.clockOffsetMs = -DAY_MS;
  await device.runSync();
  await device.goOffline();
  vi.setSystemTime('2027-03-10T12:30:00.000Z');

  await device.insertRecord('clients');

  expect(device.outbox[0].payload.updated_at).toBe('2027-03-09T12:30:00.000Z');
});

test.each([
  ['an insert without an order', 'clients', {}, order.id, 'invalid_value'],
  [
    'to a missing order',
    'tasks',
    {order_id: order.id},
    createId(),
    'parent_not_found',
  ],
])('moving %s is refused', async (_name, table, fields, orderId, code) => {
  const {server, device} = await createDevice();
  server.rejectionCode = 'invalid_value';
  await device.insertRecord(table, fields);
  await device.runSync();

  await expect(
    device.dispatch(moveFailedEntry(device.outbox[0].id, orderId)),
  ).rejects.toMatchObject({code});
});
