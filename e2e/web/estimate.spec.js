import {pasteRows, typeCells} from '../support/estimateActions.js';
import {ROWS, getCell, getEntry, test} from '../support/estimateFixtures.js';
import {expect} from '../support/fixtures.js';
import {addReceiptOnWeb, getWebMetric} from '../support/orderActions.js';
import {getField, pressButton} from '../support/pageActions.js';
import {getDialogField, signInOnWeb} from '../support/webActions.js';

async function chooseMenuItem(page, rowName, itemName) {
  await page.getByRole('button', {name: `Actions: ${rowName}`}).click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

test('lines and sections are reordered by dragging', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS);
  const getRow = name =>
    page.getByRole('row').filter({has: page.getByLabel(`Actions: ${name}`)});
  const dragBefore = (name, targetName) =>
    getRow(name)
      .locator('[draggable]')
      .dragTo(getRow(targetName), {targetPosition: {x: 100, y: 5}});

  await dragBefore('Tiling', 'Priming');
  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Walls/Priming: 10 × 10000',
    'Floor/Screed: 5 × 50000',
  ]);
  await dragBefore('Floor', 'Walls');

  await expectServerLines([
    'Floor/Screed: 5 × 50000',
    'Walls/Tiling: 2 × 100000',
    'Walls/Priming: 10 × 10000',
  ]);
});

test('pasted rows are added, and an ambiguous one is reported', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate([]);
  await getEntry(page).focus();

  await pasteRows(page, [
    ['Pipes', 'pc', '8', '4 500'],
    ['Bath', 'pc', '1', '14.000'],
  ]);

  await expect(page.getByText('Row 2: Bath · pc · 1 · 14.000')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Add 1 line/})).toBeFocused();
  await page.keyboard.press('Enter');
  await expectServerLines(['/Pipes: 8 × 450000']);
});

test('a section menu moves the entry row into that section', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS.slice(1));

  await chooseMenuItem(page, 'Walls', 'Add work');
  await expect(getEntry(page)).toBeFocused();
  await typeCells(page, 'pain');
  await typeCells(page, '\n\n');

  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Walls/Painting walls: 1 × 38000',
    'Floor/Screed: 5 × 50000',
  ]);
});

test('deleting a line moves the focus to the next one', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS.slice(1));

  await chooseMenuItem(page, 'Tiling', 'Delete');

  await expectServerLines(['Floor/Screed: 5 × 50000']);
  await expect(getCell(page, 'Actions: Screed')).toBeFocused();
});

test('undo restores a line whose deletion has synced', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS.slice(1));
  await chooseMenuItem(page, 'Tiling', 'Delete');
  // A hovered message does not time out.
  await page.getByRole('button', {name: 'Undo'}).hover();
  await expectServerLines(['Floor/Screed: 5 × 50000']);

  await pressButton(page, 'Undo');

  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Floor/Screed: 5 × 50000',
  ]);
});

test('agreeing a copied variant makes it the order’s total', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(ROWS);
  await pressButton(page, 'New variant');
  await getDialogField(page, 'Name').fill('Budget');
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: /^Budget/, pressed: true}).waitFor();
  await getCell(page, 'Price: Tiling').fill('500');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('estimate-totals')).toContainText('4 500 ₽');

  await pressButton(page, 'Mark as agreed');
  await pressButton(page, 'Agreed');

  await expect(getWebMetric(page, 'Total')).toHaveText('Total4 500 ₽');
});

test('a discount lowers the total', async ({page, openEstimate}) => {
  await openEstimate(ROWS);

  await pressButton(page, 'Discount');
  await getField(page, 'Discount').fill('10');
  await page.keyboard.press('Enter');

  await expect(getWebMetric(page, 'Total')).toHaveText('Total4 950 ₽');
});

test('a change after the agreement shows as the difference', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(ROWS);
  await pressButton(page, 'Mark as agreed');
  await pressButton(page, 'Agreed');
  await page.getByText(/^Agreed on/).waitFor();

  await getCell(page, 'Quantity: Screed').fill('7');
  await pressButton(page, 'Details');

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Was 5 m² × 500 ₽, now 7 m² × 500 ₽');
  await expect(dialog).toContainText('Difference +1 000 ₽');
});

test('a free line is added by touch in a narrow window', async ({
  browser,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder();
  const page = await browser.newPage({hasTouch: true});
  await signInOnWeb(page, server, account, `/orders/${orderId}`);
  await page.setViewportSize({width: 320, height: 568});

  await getEntry(page).fill('Roofing');
  await getCell(page, 'Price: New work line').tap();
  await typeCells(page, '12 345 678,90');
  await page.getByRole('button', {name: 'Add', exact: true}).tap();

  await expect(getCell(page, 'Price: Roofing')).toHaveValue(
    /^12\s345\s678.90$/,
  );
  expect(
    await getCell(page, 'Price: Roofing').evaluate(
      cell => cell.scrollWidth - cell.clientWidth,
    ),
  ).toBe(0);
  const bottomBarTop = 508;
  await expect
    .poll(() =>
      getEntry(page).evaluate(entry => entry.getBoundingClientRect().bottom),
    )
    .toBeLessThanOrEqual(bottomBarTop);
  await page.close();
});

test('opening another section asks before a half-typed line is discarded', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(ROWS);
  await getEntry(page).fill('Grouting');

  await pressButton(page, 'Materials');
  await page.getByRole('button', {name: 'Keep editing'}).click();

  await expect(getEntry(page)).toHaveValue('Grouting');
});

test('recording a payment keeps a half-typed line without a question', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(ROWS);
  await getEntry(page).fill('Grouting');

  await addReceiptOnWeb(page, '500');

  await expect(getWebMetric(page, 'Received')).toContainText('500 ₽');
  await expect(getEntry(page)).toHaveValue('Grouting');
});

test('a price item picked with its quantity joins the last section', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS.slice(2));

  await page.getByRole('button', {name: 'From the price list'}).click();
  await page.getByRole('checkbox', {name: 'Painting walls'}).check();
  await typeCells(page, '\t2,5');
  await page.getByRole('button', {name: 'Add · 950 ₽'}).click();

  await expectServerLines([
    'Floor/Screed: 5 × 50000',
    'Floor/Painting walls: 2.5 × 38000',
  ]);
});
