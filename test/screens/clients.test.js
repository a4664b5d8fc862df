import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {fillField, pressLabel, pressText} from '../support/userActions';

const ANNA = buildClient({
  name: 'Anna',
  phone: '+79123456789',
  address: '14 Gagarin Street',
  tags: ['regular'],
});
const BORIS = buildClient({name: 'Boris'});
const VERA = buildClient({name: 'Vera', archived: true});
const FIVE_CLIENTS = Array.from({length: 5}, () => buildClient());

const renderList = (clients = [ANNA, BORIS, VERA]) =>
  renderApp({records: {clients}, route: ['Tabs', {screen: 'Clients'}]});

const renderCard = (client, records) =>
  renderApp({
    records: {clients: [client], ...records},
    route: ['Client', {clientId: client.id}],
  });

async function chooseClientAction(label) {
  await pressLabel('Client actions');
  await pressText(label);
}

describe('the list', () => {
  test('filters by a tag', async () => {
    await renderList();

    await pressText('regular');

    expect(screen.getByTestId('client-row')).toHaveTextContent(/Anna/);
  });

  test('shows only archived clients in the archive', async () => {
    await renderList();

    await pressLabel('Archive');

    expect(screen.getByTestId('client-row')).toHaveTextContent(/Vera/);
  });

  test('leads to the archive when only it has a match', async () => {
    await renderList();

    await fillField('Search', 'vera');
    await pressText('Show 1');

    expect(screen.getByTestId('client-row')).toHaveTextContent(/Vera/);
  });

  test('shows the upsell instead of the editor for a sixth free client', async () => {
    await renderList(FIVE_CLIENTS);

    await pressLabel('New client');

    expect(screen.getByText('Already 5 clients')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('the card', () => {
  test('calls the phone', async () => {
    const {adapters} = await renderCard(ANNA);

    await pressText(/345-67-89/);

    expect(adapters.links.calledPhones).toEqual(['+79123456789']);
  });

  test('opens directions to the address', async () => {
    const {adapters} = await renderCard(ANNA);

    await pressLabel('Directions');

    expect(adapters.links.openedAddresses).toEqual(['14 Gagarin Street']);
  });

  test('refuses to archive a client with an active order', async () => {
    const {readOutbox} = await renderCard(ANNA, {
      orders: [buildOrder({client_id: ANNA.id})],
    });

    await chooseClientAction('Archive');

    expect(screen.getByText(/^First complete or cancel/)).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });

  test('undoes archiving', async () => {
    await renderCard(ANNA, {
      orders: [buildOrder({client_id: ANNA.id, status: 'completed'})],
    });
    await chooseClientAction('Archive');
    expect(screen.getByText('This client is archived')).toBeOnTheScreen();

    await pressText('Undo');

    expect(screen.queryByText('This client is archived')).toBeNull();
  });

  test('counts unarchiving against the free limit', async () => {
    const {readOutbox} = await renderCard(VERA, {
      clients: [VERA, ...FIVE_CLIENTS],
    });

    await pressText('Unarchive');

    expect(screen.getByText('Already 5 clients')).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });
});

describe('the editor', () => {
  const renderEditor = client =>
    renderApp({
      records: {clients: [ANNA, BORIS]},
      route: ['ClientEdit', {clientId: client?.id}],
    });

  test('warns about another client’s phone in any notation', async () => {
    await renderEditor(BORIS);

    await fillField('Phone', '8 (912) 345-67-89');

    expect(screen.getByText('This number belongs to Anna')).toBeOnTheScreen();
  });

  test('does not warn about the client’s own phone', async () => {
    await renderEditor(ANNA);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(/345-67-89/);
    expect(screen.queryByText(/^This number belongs/)).toBeNull();
  });

  test('saves nothing while the phone is invalid', async () => {
    const {readOutbox} = await renderEditor();
    await fillField('Name', 'Gleb');
    await fillField('Phone', '12');

    await pressText('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gleb');
    expect(await readOutbox()).toEqual([]);
  });

  test('sends only the edited field', async () => {
    const {readOutbox} = await renderEditor(ANNA);
    await fillField('Notes', 'Door code 52');

    await pressText('Save');

    const [entry] = await readOutbox();
    expect(entry.payload).toEqual({
      id: ANNA.id,
      notes: 'Door code 52',
      updated_at: expect.any(String),
    });
  });
});
