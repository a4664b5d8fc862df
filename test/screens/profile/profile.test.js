import {screen, within} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {dispatchEvent, pressText} from '../../support/userActions';
import {SESSION_RESPONSES, buildEntry} from './fixtures';

const renderProfile = options => renderApp({route: ['Profile'], ...options});

const buildClientInsert = name => buildEntry('clients', 'insert', {name});

const choosePreference = (label, optionLabel) =>
  dispatchEvent(
    within(screen.getByLabelText(label)).getByText(optionLabel),
    'press',
  );

describe('signing out', () => {
  test('states the count of unsent entries', async () => {
    await renderProfile({
      outbox: [buildClientInsert('Anna'), buildClientInsert('Oleg')],
    });

    await pressText('Sign out');

    expect(
      await screen.findByText(/^Only on this device: 2 entries\./),
    ).toBeOnTheScreen();
  });

  test('keeps unsent entries on "Stay"', async () => {
    const {readOutbox} = await renderProfile({
      outbox: [buildClientInsert('Anna')],
    });

    await pressText('Sign out');
    await pressText('Stay');

    expect(await readOutbox()).toHaveLength(1);
  });

  test('sends unsent entries first when the server has become reachable', async () => {
    const responses = {...SESSION_RESPONSES};
    const {readOutbox} = await renderProfile({
      outbox: [buildClientInsert('Anna')],
      responses,
    });
    responses['POST /sync'] = ({entries}) => ({
      data: {
        acknowledged_ids: entries.map(({id}) => id),
        rejections: [],
        records: {},
        deleted_ids: {},
        cursor: '1',
        has_more: false,
        progress: 1,
        server_time: new Date().toISOString(),
      },
    });

    await pressText('Sign out');

    expect(
      await screen.findByText(/^Everything is saved on the server/),
    ).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });

  test('erases the local data once confirmed', async () => {
    const {storage} = await renderProfile({
      outbox: [buildClientInsert('Anna')],
    });

    await pressText('Sign out');
    await pressText('Sign out anyway');

    await screen.findByRole('checkbox');
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

test('the app language changes the screen and not the account', async () => {
  const {readOutbox} = await renderProfile();

  await pressText('Theme and language');
  await choosePreference('App language', 'Русский');

  expect(screen.getByText('Язык приложения')).toBeOnTheScreen();
  expect(await readOutbox()).toEqual([]);
});

test('the document language is saved in the account', async () => {
  const {readOutbox} = await renderProfile();

  await pressText('Theme and language');
  await choosePreference('Language of documents and links', 'English');

  expect(await readOutbox()).toMatchObject([
    {table: 'accounts', payload: {language: 'en'}},
  ]);
});

test.each([
  ['Web version', 'http://127.0.0.1/app/'],
  ['Privacy policy', 'http://127.0.0.1/legal/privacy?language=en'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const {adapters} = await renderProfile();

  await pressText(label);

  expect(adapters.links.openedUrls).toEqual([expectedUrl]);
});

test('a deletion without a connection says so and keeps the local data', async () => {
  const {readOutbox} = await renderProfile({
    outbox: [buildClientInsert('Anna')],
  });

  await pressText('Delete account');
  await pressText('I understand that the data cannot be restored');
  await pressText('Delete permanently');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(await readOutbox()).toHaveLength(1);
});

test('Recently deleted loads on a retry after a connection error', async () => {
  const responses = {...SESSION_RESPONSES};
  await renderApp({route: ['RecentlyDeleted'], responses});
  await screen.findByText('No connection');
  responses['GET /deletions'] = {data: {deletions: []}};

  await pressText('Retry');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
