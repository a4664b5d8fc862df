import {readBrowserStorage} from '../support/browserData.js';
import {test as baseTest, expect} from '../support/fixtures.js';
import {chooseFiles, pressButton} from '../support/pageActions.js';
import {
  countUploadedPhotos,
  dragFiles,
  getPhotoTiles,
} from '../support/photoActions.js';
import {
  NON_IMAGE_FILE,
  createOrderWithPhotos,
  createPhotoFile,
} from '../support/samplePhotos.js';
import {
  findAxeViolations,
  getWebUrl,
  signInOnWeb,
  waitForServiceWorker,
} from '../support/webActions.js';

const test = baseTest.extend({
  /** `startWithPhotos(tags)` opens the photos of a new free account's order, and returns the account. */
  startWithPhotos: ({page, server, createAccount}, use) =>
    use(async tags => {
      const account = await createAccount();
      const orderId = await createOrderWithPhotos(account, tags);
      await signInOnWeb(
        page,
        server,
        account,
        `/orders/${orderId}?section=photos`,
      );
      return account;
    }),
});

const getOpenImage = (page, tag) =>
  page.getByRole('dialog').getByRole('img', {name: `“${tag}” photo`});

test('uploads dropped images and names a file of another type', async ({
  page,
  startWithPhotos,
}) => {
  const account = await startWithPhotos([]);
  const pdfFile = {
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  };

  const dropFiles = await dragFiles(page, [
    await createPhotoFile(1),
    pdfFile,
    await createPhotoFile(2),
  ]);
  await expect(page.getByText('Drop to add as “Before”')).toBeVisible();
  await dropFiles();

  await expect(
    page.getByText('plan.pdf was not added. Choose a JPEG, PNG or WebP image'),
  ).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await expect.poll(() => countUploadedPhotos(account)).toBe(2);
});

test('the grid has no serious axe violation', async ({
  page,
  startWithPhotos,
}) => {
  await startWithPhotos([]);
  const dropFiles = await dragFiles(page, [await createPhotoFile(1)]);
  await dropFiles();
  await getPhotoTiles(page).waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('a drop past the free limit adds what fits and shows the limit', async ({
  page,
  startWithPhotos,
}) => {
  await startWithPhotos(Array(9).fill('before'));

  const dropFiles = await dragFiles(page, [
    await createPhotoFile(1),
    await createPhotoFile(2),
  ]);
  await dropFiles();

  await expect(
    page.getByRole('dialog', {name: 'Already 10 photos in this order'}),
  ).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(10);
});

test.describe('the viewer', () => {
  const getViewerFocus = (page, position) =>
    page.getByRole('dialog', {name: position}).locator(':focus');

  test.beforeEach(async ({page, startWithPhotos}) => {
    await startWithPhotos(['before', 'detail', 'after']);
    await getPhotoTiles(page).first().press('Enter');
    await expect(getViewerFocus(page, '1 of 3')).toHaveCount(1);
  });

  test('has no serious axe violation', async ({page}) => {
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('pages by keyboard', async ({page}) => {
    await page.keyboard.press('End');
    await page.keyboard.press('ArrowLeft');

    await expect(getOpenImage(page, 'Detail')).toBeVisible();
  });

  test('deletes by keyboard and keeps the focus', async ({page}) => {
    await page.keyboard.press('Delete');
    await pressButton(page, 'Delete');

    await expect(getViewerFocus(page, '1 of 2')).toHaveCount(1);
    await expect(getPhotoTiles(page)).toHaveText(['Detail', 'After']);
  });

  test('zooms only the clicked photo', async ({page}) => {
    await getOpenImage(page, 'Before').click();
    await expect(getOpenImage(page, 'Before')).toHaveCSS('scale', '2.5');
    await pressButton(page, 'Next photo');

    await expect(getOpenImage(page, 'Detail')).toHaveCSS('scale', 'none');
  });

  test('zooms with the plus and minus keys', async ({page}) => {
    await page.keyboard.press('+');
    await expect(getOpenImage(page, 'Before')).toHaveCSS('scale', '2.5');
    await page.keyboard.press('-');

    await expect(getOpenImage(page, 'Before')).toHaveCSS('scale', 'none');
  });

  test('pans a zoomed photo with the arrow keys', async ({page}) => {
    await page.keyboard.press('+');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('ArrowUp');

    await expect(getOpenImage(page, 'Before')).toHaveAttribute(
      'style',
      'transform-origin: 60% 40%;',
    );
  });
});

test('sign-out asks about a refused photo and clears every file', async ({
  page,
  context,
  server,
  startWithPhotos,
}) => {
  const account = await startWithPhotos(['before']);
  const readStorage = () => readBrowserStorage(context);
  await chooseFiles(page, 'Add photos', [NON_IMAGE_FILE]);
  await expect(getPhotoTiles(page).first()).toHaveAccessibleName(
    /Not sent: Choose a JPEG/,
  );
  await expect.poll(readStorage).toContain(`${account.id}/thumbnails/`);
  expect(await readStorage()).toContain(`${account.id}/photos/`);

  await page.goto(getWebUrl(server, '/profile'));
  await page.getByRole('button', {name: 'Sign out'}).last().click();
  await expect(page.getByText('Only on this device: 1 photo.')).toBeVisible();
  await page.getByRole('button', {name: 'Sign out anyway'}).click();

  await expect
    .poll(readStorage)
    .not.toMatch(/\/photos\/|\/thumbnails\/|uploads\//);
});

test('the offline report shows the cached photos that the client may see', async ({
  page,
  context,
  startWithPhotos,
}) => {
  await startWithPhotos(['before', 'dispute']);
  await expect(getPhotoTiles(page).locator('img')).toHaveCount(2);
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.getByRole('button', {name: 'Documents'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Client report/})
    .click();

  await expect(
    page.getByRole('dialog').getByRole('document').locator('img'),
  ).toHaveJSProperty('naturalWidth', 480);
});
