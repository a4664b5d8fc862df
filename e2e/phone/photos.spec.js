import {test as baseTest, expect} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {
  chooseFiles,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/pageActions.js';
import {countUploadedPhotos, getPhotoTiles} from '../support/photoActions.js';
import {
  NON_IMAGE_FILE,
  createOrderWithPhotos,
  createPhotoFile,
} from '../support/samplePhotos.js';

async function openPhotos(page) {
  await openOrderOnPhone(page, 'Kitchen');
  await openTab(page, /^Photos/);
}

const test = baseTest.extend({
  /** `startWithPhotos(tags)` opens the photos of a new free account's order, and returns the account. */
  startWithPhotos: ({page, createAccount, signInOnPhone}, use) =>
    use(async tags => {
      const account = await createAccount();
      await createOrderWithPhotos(account, tags);
      await signInOnPhone(page, account);
      await openPhotos(page);
      return account;
    }),
});

test('acceptance check 5: the 11th photo on the free plan is blocked', async ({
  page,
  startWithPhotos,
}) => {
  const account = await startWithPhotos(Array(8).fill('before'));
  await chooseFiles(page, 'Gallery', [
    await createPhotoFile(1),
    await createPhotoFile(2),
  ]);
  await expect.poll(() => countUploadedPhotos(account)).toBe(10);

  await pressButton(page, 'Take a photo');

  await expect(
    getVisibleText(page, 'Already 10 photos in this order'),
  ).toBeVisible();
  expect(await account.readRecords('photos')).toHaveLength(10);
});

test('a photo taken offline survives a restart and reaches a second phone', async ({
  page,
  otherPhone,
  signInOnPhone,
  startWithPhotos,
}) => {
  const account = await startWithPhotos([]);
  await page.route(/\/(sync|photos\/)/, route => route.abort());
  await chooseFiles(page, 'Take a photo', [await createPhotoFile()]);
  await getPhotoTiles(page).waitFor();

  await page.reload();
  await openPhotos(page);
  await expect(getPhotoTiles(page)).toHaveAccessibleName(
    /Sent when connected$/,
  );
  await expect(
    getVisibleText(page, '1 photo is waiting to be sent').last(),
  ).toBeVisible();
  await page.unrouteAll();
  await page.evaluate(() => window.adapters.connectivity.setOnline(true));

  await signInOnPhone(otherPhone, account);
  await openPhotos(otherPhone);
  await expect(getPhotoTiles(otherPhone).locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('a refused photo stays, shows why, and counts in the sign-out question', async ({
  page,
  startWithPhotos,
}) => {
  await startWithPhotos([]);

  await chooseFiles(page, 'Gallery', [NON_IMAGE_FILE]);
  await pressButton(page, '1 photo was not sent');
  await expect(
    getVisibleText(page, 'Not sent: Choose a JPEG, PNG or WebP image'),
  ).toBeVisible();

  await page.reload();
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Only on this device: 1 photo.')).toBeVisible();
});

test.describe('the viewer', () => {
  /** `getPositions(step)` returns the x of each touch point, for steps 0 to 10. */
  async function moveTouchPoints(page, getPositions) {
    const devTools = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: getPositions(step).map((x, id) => ({x, y: 400, id})),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  const measureSlideWidth = async page =>
    (await page.getByTestId('photo-slide').first().boundingBox()).width;

  test.beforeEach(async ({page, startWithPhotos}) => {
    await startWithPhotos(['before', 'after']);
    await getPhotoTiles(page).first().click();
    await expect(page.getByTestId('photo-slide')).toHaveCount(2);
  });

  test('pages by swipe', async ({page}) => {
    await moveTouchPoints(page, step => [360 - step * 33]);

    await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  });

  test('zooms by pinch', async ({page}) => {
    await moveTouchPoints(page, step => [170 - step * 12, 220 + step * 12]);

    await expect.poll(() => measureSlideWidth(page)).toBeGreaterThan(600);
  });

  test('zooms by double tap', async ({page}) => {
    await page.getByTestId('photo-pager').dblclick();

    await expect.poll(() => measureSlideWidth(page)).toBeGreaterThan(600);
  });
});

test('a viewed photo opens offline after a restart', async ({
  page,
  startWithPhotos,
}) => {
  await startWithPhotos(['before']);
  const image = page.getByTestId('photo-slide').locator('img');
  await getPhotoTiles(page).click();
  await expect(image).toHaveJSProperty('naturalWidth', 1200);

  await page.route(/\/(sync|photos\/)/, route => route.abort());
  await page.reload();
  await openPhotos(page);
  await getPhotoTiles(page).click();

  await expect(image).toHaveJSProperty('naturalWidth', 1200);
});

test('the offline report shows the cached photos that the client may see', async ({
  page,
  startWithPhotos,
}) => {
  await startWithPhotos(['before', 'dispute']);
  await expect(getPhotoTiles(page).locator('img')).toHaveCount(2);
  await page.context().setOffline(true);

  await pressButton(page, 'Documents');
  await pressButton(page, /^Client report/);

  await expect(
    page.getByTestId('document-rows').locator('img'),
  ).toHaveJSProperty('naturalWidth', 480);
});
