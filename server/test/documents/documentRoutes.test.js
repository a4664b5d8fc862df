import {expect, test} from 'vitest';
import {createBusinessOrder} from '../support/documents.js';
import {buildUpdate} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

async function revalidateAfterUpdate(orderFields) {
  const {account, orderId, getDocument} = await createBusinessOrder(server);
  const {headers} = await getDocument('estimate').expect(200);
  await account.syncEntries([buildUpdate('orders', orderId, orderFields)]);
  return getDocument('estimate').set('If-None-Match', headers.etag);
}

test('answers 304 after an edit that the document does not show', async () => {
  expect((await revalidateAfterUpdate({notes: 'Код 1234'})).status).toBe(304);
});

test('renders again after an edit that the document shows', async () => {
  expect((await revalidateAfterUpdate({discount_percent: 5})).status).toBe(200);
});

test('names the file without markup or header syntax', async () => {
  const {getDocument} = await createBusinessOrder(server, {
    order: {title: '<b>Кухня</b>"\r\nX: 1'},
  });

  const {headers} = await getDocument('estimate').expect(
    'Content-Type',
    'application/pdf',
  );

  expect(decodeURIComponent(headers['content-disposition'])).toContain(
    "UTF-8''Смета № 1 b Кухня b X 1.pdf",
  );
});

test.each([
  ['estimate', 200],
  ['contract', 200],
  ['report', 200],
  ['estimate?variants=1,2', 403],
  ['certificate', 403],
  ['invoice', 403],
  ['change_order', 403],
])(
  'answers a free account’s request for %s with %i',
  async (path, expectedStatus) => {
    const account = await createTestAccount(server);
    const {orderId} = await account.createOrder();

    expect(
      (await account.api.get(`/orders/${orderId}/documents/${path}`)).status,
    ).toBe(expectedStatus);
  },
);

test('names the value that a change order lacks', async () => {
  const {getDocument} = await createBusinessOrder(server);

  const {body} = await getDocument('change_order').expect(400);

  expect(body).toMatchObject({
    code: 'document_incomplete',
    field: 'agreed_estimate',
  });
});

test.each([
  'variants=0',
  'variants=1,1',
  'variants=',
  'number=0',
  'number=1.5',
])('rejects ?%s', async query => {
  const {getDocument} = await createBusinessOrder(server);

  expect((await getDocument('estimate', query)).status).toBe(400);
});

test.each([
  ['estimate', 'variants=7'],
  ['certificate', 'number=9'],
  ['invoice', 'number=1'],
])('does not find the %s with ?%s', async (kind, query) => {
  const {getDocument} = await createBusinessOrder(server);

  expect((await getDocument(kind, query)).status).toBe(404);
});
