import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {enterForeground} from '../support/phoneActions.js';
import {LARGE_ORDER} from '../support/sampleOrders.js';

test('clients', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openTab(page, 'Клиенты');
  await capturePhoneScreen(page, 'clients');

  await page.getByTestId('client-row').filter({hasText: 'Соколова'}).click();
  await capturePhoneScreen(page, 'client');
});

test('client states', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await signInOnPhone(page, account);
  await openTab(page, 'Клиенты');
  await capturePhoneScreen(page, 'clients-empty');

  await account.createOrder(LARGE_ORDER);
  await enterForeground(page);
  await page.getByTestId('client-row').waitFor();
  await capturePhoneScreen(page, 'clients-long-texts');

  await pressButton(page, 'Новый клиент');
  await getField(page, 'Телефон').fill('8 900 555-01-17');
  await capturePhoneScreen(page, 'client-new');

  await pressButton(page, /Открыть карточку/);
  await capturePhoneScreen(page, 'client-long-texts');
});
