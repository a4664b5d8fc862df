import {buildUpdate} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {trackRenders} from '../support/renderTracking.js';
import {createActiveOrders} from '../support/sampleAccounts.js';
import {createRegularClient} from '../support/sampleClients.js';
import {buildOverdueOrder} from '../support/sampleFinances.js';
import {KITCHEN_ORDER} from '../support/sampleOrders.js';
import {getDialogField, signInOnWeb} from '../support/webActions.js';

const getTitles = page => page.getByRole('table').getByRole('link');

test('keeps the search, filters and sort through a reload', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  for (const [title, status] of [
    ['Roof A', 'scheduled'],
    ['Roof B', 'scheduled'],
    ['Roof C', 'new'],
    ['Fence', 'scheduled'],
  ]) {
    await account.createOrder({order: {title, status}});
  }
  await signInOnWeb(page, server, account, '/orders');

  await page.getByRole('searchbox').pressSequentially('roof');
  await page.getByPlaceholder('Status').click();
  await page.getByRole('option', {name: 'Scheduled'}).click();
  await pressButton(page, 'Order');
  await expect(page).toHaveURL(/\?query=roof&status=scheduled&sort=title$/);
  await page.reload();

  await expect(getTitles(page)).toHaveText(['Roof A', 'Roof B']);
});

test('creates an order for an archived client and opens its page', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder({
    client: {name: 'Игорь Ёлкин', address: 'пр. Мира, 108', archived: true},
    order: {status: 'completed'},
  });
  await signInOnWeb(page, server, account, '/orders');

  await pressButton(page, 'New order');
  await getDialogField(page, 'Title').fill('Balcony');
  await getDialogField(page, 'Client').fill('елкин');
  await page.getByRole('option', {name: 'Игорь Ёлкин'}).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {level: 1})).toHaveText('Balcony');
  await expect(page.getByText('пр. Мира, 108', {exact: true})).toBeVisible();
  await expect
    .poll(() => account.readRecords('clients'))
    .toMatchObject([{archived: false}]);
});

test('focuses the first estimate line of a new order', async ({
  page,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createAccount(), '/orders');

  await pressButton(page, 'New order');
  await getDialogField(page, 'Title').fill('Balcony');
  await getDialogField(page, 'Client').fill('Anna');
  await pressButton(page, 'Save');

  await expect(page.getByRole('combobox', {name: 'New work'})).toBeFocused();
});

test('finds an order by its client in the order picker', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder(KITCHEN_ORDER);
  await account.createOrder({
    client: {name: 'Игорь Ёлкин'},
    order: {title: 'Roof'},
  });
  await signInOnWeb(page, server, account, '/calendar');

  await pressButton(page, 'New visit');
  await getDialogField(page, 'Order').fill('елкин');
  await page.getByRole('option').click();

  await expect(getDialogField(page, 'Order')).toHaveValue('Roof');
});

test('keeps a search that was typed just before an order was opened', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await createActiveOrders(account, ['Roof', 'Fence']);
  await signInOnWeb(page, server, account, '/orders');

  await page.getByRole('searchbox').fill('roof');
  await page.getByRole('link', {name: 'Roof'}).click();
  await expect(page.getByRole('heading', {level: 1})).toHaveText('Roof');
  await page.goBack();

  await expect(getTitles(page)).toHaveText(['Roof']);
});

test('renders only the row of an edited order', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await createActiveOrders(account, ['Roof', 'Fence']);
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(page, server, account, '/orders');
  const listRenderedTitles = await trackRenders(page, 'tbody a');

  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Pantry'}),
  ]);
  await page.getByRole('link', {name: 'Pantry'}).waitFor();

  expect(await listRenderedTitles()).toEqual(['Pantry']);
});

test('shows an overdue payment in a window too narrow for its column', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder(buildOverdueOrder());
  await page.setViewportSize({width: 1024, height: 768});

  await signInOnWeb(page, server, account, '/orders');

  await expect(page.getByText('payment 10 days overdue')).toBeVisible();
});

test('Enter chooses the client that matches the typed phone digits', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await createRegularClient(account);
  await signInOnWeb(page, server, account, '/orders');
  await pressButton(page, 'New order');

  await getDialogField(page, 'Client').fill('0121');
  await page.getByRole('option').waitFor();
  await page.keyboard.press('Enter');

  await expect(getDialogField(page, 'Client')).toHaveValue('Dmitry Orlov');
});

test('archives the completed and paid orders together', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder(KITCHEN_ORDER);
  for (const title of ['Oven', 'Fridge', 'Washer']) {
    await account.createOrder({order: {title, status: 'completed'}});
  }
  await signInOnWeb(page, server, account, '/orders');

  await pressButton(page, 'Archive them');

  await expect(getTitles(page)).toHaveText(['Kitchen']);
});
