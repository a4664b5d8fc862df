import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {
  SAMPLE_PRICE_LINES,
  buildCsvFile,
  chooseImportFile,
} from '../support/importActions.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {openFromProfile} from '../support/phoneActions.js';
import {buildOrderWithTasks} from '../support/sampleOrders.js';

test('tasks', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount({demoName: 'pro'});
  await account.createOrder(buildOrderWithTasks());
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Душевая на Речной');
  await openTab(page, /^Задачи/);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 420);
  await capturePhoneScreen(page, 'tasks');

  await pressButton(page, /^Штукатурка и стяжка/);
  await capturePhoneScreen(page, 'task-offset');
  await pressButton(page, 'Закрыть');
  await pressButton(page, 'Задача');
  await capturePhoneScreen(page, 'task-new');
  await pressButton(page, 'Закрыть');

  await pressButton(page, 'Действия с задачами');
  await pressButton(page, 'Что видит клиент');
  await capturePhoneScreen(page, 'tasks-visibility');
  await pressButton(page, 'Действия с задачами');
  await pressButton(page, 'Изменить порядок');
  await capturePhoneScreen(page, 'tasks-reorder');
  await pressButton(page, 'Действия с задачами');
  await pressButton(page, 'Сохранить как шаблон');
  await capturePhoneScreen(page, 'task-template');
});

test('price list', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openFromProfile(page, /^Шаблоны задач/);
  await capturePhoneScreen(page, 'task-templates');
  await pressButton(page, 'Назад');
  await pressButton(page, /^Прайс/);
  await capturePhoneScreen(page, 'price-list');

  await page.getByTestId('price-item').first().click();
  await capturePhoneScreen(page, 'price-item');
  await pressButton(page, 'Закрыть');

  await pressButton(page, 'Действия с прайсом');
  await pressButton(page, /^Загрузить из файла/);
  await capturePhoneScreen(page, 'price-import-start');
  await chooseImportFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
  await page.getByRole('tab', {name: /^Новые/}).waitFor();
  await capturePhoneScreen(page, 'price-import');
  await pressButton(page, /^Столбцы файла/);
  await capturePhoneScreen(page, 'price-import-columns');
  await pressButton(page, 'Назад');

  await pressButton(page, 'Действия с прайсом');
  await pressButton(page, /^Изменить цены/);
  await getField(page, 'На сколько процентов').fill('12');
  await capturePhoneScreen(page, 'price-change');
});

test('empty and error states', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount());
  await openFromProfile(page, /^Шаблоны задач/);
  await capturePhoneScreen(page, 'task-templates-empty');
  await pressButton(page, 'Назад');
  await pressButton(page, /^Прайс/);
  await capturePhoneScreen(page, 'price-list-empty');

  await pressButton(page, 'Загрузить из файла');
  await page.context().setOffline(true);
  await chooseImportFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
  await page.getByText('Повторить').waitFor();
  await capturePhoneScreen(page, 'price-import-offline');
  await page.context().setOffline(false);
  await pressButton(page, /Повторить/);
  await openTab(page, /^Ошибки/);
  await capturePhoneScreen(page, 'price-import-errors');
});
