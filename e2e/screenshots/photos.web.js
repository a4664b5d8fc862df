import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {dragFiles, getPhotoTiles} from '../support/photoActions.js';
import {SAMPLE_ORDER} from '../support/sampleOrders.js';
import {
  NON_IMAGE_FILE,
  SAMPLE_TAGS,
  createOrderWithPhotos,
} from '../support/samplePhotos.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

test('photos', async ({page, server, createAccount}) => {
  const account = await createAccount();
  const orderId = await createOrderWithPhotos(
    account,
    SAMPLE_TAGS,
    SAMPLE_ORDER,
  );
  await signInOnWeb(page, server, account, `/orders/${orderId}?section=photos`);
  const refusedPhoto = page.getByRole('button', {name: /Нужно изображение/});
  const dropFiles = await dragFiles(page, [NON_IMAGE_FILE]);
  await dropFiles();
  await refusedPhoto.waitFor();
  await captureWebPage(page, 'photos', {fullPage: true});

  await getPhotoTiles(page).nth(1).click();
  await captureWebPage(page, 'photo-viewer');

  await page.goto(getWebUrl(server, '/sync'));
  await refusedPhoto.waitFor();
  await captureWebPage(page, 'sync-photos');
});
