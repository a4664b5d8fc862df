import {confirmInvoice} from '../../server/src/billing/invoiceService.js';
import {expect, test} from '../support/fixtures.js';
import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/pageActions.js';
import {createActiveOrders} from '../support/sampleAccounts.js';
import {signInOnWeb} from '../support/webActions.js';

test('Pro bought on the web unlocks the phone without a restart', async ({
  page,
  otherPhone: phone,
  server,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await createActiveOrders(account, ['A', 'B', 'C', 'D', 'E']);
  await signInOnPhone(phone, account);
  await openTab(phone, 'Orders');
  await pressButton(phone, 'New order');
  await expect(getVisibleText(phone, 'Already 5 active orders')).toBeVisible();

  await signInOnWeb(page, server, account, '/pro');
  await page.getByRole('radio', {name: 'One year'}).click();
  await page.getByRole('button', {name: 'Get an invoice for 3 900 ₽'}).click();
  const title = await page
    .getByRole('heading', {name: 'Invoice No.'})
    .innerText();
  await confirmInvoice(server, Number(title.match(/\d+/)[0]));

  await expect(page.getByText('Payment received')).toBeVisible();
  await expect(getVisibleText(phone, 'Already 5 active orders')).toBeHidden();
  await pressButton(phone, 'New order');
  await getField(phone, 'Title').fill('Balcony');
  await getField(phone, 'Client').fill('Oleg');
  await pressButton(phone, 'Save');
  await expect(getVisibleText(phone, 'Order No. 6')).toBeVisible();
});

test('a phone revoked on the web has to sign in again', async ({
  page,
  otherPhone: phone,
  server,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await signInOnPhone(phone, account);
  await signInOnWeb(page, server, account, '/profile');

  await page.getByRole('button', {name: 'Disconnect: Pixel 8'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Disconnect'})
    .click();

  await expect(phone.getByRole('button', {name: 'Get a code'})).toBeVisible();
  await expect(phone.getByText(/^Sign in again/)).toBeVisible();
  await expect(page.getByText('Pixel 8')).toBeHidden();
  await expect(page.getByText('This device')).toBeVisible();
});

test('deleting the account on the phone erases it and signs the web version out', async ({
  page,
  otherPhone: phone,
  server,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder();
  await signInOnWeb(page, server, account, '/profile');
  await signInOnPhone(phone, account);

  await pressButton(phone, 'Profile');
  await pressButton(phone, 'Delete account');
  await phone.getByRole('checkbox', {name: 'I understand'}).click();
  await pressButton(phone, 'Delete permanently');

  await expect(phone.getByRole('textbox')).toHaveValue('');
  await expect(page.getByRole('button', {name: 'Get a code'})).toBeVisible();
  expect(
    await phone.evaluate(
      id => window.adapters.openStorage(`account-${id}`).getAllKeys(),
      account.id,
    ),
  ).toEqual([]);
  expect(
    await server.database('accounts').where({contact: account.contact}),
  ).toEqual([]);
  expect(
    await server.database('orders').where({account_id: account.id}),
  ).toEqual([]);
});
