import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {buildAgreedOrder} from '../support/sampleEstimates.js';

test('estimate', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount({demoName: 'pro'});
  await account.createOrder(buildAgreedOrder());
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Санузел на Лесной');
  await openTab(page, /Стандарт/);
  await capturePhoneScreen(page, 'estimate-variant-menu');
  await pressButton(page, 'Закрыть');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 335);
  await capturePhoneScreen(page, 'estimate');

  await pressButton(page, 'Работа');
  await openTab(page, 'Стены');
  await pressButton(page, 'Добавить «Грунтовка стен»');
  await getField(page, 'Количество: Грунтовка стен').fill('22,5');
  await pressButton(page, 'Добавить «Откосы»');
  await capturePhoneScreen(page, 'estimate-picker');

  await pressButton(page, 'Вручную');
  await getField(page, 'Название').fill('Покраска стен в два слоя');
  await getField(page, 'Цена').fill('380');
  await pressButton(page, 'По размерам комнаты');
  await getField(page, 'Длина, м').fill('4,2');
  await getField(page, 'Ширина, м').fill('3');
  await getField(page, 'Высота, м').fill('2,7');
  await pressButton(page, 'Окно или дверь');
  await getField(page, 'Ширина проёма, м').fill('0,8');
  await getField(page, 'Высота проёма, м').fill('2');
  await capturePhoneScreen(page, 'estimate-room');
  await pressButton(page, /^Стены без проёмов/);
  await capturePhoneScreen(page, 'estimate-line');
  await pressButton(page, 'Сохранить');
  await pressButton(page, /^Добавить · /);

  await pressButton(page, /^После согласования/);
  await capturePhoneScreen(page, 'estimate-agreement');
  await pressButton(page, 'Закрыть');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 3000);
  await pressButton(page, 'Действия со сметой');
  await pressButton(page, 'Скидка');
  await getField(page, 'Скидка').fill('10');
  await capturePhoneScreen(page, 'estimate-discount');
  await pressButton(page, 'Сохранить');
  await page.getByRole('button', {name: 'Действия со сметой'}).hover();
  await page.mouse.wheel(0, 3000);
  await capturePhoneScreen(page, 'estimate-totals');
  await pressButton(page, 'Действия со сметой');
  await pressButton(page, 'Изменить порядок');
  await capturePhoneScreen(page, 'estimate-reorder');
});
