import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {fillField, pressLabel, pressText} from '../../support/userActions';
import {SESSION_RESPONSES} from './fixtures';

const clients = ['Anna', 'Boris', 'Vera', 'Gleb', 'Daria'].map(name =>
  buildClient({name}),
);
const buildClientOrder = (client, fields) =>
  buildOrder({
    client_id: client.id,
    title: `Job for ${client.name}`,
    ...fields,
  });

const PLANS_RESPONSE = {
  data: {
    plans: [
      {period: 'month', month_count: 1, price_kopecks: 59_000},
      {period: 'year', month_count: 12, price_kopecks: 490_000},
    ],
  },
};

async function saveOrderForNewClient(records) {
  const app = await renderApp({
    records,
    route: ['OrderEdit', {}],
    responses: {...SESSION_RESPONSES, 'GET /billing/plans': PLANS_RESPONSE},
  });
  await fillField('Title', 'Kitchen');
  await fillField('Client', 'Oleg');
  await pressText('Save');
  return app;
}

test('saves the open form after a client is archived in the upsell', async () => {
  const {readOutbox} = await saveOrderForNewClient({clients});

  await pressText('Choose a client to archive');
  await pressLabel('Archive: Boris');

  expect((await readOutbox()).map(entry => entry.payload)).toMatchObject([
    {id: clients[1].id, archived: true},
    {name: 'Oleg'},
    {title: 'Kitchen'},
  ]);
});

test('undoes the archiving from its message', async () => {
  const {readOutbox} = await renderApp({
    records: {clients},
    route: ['Clients'],
  });
  await pressLabel('New client');
  await pressText('Choose a client to archive');
  await pressLabel('Archive: Boris');

  await pressText('Undo');

  expect((await readOutbox()).map(entry => entry.payload.archived)).toEqual([
    true,
    false,
  ]);
});

test('archives every client without an active order in one step', async () => {
  const {readOutbox} = await saveOrderForNewClient({
    clients,
    orders: [buildClientOrder(clients[0])],
  });
  await pressText('Choose a client to archive');

  await pressText('Archive all 4');

  const archivedIds = (await readOutbox())
    .filter(entry => entry.payload.archived)
    .map(entry => entry.payload.id);
  expect(archivedIds.sort()).toEqual(
    clients
      .slice(1)
      .map(client => client.id)
      .sort(),
  );
});

test('opens the order editor after an order is completed in the upsell', async () => {
  await renderApp({
    records: {clients, orders: clients.map(client => buildClientOrder(client))},
  });
  await pressLabel('New order');
  await pressText('Choose an order to complete');

  await pressLabel('Complete: Job for Vera');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('does not offer to archive a client with an active order', async () => {
  await saveOrderForNewClient({
    clients,
    orders: [
      buildClientOrder(clients[0]),
      buildClientOrder(clients[1], {status: 'completed'}),
    ],
  });

  await pressText('Choose a client to archive');

  expect(screen.queryByLabelText('Archive: Anna')).toBeNull();
  expect(screen.getByLabelText('Archive: Boris')).toBeOnTheScreen();
});

test('offers to complete an order first when every client has an active one', async () => {
  const {readOutbox} = await saveOrderForNewClient({
    clients,
    orders: clients.map(client => buildClientOrder(client)),
  });

  await pressText('Choose a client to archive');
  await pressLabel('Complete: Job for Vera');

  expect(await readOutbox()).toMatchObject([
    {payload: {status: 'completed'}},
    {payload: {archived: true}},
    {payload: {name: 'Oleg'}},
    {payload: {title: 'Kitchen'}},
  ]);
});

test('stays open after a downgrade until enough orders are completed', async () => {
  const orders = ['A', 'B', 'C', 'D', 'E', 'F'].map(title =>
    buildClientOrder(clients[0], {title}),
  );
  await saveOrderForNewClient({clients: [clients[0]], orders});
  expect(screen.getByText('Already 6 active orders')).toBeOnTheScreen();
  await pressText('Choose an order to complete');

  await pressLabel('Complete: A');
  expect(screen.getByText('Which order is finished?')).toBeOnTheScreen();
  await pressLabel('Complete: B');

  expect(screen.queryByText('Which order is finished?')).toBeNull();
});

test('"More about Pro" shows the configured price', async () => {
  await saveOrderForNewClient({clients});

  await pressText('More about Pro');

  expect(await screen.findByText('590 ₽ a month')).toBeOnTheScreen();
});

test('"More about Pro" links to the web version', async () => {
  const {adapters} = await saveOrderForNewClient({clients});

  await pressText('More about Pro');
  await pressText('Get Pro in the web version');

  expect(adapters.links.openedUrls).toEqual(['http://127.0.0.1/app/pro']);
});
