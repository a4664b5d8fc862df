import {buildDelete} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {addReceiptOnWeb, getWebMetric} from '../support/orderActions.js';
import {KITCHEN_ORDER, LARGE_ORDER} from '../support/sampleOrders.js';
import {
  findAxeViolations,
  signInOnWeb,
  waitForWebSync,
} from '../support/webActions.js';

const clickButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();
const getInput = (page, label) =>
  page.getByRole('dialog').getByLabel(label, {exact: true});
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
  await clickButton(page, 'Order');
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

  await clickButton(page, 'New order');
  await getInput(page, 'Title').fill('Balcony');
  await getInput(page, 'Client').fill('елкин');
  await page.getByRole('option', {name: 'Игорь Ёлкин'}).click();
  await clickButton(page, 'Save');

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

  await clickButton(page, 'New order');
  await getInput(page, 'Title').fill('Balcony');
  await getInput(page, 'Client').fill('Anna');
  await clickButton(page, 'Save');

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

  await clickButton(page, 'Add a material');
  await getInput(page, 'Name').fill('adh');
  await page.getByRole('option', {name: 'Tile adhesive'}).click();
  await getInput(page, 'Quantity').fill('4');
  await clickButton(page, 'Save');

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

  await clickButton(page, 'Status: In progress');
  await page.getByRole('menuitem', {name: 'Completed'}).click();
  await clickButton(page, 'Record a payment');
  await clickButton(page, 'Whole balance');
  await clickButton(page, 'Save');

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
  await clickButton(page, 'Record a payment');
  await getInput(page, 'Amount').fill('500');

  await account.syncEntries([buildDelete('orders', orderId)]);
  await expect(page.getByText('This order no longer exists')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(
    page.getByText('The order or client was deleted on another device'),
  ).toBeVisible();
  await expect(getInput(page, 'Amount')).toHaveValue('500');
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

  await clickButton(page, 'New visit');
  await getInput(page, 'Order').fill('елкин');
  await page.getByRole('option').click();

  await expect(getInput(page, 'Order')).toHaveValue('Roof');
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
    await clickButton(page, buttonName);
    await page.getByRole('dialog').waitFor();
    expect(await findAxeViolations(page)).toEqual([]);
    await clickButton(page, 'Cancel');
  }
});
