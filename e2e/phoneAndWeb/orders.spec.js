import {expect, test} from '../support/fixtures.js';
import {
  addReceiptOnPhone,
  getWebMetric,
  openOrderOnPhone,
} from '../support/orderActions.js';
import {getVisibleText} from '../support/pageActions.js';
import {KITCHEN_ORDER} from '../support/sampleOrders.js';
import {signInOnWeb} from '../support/webActions.js';

test('acceptance check 6: an offline receipt reaches the web version', async ({
  page,
  otherPhone: phone,
  server,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder(KITCHEN_ORDER);
  await signInOnWeb(
    page,
    server,
    account,
    `/orders/${orderId}?section=receipts`,
  );
  await signInOnPhone(phone, account);
  await openOrderOnPhone(phone, 'Kitchen');

  await phone.context().setOffline(true);
  await addReceiptOnPhone(phone, '30 000');
  await expect(getVisibleText(phone, 'Sent when connected')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(getVisibleText(phone, 'Sent when connected')).toBeHidden({
    timeout: 30_000,
  });
  await expect(page.getByRole('button', {name: 'Advance'})).toContainText(
    '30 000 ₽',
  );
  await expect(getWebMetric(page, 'Owed')).toHaveText('Owed70 000 ₽');
});
