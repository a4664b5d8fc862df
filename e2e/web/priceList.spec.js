import {buildWorkbook} from '../../server/test/imports/workbookBuilder.js';
import {buildInsert} from '../../server/test/support/entries.js';
import {readDownload} from '../support/browserData.js';
import {expect, test} from '../support/fixtures.js';
import {
  SAMPLE_PRICE_LINES,
  buildCsvFile,
  chooseImportFile,
  readPricesByName,
} from '../support/importActions.js';
import {pressButton} from '../support/pageActions.js';
import {trackRenders} from '../support/renderTracking.js';
import {
  getDialogField,
  signInOnWeb,
  waitForWebSync,
} from '../support/webActions.js';

const EXISTING_ITEM = {
  name: 'Грунтовка стен',
  unit: 'м²',
  price_kopecks: 9000,
  work_type: 'Стены',
};

let account;

test.beforeEach(async ({page, server, createAccount}) => {
  account = await createAccount();
  await account.syncEntries([buildInsert('price_items', EXISTING_ITEM)]);
  await signInOnWeb(page, server, account, '/price-list');
});

async function importFile(page, file) {
  await pressButton(page, 'Import from a file');
  await chooseImportFile(page, file);
}

async function selectOption(page, label, name) {
  await page.getByRole('combobox', {name: label, exact: true}).click();
  await page.getByRole('option', {name}).click();
}

test('imports the valid rows, lists the others, and keeps an existing price', async ({
  page,
}) => {
  await importFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
  await pressButton(page, /^Errors/);
  await expect(page.getByRole('cell')).toHaveText([
    '5',
    'The price is text, a range or a date',
    '8',
    'This could be thousands or a fraction. Write 1200 or 1.20',
  ]);
  await pressButton(page, 'Import 2 items');

  await expect
    .poll(() => readPricesByName(account))
    .toEqual({
      'Грунтовка стен': 9000,
      'Венецианская штукатурка': 120_000,
      'Монтаж молдингов': 35_000,
    });
});

test('updates a same-name item from the chosen sheet and column', async ({
  page,
}) => {
  const workbook = buildWorkbook({
    Материалы: [
      ['Наименование', 'Цена'],
      ['Клей', 450],
    ],
    Работы: [
      ['Наименование', 'Цена', 'Опт'],
      ['грунтовка  стен', 130, 110],
    ],
  });
  await importFile(page, {
    name: 'prices.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(workbook),
  });

  await selectOption(page, 'Sheet', 'Работы');
  await expect(page.getByText('90 ₽ → 130 ₽')).toBeVisible();
  await selectOption(page, 'Price', 'Опт');
  await page.getByLabel('Update items with the same name (1)').check();
  await pressButton(page, 'Import 1 item');

  await expect
    .poll(() => readPricesByName(account))
    .toEqual({'Грунтовка стен': 11_000});
});

test('asks for the price column of a dropped file that has two', async ({
  page,
}) => {
  await page.getByTestId('price-item').waitFor();
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(
      new File(['Стяжка;650;600\nПлинтус;200;180'], 'prices.csv'),
    );
    return transfer;
  });
  await page.dispatchEvent('body', 'dragenter', {dataTransfer});
  await page
    .getByText('Drop your price list here')
    .dispatchEvent('drop', {dataTransfer});

  await expect(
    page.getByText('Choose the columns that hold the name and the price'),
  ).toBeVisible();
  await selectOption(page, 'Price', 'Column 3');

  await expect(page.getByRole('row', {name: 'Стяжка'})).toContainText('600 ₽');
});

test('explains an unsupported file format', async ({page}) => {
  await importFile(page, {
    name: 'prices.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7\n1 0 obj'),
  });

  await expect(
    page.getByText('This file cannot be read. Save it as XLSX or CSV'),
  ).toBeVisible();
});

test('finds nothing to import in its own export', async ({page}) => {
  const file = await readDownload(page, () =>
    pressButton(page, 'Export to CSV'),
  );

  await importFile(page, {...file, mimeType: 'text/csv'});

  await expect(
    page.getByText('Already in the price list, or repeated: 1.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Import', exact: true}),
  ).toBeDisabled();
});

test('edits a price by keyboard', async ({page}) => {
  await page.getByTestId('price-item').press('Enter');
  await expect(page.getByLabel('Price', {exact: true})).toBeFocused();
  await page.keyboard.type('95,5');
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('price-item')).toContainText('95.50 ₽');
});

test('renders only the row of an edited item', async ({page}) => {
  await account.syncEntries([buildInsert('price_items', {name: 'Screed'})]);
  const item = page.getByTestId('price-item').filter({hasText: 'Screed'});
  await item.waitFor();
  const listRenderedNames = await trackRenders(
    page,
    '[data-testid="price-item"] > :first-child',
  );

  await item.click();
  await getDialogField(page, 'Price').fill('650');
  await pressButton(page, 'Save');
  await expect(item).toContainText('650 ₽');
  await waitForWebSync(page);

  expect(await listRenderedNames()).toEqual(['Screed']);
});

test('filters by a work type of the side list', async ({page}) => {
  await account.syncEntries([
    buildInsert('price_items', {name: 'Screed', work_type: 'Floor'}),
  ]);

  await pressButton(page, 'Floor 1');

  await expect(page.getByTestId('price-item')).toHaveText([/^Screed/]);
});
