import {
  buildClient,
  buildOrder,
  buildVisit,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {chooseOrderAction, renderOrder} from '../../support/orderCard';
import {renderApp} from '../../support/renderApp';
import {fillField, pickInstant, pressText} from '../../support/userActions';

const IGOR = buildClient({
  name: 'Игорь Ёлкин',
  phone: '+79123456789',
  address: 'пр. Мира, 108',
});

async function startOrder(clientName, clients = []) {
  const app = await renderApp({records: {clients}, route: ['OrderEdit']});
  await fillField('Title', 'Kitchen');
  await fillField('Client', clientName);
  return app;
}

test('requires a title and a client', async () => {
  await renderApp({route: ['OrderEdit']});

  await pressText('Save');

  expect(screen.getAllByText('Fill in this field')).toHaveLength(2);
});

test('creates the client with the order and opens its card', async () => {
  const {readOutbox} = await startOrder('Anna');

  await fillField('Client’s phone', '8 (912) 345-67-89');
  await fillField('Address', 'Лесная, 5');
  await pressText('Save');

  const outbox = await readOutbox();
  expect(outbox).toMatchObject([
    {
      table: 'clients',
      payload: {name: 'Anna', phone: '+79123456789', address: 'Лесная, 5'},
    },
    {
      table: 'orders',
      payload: {title: 'Kitchen', client_id: outbox[0].payload.id},
    },
  ]);
  expect(screen.getByTestId('order-balance')).toBeOnTheScreen();
});

test('keeps an invalid phone and explains it', async () => {
  await startOrder('Anna');

  await fillField('Client’s phone', '12345');
  await pressText('Save');

  expect(screen.getByText(/^Check the number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client’s phone')).toHaveDisplayValue('12345');
});

test('finds an archived client and unarchives them', async () => {
  const {readOutbox} = await startOrder('елкин', [{...IGOR, archived: true}]);

  await pressText('Игорь Ёлкин');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {table: 'clients', payload: {archived: false}},
    {payload: {client_id: IGOR.id}},
  ]);
});

test.each([
  ['', 'пр. Мира, 108'],
  ['Лесная, 5', 'Лесная, 5'],
])(
  'turns the address "%s" into "%s" when a client is chosen',
  async (typedAddress, expectedAddress) => {
    await startOrder('игорь', [IGOR]);
    await fillField('Address', typedAddress);

    await pressText('Игорь Ёлкин');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      expectedAddress,
    );
  },
);

test('warns about a phone that another client has', async () => {
  await startOrder('Гоша', [IGOR]);

  await fillField('Client’s phone', '9123456789');

  expect(
    screen.getByText('This number belongs to Игорь Ёлкин'),
  ).toBeOnTheScreen();
});

test('offers the existing client for a name that is typed in full', async () => {
  const {readOutbox} = await startOrder('игорь елкин', [IGOR]);

  await pressText('Save');
  await pressText('Use this client');

  expect(await readOutbox()).toMatchObject([
    {table: 'orders', payload: {client_id: IGOR.id}},
  ]);
});

test('books a one-hour visit with the order', async () => {
  const {readOutbox} = await startOrder('Anna');

  await pickInstant('Visit time', new Date(2027, 0, 1, 14, 30));
  await pickInstant('Visit date', new Date(2027, 0, 20));
  await pressText('Save');

  expect((await readOutbox())[2].payload).toMatchObject({
    starts_at: '2027-01-20T11:30:00.000Z',
    ends_at: '2027-01-20T12:30:00.000Z',
  });
});

test('keeps the input under the upsell for a sixth client', async () => {
  const {readOutbox} = await startOrder(
    'Anna',
    Array.from({length: 5}, () => buildClient()),
  );

  await pressText('Save');

  expect(screen.getByText('Already 5 clients')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Title', {includeHiddenElements: true}),
  ).toHaveDisplayValue('Kitchen');
  expect(await readOutbox()).toEqual([]);
});

test('refuses a deadline before the start date', async () => {
  await startOrder('Anna');

  await pickInstant('Start date', new Date(2027, 0, 20));
  await pickInstant('Deadline', new Date(2027, 0, 19));
  await pressText('Save');

  expect(
    screen.getByText('The deadline cannot be before the start date'),
  ).toBeOnTheScreen();
});

test('sends only the edited field', async () => {
  const {readOutbox} = await renderOrder({
    order: {agreed_advance_kopecks: 123_450, deadline: '2027-01-05'},
  });

  await chooseOrderAction('Edit');
  await fillField('Notes', 'Door code 52');
  await pressText('Save');

  expect((await readOutbox()).map(({payload}) => Object.keys(payload))).toEqual(
    [['notes', 'id', 'updated_at']],
  );
});

test('keeps a pasted title on one line', async () => {
  await renderApp({route: ['OrderEdit']});

  await fillField('Title', 'Kitchen\r\nand hall');

  expect(screen.getByLabelText('Title')).toHaveProp(
    'value',
    'Kitchen and hall',
  );
});

test('warns when the visit time overlaps another visit', async () => {
  const order = buildOrder({client_id: IGOR.id, title: 'Wedding'});
  const visit = buildVisit({
    order_id: order.id,
    starts_at: '2027-01-18T11:00:00.000Z',
    ends_at: '2027-01-18T20:00:00.000Z',
  });
  await renderApp({
    records: {clients: [IGOR], orders: [order], visits: [visit]},
    route: ['OrderEdit'],
  });

  await pickInstant('Visit time', new Date(2027, 0, 18, 16));

  expect(
    screen.getByText('Overlaps another visit: 14:00–23:00, Wedding'),
  ).toBeOnTheScreen();
});
