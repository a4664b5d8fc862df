import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {
  SAMPLE_PRICE_LINES,
  buildCsvFile,
  chooseImportFile,
} from '../support/importActions.js';
import {pressButton} from '../support/pageActions.js';
import {buildOrderWithTasks} from '../support/sampleOrders.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

test('tasks', async ({page, server, createAccount}) => {
  const account = await createAccount({demoName: 'pro'});
  const {orderId} = await account.createOrder(buildOrderWithTasks());
  await signInOnWeb(page, server, account, `/orders/${orderId}?section=tasks`);
  await page.getByTestId('task-row').first().waitFor();
  await captureWebPage(page, 'tasks', {fullPage: true});
  await pressButton(page, /^Штукатурка и стяжка/);
  await captureWebPage(page, 'task');

  await page.goto(getWebUrl(server, '/templates'));
  await page.getByText('Ремонт под ключ').waitFor();
  await captureWebPage(page, 'task-templates');
  await pressButton(page, /^Ремонт под ключ/);
  await captureWebPage(page, 'task-template');
});

test('price list', async ({page, server, createAccount}) => {
  const account = await createAccount({demoName: 'pro'});
  await signInOnWeb(page, server, account, '/price-list');
  await page.getByTestId('price-item').first().waitFor();
  await captureWebPage(page, 'price-list');

  await page.getByTestId('price-item').first().click();
  await captureWebPage(page, 'price-item');
  await pressButton(page, 'Отмена');

  await page.getByRole('searchbox').fill('Баня');
  await captureWebPage(page, 'price-list-no-results');
  await page.getByRole('searchbox').clear();

  await pressButton(page, 'Загрузить из файла');
  await captureWebPage(page, 'price-import-start');
  await chooseImportFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'price-import');
  await pressButton(page, 'Отмена');

  await pressButton(page, 'Изменить цены');
  await page.getByLabel('На сколько процентов').fill('12');
  await captureWebPage(page, 'price-change');
});
