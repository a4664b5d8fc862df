import {readDownload} from '../support/browserData.js';
import {expect, test} from '../support/fixtures.js';
import {getWebMetric} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {buildOverdueOrder} from '../support/sampleFinances.js';
import {
  getDialogField,
  getWebUrl,
  readClipboard,
  signInOnWeb,
  waitForWebSync,
} from '../support/webActions.js';

const JUNE_PATH = '/finances?month=2026-06';
const RANGE_PATH = '/finances?from=2026-06-01&to=2026-06-02';
const JUNE_ORDER = {
  client: {name: '=1+1'},
  order: {title: 'Bathroom', status: 'in_progress', discount_percent: 10},
  work_lines: [{price_kopecks: 100_000_00}],
  receipts: [
    {amount_kopecks: 100_000_00, date: '2026-06-01'},
    {kind: 'refund', amount_kopecks: 5_000_00, date: '2026-06-04'},
  ],
  materials: [
    {
      name: 'Tiles',
      unit_cost_kopecks: 32_000_00,
      client_price_kopecks: 40_000_00,
      date: '2026-06-02',
    },
  ],
  expenses: [
    {category: 'crew_pay', amount_kopecks: 25_000_00, date: '2026-06-03'},
  ],
};

test.describe('on Pro', () => {
  test.use({permissions: ['clipboard-read', 'clipboard-write']});

  test.beforeEach(async ({page, server, createAccount}) => {
    const account = await createAccount({isPro: true});
    await account.createOrder(JUNE_ORDER);
    await account.createOrder(buildOverdueOrder());
    await signInOnWeb(page, server, account, JUNE_PATH);
  });

  test('subtracts a refund, material costs and crew pay from the month', async ({
    page,
  }) => {
    await expect(getWebMetric(page, 'Received')).toHaveText('Received95 000 ₽');
    await expect(getWebMetric(page, 'Profit')).toHaveText('Profit38 000 ₽');
  });

  test('downloads the month as CSV for Russian Excel', async ({page}) => {
    const {name, buffer} = await readDownload(page, () =>
      pressButton(page, 'Export CSV'),
    );

    expect(name).toBe('Finances 2026-06.csv');
    expect(buffer.toString().split('\r\n')).toEqual([
      '\uFEFFDate;Transaction;Description;Amount, RUB;Order No.;Order;Client;Note',
      "01.06.2026;Payment;Advance;100000,00;1;Bathroom;'=1+1;",
      "02.06.2026;Material;Tiles;-32000,00;1;Bathroom;'=1+1;",
      "03.06.2026;Expense;Crew pay;-25000,00;1;Bathroom;'=1+1;",
      "04.06.2026;Refund;Refund;-5000,00;1;Bathroom;'=1+1;",
      '',
    ]);
  });

  test('keeps a custom range through a reload', async ({page, server}) => {
    await pressButton(page, 'Period: June 2026');
    await pressButton(page, 'Custom range');
    await getDialogField(page, 'To').fill('02.06.2026');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(getWebUrl(server, RANGE_PATH));

    await page.reload();

    await expect(getWebMetric(page, 'Profit')).toHaveText('Profit68 000 ₽');
  });

  test('selects a month by a click on its bar', async ({page}) => {
    await pressButton(page, 'Next month');
    await expect(getWebMetric(page, 'Profit')).toHaveText('Profit0 ₽');

    const bar = page.locator('.recharts-bar-rectangle path').first();
    await bar.hover();
    await page.getByText('June 2026', {exact: true}).waitFor();
    await bar.click();

    await expect(getWebMetric(page, 'Profit')).toHaveText('Profit38 000 ₽');
  });

  test('shows an expense that is edited and moved to another order', async ({
    page,
  }) => {
    await page.getByRole('table').getByText('Crew pay').click();
    await getDialogField(page, 'Amount').fill('20 000');
    await getDialogField(page, 'Order').fill('Fence');
    await page.getByRole('option', {name: /Fence/}).click();
    await pressButton(page, 'Save');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await waitForWebSync(page);

    await expect(
      page.getByRole('row', {name: /Crew pay/}).getByRole('link'),
    ).toHaveText('Fence');
    await expect(getWebMetric(page, 'Expenses')).toHaveText('Expenses20 000 ₽');
  });

  test('says when a new expense falls outside the shown month', async ({
    page,
  }) => {
    await pressButton(page, 'Expense');
    await getDialogField(page, 'Amount').fill('700');
    await page.keyboard.press('Enter');

    await expect(
      page.getByText('The expense is saved in another period'),
    ).toBeVisible();
  });

  test('copies the reminder for a debtor', async ({page}) => {
    await page.getByRole('link', {name: /^Debtors/}).click();
    const row = page.getByRole('row', {name: /10 days overdue/});

    await row.getByRole('button', {name: 'Remind'}).click();
    await pressButton(page, 'Copy');

    await expect
      .poll(() => readClipboard(page))
      .toMatch(/(?=.*Fence).*1\s000\s₽/s);
  });

  test('shows the current month for an invalid period in the address', async ({
    page,
    server,
  }) => {
    await page.goto(
      getWebUrl(
        server,
        '/finances?month=2026-13&from=2026-06-30&to=2026-06-01',
      ),
    );

    await expect(getWebMetric(page, 'Received')).toHaveText('Received1 000 ₽');
  });
});

test.describe('on the free plan', () => {
  test.beforeEach(async ({page, server, createAccount}) => {
    const account = await createAccount();
    await account.createOrder(buildOverdueOrder());
    await signInOnWeb(page, server, account, RANGE_PATH);
  });

  test('shows the current month for a custom range in the address', async ({
    page,
  }) => {
    await expect(getWebMetric(page, 'Received')).toHaveText('Received1 000 ₽');
  });

  for (const title of ['Debtors', 'Expenses']) {
    test(`${title} says what Pro adds`, async ({page}) => {
      await page.getByRole('link', {name: title}).click();

      await expect(
        page.getByRole('heading', {name: `${title} come with Pro`}),
      ).toBeVisible();
      await expect(page.getByRole('table')).toHaveCount(0);
    });
  }
});
