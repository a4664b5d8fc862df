import {screen} from '@testing-library/react-native';
import {chooseOrderAction, renderOrder} from '../../support/orderCard';
import {renderApp} from '../../support/renderApp';
import {pickInstant, pressLabel, pressText} from '../../support/userActions';

async function chooseStatus(label) {
  await pressLabel(/^Status:/);
  await pressText(label);
}

test('opens directions to the order’s address', async () => {
  const {adapters} = await renderOrder({order: {address: 'пр. Мира, 108'}});

  await pressLabel('Directions');

  expect(adapters.links.openedAddresses).toEqual(['пр. Мира, 108']);
});

test('offers a payment date when an unpaid order is completed', async () => {
  const {readOutbox} = await renderOrder();

  await chooseStatus('Completed');
  await pressText('Set a payment date');
  await pickInstant('Payment due', new Date(2027, 1, 1));
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {status: 'completed'}},
    {payload: {payment_due: '2027-02-01'}},
  ]);
});

test('archives a paid order from the message that follows its completion', async () => {
  const {readOutbox} = await renderOrder({
    receipts: [{amount_kopecks: 100_000}],
  });

  await chooseStatus('Completed');
  await pressText('Archive');

  expect((await readOutbox())[1].payload).toMatchObject({
    status: 'completed',
    archived: true,
  });
});

test('does not offer to archive an active order', async () => {
  await renderOrder();

  await pressLabel('Order actions');

  expect(screen.getByText('Make a copy')).toBeOnTheScreen();
  expect(screen.queryByText('Archive')).toBeNull();
});

test('asks before archiving an unpaid order', async () => {
  const {readOutbox} = await renderOrder({order: {status: 'completed'}});

  await chooseOrderAction('Archive');

  expect(
    screen.getByText(
      'The client still owes 1 000 ₽. The debt stays on record.',
    ),
  ).toBeOnTheScreen();
  expect(await readOutbox()).toEqual([]);
});

test('unarchives the order and its client when the order is reopened', async () => {
  const {readOutbox} = await renderOrder({
    client: {archived: true},
    order: {status: 'completed', archived: true},
  });

  await chooseStatus('In progress');

  expect(await readOutbox()).toMatchObject([
    {table: 'clients', payload: {archived: false}},
    {table: 'orders', payload: {status: 'in_progress', archived: false}},
  ]);
});

test('states what else a deletion removes', async () => {
  await renderOrder({
    receipts: [{amount_kopecks: 30_000}, {amount_kopecks: 15_000}],
  });

  await chooseOrderAction('Delete');

  expect(
    screen.getByText(
      /^This also deletes 1 work line, 2 payments totalling 450 ₽\./,
    ),
  ).toBeOnTheScreen();
});

test('leaves the card after a confirmed deletion', async () => {
  const {readOutbox} = await renderOrder();

  await chooseOrderAction('Delete');
  await pressText('Delete');

  expect(await readOutbox()).toMatchObject([{table: 'orders', op: 'delete'}]);
  expect(screen.queryByText('This order no longer exists')).toBeNull();
});

test('copies the order with its lines and without its receipts', async () => {
  const {readOutbox} = await renderOrder({
    order: {title: 'Kitchen'},
    receipts: [{}],
  });

  await chooseOrderAction('Make a copy');
  await pressText('Save');

  const outbox = await readOutbox();
  expect(outbox).toMatchObject([
    {table: 'orders', op: 'insert', payload: {title: 'Kitchen', status: 'new'}},
    {
      table: 'work_lines',
      op: 'insert',
      payload: {order_id: outbox[0].payload.id},
    },
  ]);
});

test('shows the upsell for an expense on the free plan', async () => {
  await renderOrder();

  await chooseOrderAction('Add an expense');

  expect(screen.getByText('More about Pro')).toBeOnTheScreen();
});

test('announces a client’s approval that is waiting', async () => {
  const approval = {
    estimate: {approved_by: 'Anna'},
    previous_agreement_key: null,
  };

  await renderOrder({
    shareLinks: [{kind: 'estimate', revoked: false, approval}],
    section: 'receipts',
  });

  expect(
    screen.getByText('The client approved the estimate: Anna'),
  ).toBeOnTheScreen();
});

test('explains an order that does not exist', async () => {
  await renderApp({route: ['Order', {orderId: crypto.randomUUID()}]});

  expect(screen.getByText('This order no longer exists')).toBeOnTheScreen();
});

test('directions use the client’s address when the order has none', async () => {
  const {adapters} = await renderOrder({client: {address: 'Садовая, 7'}});

  await pressLabel('Directions');

  expect(adapters.links.openedAddresses).toEqual(['Садовая, 7']);
});
