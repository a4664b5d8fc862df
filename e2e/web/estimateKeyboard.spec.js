import {typeCells} from '../support/estimateActions.js';
import {ROWS, getCell, getEntry, test} from '../support/estimateFixtures.js';
import {expect} from '../support/fixtures.js';
import {getWebMetric} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {trackRenders} from '../support/renderTracking.js';
import {waitForWebSync} from '../support/webActions.js';

const MANY_ROWS = Array.from({length: 500}, (_, index) => [
  `Line ${index + 1}`,
  1,
  'pc',
  1,
]);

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

test('an invalid cell keeps its text while it is off screen', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(MANY_ROWS);
  await getCell(page, 'Price: Line 1').fill('12o0');
  await page.keyboard.press('Control+Enter');
  await expect(getCell(page, 'Name: Line 500')).toBeInViewport();
  await expect(getCell(page, 'Price: Line 1')).toHaveCount(0);

  await pressButton(page, 'Show');

  await expect(getCell(page, 'Price: Line 1')).toBeFocused();
  await expect(getCell(page, 'Price: Line 1')).toHaveValue('12o0');
  await expect(getCell(page, 'Price: Line 1')).toHaveAccessibleDescription(
    /Enter a number/,
  );
  await expect(getWebMetric(page, 'Total')).toContainText('500 ₽');
});

test('renders few of 500 lines', async ({page, openEstimate}) => {
  await openEstimate(MANY_ROWS);

  expect(await page.getByRole('row').count()).toBeLessThan(60);
});

test('the total is in view at the top of a long estimate', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(MANY_ROWS);

  await expect(page.getByTestId('estimate-totals')).toBeInViewport({ratio: 1});
});

test('editing one of 500 lines renders only its row', async ({
  page,
  openEstimate,
}) => {
  await openEstimate(MANY_ROWS);
  const listRenderedNames = await trackRenders(page, '[role="row"] textarea');

  await getCell(page, 'Quantity: Line 3').click();
  await typeCells(page, '25\n');
  await expect(getWebMetric(page, 'Total')).toContainText('524 ₽');
  await waitForWebSync(page);

  expect(await listRenderedNames()).toEqual(['Line 3']);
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
