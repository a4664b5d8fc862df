import {confirmInvoice} from '../../server/src/billing/invoiceService.js';
import {buildDelete} from '../../server/test/support/entries.js';
import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {pressButton, runOffline} from '../support/pageActions.js';
import {
  createActiveOrders,
  createDeletedOrder,
  createDeviceSession,
} from '../support/sampleAccounts.js';
import {
  getWebUrl,
  signInOnWeb,
  waitForServiceWorker,
} from '../support/webActions.js';

const FULL_PAGE = {fullPage: true};

test('profile', async ({page, server, createAccount}) => {
  const account = await createAccount({demoName: 'pro'});
  await createDeviceSession(server, account, 'Pixel 8', 'android');
  await createDeletedOrder(account, 'Утепление балкона', 'Ольга Миронова');
  await signInOnWeb(page, server, account, '/profile');
  await page.getByText('Pixel 8').waitFor();
  await captureWebPage(page, 'profile', FULL_PAGE);

  await pressButton(page, 'Удалить аккаунт');
  await captureWebPage(page, 'account-deletion');
  await page.keyboard.press('Escape');

  await page.getByRole('link', {name: 'Недавно удалённые'}).click();
  await page.getByText('Утепление балкона').waitFor();
  await captureWebPage(page, 'recently-deleted');
});

test('buying Pro', async ({page, server, createAccount}) => {
  const account = await createAccount({demoName: 'free'});
  await signInOnWeb(page, server, account, '/pro');
  await page.getByRole('radio', {name: 'На год'}).click();
  await captureWebPage(page, 'pro', FULL_PAGE);

  await pressButton(page, /^Получить счёт/);
  await page.getByAltText('QR-код для оплаты').waitFor();
  await captureWebPage(page, 'pro-invoice', FULL_PAGE);

  const {body} = await account.api.get('/billing/invoices');
  await confirmInvoice(server, body.invoices[0].number);
  await page.getByText('Оплата получена').waitFor();
  await captureWebPage(page, 'pro-paid');
});

test('upsell', async ({page, server, createAccount}) => {
  const account = await createAccount();
  await createActiveOrders(account, [
    'Кухня',
    'Ванная',
    'Балкон',
    'Прихожая',
    'Детская',
  ]);
  await signInOnWeb(page, server, account, '/orders');
  await pressButton(page, 'Новый заказ');
  await page.getByText('Подробнее о Pro').waitFor();
  await captureWebPage(page, 'upsell');

  await page.getByRole('dialog').getByRole('button', {name: 'заказ'}).click();
  await captureWebPage(page, 'slot-release');
});

test('sync', async ({page, server, createAccount}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder({
    work_lines: [{price_kopecks: 10_000_000}],
  });
  await signInOnWeb(
    page,
    server,
    account,
    `/orders/${orderId}?section=receipts`,
  );
  await waitForServiceWorker(page);
  await runOffline(page, async () => {
    await pressButton(page, 'Записать оплату');
    await page.getByRole('dialog').getByLabel('Сумма').fill('30 000');
    await page.keyboard.press('Enter');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await account.syncEntries([buildDelete('orders', orderId)]);
  });
  await page.goto(getWebUrl(server, '/sync'));
  await page.getByText('В другой заказ').waitFor();
  await captureWebPage(page, 'sync');
});
