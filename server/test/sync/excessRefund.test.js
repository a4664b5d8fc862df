// Two offline devices can each record a valid refund, and together refund more than was paid.
import {beforeAll, expect, test} from 'vitest';
import {createSharedOrder, getPageText} from '../support/documents.js';
import {buildInsert} from '../support/entries.js';
import {extractPdfText} from '../support/pdf.js';
import {useTestServer} from '../support/useTestServer.js';

const BALANCE_PATTERN = /Оплачено [-−]2\s000(,00)?\s₽.+12\s000(,00)?\s₽/s;

const server = useTestServer();
let order;

beforeAll(async () => {
  order = await createSharedOrder(
    server,
    {kind: 'report'},
    {
      work_lines: [{price_kopecks: 10_000_00}],
      receipts: [{amount_kopecks: 4_000_00}],
    },
  );
  for (let count = 0; count < 2; count++) {
    await order.account.syncEntries([
      buildInsert('receipts', {
        order_id: order.orderId,
        kind: 'refund',
        amount_kopecks: 3_000_00,
      }),
    ]);
  }
});

test('stores both refunds', async () => {
  const receipts = await order.account.readRecords('receipts');

  expect(receipts.filter(({kind}) => kind === 'refund')).toHaveLength(2);
});

test('adds the excess to the balance on the public page', async () => {
  expect(getPageText(await order.getShared().expect(200))).toMatch(
    BALANCE_PATTERN,
  );
});

test.each(['report', 'certificate'])(
  'adds the excess to the balance of the %s',
  async kind => {
    const {body} = await order.getDocument(kind).expect(200);

    expect(await extractPdfText(body)).toMatch(BALANCE_PATTERN);
  },
);
