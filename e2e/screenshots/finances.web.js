import {saveImageRow, takeSettledScreenshot} from '../support/capture.js';
import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {buildLargeLossOrder} from '../support/sampleFinances.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

test('finances', async ({page, server, createAccount}) => {
  await signInOnWeb(
    page,
    server,
    await createAccount({demoName: 'pro'}),
    '/finances',
  );
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'finances');

  await page.locator('.recharts-bar-rectangle path').nth(3).hover();
  await saveImageRow('web/finances-tooltip', [
    await takeSettledScreenshot(page),
  ]);

  await page.getByRole('button', {name: /^Период/}).click();
  await captureWebPage(page, 'finances-month');
  await pressButton(page, 'Свой период');
  await captureWebPage(page, 'finances-range');

  await page.keyboard.press('Escape');
  await page.getByRole('link', {name: /^Должники/}).click();
  await page.getByRole('table', {name: 'К оплате'}).waitFor();
  await captureWebPage(page, 'debtors');

  await page.getByRole('button', {name: 'Напомнить'}).first().click();
  await captureWebPage(page, 'debtors-reminder');

  await page.goto(getWebUrl(server, '/finances/expenses'));
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'expenses');

  await page.getByRole('button', {name: 'Расход', exact: true}).click();
  await captureWebPage(page, 'expense-new');
});

test('finances with a large loss', async ({page, server, createAccount}) => {
  const account = await createAccount({isPro: true});
  const {orderId} = await account.createOrder(buildLargeLossOrder());
  await signInOnWeb(page, server, account, '/finances');
  await page.getByRole('table').waitFor();
  await captureWebPage(page, 'finances-loss', {fullPage: true});

  await page.goto(getWebUrl(server, `/orders/${orderId}?section=expenses`));
  await page.getByRole('table', {name: 'Расходы'}).waitFor();
  await captureWebPage(page, 'order-expenses');
});

test('finances of a new free account', async ({
  page,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createAccount(), '/finances');
  await page.getByRole('link', {name: /^Должники/}).waitFor();
  await captureWebPage(page, 'finances-empty');
});
