import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {grantPro} from '../../src/accounts/accountService.js';
import {createBusinessOrder} from '../support/documents.js';
import {buildDelete, buildUpdate} from '../support/entries.js';
import {extractPdfText} from '../support/pdf.js';
import {startServerProcess} from '../support/serverProcess.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

afterEach(() => vi.useRealTimers());

async function createDownloadedOrder() {
  const job = await createBusinessOrder(server);
  const response = await job.getDocument('estimate').expect(200);
  return {...job, response};
}

test('repeats an unchanged PDF with its name and ETag', async () => {
  const {getDocument, response} = await createDownloadedOrder();

  await getDocument('estimate')
    .expect('ETag', response.headers.etag)
    .expect('Content-Disposition', response.headers['content-disposition'])
    .expect(200, response.body);
});

test('does not serve a cached PDF to another account', async () => {
  const {orderId} = await createDownloadedOrder();
  const {api} = await createTestAccount(server);

  expect((await api.get(`/orders/${orderId}/documents/estimate`)).status).toBe(
    404,
  );
});

test('does not serve the cached PDF of a deleted order', async () => {
  const {account, orderId, getDocument} = await createDownloadedOrder();

  await account.syncEntries([buildDelete('orders', orderId)]);

  expect((await getDocument('estimate')).status).toBe(404);
});

test('prints an edit that another server process stored', async () => {
  const {account, orderId} = await createBusinessOrder(server);
  const {url} = await startServerProcess({
    DATABASE_URL: server.config.DATABASE_URL,
  });
  async function downloadText() {
    const response = await fetch(
      `${url}/orders/${orderId}/documents/estimate`,
      {
        headers: {Authorization: `Bearer ${account.sessionToken}`},
      },
    );
    return extractPdfText(Buffer.from(await response.arrayBuffer()));
  }
  await downloadText();

  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Веранда'}),
  ]);

  expect(await downloadText()).toContain('Веранда');
});

describe('after midnight in the account’s time zone', () => {
  beforeEach(() => {
    vi.setSystemTime('2027-01-18T23:50:00+03:00');
  });
  const passMidnight = () => vi.setSystemTime('2027-01-19T00:10:00+03:00');

  test('an estimate has the new date', async () => {
    const {getDocument} = await createDownloadedOrder();

    passMidnight();

    const {body} = await getDocument('estimate').expect(200);
    expect(await extractPdfText(body)).toContain('от 19 января 2027');
  });

  test('an expired plan gets no cached certificate', async () => {
    const {account, getDocument} = await createBusinessOrder(server);
    await grantPro(server, account.id, '2027-01-18');
    await getDocument('certificate').expect(200);

    passMidnight();

    expect((await getDocument('certificate')).status).toBe(403);
  });
});
