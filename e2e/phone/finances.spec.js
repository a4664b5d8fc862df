import {expect, test} from '../support/fixtures.js';
import {addReceiptOnPhone, openOrderOnPhone} from '../support/orderActions.js';
import {openTab, pressButton} from '../support/pageActions.js';
import {buildOverdueOrder} from '../support/sampleFinances.js';
import {KITCHEN_ORDER} from '../support/sampleOrders.js';

test('acceptance check 9: Debtors lists a client whose payment is 10 days overdue', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount({isPro: true});
  await account.createOrder(buildOverdueOrder());
  await signInOnPhone(page, account);

  await openTab(page, 'Finances');
  await pressButton(page, /^Debtors/);

  await expect(page.getByTestId('debt-card')).toHaveText(
    /^Igor BelovFence1\s000\s₽10 days overdue/,
  );
});

test.describe('on 1 February at 00:30 in Vladivostok', () => {
  test.use({timezoneId: 'Asia/Vladivostok'});

  test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
    const account = await createAccount();
    await account.createOrder({
      ...KITCHEN_ORDER,
      receipts: [{amount_kopecks: 20_000_00, date: '2027-01-31'}],
    });
    await page.clock.setSystemTime('2027-01-31T14:30:00Z');
    await signInOnPhone(page, account);
  });

  test('a new receipt counts in February', async ({page}) => {
    await openOrderOnPhone(page, 'Kitchen');
    await addReceiptOnPhone(page, '30000');
    await pressButton(page, 'Back');

    await openTab(page, 'Finances');

    await expect(page.getByTestId('finances-received')).toHaveText(
      'Received30 000 ₽+50% vs January',
    );
  });

  test('a tap on the 11th column of the trend shows January', async ({
    page,
  }) => {
    await openTab(page, 'Finances');
    const trend = page.getByRole('slider', {name: 'By month'});
    const {width} = await trend.boundingBox();

    await trend.click({position: {x: (width / 12) * 10.5, y: 60}});

    await expect(page.getByTestId('finances-received')).toHaveText(
      'Received20 000 ₽',
    );
  });
});
