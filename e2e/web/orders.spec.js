import {buildDelete} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {addReceiptOnWeb, getWebMetric} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {KITCHEN_ORDER, LARGE_ORDER} from '../support/sampleOrders.js';
import {
  findAxeViolations,
  getDialogField,
  signInOnWeb,
  waitForServiceWorker,
  waitForWebSync,
} from '../support/webActions.js';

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

test('fills a material from a suggestion', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder({
    materials: [{name: 'Tile adhesive', unit_cost_kopecks: 2_500_00}],
  });
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(
    page,
    server,
    account,
    `/orders/${orderId}?section=materials`,
  );

  await pressButton(page, 'Add a material');
  await getDialogField(page, 'Name').fill('adh');
  await page.getByRole('option', {name: 'Tile adhesive'}).click();
  await getDialogField(page, 'Quantity').fill('4');
  await pressButton(page, 'Save');

  await expect(getWebMetric(page, 'Materials')).toHaveText('Materials10 000 ₽');
});

test('offers to record the balance when an unpaid order is completed', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(page, server, account, `/orders/${orderId}`);

  await pressButton(page, 'Status: In progress');
  await page.getByRole('menuitem', {name: 'Completed'}).click();
  await pressButton(page, 'Record a payment');
  await pressButton(page, 'Whole balance');
  await pressButton(page, 'Save');

  await expect(getWebMetric(page, 'Owed')).toHaveText('Owed0 ₽');
});

test('syncs the receipts of two tabs that edit offline', async ({
  page,
  context,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(page, server, account, `/orders/${orderId}`);
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await waitForWebSync(otherTab);
  await waitForServiceWorker(otherTab);

  await context.setOffline(true);
  await addReceiptOnWeb(page, '30 000');
  await addReceiptOnWeb(otherTab, '20 000');
  await expect(page.getByText('Sent when connected')).toHaveCount(2);
  await context.setOffline(false);

  await expect.poll(() => account.readRecords('receipts')).toHaveLength(2);
  for (const tab of [page, otherTab]) {
    await waitForWebSync(tab);
    await expect(getWebMetric(tab, 'Owed')).toHaveText('Owed50 000 ₽');
  }
});

test('keeps a typed receipt when another device deletes the order', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(
    page,
    server,
    account,
    `/orders/${orderId}?section=receipts`,
  );
  await pressButton(page, 'Record a payment');
  await getDialogField(page, 'Amount').fill('500');

  await account.syncEntries([buildDelete('orders', orderId)]);
  await expect(page.getByText('This order no longer exists')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(
    page.getByText('The order or client was deleted on another device'),
  ).toBeVisible();
  await expect(getDialogField(page, 'Amount')).toHaveValue('500');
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

test('has no serious accessibility violation in its editors', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(LARGE_ORDER);
  await signInOnWeb(
    page,
    server,
    account,
    `/orders/${orderId}?section=materials`,
  );

  for (const buttonName of ['Edit order', /^Керамогранит/, 'Payment']) {
    await pressButton(page, buttonName);
    await page.getByRole('dialog').waitFor();
    expect(await findAxeViolations(page)).toEqual([]);
    await pressButton(page, 'Cancel');
  }
});
