import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {buildLargeLossOrder} from '../support/sampleFinances.js';

const scrollToTrend = page =>
  page
    .getByRole('heading', {name: 'По месяцам'})
    .evaluate(element => element.scrollIntoView());

test('finances', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openTab(page, 'Финансы');
  await capturePhoneScreen(page, 'finances');

  await scrollToTrend(page);
  await capturePhoneScreen(page, 'finances-trend');

  await pressButton(page, /^Период/);
  await capturePhoneScreen(page, 'finances-month');

  await page.getByRole('radio', {name: 'Свой период'}).click();
  await capturePhoneScreen(page, 'finances-range');

  await pressButton(page, 'Закрыть');
  await pressButton(page, 'Все');
  await capturePhoneScreen(page, 'transactions');

  await pressButton(page, 'Назад');
  await pressButton(page, /^Должники/);
  await capturePhoneScreen(page, 'debtors');

  await pressButton(page, 'Назад');
  await pressButton(page, /^Расходы/);
  await capturePhoneScreen(page, 'expenses');

  await pressButton(page, 'Добавить расход');
  await getField(page, 'Сумма').fill('3 200');
  await capturePhoneScreen(page, 'expense-new');
});

test('finances with a large loss', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount({isPro: true});
  await account.createOrder(buildLargeLossOrder());
  await signInOnPhone(page, account);
  await openTab(page, 'Финансы');
  await capturePhoneScreen(page, 'finances-loss');

  await scrollToTrend(page);
  await capturePhoneScreen(page, 'finances-loss-trend');

  await pressButton(page, /^Должники/);
  await capturePhoneScreen(page, 'debtors-large');

  await page.getByTestId('debt-card').getByRole('button').first().click();
  await openTab(page, 'Расходы');
  await page.mouse.wheel(0, 1200);
  await capturePhoneScreen(page, 'order-expenses');
});

test('finances of a new free account', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  await signInOnPhone(page, await createAccount());
  await openTab(page, 'Финансы');
  await capturePhoneScreen(page, 'finances-empty');

  await pressButton(page, /^Должники/);
  await capturePhoneScreen(page, 'debtors-locked');
});
