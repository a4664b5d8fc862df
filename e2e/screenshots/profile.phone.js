import {buildDelete} from '../../server/test/support/entries.js';
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {
  getField,
  openTab,
  pressButton,
  runOffline,
} from '../support/pageActions.js';
import {
  createActiveOrders,
  createDeletedOrder,
  createDeviceSession,
} from '../support/sampleAccounts.js';

async function addReceipt(page, orderTitle, amountText) {
  await openOrderOnPhone(page, orderTitle);
  await pressButton(page, 'Записать оплату');
  await getField(page, 'Сумма').fill(amountText);
  await pressButton(page, 'Сохранить');
  await getField(page, 'Сумма').waitFor({state: 'hidden'});
  await pressButton(page, 'Назад');
}

test('profile', async ({page, server, createAccount, signInOnPhone}) => {
  const account = await createAccount({demoName: 'pro'});
  await createDeviceSession(server, account, 'Chrome, Windows', 'web');
  await createDeletedOrder(account, 'Утепление балкона', 'Ольга Миронова');
  await signInOnPhone(page, account);
  await pressButton(page, 'Профиль');
  await capturePhoneScreen(page, 'profile');

  await pressButton(page, 'Тема и язык');
  await capturePhoneScreen(page, 'profile-preferences');
  await pressButton(page, 'Закрыть');

  await pressButton(page, 'Устройства');
  await page.getByText('Это устройство').waitFor();
  await capturePhoneScreen(page, 'devices');
  await pressButton(page, 'Назад');

  await pressButton(page, 'Недавно удалённые');
  await page.getByText('Утепление балкона').waitFor();
  await capturePhoneScreen(page, 'recently-deleted');
  await pressButton(page, 'Назад');

  await pressButton(page, 'Удалить аккаунт');
  await capturePhoneScreen(page, 'account-deletion');
  await pressButton(page, 'Закрыть');
  await capturePhoneScreen(page, 'profile-end');
});

test('plan', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'free'}));
  await pressButton(page, 'Профиль');
  await pressButton(page, /^Тариф/);
  await page.getByText('в месяц').waitFor();
  await capturePhoneScreen(page, 'plan');
});

test('upsell', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  await createActiveOrders(account, [
    'Ремонт кухни',
    'Ремонт ванной под ключ',
    'Утепление балкона',
    'Прихожая',
    'Детская',
  ]);
  await signInOnPhone(page, account);
  await openTab(page, 'Заказы');
  await pressButton(page, 'Новый заказ');
  await capturePhoneScreen(page, 'upsell');
  await pressButton(page, 'Завершить заказ');
  await capturePhoneScreen(page, 'upsell-complete-order');
});

test('sync', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  const createOrder = title =>
    account.createOrder({
      order: {title},
      work_lines: [{price_kopecks: 2_000_000_000}],
    });
  const {orderId} = await createOrder('Утепление балкона');
  await createOrder('Ремонт кухни');
  await signInOnPhone(page, account);
  await runOffline(page, async () => {
    await addReceipt(page, 'Утепление балкона', '30 000');
    await account.syncEntries([buildDelete('orders', orderId)]);
  });
  await page
    .getByRole('button', {name: '1 запись не отправилась'})
    .last()
    .waitFor();
  await page.context().setOffline(true);
  await addReceipt(page, 'Ремонт кухни', '12 345 678,90');
  await pressButton(page, '1 запись не отправилась');
  await capturePhoneScreen(page, 'sync');
});
