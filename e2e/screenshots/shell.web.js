import {captureWebPage} from '../support/captureWeb.js';
import {expect, test} from '../support/fixtures.js';
import {
  getWebUrl,
  requestCode,
  submitSignIn,
  waitForServiceWorker,
} from '../support/webActions.js';

const PHONE = '+79005550143';

test('sign-in and industry', async ({page, server}) => {
  await page.goto(getWebUrl(server));
  await expect(page.getByText('Вход или регистрация')).toBeVisible();
  await captureWebPage(page, 'sign-in');

  await requestCode(page, PHONE);
  await page.keyboard.type('481902');
  await expect(page.getByText('Неверный код')).toBeVisible();
  await captureWebPage(page, 'sign-in-invalid-code');

  await page.getByRole('textbox').first().click();
  await page.keyboard.type(`${server.codeSender.getCode(PHONE)}\n`);
  await page.getByRole('radio', {name: 'Ремонт и отделка'}).check();
  await captureWebPage(page, 'industry');
});

test('shell states', async ({page, context, server, createAccount}) => {
  const account = await createAccount({demoName: 'pro'});
  const heldRoutes = [];
  await context.route('**/sync', route => heldRoutes.push(route), {times: 1});
  await page.goto(getWebUrl(server, '/orders'));
  await submitSignIn(page, server, account.contact);
  await expect(page.getByRole('progressbar')).toBeAttached();
  await page.getByRole('heading', {level: 1}).waitFor();
  await captureWebPage(page, 'orders-downloading');

  await heldRoutes[0].continue();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await page.goto(getWebUrl(server));
  await expect(page.getByRole('link', {name: 'Нет связи'})).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Сегодня', level: 1}),
  ).toBeVisible();
  await captureWebPage(page, 'offline');
});

test('start-up failure', async ({page, server}) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The disk is unavailable', 'UnknownError');
    };
  });
  await page.goto(getWebUrl(server));
  await expect(page.getByText('Не удалось открыть данные')).toBeVisible();
  await captureWebPage(page, 'start-failed');
});
