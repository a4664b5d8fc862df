// Questions, form errors, unsent records and the pages that need a connection.
import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/orderFixtures.js';
import {pressButton} from '../support/pageActions.js';
import {LARGE_ORDER} from '../support/sampleOrders.js';
import {
  getDialogField,
  getWebUrl,
  waitForServiceWorker,
} from '../support/webActions.js';

test('form errors and questions', async ({page, openOrder}) => {
  await openOrder({receipts: [{amount_kopecks: 45_000_00}]});
  await pressButton(page, 'Изменить заказ');
  await getDialogField(page, 'Название').clear();
  await getDialogField(page, 'Срок сдачи').fill('31.02');
  await pressButton(page, 'Сохранить');
  await captureWebPage(page, 'order-errors');

  await pressButton(page, 'Отмена');
  await captureWebPage(page, 'leave-question');
});

test('a payment without an estimate, and deletion', async ({
  page,
  openOrder,
}) => {
  await openOrder();
  await pressButton(page, 'Оплата');
  await getDialogField(page, 'Сумма').fill('2 500');
  await pressButton(page, 'Сохранить');
  await captureWebPage(page, 'receipt-options');

  await pressButton(page, /^Добавить работу/);
  await pressButton(page, 'Действия с заказом');
  await page.getByRole('menuitem', {name: /^Удалить/}).click();
  await captureWebPage(page, 'order-deletion');
});

test('offline', async ({page, context, server, openOrder}) => {
  await openOrder(LARGE_ORDER, {section: 'receipts'});
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await pressButton(page, 'Оплата');
  await getDialogField(page, 'Сумма').fill('30 000');
  await pressButton(page, 'Сохранить');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureWebPage(page, 'receipt-pending');

  await page.getByRole('link', {name: 'Подробнее'}).click();
  await page.getByRole('heading', {name: 'Синхронизация'}).waitFor();
  await captureWebPage(page, 'sync-pending');

  for (const name of ['profile', 'pro', 'deleted']) {
    await page.goto(getWebUrl(server, `/${name}`));
    await page.getByRole('button', {name: 'Повторить'}).waitFor();
    await captureWebPage(page, `${name}-offline`);
  }
});

test('long texts in lists', async ({page, server, openOrder}) => {
  await openOrder(LARGE_ORDER, {isPro: true});
  for (const [name, path] of Object.entries({
    'orders-long': '/orders',
    'clients-long': '/clients',
    'debtors-long': '/finances/debtors',
  })) {
    await page.goto(getWebUrl(server, path));
    await page.getByRole('table').waitFor();
    await captureWebPage(page, name);
  }
});
