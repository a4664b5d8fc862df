import sharp from 'sharp';
import {captureWebPage} from '../support/captureWeb.js';
import {approveByLink, chooseLogo} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {
  buildInvoicedOrder,
  createApprovalLink,
  createBusinessAccount,
} from '../support/sampleDocuments.js';
import {signInOnWeb} from '../support/webActions.js';

/** The browser's PDF viewer reports no event, and is one flat color until it has drawn a page. */
function waitForPdfPage(page) {
  const measureEntropy = async () =>
    (await sharp(await page.locator('iframe').screenshot()).stats()).entropy;
  return expect.poll(measureEntropy).toBeGreaterThan(0.7);
}

test('documents', async ({
  page,
  server,
  otherPhone: clientPage,
  createAccount,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount, {
    tasks: [{is_client_visible: true}, {}],
  });
  await approveByLink(clientPage, await createApprovalLink(account, orderId));
  await signInOnWeb(page, server, account, `/orders/${orderId}`);
  await page.getByRole('button', {name: 'Копировать ссылку'}).waitFor();
  await captureWebPage(page, 'order-link');

  await pressButton(page, 'Документы');
  await captureWebPage(page, 'documents');

  await pressButton(page, /^Договор/);
  await waitForPdfPage(page);
  await captureWebPage(page, 'document-preview');

  await pressButton(page, 'Закрыть');
  await page.context().setOffline(true);
  await pressButton(page, /^Смета\s*Стандарт/);
  await page.getByText(/^Для PDF нужен интернет/).waitFor();
  await captureWebPage(page, 'document-offline');
});

test('numbered documents', async ({page, server, createAccount}) => {
  const {account, orderId} = await createBusinessAccount(
    createAccount,
    buildInvoicedOrder(),
  );
  await signInOnWeb(page, server, account, `/orders/${orderId}`);
  await pressButton(page, 'Документы');
  await captureWebPage(page, 'documents-numbered');

  await pressButton(page, /^Новый счёт/);
  await captureWebPage(page, 'document-invoice');
});

test('business details', async ({page, server, createAccount}) => {
  const {account} = await createBusinessAccount(createAccount);
  await signInOnWeb(page, server, account, '/profile');
  await pressButton(page, /еквизиты/);
  await chooseLogo(page);
  await page.getByRole('img', {name: 'Логотип'}).waitFor();
  await captureWebPage(page, 'business-details');
});
