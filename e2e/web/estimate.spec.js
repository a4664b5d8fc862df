import {buildInsert} from '../../server/test/support/entries.js';
import {pasteRows, typeCells} from '../support/estimateActions.js';
import {test as baseTest, expect} from '../support/fixtures.js';
import {getWebMetric} from '../support/orderActions.js';
import {
  buildWorkLines,
  readLineDescriptions,
} from '../support/sampleEstimates.js';
import {
  findAxeViolations,
  signInOnWeb,
  waitForWebSync,
} from '../support/webActions.js';

const ROWS = [
  ['Priming', 10, 'm²', 100, 'Walls'],
  ['Tiling', 2, 'm²', 1000, 'Walls'],
  ['Screed', 5, 'm²', 500, 'Floor'],
];
const MANY_ROWS = Array.from({length: 500}, (_, index) => [
  `Line ${index + 1}`,
  1,
  'pc',
  1,
]);

/** `openEstimate(rows)` opens an order with those lines, and returns a function that awaits the server's lines. */
const test = baseTest.extend({
  openEstimate: ({page, server, createAccount}, use) =>
    use(async rows => {
      const account = await createAccount({isPro: true});
      const {orderId} = await account.createOrder({
        work_lines: buildWorkLines(rows),
      });
      await account.syncEntries([
        buildInsert('price_items', {
          name: 'Painting walls',
          unit: 'm²',
          price_kopecks: 38_000,
        }),
      ]);
      await signInOnWeb(page, server, account, `/orders/${orderId}`);
      await getEntry(page).waitFor();
      return expectedLines =>
        expect.poll(() => readLineDescriptions(account)).toEqual(expectedLines);
    }),
});

const getEntry = page => page.getByRole('combobox', {name: 'New work'});
const getCell = (page, label) => page.getByLabel(label, {exact: true});

async function chooseMenuItem(page, rowName, itemName) {
  await page.getByRole('button', {name: `Actions: ${rowName}`}).click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

test('sections, price items and free lines are typed without a pause, and no key is lost', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate([]);
  const numbers = Array.from({length: 20}, (_, index) => index + 1);

  await getEntry(page).focus();
  await typeCells(page, 'Kitchen:\npain\n22,5\nPaint\t2\tl\t99.9\t');
  await typeCells(
    page,
    numbers
      .map(number => `Job ${number}\n${number}\npc\n${number}0\n`)
      .join(''),
  );

  await expectServerLines([
    'Kitchen/Painting walls: 22.5 × 38000',
    'Kitchen/Paint: 2 × 9990',
    ...numbers.map(number => `Kitchen/Job ${number}: ${number} × ${number}000`),
  ]);
  await expect(getEntry(page)).toBeFocused();
  await expect(getEntry(page)).toBeInViewport();
});

test('Tab, Enter and arrows move between cells, and Escape discards the input', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS);

  await getCell(page, 'Quantity: Priming').click();
  await typeCells(page, '11\n3\t\t1200\n999');
  await page.keyboard.press('Escape');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await typeCells(page, '6');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowDown');
  await typeCells(page, '7\n');

  await expectServerLines([
    'Walls/Priming: 11 × 10000',
    'Walls/Tiling: 3 × 120000',
    'Floor/Screed: 7 × 50000',
  ]);
  await expect(getEntry(page)).toBeFocused();
});

test('a line that storage refuses is kept and can be retried', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate([]);
  const restoreStorage = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => Object.assign(IDBObjectStore.prototype, {put}) && null;
  });
  await getEntry(page).focus();
  await typeCells(page, 'Tiling\t2\t\t500\n');
  await expect(page.getByText('Not saved: Tiling')).toBeVisible();

  await restoreStorage.evaluate(restorePut => restorePut());
  await page
    .getByRole('status')
    .filter({hasText: 'Not saved'})
    .getByRole('button')
    .click();

  await expectServerLines(['/Tiling: 2 × 50000']);
});

