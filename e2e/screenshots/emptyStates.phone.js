// Screens with nothing to list, no search result or a Pro lock.
import {buildDelete} from '../../server/test/support/entries.js';
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {openTab, pressButton} from '../support/pageActions.js';
import {enterForeground, openFromProfile} from '../support/phoneActions.js';

const SECTION_LABELS = {
  receipts: 'Оплаты',
  materials: 'Материалы',
  tasks: 'Задачи',
  visits: 'Выезды',
  estimate: 'Работы',
};

test('sections of a new order', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({order: {title: 'Замер кухни'}});
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Замер кухни');
  for (const [name, label] of Object.entries(SECTION_LABELS)) {
    await openTab(page, label);
    await page.mouse.wheel(0, 600);
    await capturePhoneScreen(page, `${name}-empty`);
  }

  await pressButton(page, 'Новый раздел');
  await capturePhoneScreen(page, 'estimate-section-new');

  await pressButton(page, 'Закрыть');
  await pressButton(page, 'Работа');
  await capturePhoneScreen(page, 'estimate-picker-empty');
});

test('search and clients', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount();
  const {clientId} = await account.createOrder({});
  await signInOnPhone(page, account);
  await pressButton(page, /^Поиск/);
  await capturePhoneScreen(page, 'search-start');

  await page.getByRole('searchbox').fill('баня');
  await capturePhoneScreen(page, 'search-no-results');

  await pressButton(page, 'Назад');
  await openTab(page, 'Клиенты');
  await page.getByRole('switch', {name: 'Архив'}).click();
  await capturePhoneScreen(page, 'clients-archive-empty');

  await pressButton(page, 'К текущим');
  await page.getByTestId('client-row').click();
  await account.syncEntries([buildDelete('clients', clientId)]);
  await enterForeground(page);
  await page.getByText('Этого клиента больше нет').waitFor();
  await capturePhoneScreen(page, 'client-deleted');
});

test('a new Pro account', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({isPro: true}));
  await openTab(page, 'Финансы');
  await pressButton(page, /^Должники/);
  await capturePhoneScreen(page, 'debtors-empty');

  await pressButton(page, 'Назад');
  await pressButton(page, /^Расходы/);
  await capturePhoneScreen(page, 'expenses-empty');

  await pressButton(page, 'Назад');
  await openTab(page, 'Сегодня');
  await openFromProfile(page, /^Синхронизация/);
  await capturePhoneScreen(page, 'sync-empty');

  await pressButton(page, 'Назад');
  await pressButton(page, /^Недавно удалённые/);
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
  await capturePhoneScreen(page, 'recently-deleted-empty');
});

test('locked expenses', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount());
  await openTab(page, 'Финансы');
  await pressButton(page, /^Расходы/);
  await capturePhoneScreen(page, 'expenses-locked');

  await pressButton(page, 'Подробнее о Pro');
  await capturePhoneScreen(page, 'upsell-offer');
});
