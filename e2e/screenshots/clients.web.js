import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {signInOnWeb} from '../support/webActions.js';

test('clients and search', async ({page, server, createAccount}) => {
  await signInOnWeb(
    page,
    server,
    await createAccount({demoName: 'pro'}),
    '/clients',
  );
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'clients');

  await page.getByRole('link', {name: 'Соколова'}).click();
  await page.getByText('История заказов').waitFor();
  await captureWebPage(page, 'client');

  await pressButton(page, 'Изменить');
  await captureWebPage(page, 'client-edit');

  await page.keyboard.press('Escape');
  await page.keyboard.press('Control+K');
  await page
    .getByRole('dialog', {name: 'Поиск'})
    .getByRole('combobox')
    .fill('ан');
  await captureWebPage(page, 'search');

  await page.keyboard.type('ъ');
  await captureWebPage(page, 'search-no-results');
});
