// Records for the tests of documents and links.
import {randomUUID} from 'node:crypto';
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {signChangeOrder} from '@smetka/domain/documents/changeOrders';
import {buildOrderGroup, buildWorkLine} from '@smetka/domain/test/builders';
import {buildDocumentInput} from '@smetka/domain/test/documentBuilders';
import {BUSINESS_DETAILS} from '@smetka/domain/test/documentSamples';
import {buildUpdate} from '../../server/test/support/entries.js';

/** Total 100,000 in two sections, an advance of 30,000, and a second variant of 55,000. */
export const BATHROOM_ORDER = {
  client: {name: 'Анна Соколова'},
  order: {
    title: 'Ванная',
    address: 'ул. Гагарина, 14',
    start_date: '2027-02-01',
    deadline: '2027-02-20',
    variant_names: {1: 'Стандарт', 2: 'Эконом'},
  },
  work_lines: [
    {name: 'Штукатурка', section: 'Стены', sort: 1, price_kopecks: 60_000_00},
    {name: 'Стяжка', section: 'Пол', sort: 2, price_kopecks: 40_000_00},
    {name: 'Покраска', variant: 2, price_kopecks: 55_000_00},
  ],
  receipts: [{kind: 'advance', amount_kopecks: 30_000_00}],
};

/** BATHROOM_ORDER without its second variant, which needs Pro. */
export const FREE_BATHROOM_ORDER = {
  ...BATHROOM_ORDER,
  order: {...BATHROOM_ORDER.order, variant_names: {}},
  work_lines: BATHROOM_ORDER.work_lines.slice(0, 2),
};

/** Returns BATHROOM_ORDER with an invoice, and a signed supplementary agreement that added its second line. */
export function buildInvoicedOrder() {
  const workLines = FREE_BATHROOM_ORDER.work_lines.map(buildWorkLine);
  const agreedGroup = buildOrderGroup({workLines: workLines.slice(0, 1)});
  const order = {
    ...BATHROOM_ORDER.order,
    agreed_estimate: buildAgreedEstimate(agreedGroup, {date: '2027-01-05'}),
    invoices: [
      {
        id: randomUUID(),
        number: 1,
        date: '2027-01-05',
        amount_kopecks: 30_000_00,
      },
    ],
  };
  const agreedEstimate = signChangeOrder(
    buildDocumentInput({order, workLines}),
    randomUUID(),
  );
  return {
    ...BATHROOM_ORDER,
    order: {...order, agreed_estimate: agreedEstimate},
  };
}

/** Returns a Pro account with business details and BATHROOM_ORDER, and the order's id. */
export async function createBusinessAccount(createAccount, description) {
  const account = await createAccount({isPro: true});
  await account.syncEntries([
    buildUpdate('accounts', account.id, BUSINESS_DETAILS),
  ]);
  const {orderId} = await account.createOrder({
    ...BATHROOM_ORDER,
    ...description,
  });
  return {account, orderId};
}

/** Returns the URL of a new link that asks for approval of either variant. */
export async function createApprovalLink(account, orderId) {
  const {body} = await account.api
    .post('/links')
    .send({
      order_id: orderId,
      kind: 'estimate',
      variants: [1, 2],
      is_approval_requested: true,
    })
    .expect(200);
  return body.url;
}
