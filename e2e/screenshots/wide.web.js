// The main pages on a Full HD monitor.
import {saveImageRow, takeSettledScreenshot} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {DEMO_ORDER_TITLE} from '../support/sampleOrders.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

const PAGE_NAMES = [
  'calendar',
  'clients',
  'finances',
  'price-list',
  'profile',
  'orders',
];

test.use({viewport: {width: 1920, height: 1080}});

async function captureWidePage(page, name) {
  await page.getByRole('heading', {level: 1}).waitFor();
  await page.mouse.move(0, 0);
  await saveImageRow(`web/wide-${name}`, [await takeSettledScreenshot(page)]);
}

test('wide pages', async ({page, server, createAccount}) => {
  await signInOnWeb(page, server, await createAccount({demoName: 'pro'}));
  await captureWidePage(page, 'today');

  for (const name of PAGE_NAMES) {
    await page.goto(getWebUrl(server, `/${name}`));
    await captureWidePage(page, name);
  }

  await page.getByRole('link', {name: DEMO_ORDER_TITLE}).click();
  await page.getByTestId('estimate-totals').waitFor();
  await captureWidePage(page, 'order');
});
