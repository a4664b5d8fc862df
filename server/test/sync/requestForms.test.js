// Forms of a request that the apps never send, but another API client may.
import {randomUUID} from 'node:crypto';
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {buildOrderGroup, buildWorkLine} from '@smetka/domain/test/builders';
import {beforeEach, expect, test} from 'vitest';
import {buildInsert, buildUpdate} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let orderId;

beforeEach(async () => {
  account = await createTestAccount(server);
  ({orderId} = await account.createOrder());
});

const buildUpperCaseReceipt = () => ({
  ...buildInsert('receipts', {
    id: randomUUID().toUpperCase(),
    order_id: orderId.toUpperCase(),
  }),
  id: randomUUID().toUpperCase(),
});

test('pulls with an empty body', async () => {
  const {body} = await account.api.post('/sync').send({}).expect(200);

  expect(body.records.orders).toMatchObject([{id: orderId}]);
});

test('acknowledges an upper-case entry id as it was sent', async () => {
  const entry = buildUpperCaseReceipt();

  expect((await account.syncEntries([entry])).acknowledged_ids).toEqual([
    entry.id,
  ]);
});

test('treats both cases of a record id as one record', async () => {
  const entry = buildUpperCaseReceipt();
  const id = entry.payload.id.toLowerCase();

  await account.syncEntries([
    entry,
    buildUpdate('receipts', id, {amount_kopecks: 700}),
  ]);

  expect(await account.readRecords('receipts')).toMatchObject([
    {id, order_id: orderId, amount_kopecks: 700},
  ]);
});

test('accepts an upper-case id in a path', async () => {
  const response = await account.api.get(
    `/orders/${orderId.toUpperCase()}/documents/estimate`,
  );

  expect(response.status).toBe(200);
});

test('returns a timestamp with an offset in UTC', async () => {
  const {records} = await account.syncEntries([
    buildInsert('visits', {
      order_id: orderId,
      starts_at: '2027-01-18T10:00:00+03:00',
    }),
  ]);

  expect(records.visits[0].starts_at).toBe('2027-01-18T07:00:00.000Z');
});

test('rejects an agreed estimate whose total differs from its lines', async () => {
  const agreedEstimate = buildAgreedEstimate(
    buildOrderGroup({workLines: [buildWorkLine()]}),
    {date: '2027-01-18'},
  );

  const {rejections} = await account.syncEntries([
    buildUpdate('orders', orderId, {
      agreed_estimate: {...agreedEstimate, total_kopecks: 1},
    }),
  ]);

  expect(rejections).toMatchObject([{status: 400, field: 'agreed_estimate'}]);
});
