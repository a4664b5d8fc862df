// Failed entries and deleted records, against the real server.
import {buildDelete} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {addReceiptOnPhone, openOrderOnPhone} from '../support/orderActions.js';
import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
  runOffline,
} from '../support/pageActions.js';
import {createDeletedOrder} from '../support/sampleAccounts.js';
import {KITCHEN_ORDER} from '../support/sampleOrders.js';

/** Records 30 000 ₽ offline on "Kitchen" while another device deletes that order. */
async function recordOrphanedReceipt(page, account, orderId) {
  await openOrderOnPhone(page, 'Kitchen');
  await runOffline(page, async () => {
    await addReceiptOnPhone(page, '30 000');
    await pressButton(page, 'Back');
    await account.syncEntries([buildDelete('orders', orderId)]);
  });
}

test('corrects a failed order whose client was deleted on another device', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  const {clientId} = await account.createOrder({
    client: {name: 'Anna'},
    order: {status: 'completed'},
  });
  await signInOnPhone(page, account);
  await openTab(page, 'Orders');
  await runOffline(page, async () => {
    await pressButton(page, 'New order');
    await getField(page, 'Title').fill('Balcony');
    await getField(page, 'Client').fill('Ann');
    await pressButton(page, /^Anna/);
    await pressButton(page, 'Save');
    await page.getByTestId('order-balance').waitFor();
    await pressButton(page, 'Back');
    await account.syncEntries([buildDelete('clients', clientId)]);
  });

  await pressButton(page, '1 entry was not sent');
  await pressButton(page, 'Correct');
  await pressButton(page, 'Clear: Client');
  await getField(page, 'Client').fill('Oleg');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  const [client] = await account.readRecords('clients');
  expect(client.name).toBe('Oleg');
  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Balcony', client_id: client.id},
  ]);
});

test('moves a payment of a deleted order to another order', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  const kitchen = await account.createOrder(KITCHEN_ORDER);
  const balcony = await account.createOrder({order: {title: 'Balcony'}});
  await signInOnPhone(page, account);
  await recordOrphanedReceipt(page, account, kitchen.orderId);

  await pressButton(page, '1 entry was not sent');
  await pressButton(page, 'Move to an order');
  await pressButton(page, /^Balcony/);

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  expect(await account.readRecords('receipts')).toMatchObject([
    {order_id: balcony.orderId, amount_kopecks: 3_000_000},
  ]);
});

test('restores a deleted order with its work and payments', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await createDeletedOrder(account, 'Balcony', 'Anna');
  await signInOnPhone(page, account);

  await pressButton(page, 'Profile');
  await pressButton(page, 'Recently deleted');
  await pressButton(page, 'Restore: Balcony');
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
  await pressButton(page, 'Open');

  await expect(page.getByTestId('order-balance')).toContainText('70 000 ₽');
});

test('restoring an order sends the payment that failed because of its deletion', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnPhone(page, account);
  await recordOrphanedReceipt(page, account, orderId);

  await pressButton(page, '1 entry was not sent');
  await pressButton(page, 'Restore order');
  await pressButton(page, 'Restore: Kitchen');

  await expect
    .poll(() => account.readRecords('receipts'))
    .toMatchObject([{order_id: orderId, amount_kopecks: 3_000_000}]);
});
