import {decodePdfQrCode} from '../../server/test/support/pdf.js';
import {decodeImageQrCode} from '../../server/test/support/qrImage.js';
import {readDownload} from '../support/browserData.js';
import {expect, test} from '../support/fixtures.js';
import {
  findAxeViolations,
  readClipboard,
  signInOnWeb,
} from '../support/webActions.js';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test.beforeEach(async ({page, server, createAccount}) => {
  await signInOnWeb(page, server, await createAccount(), '/pro');
});

const requestInvoice = page =>
  page.getByRole('button', {name: 'Get an invoice for 490 ₽'}).click();

async function downloadFile(page, controlText) {
  const {buffer} = await readDownload(page, () =>
    page.getByText(controlText, {exact: true}).click(),
  );
  return buffer;
}

test('the saved QR code requests the same payment as the PDF', async ({
  page,
}) => {
  await requestInvoice(page);

  const payload = await decodeImageQrCode(
    await downloadFile(page, 'Save the code'),
  );

  expect(payload.split('|')).toContain('Sum=49000');
  expect(await decodePdfQrCode(await downloadFile(page, 'Download PDF'))).toBe(
    payload,
  );
});

test('copies one transfer detail', async ({page}) => {
  await requestInvoice(page);

  // The details are in the account's document language.
  await page.getByRole('button', {name: 'Copy: Счёт'}).click();

  await expect.poll(() => readClipboard(page)).toBe('40702810900000002851');
});

test('an invoice has no serious axe violation', async ({page}) => {
  await requestInvoice(page);
  await page.getByAltText('Payment QR code').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('shows the unpaid invoice again after a reload', async ({page}) => {
  await requestInvoice(page);
  await page.getByAltText('Payment QR code').waitFor();

  await page.reload();

  await expect(page.getByAltText('Payment QR code')).toBeVisible();
});

test('invoices a company once its INN is valid', async ({page}) => {
  await page.getByRole('checkbox').check();
  await page.getByLabel('Payer’s name').fill('ООО «Вектор»');
  await page.getByLabel('INN').fill('7707083894');
  await requestInvoice(page);
  await expect(page.getByLabel('INN')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('INN').fill('7707 083 893');
  await requestInvoice(page);

  await expect(page.getByText('Payer: ООО «Вектор»')).toBeVisible();
});
