import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {DEMO_ORDER_TITLE, LARGE_ORDER} from '../support/sampleOrders.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

test('orders', async ({page, server, createAccount}) => {
  await signInOnWeb(
    page,
    server,
    await createAccount({demoName: 'pro'}),
    '/orders',
  );
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'orders');

  await page.getByRole('button', {name: 'Новый заказ'}).click();
  await captureWebPage(page, 'order-new');

  await page.keyboard.press('Escape');
  await page.getByRole('link', {name: DEMO_ORDER_TITLE}).click();
  await page.getByRole('button', {name: /^Оплаты/}).click();
  await captureWebPage(page, 'order');

  await page.getByRole('button', {name: 'Записать оплату'}).click();
  await page.getByRole('button', {name: 'Весь остаток'}).click();
  await captureWebPage(page, 'receipt-new');
});

test('order states', async ({page, server, createAccount}) => {
  const account = await createAccount();
  await signInOnWeb(page, server, account, '/orders');
  await page.getByText('Заказов пока нет').waitFor();
  await captureWebPage(page, 'orders-empty');

  const {orderId} = await account.createOrder(LARGE_ORDER);
  await page.goto(getWebUrl(server, `/orders/${orderId}?section=materials`));
  await page.getByText('Керамогранит').waitFor();
  await captureWebPage(page, 'order-large', {fullPage: true});

  await page.getByText('Керамогранит').click();
  await captureWebPage(page, 'material-edit');
});
