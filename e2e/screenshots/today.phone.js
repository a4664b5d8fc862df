import {capturePhoneScreen} from '../support/capture.js';
import {approveByLink} from '../support/documentActions.js';
import {test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {
  buildVisitFields,
  createSampleDay,
  setPageTime,
} from '../support/sampleDay.js';
import {
  createApprovalLink,
  createBusinessAccount,
} from '../support/sampleDocuments.js';
import {LARGE_ORDER} from '../support/sampleOrders.js';

test('today and search', async ({page, createAccount, signInOnPhone}) => {
  await setPageTime(page, '09:05', '2026-06-12');
  await signInOnPhone(page, await createSampleDay(await createAccount()));
  await page.getByTestId('upcoming-visits').waitFor();
  await capturePhoneScreen(page, 'today-free-day');

  await setPageTime(page, '09:05');
  await page.reload();
  await page.getByTestId('visit-card').first().waitFor();
  await capturePhoneScreen(page, 'today');

  await pressButton(page, /^Поиск/);
  await page.getByRole('searchbox').fill('на');
  await capturePhoneScreen(page, 'search');
});

test('today with an approval and long texts', async ({
  page,
  otherPhone,
  createAccount,
  signInOnPhone,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount);
  await approveByLink(otherPhone, await createApprovalLink(account, orderId));
  await account.createOrder({
    ...LARGE_ORDER,
    visits: [buildVisitFields('10:00', '13:00')],
  });
  await setPageTime(page, '09:05');
  await signInOnPhone(page, account);
  await page.getByTestId('visit-card').waitFor();
  await capturePhoneScreen(page, 'today-long-texts');
});
