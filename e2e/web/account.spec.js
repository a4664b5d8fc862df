import {buildDelete} from '../../server/test/support/entries.js';
import {readDownload} from '../support/browserData.js';
import {expect, test} from '../support/fixtures.js';
import {pressButton, runOffline} from '../support/pageActions.js';
import {
  createActiveOrders,
  createDeletedOrder,
} from '../support/sampleAccounts.js';
import {
  getDialogField,
  signInOnWeb,
  waitForServiceWorker,
  waitForWebSync,
} from '../support/webActions.js';

test('restores an order after the upsell has freed a slot', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await createDeletedOrder(account, 'Balcony', 'Anna');
  await createActiveOrders(account, ['Kitchen', 'B', 'C', 'D', 'E']);
  await signInOnWeb(page, server, account, '/deleted');

  await pressButton(page, 'Restore: Balcony');
  await expect(
    page.getByRole('dialog', {name: 'Already 5 active orders'}),
  ).toBeVisible();
  await pressButton(page, 'Choose an order to complete');
  await pressButton(page, 'Complete: Kitchen');
  await pressButton(page, 'Restore: Balcony');
  await pressButton(page, 'Open');

  await expect(page.getByRole('heading', {level: 1})).toHaveText('Balcony');
});

test('corrects a failed order in its editor', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {clientId} = await account.createOrder({
    client: {name: 'Anna'},
    order: {status: 'completed'},
  });
  await signInOnWeb(page, server, account, '/orders');
  await waitForServiceWorker(page);
  await runOffline(page, async () => {
    await pressButton(page, 'New order');
    await getDialogField(page, 'Title').fill('Balcony');
    await getDialogField(page, 'Client').fill('Ann');
    await page.getByRole('option', {name: /^Anna/}).click();
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', {level: 1})).toHaveText('Balcony');
    await account.syncEntries([buildDelete('clients', clientId)]);
  });

  await page.locator('nav a[href$="/sync"]').first().click();
  await pressButton(page, 'Correct');
  await pressButton(page, 'Clear: Client');
  await getDialogField(page, 'Client').fill('Oleg');
  await pressButton(page, 'Save');

  await waitForWebSync(page);
  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Balcony'},
  ]);
});

test('downloads all data as one archive', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createOrder();
  await signInOnWeb(page, server, account, '/profile');

  const {name, buffer} = await readDownload(page, () =>
    pressButton(page, /^Download all data/),
  );

  expect(name).toMatch(/^smetka-\d{4}-\d\d-\d\d\.zip$/);
  expect(buffer.toString('latin1')).toContain('records/orders.json');
});

test('deletes the account only after the acknowledgement', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await signInOnWeb(page, server, account, '/profile');

  await pressButton(page, 'Delete account');
  await expect(
    page.getByRole('button', {name: 'Delete permanently'}),
  ).toBeDisabled();
  await page.getByRole('checkbox').check();
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('textbox')).toHaveValue('');
  expect(
    await server.database('accounts').where({contact: account.contact}),
  ).toEqual([]);
});
