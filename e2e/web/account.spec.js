import {readFile} from 'node:fs/promises';
import {buildDelete} from '../../server/test/support/entries.js';
import {
  createActiveOrders,
  createDeletedOrder,
  runOffline,
} from '../support/accountActions.js';
import {expect, test} from '../support/fixtures.js';
import {
  findAxeViolations,
  signInOnWeb,
  waitForServiceWorker,
  waitForWebSync,
} from '../support/webActions.js';

const clickButton = (page, name) =>
  page.getByRole('button', {name}).last().click();
const getDialogInput = (page, label) =>
  page.getByRole('dialog').getByLabel(label, {exact: true}).first();

test('restores an order after the upsell has freed a slot', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await createDeletedOrder(account, 'Balcony', 'Anna');
  await createActiveOrders(account, ['Kitchen', 'B', 'C', 'D', 'E']);
  await signInOnWeb(page, server, account, '/deleted');

  await clickButton(page, 'Restore: Balcony');
  await expect(
    page.getByRole('dialog', {name: 'Already 5 active orders'}),
  ).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Choose an order to complete');
  await clickButton(page, 'Complete: Kitchen');
  await clickButton(page, 'Restore: Balcony');
  await clickButton(page, /^Open$/);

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
    await clickButton(page, 'New order');
    await getDialogInput(page, 'Title').fill('Balcony');
    await getDialogInput(page, 'Client').fill('Ann');
    await page.getByRole('option', {name: /^Anna/}).click();
    await clickButton(page, 'Save');
    await expect(page.getByRole('heading', {level: 1})).toHaveText('Balcony');
    await account.syncEntries([buildDelete('clients', clientId)]);
  });

  await page.locator('nav a[href$="/sync"]').first().click();
  await clickButton(page, 'Correct');
  await clickButton(page, 'Clear: Client');
  await getDialogInput(page, 'Client').fill('Oleg');
  await clickButton(page, 'Save');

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

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download all data'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^smetka-\d{4}-\d\d-\d\d\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toContain(
    'records/orders.json',
  );
});

test('deletes the account only after the acknowledgement', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await signInOnWeb(page, server, account, '/profile');

  await clickButton(page, 'Delete account');
  await expect(
    page.getByRole('button', {name: 'Delete permanently'}),
  ).toBeDisabled();
  await page.getByRole('checkbox').check();
  expect(await findAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Delete permanently');

  await expect(page.getByRole('textbox')).toHaveValue('');
  expect(
    await server.database('accounts').where({contact: account.contact}),
  ).toEqual([]);
});
