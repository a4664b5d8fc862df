// An account whose Pro has ended keeps what it made, and cannot add more.
import {expect, test} from '../support/fixtures.js';
import {getWebMetric} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {createActiveOrders} from '../support/sampleAccounts.js';
import {
  findAxeViolations,
  getDialogField,
  getWebUrl,
  signInOnWeb,
  waitForWebSync,
} from '../support/webActions.js';

const getUpsell = page => page.getByRole('dialog', {name: /active orders/});

test.beforeEach(async ({page, server, createAccount}) => {
  const account = await createAccount({isPro: true});
  await createActiveOrders(account, ['A', 'B', 'C', 'D', 'E']);
  await account.createOrder({
    expenses: [{category: 'crew_pay', date: '2026-06-03'}],
  });
  await account.expirePro();
  await signInOnWeb(page, server, account, '/orders');
});

test('all six active orders stay listed', async ({page}) => {
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(6);
});

test('a new order shows the upsell', async ({page}) => {
  await pressButton(page, 'New order');

  await expect(getUpsell(page)).toBeVisible();
});

test('the upsell has no serious axe violation', async ({page}) => {
  await pressButton(page, 'New order');
  await getUpsell(page).waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('an existing expense stays editable', async ({page, server}) => {
  await page.goto(getWebUrl(server, '/finances?month=2026-06'));

  await page.getByRole('table').getByText('Crew pay').click();
  await getDialogField(page, 'Amount').fill('20 000');
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await waitForWebSync(page);

  await expect(getWebMetric(page, 'Expenses')).toHaveText('Expenses20 000 ₽');
});
