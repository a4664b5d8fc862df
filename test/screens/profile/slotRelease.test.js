import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {fillField, pressLabel, pressText} from '../../support/userActions';

const clients = ['Anna', 'Boris', 'Vera', 'Gleb', 'Daria'].map(name =>
  buildClient({name}),
);
const orders = clients.map(({id, name}) =>
  buildOrder({client_id: id, title: `Job for ${name}`, status: 'new'}),
);

async function completeOrderInUpsell(records) {
  const app = await renderApp({records});
  await pressLabel('New order');
  await pressText('Choose an order to complete');
  await pressLabel('Complete: Job for Anna');
  return app;
}

async function saveOrderForNewClient() {
  await fillField('Title', 'Kitchen');
  await fillField('Client', 'Oleg');
  await pressText('Save');
}

const listPayloads = async readOutbox =>
  (await readOutbox()).map(entry => entry.payload);

test('offers no undo once the resumed save has taken the slot', async () => {
  await renderApp({records: {clients}, route: ['OrderEdit', {}]});
  await saveOrderForNewClient();
  await pressText('Choose a client to archive');

  await pressLabel('Archive: Boris');

  expect(await screen.findByText('Boris is now archived')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('one upsell frees the slots of a sixth order and a sixth client', async () => {
  const {readOutbox} = await completeOrderInUpsell({clients, orders});

  await saveOrderForNewClient();

  expect(await listPayloads(readOutbox)).toMatchObject([
    {id: orders[0].id, status: 'completed'},
    {id: clients[0].id, archived: true},
    {name: 'Oleg'},
    {title: 'Kitchen'},
  ]);
});

test('undo restores the client and then the order', async () => {
  const {readOutbox} = await completeOrderInUpsell({clients, orders});

  await pressText('Undo');

  expect((await listPayloads(readOutbox)).slice(2)).toMatchObject([
    {id: clients[0].id, archived: false},
    {id: orders[0].id, status: 'new'},
  ]);
});

test('does not archive a client who has another active order', async () => {
  const {readOutbox} = await completeOrderInUpsell({
    clients,
    orders: [...orders.slice(0, 4), buildOrder({client_id: clients[0].id})],
  });

  expect(await listPayloads(readOutbox)).toMatchObject([{status: 'completed'}]);
});

test('does not archive a client while a client slot is free', async () => {
  const {readOutbox} = await completeOrderInUpsell({
    clients: clients.slice(0, 4),
    orders: [...orders.slice(0, 4), buildOrder({client_id: clients[1].id})],
  });

  expect(await listPayloads(readOutbox)).toMatchObject([{status: 'completed'}]);
});
