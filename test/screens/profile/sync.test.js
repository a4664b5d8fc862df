import {
  SAMPLE_FIELDS,
  buildClient,
  buildOrder,
  buildReceipt,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {dispatchEvent, pressText} from '../../support/userActions';
import {buildEntry} from './fixtures';

const client = buildClient();
const order = buildOrder({client_id: client.id, title: 'Kitchen'});
const receipt = buildReceipt({order_id: order.id, amount_kopecks: 3_000_000});

const renderSync = outbox =>
  renderApp({
    records: {clients: [client], orders: [order], receipts: [receipt]},
    outbox,
    route: ['Sync'],
  });

const buildReceiptEntry = (op, fields, rejectionCode) =>
  buildEntry(
    'receipts',
    op,
    {id: receipt.id, ...fields},
    {groupId: order.id, rejectionCode},
  );

test('describes a pending delete with the amount that the record had', async () => {
  await renderSync([buildReceiptEntry('delete')]);

  expect(screen.getByText('Payment deleted · Kitchen')).toBeOnTheScreen();
  expect(screen.getByText('30 000 ₽')).toBeOnTheScreen();
});

test('a correction starts from the rejected value and replaces the failed entry', async () => {
  const {readOutbox} = await renderSync([
    buildReceiptEntry('update', {note: 'Cash?'}, 'invalid_value'),
  ]);

  await pressText('Correct');
  await dispatchEvent(screen.getByDisplayValue('Cash?'), 'changeText', 'Cash');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {note: 'Cash'}, rejection: null},
  ]);
});

test.each([
  ['clients', null],
  ['price_items', null],
  ['expenses', null],
  ['work_lines', order.id],
  ['materials', order.id],
  ['tasks', order.id],
  ['visits', order.id],
])(
  'saving a failed insert of %s in its editor queues it again',
  async (table, orderId) => {
    const entry = buildEntry(
      table,
      'insert',
      {...SAMPLE_FIELDS[table], ...(orderId && {order_id: orderId})},
      {groupId: orderId, rejectionCode: 'invalid_value'},
    );
    const {readOutbox} = await renderSync([entry]);

    await pressText('Correct');
    await pressText('Save');

    const inserts = (await readOutbox()).filter(({op}) => op === 'insert');
    expect(inserts).toMatchObject([{id: entry.id, rejection: null}]);
  },
);

test('a retry makes the entry pending again', async () => {
  const {readOutbox} = await renderSync([
    buildReceiptEntry('update', {note: 'Cash'}, 'invalid_value'),
  ]);

  await pressText('Retry');

  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
  expect(await readOutbox()).toMatchObject([{rejection: null}]);
});

describe('a failed order with a payment', () => {
  const orderId = crypto.randomUUID();
  const outbox = [
    buildEntry(
      'orders',
      'insert',
      {id: orderId, client_id: client.id, title: 'Balcony'},
      {groupId: orderId, rejectionCode: 'invalid_value'},
    ),
    buildEntry(
      'receipts',
      'insert',
      {...SAMPLE_FIELDS.receipts, order_id: orderId, amount_kopecks: 4_500_000},
      {groupId: orderId},
    ),
  ];

  test('names the payment in the discard confirmation', async () => {
    await renderSync(outbox);

    await pressText('Discard');

    expect(
      screen.getByText(/These go with it: • New payment: Advance \(45 000 ₽\)/),
    ).toBeOnTheScreen();
  });

  test('is discarded with the payment once confirmed', async () => {
    const {readOutbox} = await renderSync(outbox);

    await pressText('Discard');
    await pressText('Discard');

    expect(await readOutbox()).toEqual([]);
  });

  test('stays when the question is cancelled', async () => {
    const {readOutbox} = await renderSync(outbox);

    await pressText('Discard');
    await pressText('Cancel');

    expect(await readOutbox()).toEqual(outbox);
  });
});

describe('a delete that conflicts with a newer edit', () => {
  const outbox = [buildReceiptEntry('delete', {}, 'delete_conflict')];

  test('can be withdrawn', async () => {
    const {readOutbox} = await renderSync(outbox);

    await pressText('Keep');

    expect(await readOutbox()).toEqual([]);
  });

  test('can be replaced by a new delete', async () => {
    const {readOutbox} = await renderSync(outbox);

    await pressText('Delete anyway');
    await pressText('Delete');

    const entries = await readOutbox();
    expect(entries).toMatchObject([{op: 'delete', rejection: null}]);
    expect(entries[0].id).not.toBe(outbox[0].id);
  });
});
