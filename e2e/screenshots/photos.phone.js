import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {chooseFiles, openTab, pressButton} from '../support/pageActions.js';
import {getPhotoTiles} from '../support/photoActions.js';
import {SAMPLE_ORDER} from '../support/sampleOrders.js';
import {
  NON_IMAGE_FILE,
  SAMPLE_TAGS,
  createOrderWithPhotos,
  createPhotoFile,
} from '../support/samplePhotos.js';

test('photo grid and viewer', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await createOrderWithPhotos(account, SAMPLE_TAGS, SAMPLE_ORDER);
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, SAMPLE_ORDER.order.title);
  await openTab(page, /^Фото/);
  await page.mouse.wheel(0, 420);
  await capturePhoneScreen(page, 'photos');

  await getPhotoTiles(page).nth(1).click();
  await capturePhoneScreen(page, 'photo-viewer');

  await page.context().setOffline(true);
  await pressButton(page, 'Назад');
  await pressButton(page, 'Документы');
  await pressButton(page, /^Отчёт/);
  await page.getByTestId('document-rows').hover();
  await page.mouse.wheel(0, 900);
  await capturePhoneScreen(page, 'photos-offline-report');
});

test('unsent photos', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await createOrderWithPhotos(account, [], SAMPLE_ORDER);
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, SAMPLE_ORDER.order.title);
  await openTab(page, /^Фото/);
  await page.mouse.wheel(0, 420);
  await capturePhoneScreen(page, 'photos-empty');

  await chooseFiles(page, 'Галерея', [NON_IMAGE_FILE]);
  await page.getByRole('button', {name: /Нужно изображение/}).waitFor();
  await page.context().setOffline(true);
  await chooseFiles(page, 'Сделать фото', [await createPhotoFile()]);
  await capturePhoneScreen(page, 'photos-unsent');

  await pressButton(page, '1 фото не отправилось');
  await page.getByText(/^Добавлено/).waitFor({state: 'hidden'});
  await capturePhoneScreen(page, 'sync-photos');

  await pressButton(page, /Нужно изображение/);
  await capturePhoneScreen(page, 'photo-refused');
});
