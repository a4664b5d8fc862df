// One job with a discount, billed tiles, crew pay and a refund: typed on both clients, then read wherever its money appears.
import {BUSINESS_DETAILS} from '@smetka/domain/test/documentSamples';
import {buildUpdate} from '../../server/test/support/entries.js';
import {decodePdfQrCode} from '../../server/test/support/pdf.js';
import {readDownload} from '../support/browserData.js';
import {copyLinkOnPhone, sharePdfOnPhone} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {addReceiptOnWeb, getWebMetric} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {signInOnWeb} from '../support/webActions.js';

const EXPECTED_ORDER_METRICS = [
  ['order-total', 'Total', '130 000 ₽'],
  ['order-received', 'Received', '95 000 ₽'],
  ['order-balance', 'Owed', '35 000 ₽'],
  ['order-profit', 'Profit', '38 000 ₽'],
  ['order-expectedProfit', 'Expected profit', '73 000 ₽'],
];
const EXPECTED_FINANCE_METRICS = [
  ['finances-received', 'Received', '95 000 ₽'],
  ['finances-profit', 'Profit', '38 000 ₽'],
];
const BALANCE_DUE_PATTERN = /(оплат|остаток)\D*35\s000/i;
const PRIVATE_COST_PATTERN = /32\s000|25\s000/;

async function saveFields(phone, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(phone, label).fill(text);
  }
  await pressButton(phone, 'Save');
  await expect(
    phone.getByRole('button', {name: 'Save', exact: true}),
  ).toBeHidden();
}

async function enterOrderOnPhone(phone) {
  await pressButton(phone, 'Create your first order');
  await saveFields(phone, {
    Title: 'Bathroom',
    Client: 'Anna Sokolova',
    Address: '14 Gagarin Street',
  });
}

async function enterPriceOnWeb(page) {
  await page.getByRole('link', {name: 'Bathroom'}).click();
  await page.getByRole('combobox', {name: 'New work'}).fill('Tiling');
  for (const text of ['1', 'job', '100 000']) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(text);
  }
  await page.keyboard.press('Enter');
  await pressButton(page, 'Discount');
  await page.getByRole('dialog').getByRole('textbox').fill('10');
  await page.keyboard.press('Enter');
  await expect(getWebMetric(page, 'Total')).toHaveText('Total90 000 ₽');
}

async function enterCostsOnPhone(phone) {
  await openTab(phone, 'Materials');
  await pressButton(phone, 'Material');
  await pressButton(phone, 'Billed to the client or not bought yet');
  await saveFields(phone, {
    Name: 'Tiles',
    Quantity: '1',
    'Unit cost': '32 000',
    'Client’s unit price': '40 000',
  });

  await pressButton(phone, 'Order actions');
  await pressButton(phone, 'Add an expense');
  await phone.getByRole('radio', {name: 'Crew pay'}).click();
  await saveFields(phone, {Amount: '25 000'});
}

async function enterRefundOnPhone(phone) {
  await openTab(phone, 'Receipts');
  await pressButton(phone, 'Record a refund');
  await saveFields(phone, {Amount: '5 000'});
}

async function expectMetrics(phone, page, metrics) {
  for (const [testId, label, amount] of metrics) {
    await expect(phone.getByTestId(testId)).toHaveText(label + amount);
    await expect(getWebMetric(page, label)).toHaveText(label + amount);
  }
}

const openWebPage = (page, name) =>
  page.getByRole('navigation').getByRole('link', {name}).click();

test('a job’s money agrees on the phone, the web, the CSV, the certificate and the link', async ({
  page,
  otherPhone: phone,
  browser,
  server,
  createAccount,
  signInOnPhone,
}) => {
  test.slow();
  const account = await createAccount({isPro: true});
  await account.syncEntries([
    buildUpdate('accounts', account.id, BUSINESS_DETAILS),
  ]);
  await signInOnPhone(phone, account);
  await signInOnWeb(page, server, account, '/orders');

  await enterOrderOnPhone(phone);
  await enterPriceOnWeb(page);
  await enterCostsOnPhone(phone);
  await addReceiptOnWeb(page, '100 000');
  await enterRefundOnPhone(phone);

  await test.step('order', () =>
    expectMetrics(phone, page, EXPECTED_ORDER_METRICS));

  await test.step('certificate', async () => {
    await pressButton(phone, 'Documents');
    const {text, bytes} = await sharePdfOnPhone(
      phone,
      'Share: Completion certificate',
    );
    expect(text).toMatch(BALANCE_DUE_PATTERN);
    expect(text).not.toMatch(PRIVATE_COST_PATTERN);
    expect(await decodePdfQrCode(bytes)).toContain('|Sum=3500000|');
  });

  await test.step('link', async () => {
    await pressButton(phone.getByTestId('report-link'), 'Create a link');
    const clientPage = await browser.newPage();
    await clientPage.goto(await copyLinkOnPhone(phone, 'report'));
    const text = await clientPage.locator('body').textContent();
    await clientPage.close();
    expect(text).toMatch(BALANCE_DUE_PATTERN);
    expect(text).not.toMatch(PRIVATE_COST_PATTERN);
  });

  await test.step('finances', async () => {
    await pressButton(phone, 'Back');
    await pressButton(phone, 'Back');
    await openTab(phone, 'Finances');
    await openWebPage(page, 'Finances');
    await page.getByRole('button', {name: 'Export CSV'}).waitFor();
    await expectMetrics(phone, page, EXPECTED_FINANCE_METRICS);
  });

  await test.step('CSV', async () => {
    const {buffer} = await readDownload(page, () =>
      pressButton(page, 'Export CSV'),
    );
    expect(buffer.toString()).toContain(
      ';Refund;-5000,00;1;Bathroom;Anna Sokolova;',
    );
  });

  await test.step('client row', async () => {
    await openTab(phone, 'Clients');
    await openWebPage(page, 'Clients');
    await expect(phone.getByTestId('client-row')).toContainText('130 000 ₽');
    await expect(
      page
        .getByRole('table', {name: 'Clients'})
        .getByRole('row', {name: 'Anna Sokolova'}),
    ).toContainText('130 000 ₽');
  });
});
