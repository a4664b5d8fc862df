// States that every screen shares: the first download, offline, pending, errors and questions.
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {enterForeground, submitPhoneSignIn} from '../support/phoneActions.js';
import {SAMPLE_ORDER} from '../support/sampleOrders.js';

test('first download', async ({page, server, previewUrl, createAccount}) => {
  const {contact} = await createAccount();
  // The first response announces another page, which never arrives.
  await page.route('**/sync', () => {});
  await page.route(
    '**/sync',
    async route => {
      const body = await (await route.fetch()).json();
      await route.fulfill({json: {...body, has_more: true, progress: 0.4}});
    },
    {times: 1},
  );
  await submitPhoneSignIn(page, {server, previewUrl}, contact);
  await openTab(page, 'Заказы');
  await capturePhoneScreen(page, 'first-download');
});

test('offline work', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await account.createOrder(SAMPLE_ORDER);
  await signInOnPhone(page, account);
  await page.getByText('Ожидается').waitFor();
  await page.context().setOffline(true);
  await enterForeground(page);
  await page.getByText(/^Нет связи/).waitFor();
  await capturePhoneScreen(page, 'today-offline');

  await openOrderOnPhone(page, SAMPLE_ORDER.order.title);
  await pressButton(page, 'Записать оплату');
  await pressButton(page, 'Весь остаток');
  await pressButton(page, 'Сохранить');
  await capturePhoneScreen(page, 'order-paid-pending');

  await pressButton(page, 'Назад');
  await openTab(page, 'Сегодня');
  await pressButton(page, 'Профиль');
  await pressButton(page, 'Устройства');
  await page.getByRole('button', {name: 'Повторить'}).waitFor();
  await capturePhoneScreen(page, 'devices-offline');
});

test('invalid form', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount());
  await pressButton(page, 'Новый заказ');
  await getField(page, 'Клиент').fill('Ольга');
  await getField(page, 'Телефон клиента').fill('912 34');
  await pressButton(page, 'Сохранить');
  await capturePhoneScreen(page, 'order-new-errors');

  await pressButton(page, 'Назад');
  await capturePhoneScreen(page, 'leave-form');
});

test('long estimate', async ({page, createAccount, signInOnPhone}) => {
  const sections = [
    'Демонтаж',
    'Кухня',
    'Санузел',
    'Спальня',
    'Гостиная и коридор',
  ];
  const account = await createAccount();
  await account.createOrder({
    order: {title: 'Ремонт квартиры', tags: ['под ключ']},
    work_lines: Array.from({length: 150}, (_, sort) => ({
      sort,
      section: sections[Math.floor(sort / 30)],
    })),
  });
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Ремонт квартиры');
  await pressButton(page, 'Действия со сметой');
  await pressButton(page, 'Свернуть разделы');
  await pressButton(page, /^Спальня/);
  await page
    .getByTestId('order-sections')
    .evaluate(element => (element.scrollTop = 400));
  await capturePhoneScreen(page, 'estimate-collapsed');
});
