// Accounts, orders and links for tests of documents and public pages.
import {BUSINESS_DETAILS} from '@smetka/domain/test/documentSamples';
import supertest from 'supertest';
import {buildUpdate} from './entries.js';
import {createTestAccount} from './testAccount.js';

/** Total 130,000 and balance 35,000. The tiles' cost of 32,000 and the crew pay of 25,000 are private. */
export const TILING_JOB = {
  order: {discount_percent: 10},
  work_lines: [{price_kopecks: 100_000_00}],
  materials: [
    {
      name: 'Плитка',
      unit_cost_kopecks: 32_000_00,
      client_price_kopecks: 40_000_00,
    },
  ],
  expenses: [{category: 'crew_pay', amount_kopecks: 25_000_00}],
  receipts: [
    {amount_kopecks: 100_000_00},
    {kind: 'refund', amount_kopecks: 5_000_00},
  ],
};

/** Creates a Pro account with business and bank details, and one order as `description` gives it. */
export async function createBusinessOrder(
  server,
  {account: accountFields, ...description} = TILING_JOB,
) {
  const account = await createTestAccount(server, {isPro: true});
  await account.syncEntries([
    buildUpdate('accounts', account.id, {
      industry: 'renovation',
      ...BUSINESS_DETAILS,
      ...accountFields,
    }),
  ]);
  const ids = await account.createOrder(description);
  return {
    ...ids,
    account,
    getDocument: (kind, query) =>
      account.api.get(`/orders/${ids.orderId}/documents/${kind}`).query(query),
  };
}

/** Adds a link to what createBusinessOrder returns. `getShared` sends no session token. */
export async function createSharedOrder(server, linkFields, description) {
  const order = await createBusinessOrder(server, description);
  const {body: link} = await order.account.api
    .post('/links')
    .send({order_id: order.orderId, ...linkFields})
    .expect(200);
  return {
    ...order,
    link,
    getShared: (path = '') => supertest(link.url).get(path),
  };
}

/** Returns the fingerprint in the approval form of an HTML `response`, or '' when it has no form. */
export function getFingerprint(response) {
  return /name="fingerprint" value="([^"]+)"/.exec(response.text)?.[1] ?? '';
}

/** Returns the text of an HTML `response`, with one ordinary space for every run of tags and white space. */
export function getPageText(response) {
  return response.text.replace(/(<[^>]*>|&nbsp;|\s)+/g, ' ');
}