test('of 500 lines few are rendered, and an invalid cell keeps its text off screen', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(MANY_ROWS);
  await getCell(page, 'Price: Line 1').fill('12o0');
  await page.keyboard.press('Control+Enter');
  await expect(getCell(page, 'Name: Line 500')).toBeInViewport();
  await expect(getCell(page, 'Price: Line 1')).toHaveCount(0);
  expect(await page.getByRole('row').count()).toBeLessThan(60);

  await page.getByRole('button', {name: 'Show', exact: true}).click();

  await expect(getCell(page, 'Price: Line 1')).toBeFocused();
  await expect(getCell(page, 'Price: Line 1')).toHaveValue('12o0');
  await expect(getCell(page, 'Price: Line 1')).toHaveAccessibleDescription(
    /Enter a number/,
  );
  await expect(getWebMetric(page, 'Total')).toContainText('500 ₽');
});

test('editing one of 500 lines renders only its row', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(MANY_ROWS);
  // React stores an element's props on its DOM node, and replaces them whenever the owner renders.
  const listRenderedNames = await page.evaluateHandle(() => {
    const getProps = node =>
      node[Object.keys(node).find(key => key.startsWith('__reactProps'))];
    const snapshots = [
      ...document.querySelectorAll('[role="row"] textarea'),
    ].map(node => ({node, props: getProps(node)}));
    return () =>
      snapshots
        .filter(({node, props}) => getProps(node) !== props)
        .map(({node}) => node.value);
  });

  await getCell(page, 'Quantity: Line 3').click();
  await typeCells(page, '25\n');
  await expect(getWebMetric(page, 'Total')).toContainText('524 ₽');
  await waitForWebSync(page);

  expect(await listRenderedNames.evaluate(listNames => listNames())).toEqual([
    'Line 3',
  ]);
});

test('Alt+arrows move a line across sections and keep its focus', async ({
  page,
  openEstimate,
}) => {
  const expectServerLines = await openEstimate(ROWS);
  await getCell(page, 'Quantity: Priming').focus();

  await page.keyboard.press('Alt+ArrowDown');
  await page.keyboard.press('Alt+ArrowDown');

  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Floor/Priming: 10 × 10000',
    'Floor/Screed: 5 × 50000',
  ]);
  await expect(getCell(page, 'Quantity: Priming')).toBeFocused();
});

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
  expect(await findAxeViolations(page)).toEqual([]);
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
  expect(await findAxeViolations(page)).toEqual([]);
  await typeCells(page, '\n\n');

  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Walls/Painting walls: 1 × 38000',
    'Floor/Screed: 5 × 50000',
  ]);
});

test('undo restores a deleted line', async ({page, openEstimate}) => {
  const expectServerLines = await openEstimate(ROWS.slice(1));
  await chooseMenuItem(page, 'Tiling', 'Delete');
  await expectServerLines(['Floor/Screed: 5 × 50000']);

  await expect(getCell(page, 'Actions: Screed')).toBeFocused();

  await page.getByRole('button', {name: 'Undo'}).click();

  await expectServerLines([
    'Walls/Tiling: 2 × 100000',
    'Floor/Screed: 5 × 50000',
  ]);
});

test('a discounted variant is agreed, and a later change shows as the difference', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(ROWS);
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', {name: 'New variant'}).click();
  await dialog.getByLabel('Name').fill('Budget');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('button', {name: /^Budget/, pressed: true}),
  ).toBeVisible();
  await getCell(page, 'Price: Tiling').fill('500');
  await page.getByRole('button', {name: 'Discount'}).click();
  await dialog.getByRole('textbox').fill('10');
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: 'Agreed'}).click();
  await dialog.getByRole('button', {name: 'Agreed'}).click();
  await expect(getWebMetric(page, 'Total')).toContainText('4 050 ₽');

  await getCell(page, 'Quantity: Screed').fill('7');
  await page.getByRole('button', {name: 'Details', exact: true}).click();

  await expect(dialog).toContainText('Was 5 m² × 500 ₽, now 7 m² × 500 ₽');
  await expect(dialog).toContainText('Difference +900 ₽');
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
  await getCell(page, 'Price: New work').tap();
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
  await page.close();
});
