import {captureWebPage} from '../support/captureWeb.js';
import {pasteRows} from '../support/estimateActions.js';
import {test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {buildAgreedOrder} from '../support/sampleEstimates.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

test('estimate', async ({page, server, createAccount}) => {
  const account = await createAccount({demoName: 'pro'});
  const {orderId} = await account.createOrder(buildAgreedOrder());
  const emptyOrder = await account.createOrder();
  await signInOnWeb(page, server, account, `/orders/${emptyOrder.orderId}`);
  await page.getByRole('combobox', {name: 'Новая работа'}).waitFor();
  await captureWebPage(page, 'estimate-empty');

  await page.goto(getWebUrl(server, `/orders/${orderId}`));
  await page.getByRole('button', {name: 'Из прайса'}).click();
  await page.getByRole('checkbox').first().check();
  await captureWebPage(page, 'estimate-picker');
  await page.getByRole('checkbox').first().uncheck();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'hidden'});

  await pressButton(page, 'Скидка');
  await page.getByRole('dialog').getByRole('textbox').fill('5');
  await captureWebPage(page, 'estimate-discount');
  await pressButton(page, 'Сохранить');
  await page.getByRole('dialog').waitFor({state: 'hidden'});

  await page.getByLabel('Количество: Укладка плитки').fill('30');
  await page.getByLabel('Цена: Гидроизоляция').fill('5оо');
  await page.getByRole('combobox', {name: 'Новая работа'}).fill('укл');
  await captureWebPage(page, 'estimate');

  await pasteRows(page, [
    ['Наименование', 'Ед. изм.', 'Кол-во', 'Цена'],
    ['Сантехника'],
    ['Разводка труб', 'шт.', '8', '4 500'],
    ['Установка ванны', 'шт.', '1', '14.000'],
    ['Монтаж инсталляции', 'шт.', '1', '21 000'],
  ]);
  await page.getByRole('dialog').waitFor();
  await captureWebPage(page, 'estimate-paste');
  await page.getByRole('button', {name: /^Добавить 2/}).click();

  await page.getByRole('button', {name: 'Подробнее', exact: true}).click();
  await captureWebPage(page, 'estimate-agreement');
  await page.keyboard.press('Escape');

  await page.getByRole('button', {name: 'Действия: Укладка плитки'}).click();
  await page.getByRole('menuitem', {name: 'Открыть'}).click();
  await captureWebPage(page, 'estimate-line');
  await page.getByRole('button', {name: 'По размерам комнаты'}).click();
  await page.getByLabel('Длина, м').fill('4,2');
  await page.getByLabel('Ширина, м').fill('3');
  await captureWebPage(page, 'estimate-room');
});
