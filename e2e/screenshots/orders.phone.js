import {buildDelete} from '../../server/test/support/entries.js';
import {capturePhoneScreen} from '../support/capture.js';
import {expect, test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {enterForeground} from '../support/phoneActions.js';
import {DEMO_ORDER_TITLE, LARGE_ORDER} from '../support/sampleOrders.js';

test('orders list', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openTab(page, 'Заказы');
  await capturePhoneScreen(page, 'orders');

  await pressButton(page, 'Фильтры');
  await page.getByRole('checkbox', {name: 'Ждут оплаты'}).click();
  await capturePhoneScreen(page, 'orders-filters');

  await pressButton(page, /^Показать/);
  await page.getByRole('searchbox').last().fill('баня с бассейном');
  await capturePhoneScreen(page, 'orders-no-results');

  await pressButton(page, 'Новый заказ');
  await getField(page, 'Название').fill('Замена смесителя');
  await getField(page, 'Клиент').fill('Ан');
  await capturePhoneScreen(page, 'order-new');

  await getField(page, 'Заметки').focus();
  await capturePhoneScreen(page, 'order-new-terms');
});

test('order card', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openOrderOnPhone(page, DEMO_ORDER_TITLE);
  await page.mouse.wheel(0, 600);
  await capturePhoneScreen(page, 'order-collapsed');

  await openTab(page, 'Материалы');
  await capturePhoneScreen(page, 'order-materials');

  await pressButton(page, 'Материал');
  await capturePhoneScreen(page, 'material-new');

  await pressButton(page, 'Закрыть');
  await openTab(page, 'Оплаты');
  await page
    .getByTestId('order-sections')
    .evaluate(element => (element.scrollTop = 0));
  await capturePhoneScreen(page, 'order');

  await pressButton(page, 'Оплата');
  await pressButton(page, 'Весь остаток');
  await capturePhoneScreen(page, 'receipt-new');
});

test('order picker', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openTab(page, 'Календарь');
  await pressButton(page, 'Добавить выезд');
  await pressButton(page, /^Заказ:/);
  await capturePhoneScreen(page, 'order-picker');
});

test('order states', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await signInOnPhone(page, account);
  await openTab(page, 'Заказы');
  await capturePhoneScreen(page, 'orders-empty');

  const {orderId} = await account.createOrder(LARGE_ORDER);
  await enterForeground(page);
  await expect(page.getByTestId('order-card')).toBeVisible();
  await capturePhoneScreen(page, 'orders-large');

  await openOrderOnPhone(page, LARGE_ORDER.order.title);
  await capturePhoneScreen(page, 'order-large');

  await pressButton(page, 'Действия с заказом');
  await pressButton(page, 'Удалить');
  await capturePhoneScreen(page, 'order-delete');

  await pressButton(page, 'Отмена');
  await account.syncEntries([buildDelete('orders', orderId)]);
  await enterForeground(page);
  await expect(page.getByText('Этого заказа больше нет')).toBeVisible();
  await capturePhoneScreen(page, 'order-deleted');
});
