// An open estimate table in the web version, in English.
import {buildInsert} from '../../server/test/support/entries.js';
import {test as baseTest, expect} from './fixtures.js';
import {buildWorkLines, readLineDescriptions} from './sampleEstimates.js';
import {signInOnWeb} from './webActions.js';

export const ROWS = [
  ['Priming', 10, 'm²', 100, 'Walls'],
  ['Tiling', 2, 'm²', 1000, 'Walls'],
  ['Screed', 5, 'm²', 500, 'Floor'],
];

/** `openEstimate(rows)` opens an order with those lines, and returns a function that awaits the server's lines. */
export const test = baseTest.extend({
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

export const getEntry = page => page.getByRole('combobox', {name: 'New work'});
export const getCell = (page, label) => page.getByLabel(label, {exact: true});
