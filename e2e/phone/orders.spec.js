import {expect, test} from '../support/fixtures.js';
import {addReceiptOnPhone, openOrderOnPhone} from '../support/orderActions.js';
import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/pageActions.js';
import {pickDateTime} from '../support/phoneActions.js';
import {createActiveOrders} from '../support/sampleAccounts.js';
import {KITCHEN_ORDER} from '../support/sampleOrders.js';

test('acceptance check 2: an advance and a tranche reduce Owed', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder(KITCHEN_ORDER);
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Kitchen');

  await addReceiptOnPhone(page, '30 000');
  await addReceiptOnPhone(page, '20000');

  await expect(page.getByTestId('order-balance')).toHaveText('Owed50 000 ₽');
  await expect(page.getByRole('button', {name: 'Advance'})).toContainText(
    '30 000 ₽',
  );
  await expect(page.getByRole('button', {name: 'Tranche'})).toContainText(
    '20 000 ₽',
  );
});

test('acceptance check 3: a material reduces Profit', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({
    ...KITCHEN_ORDER,
    receipts: [
      {amount_kopecks: 30_000_00},
      {kind: 'tranche', amount_kopecks: 20_000_00},
    ],
  });
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Kitchen');

  await openTab(page, 'Materials');
  await pressButton(page, 'Material');
  await getField(page, 'Name').fill('Tile adhesive');
  await getField(page, 'Quantity').fill('4');
  await getField(page, 'Unit cost').fill('2 500');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('order-materials')).toHaveText(
    'Materials10 000 ₽',
  );
  await expect(page.getByTestId('order-profit')).toHaveText('Profit40 000 ₽');
});

test('acceptance check 4: a sixth order needs a free slot', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await createActiveOrders(account, ['Kitchen', 'B', 'C', 'D', 'E']);
  await signInOnPhone(page, account);
  await openTab(page, 'Orders');

  await pressButton(page, 'New order');
  await expect(getVisibleText(page, 'Already 5 active orders')).toBeVisible();
  await expect(getField(page, 'Title')).toBeHidden();
  await page.keyboard.press('Escape');

  await openOrderOnPhone(page, 'Kitchen');
  await pressButton(page, 'Status: New');
  await pressButton(page, 'Completed');
  await pressButton(page, 'Archive');
  await expect(getVisibleText(page, 'This order is archived')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'New order');
  await getField(page, 'Title').fill('Balcony');
  await getField(page, 'Client').fill('Oleg');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Order No. 6')).toBeVisible();
  expect(await account.readRecords('orders')).toHaveLength(6);
});

test('acceptance check 6: an offline receipt reaches a second phone', async ({
  page,
  otherPhone,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder(KITCHEN_ORDER);
  for (const phone of [page, otherPhone]) {
    await signInOnPhone(phone, account);
    await openOrderOnPhone(phone, 'Kitchen');
  }

  await page.context().setOffline(true);
  await addReceiptOnPhone(page, '30 000');
  await expect(getVisibleText(page, 'Sent when connected')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Sent when connected')).toBeHidden({
    timeout: 30_000,
  });
  await expect(otherPhone.getByTestId('order-balance')).toHaveText(
    'Owed70 000 ₽',
  );
});

test('creates an order with a new client in four taps', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await signInOnPhone(page, account);
  await openTab(page, 'Orders');

  await pressButton(page, 'New order');
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Balcony\n');
  await expect(getField(page, 'Client')).toBeFocused();
  await page.keyboard.type('Oleg\n');
  await expect(getField(page, 'Client’s phone')).toBeFocused();
  await page.keyboard.type('9123456789');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Order No. 1')).toBeVisible();
  expect(await account.readRecords('clients')).toMatchObject([
    {name: 'Oleg', phone: '+79123456789'},
  ]);
});

test('keeps an offline order and says why it failed when another device took the last slot', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await createActiveOrders(account, ['A', 'B', 'C', 'D']);
  await signInOnPhone(page, account);
  await page.context().setOffline(true);
  await openTab(page, 'Orders');
  await pressButton(page, 'New order');
  await getField(page, 'Title').fill('Balcony');
  await getField(page, 'Client').fill('Oleg');
  await pressButton(page, 'Save');
  await page.getByTestId('order-balance').waitFor();

  await account.createOrder();
  await page.context().setOffline(false);

  await expect(page.getByTestId('order-sections')).toContainText(
    'Not sent: The free plan allows 5 active orders',
  );
  await expect(page.getByRole('heading', {name: 'Balcony'})).toBeVisible();
});

test.describe('in Moscow', () => {
  test.use({timezoneId: 'Europe/Moscow'});

  test('keeps the date of a receipt through three saves', async ({
    page,
    createAccount,
    signInOnPhone,
  }) => {
    const account = await createAccount();
    await account.createOrder(KITCHEN_ORDER);
    await signInOnPhone(page, account);
    await openOrderOnPhone(page, 'Kitchen');
    await pressButton(page, 'Record a payment');
    await getField(page, 'Amount').fill('1');
    await pickDateTime(page, 'Date', '2027-01-05');
    await pressButton(page, 'Save');

    for (const amountText of ['2', '3']) {
      await pressButton(page, /^Advance/);
      await getField(page, 'Amount').fill(amountText);
      await pressButton(page, 'Save');
    }

    await expect
      .poll(() => account.readRecords('receipts'))
      .toMatchObject([{amount_kopecks: 300, date: '2027-01-05'}]);
  });
});

test.describe('in Vladivostok', () => {
  test.use({timezoneId: 'Asia/Vladivostok'});

  test('dates a receipt entered at 00:30 on 1 February in February', async ({
    page,
    createAccount,
    signInOnPhone,
  }) => {
    const account = await createAccount();
    await account.createOrder(KITCHEN_ORDER);
    await page.clock.setSystemTime('2027-02-01T00:30:00+10:00');
    await signInOnPhone(page, account);
    await openOrderOnPhone(page, 'Kitchen');

    await addReceiptOnPhone(page, '500');

    await expect
      .poll(() => account.readRecords('receipts'))
      .toMatchObject([{date: '2027-02-01'}]);
  });
});
