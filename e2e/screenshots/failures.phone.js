// States that need a failing device: unreadable storage, a refused permission and a rendering error.
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {SAMPLE_ORDER} from '../support/sampleOrders.js';

test('start-up failure', async ({page, previewUrl}) => {
  await page.addInitScript(() => delete IDBObjectStore.prototype.get);
  await page.goto(previewUrl);
  await page.getByText('Не удалось открыть данные').waitFor();
  await capturePhoneScreen(page, 'start-failed');
});

test('refused camera and crash', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder(SAMPLE_ORDER);
  await signInOnPhone(page, account);
  await page.evaluate(() => {
    window.adapters.pickers.takePhoto = () =>
      Promise.reject({code: 'permission_denied'});
    window.adapters.DateTimePicker = () => {
      throw new Error('DateTimePicker failed to render');
    };
  });
  await openOrderOnPhone(page, SAMPLE_ORDER.order.title);
  await pressButton(page, 'Сделать фото');
  await page.getByText('Нет доступа к камере').waitFor();
  await capturePhoneScreen(page, 'camera-denied');

  await page.getByRole('alertdialog').getByRole('button').last().click();
  await pressButton(page, 'Записать оплату');
  await pressButton(page, /^Дата:/);
  await page.getByText('Что-то пошло не так').waitFor();
  await capturePhoneScreen(page, 'crash');
});
