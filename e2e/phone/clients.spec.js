import {buildDelete} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/pageActions.js';
import {createRegularClient} from '../support/sampleClients.js';

let account;
let clientId;

test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
  account = await createAccount();
  clientId = await createRegularClient(account);
  await signInOnPhone(page, account);
  await openTab(page, 'Clients');
});

test('acceptance check 12: the row of a client with 3 orders shows 3 and 45 000', async ({
  page,
}) => {
  const row = page.getByTestId('client-row');

  await expect(getVisibleText(row, '3 orders · regular')).toBeVisible();
  await expect(getVisibleText(row, '45 000 ₽')).toBeVisible();
  await expect(getVisibleText(row, '20 000 ₽ owed')).toBeVisible();
});

test('a client added offline gets an order at their address', async ({
  page,
}) => {
  await page.context().setOffline(true);
  await pressButton(page, 'New client');
  await getField(page, 'Name').fill('Marina Kim');
  await getField(page, 'Phone').fill('8 (912) 345-67-89');
  await getField(page, 'Address').fill('7 Garden Street');
  await pressButton(page, 'Save');
  await page.getByRole('button', {name: 'Client actions'}).waitFor();
  await expect(getVisibleText(page, 'Sent when connected')).toBeVisible();

  await pressButton(page, 'New order');
  await getField(page, 'Title').fill('Wiring');
  await pressButton(page, 'Save');
  await page.context().setOffline(false);

  await expect.poll(() => account.readRecords('orders')).toHaveLength(5);
  const clients = await account.readRecords('clients');
  const client = clients.find(({phone}) => phone === '+79123456789');
  expect(await account.readRecords('orders')).toContainEqual(
    expect.objectContaining({
      title: 'Wiring',
      address: '7 Garden Street',
      client_id: client.id,
    }),
  );
});

test('deleting a client states what else is removed, and closes their order too', async ({
  page,
}) => {
  await openOrderOnPhone(page, 'Kitchen');
  await pressButton(page, 'Client: Dmitry Orlov');
  await pressButton(page, 'Client actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('This also deletes')).toHaveText(
    'This also deletes 4 orders, 4 work lines, 2 payments totalling 25 000 ₽. You can restore the client within 30 days.',
  );

  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No orders yet')).toBeVisible();
  await expect.poll(() => account.readRecords('clients')).toEqual([]);
  expect(await account.readRecords('orders')).toEqual([]);
});

test('an open card says so when another device deletes the client', async ({
  page,
}) => {
  await page.getByTestId('client-row').click();

  await account.syncEntries([buildDelete('clients', clientId)]);

  await expect(
    getVisibleText(page, 'This client no longer exists'),
  ).toBeVisible();
});
