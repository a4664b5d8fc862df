import {buildInsert} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {getField} from '../support/pageActions.js';
import {createRegularClient} from '../support/sampleClients.js';
import {findAxeViolations, signInOnWeb} from '../support/webActions.js';

const getHeading = page => page.getByRole('heading', {level: 1});
const getActiveOption = page => page.getByRole('option', {selected: true});

test.beforeEach(async ({page, server, createAccount}) => {
  const account = await createAccount();
  await createRegularClient(account);
  await account.syncEntries(
    Array.from({length: 7}, (_, index) =>
      buildInsert('price_items', {name: `Screed ${index + 1}`}),
    ),
  );
  await signInOnWeb(page, server, account);
  // The page's chunk, which registers the shortcut, loads after the sidebar.
  await getHeading(page).waitFor();
  await page.keyboard.press('Control+K');
  await expect(page.getByRole('combobox')).toBeFocused();
});

test('Enter opens the client that matches a phone', async ({page}) => {
  await page.keyboard.type('555-01-21');
  await page.keyboard.press('Enter');

  await expect(getHeading(page)).toHaveText('Dmitry Orlov');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the arrow keys reach an archived order', async ({page}) => {
  await page.keyboard.type('orlov');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(getHeading(page)).toHaveText('Hallway');
});

test('Enter opens a page', async ({page}) => {
  await page.keyboard.type('templ');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/\/templates$/);
});

test('a price item beyond the first results opens its editor', async ({
  page,
}) => {
  await page.keyboard.type('screed');
  await page.keyboard.press('ArrowUp');
  await expect(getActiveOption(page)).toHaveText('Show more (2)');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Name')).toHaveValue('Screed 6');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a client is created without the mouse', async ({page}) => {
  await page.keyboard.type('new cl');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Marina Kim');
  await page.keyboard.press('Enter');

  await expect(getHeading(page)).toHaveText('Marina Kim');
});

test('Enter does nothing without a match, and Escape closes the dialog', async ({
  page,
}) => {
  await page.keyboard.type('(.*[');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Nothing found');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the dialog has no serious axe violation', async ({page}) => {
  expect(await findAxeViolations(page)).toEqual([]);
});
