import {buildDelete} from '../../server/test/support/entries.js';
import {expect} from '../support/fixtures.js';
import {addReceiptOnWeb, getWebMetric} from '../support/orderActions.js';
import {test} from '../support/orderFixtures.js';
import {pressButton, runOffline} from '../support/pageActions.js';
import {KITCHEN_ORDER, LARGE_ORDER} from '../support/sampleOrders.js';
import {
  findAxeViolations,
  getDialogField,
  waitForServiceWorker,
  waitForWebSync,
} from '../support/webActions.js';

test('fills a material from a suggestion', async ({page, openOrder}) => {
  await openOrder(
    {materials: [{name: 'Tile adhesive', qty: 1, unit_cost_kopecks: 2_500_00}]},
    {section: 'materials'},
  );

  await pressButton(page, 'Add a material');
  await getDialogField(page, 'Name').fill('adh');
  await page.getByRole('option', {name: 'Tile adhesive'}).click();
  await getDialogField(page, 'Quantity').fill('3');
  await pressButton(page, 'Save');

  await expect(getWebMetric(page, 'Materials')).toHaveText('Materials10 000 ₽');
});

test('returns the focus to the add button after the first material', async ({
  page,
  openOrder,
}) => {
  await openOrder(KITCHEN_ORDER, {section: 'materials'});

  await pressButton(page, 'Add a material');
  await getDialogField(page, 'Name').fill('Primer');
  await getDialogField(page, 'Unit cost').fill('400');
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('button', {name: 'Add a material'}),
  ).toBeFocused();
});

for (const section of ['receipts', 'materials']) {
  test(`renders few of 500 ${section}`, async ({page, openOrder}) => {
    await openOrder({[section]: Array(500).fill({})}, {section});
    const rows = page.getByRole('button', {name: '₽'});

    await rows.first().waitFor();

    expect(await rows.count()).toBeLessThan(40);
  });
}

test('offers to record the balance when an unpaid order is completed', async ({
  page,
  openOrder,
}) => {
  await openOrder(KITCHEN_ORDER);

  await pressButton(page, 'Status: In progress');
  await page.getByRole('menuitem', {name: 'Completed'}).click();
  await pressButton(page, 'Record a payment');
  await pressButton(page, 'Whole balance');
  await pressButton(page, 'Save');

  await expect(getWebMetric(page, 'Owed')).toHaveText('Owed0 ₽');
});

test('Enter saves a payment whose amount came from a shortcut', async ({
  page,
  openOrder,
}) => {
  await openOrder(KITCHEN_ORDER);
  await pressButton(page, 'Payment');

  await pressButton(page, '30%');
  await expect(getDialogField(page, 'Amount')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getWebMetric(page, 'Owed')).toHaveText('Owed70 000 ₽');
});

test('focuses the offer to add a line for a payment without an estimate', async ({
  page,
  openOrder,
}) => {
  await openOrder();
  await pressButton(page, 'Payment');

  await getDialogField(page, 'Amount').fill('2 500');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', {name: /^Add .*2\s500/})).toBeFocused();
});

test('syncs the receipts of two tabs that edit offline', async ({
  page,
  context,
  openOrder,
}) => {
  const {account} = await openOrder(KITCHEN_ORDER);
  await waitForServiceWorker(page);
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await waitForWebSync(otherTab);

  await runOffline(page, async () => {
    await addReceiptOnWeb(page, '30 000');
    await addReceiptOnWeb(otherTab, '20 000');
    await expect(page.getByText('Sent when connected')).toHaveCount(2);
  });

  await expect.poll(() => account.readRecords('receipts')).toHaveLength(2);
  for (const tab of [page, otherTab]) {
    await waitForWebSync(tab);
    await expect(getWebMetric(tab, 'Owed')).toHaveText('Owed50 000 ₽');
  }
});

test('keeps a typed receipt when another device deletes the order', async ({
  page,
  openOrder,
}) => {
  const {account, orderId} = await openOrder(KITCHEN_ORDER);
  await pressButton(page, 'Payment');
  await getDialogField(page, 'Amount').fill('500');

  await account.syncEntries([buildDelete('orders', orderId)]);
  await expect(page.getByText('This order no longer exists')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(
    page.getByText('The order or client was deleted on another device'),
  ).toBeVisible();
  await expect(getDialogField(page, 'Amount')).toHaveValue('500');
});

test('has no serious accessibility violation in its editors', async ({
  page,
  openOrder,
}) => {
  await openOrder(LARGE_ORDER, {section: 'materials'});

  for (const buttonName of ['Edit order', /^Керамогранит/, 'Payment']) {
    await pressButton(page, buttonName);
    await page.getByRole('dialog').waitFor();
    expect(await findAxeViolations(page)).toEqual([]);
    await pressButton(page, 'Cancel');
  }
});
