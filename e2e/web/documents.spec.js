import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {TILING_JOB} from '../../server/test/support/documents.js';
import {
  decodePdfQrCode,
  extractPdfText,
} from '../../server/test/support/pdf.js';
import {approveByLink} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {getWebMetric} from '../support/orderActions.js';
import {getField, pressButton} from '../support/pageActions.js';
import {
  BATHROOM_ORDER,
  FREE_BATHROOM_ORDER,
  createApprovalLink,
  createBusinessAccount,
} from '../support/sampleDocuments.js';
import {
  readClipboard,
  signInOnWeb,
  waitForServiceWorker,
} from '../support/webActions.js';

const openDocuments = (page, server, {account, orderId}) =>
  signInOnWeb(page, server, account, `/orders/${orderId}?section=documents`);

async function downloadPdf(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test('the certificate downloads with the balance and without private costs', async ({
  page,
  server,
  createAccount,
}) => {
  const order = {...TILING_JOB.order, title: 'Плитка'};
  await openDocuments(
    page,
    server,
    await createBusinessAccount(createAccount, {...TILING_JOB, order}),
  );

  const {fileName, bytes} = await downloadPdf(
    page,
    'Download: Completion certificate',
  );

  expect(fileName).toBe('Акт выполненных работ № 1 Плитка.pdf');
  expect(await extractPdfText(bytes)).not.toMatch(/32 000|25 000/);
  expect(await decodePdfQrCode(bytes)).toContain('|Sum=3500000|');
});

test('a second invoice has the next number', async ({
  page,
  server,
  createAccount,
}) => {
  const invoices = [
    {
      id: randomUUID(),
      number: 1,
      date: '2027-01-05',
      amount_kopecks: 30_000_00,
    },
  ];
  const order = {...BATHROOM_ORDER.order, invoices};
  await openDocuments(
    page,
    server,
    await createBusinessAccount(createAccount, {order}),
  );

  await pressButton(page, /^New invoice/);
  await pressButton(page, 'Open the document');

  const {fileName} = await downloadPdf(page, 'Download PDF');
  expect(fileName).toBe('Счёт на оплату № 1-2 Ванная.pdf');
});

test('Print prints the previewed PDF', async ({
  page,
  server,
  createAccount,
}) => {
  await openDocuments(page, server, await createBusinessAccount(createAccount));
  await pressButton(page, /^Estimate\s*Стандарт/);
  const frame = page.getByTitle('Смета № 1 Ванная.pdf');
  await expect
    .poll(() => frame.evaluate(element => element.contentDocument.contentType))
    .toBe('application/pdf');
  await frame.evaluate(element => {
    element.contentWindow.print = () =>
      element.setAttribute('data-printed', 'true');
  });

  await pressButton(page, 'Print');

  await expect(frame).toHaveAttribute('data-printed', 'true');
});

test('offline, a long estimate is drawn from local records, a screen at a time', async ({
  page,
  server,
  createAccount,
}) => {
  const work_lines = Array.from({length: 300}, (_, sort) => ({
    name: `Line ${sort + 1}`,
    sort,
  }));
  await openDocuments(
    page,
    server,
    await createBusinessAccount(createAccount, {work_lines}),
  );
  await page.getByTestId('report-link').waitFor();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await pressButton(page, /^Estimate\s*Стандарт/);

  await expect(page.getByText(/^The PDF needs a connection/)).toBeVisible();
  const rows = page.getByRole('document', {name: 'Estimate'});
  await expect(rows).toContainText('1. Line 1');
  await expect(rows).not.toContainText('Line 300');
});

test('bank details typed from an invoice add its QR code', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount({isPro: true});
  await openDocuments(page, server, {
    account,
    ...(await account.createOrder(BATHROOM_ORDER)),
  });
  await pressButton(page, 'Fill in');
  await getField(page, 'Your name or business name').fill('Ровный дом');
  await pressButton(page, 'Save');
  await pressButton(page, /^Invoice\s*Add your bank details/);
  await pressButton(page, 'Open the document');

  await pressButton(page, 'Fill in');
  await getField(page, 'Bank').fill('Невский банк');
  await getField(page, 'BIC').fill('044030827');
  await getField(page, 'Account number').fill('40702 810 9 0000 0002851');
  await getField(page, 'Correspondent account').fill('30101810200000000827');
  await pressButton(page, 'Save');
  await expect(getField(page, 'Bank')).toBeHidden();

  const {bytes} = await downloadPdf(page, 'Download PDF');
  expect(await decodePdfQrCode(bytes)).toContain(
    'PersonalAcc=40702810900000002851',
  );
});

test('a copied link opens the report until it is revoked', async ({
  page,
  server,
  createAccount,
  request,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openDocuments(page, server, await createBusinessAccount(createAccount));
  const panel = page.getByTestId('report-link');
  await pressButton(panel, 'Create a link');
  await pressButton(panel, 'Copy');
  await expect
    .poll(() => readClipboard(page))
    .toContain(`${server.url}/share/`);
  const url = await readClipboard(page);
  expect((await request.get(url)).status()).toBe(200);

  await pressButton(panel, 'Revoke');
  await pressButton(
    page.getByRole('dialog', {name: 'Revoke this link?'}),
    'Revoke',
  );

  await expect(panel).toContainText('Create a link');
  expect((await request.get(url)).status()).toBe(404);
});

test('the order page accepts a client’s approval', async ({
  page,
  server,
  createAccount,
  otherPhone: clientPage,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount);
  await approveByLink(clientPage, await createApprovalLink(account, orderId));
  await signInOnWeb(page, server, account, `/orders/${orderId}`);

  await pressButton(page, 'Accept');

  await expect(getWebMetric(page, 'Total')).toContainText('55 000');
});

test('the report link leads to the tasks that it shows', async ({
  page,
  server,
  createAccount,
}) => {
  const tasks = [{is_client_visible: true}, {}];
  await openDocuments(
    page,
    server,
    await createBusinessAccount(createAccount, {tasks}),
  );

  await pressButton(page, 'Tasks shown: 1 of 2');

  await expect(page).toHaveURL(/section=tasks$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('each Pro document and link shows the upsell on the free plan', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await openDocuments(page, server, {
    account,
    ...(await account.createOrder(FREE_BATHROOM_ORDER)),
  });
  const upsell = page.getByRole('dialog', {name: 'This comes with Pro'});

  for (const name of [
    /^Invoice/,
    /^Completion certificate/,
    'Stage certificate',
    'Create a link',
  ]) {
    await pressButton(page, name);
    await expect(upsell).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(upsell).toBeHidden();
  }
  expect(await account.readRecords('share_links')).toEqual([]);
});
