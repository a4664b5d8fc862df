import {createSharedOrder} from '../../server/test/support/documents.js';
import {buildUpdate} from '../../server/test/support/entries.js';
import {capturePublicPage} from '../support/captureWeb.js';
import {expect, test} from '../support/fixtures.js';
import {
  LONG_TEXT_JOB,
  NEW_JOB,
  STARTED_JOB,
  uploadPhotos,
} from '../support/sampleJobs.js';

for (const language of ['ru', 'en']) {
  test.describe(language, () => {
    test.use({locale: language});

    test('report link', async ({page, server}) => {
      const shared = await createSharedOrder(
        server,
        {kind: 'report'},
        {...STARTED_JOB, account: {language}},
      );
      await uploadPhotos(shared);
      await page.goto(shared.link.url);
      await page.locator('summary', {hasText: 'QR'}).click();
      await capturePublicPage(page, `report-${language}`);

      await shared.account.api.delete(`/links/${shared.link.id}`);
      await page.reload();
      await capturePublicPage(page, `unavailable-${language}`);
    });

    test('estimate link', async ({page, server}) => {
      const {account, orderId, link} = await createSharedOrder(
        server,
        {kind: 'estimate', variants: [1, 2], is_approval_requested: true},
        {...NEW_JOB, account: {language}},
      );
      await page.goto(link.url);
      await capturePublicPage(page, `estimate-${language}`);

      await account.syncEntries([
        buildUpdate('orders', orderId, {discount_percent: 5}),
      ]);
      await page.getByRole('textbox').fill('Анна Соколова');
      await page.getByRole('button').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePublicPage(page, `estimate-changed-${language}`);

      await page.getByRole('button').click();
      await expect(page.getByText('Анна Соколова')).toBeVisible();
      await capturePublicPage(page, `estimate-approved-${language}`);
    });
  });
}

for (const kind of ['estimate', 'report']) {
  test(`${kind} link with long text`, async ({page, server}) => {
    const {link} = await createSharedOrder(server, {kind}, LONG_TEXT_JOB);
    await page.goto(link.url);
    await capturePublicPage(page, `${kind}-long-text`);
  });
}
