// The afternoon of a day of short orders on the free plan: finishing, getting paid and booking one more.
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {openFromProfile, pickDateTime} from '../support/phoneActions.js';
import {buildVisitFields, setPageTime} from '../support/sampleDay.js';

const CALL_OUTS = [
  ['Холодильник не морозит', 'Ольга Петрова', '09:00', '10:00'],
  ['Стиральная машина не сливает', 'Иван Сидоров', '11:00', '12:00'],
  ['Замена ТЭНа', 'Мария Ким', '13:00', '14:00'],
  ['Духовка не греет', 'Пётр Орлов', '15:00', '16:00'],
  ['Чистка кофемашины', 'Анна Белова', '17:00', '18:00'],
];
const CURRENT_TIME = '14:30';

test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  for (const [title, name, startTime, endTime] of CALL_OUTS) {
    const isFinished = endTime < CURRENT_TIME;
    await account.createOrder({
      client: {name, address: 'пр. Мира, 108'},
      order: {title, status: isFinished ? 'completed' : 'new'},
      visits: [buildVisitFields(startTime, endTime)],
      work_lines: [{name: title, price_kopecks: 3_200_00}],
      receipts: isFinished
        ? [{kind: 'final', amount_kopecks: 3_200_00, date: '2026-06-15'}]
        : [],
    });
  }
  await setPageTime(page, CURRENT_TIME);
  await signInOnPhone(page, account);
});

test('a sixth client', async ({page}) => {
  await capturePhoneScreen(page, 'today-completed');

  await openTab(page, 'Заказы');
  await capturePhoneScreen(page, 'orders-archive-offer');

  await pressButton(page, 'Новый заказ');
  await getField(page, 'Название').fill('Микроволновка');
  await getField(page, 'Клиент').fill('Глеб Носов');
  await pickDateTime(page, 'Выезд к клиенту', '17:30');
  await page.getByText(/^В это время/).scrollIntoViewIfNeeded();
  await capturePhoneScreen(page, 'order-new-overlap');

  await pressButton(page, 'Сохранить');
  await pressButton(page, 'Убрать клиента в архив');
  await capturePhoneScreen(page, 'upsell-archive-client');
});

test('completing an unpaid order offline', async ({page}) => {
  await page.context().setOffline(true);
  await pressButton(page, /^Духовка/);
  await pressButton(page, /^Статус/);
  await pressButton(page, 'Завершён');
  await capturePhoneScreen(page, 'order-complete-unpaid');

  await pressButton(page, 'Назначить срок оплаты');
  await capturePhoneScreen(page, 'payment-due');

  await pressButton(page, 'Закрыть');
  await pressButton(page, 'Назад');
  await openFromProfile(page, /^Выйти/);
  await page.getByRole('alertdialog').waitFor();
  await capturePhoneScreen(page, 'sign-out-unsent');
});

test('a refund and a cancellation', async ({page}) => {
  await openOrderOnPhone(page, 'Замена ТЭНа');
  await openTab(page, 'Оплаты');
  await pressButton(page, 'Записать возврат');
  await getField(page, 'Сумма').fill('1200');
  await capturePhoneScreen(page, 'refund-new');

  await pressButton(page, 'Сохранить');
  await pressButton(page, 'Оставить прежнюю сумму');
  await pressButton(page, 'Действия с заказом');
  await pressButton(page, 'Сменить статус');
  await pressButton(page, 'Отменён');
  await pressButton(page, 'Действия с заказом');
  await pressButton(page, 'В архив');
  await page
    .getByRole('alertdialog')
    .getByText('В архив', {exact: true})
    .click();
  await capturePhoneScreen(page, 'order-cancelled-archived');
});
