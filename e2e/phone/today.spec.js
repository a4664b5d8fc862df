import {createTestContact} from '../../server/test/support/testAccount.js';
import {approveByLink} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {getField, getVisibleText, pressButton} from '../support/pageActions.js';
import {enterForeground} from '../support/phoneActions.js';
import {createSampleDay, setPageTime} from '../support/sampleDay.js';
import {
  createApprovalLink,
  createBusinessAccount,
} from '../support/sampleDocuments.js';

test('acceptance check 1: a new account has an empty Today and the starter price list', async ({
  page,
  signInOnPhone,
}) => {
  await signInOnPhone(page, {contact: createTestContact()});

  await page.getByRole('radio', {name: 'Renovation'}).click();
  await pressButton(page, 'Continue');

  await expect(
    page.getByRole('heading', {name: 'Nothing for today'}),
  ).toBeVisible();
  await expect(page.getByTestId('visit-card')).toHaveCount(0);
  await expect(page.getByTestId('task-row')).toHaveCount(0);
  await pressButton(page, /^Check your prices/);
  await expect(getVisibleText(page, '32 items')).toBeVisible();
  await page.getByRole('searchbox').fill('priming walls');
  await expect(page.getByTestId('price-item')).toContainText('Priming walls');
});

test('the first steps remain hidden after they are done and the app restarts', async ({
  page,
  signInOnPhone,
}) => {
  await signInOnPhone(page, {contact: createTestContact()});
  await page.getByRole('radio', {name: 'Renovation'}).click();
  await pressButton(page, 'Continue');

  await pressButton(page, /^Check your prices/);
  await pressButton(page, 'Back');
  await pressButton(page, /^Enter your name and phone/);
  await getField(page, 'Your name or business name').fill('Level House');
  await getField(page, /phone/i).fill('9005550142');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Nothing for today').waitFor();
  await page.reload();

  await expect(getVisibleText(page, 'Nothing for today')).toBeVisible();
  await expect(getVisibleText(page, 'First steps')).toBeHidden();
});

test('a waiting approval leads to its Accept button, then leaves Today', async ({
  page,
  otherPhone: clientPage,
  createAccount,
  signInOnPhone,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount);
  await signInOnPhone(page, account);
  await approveByLink(clientPage, await createApprovalLink(account, orderId));

  await pressButton(page, /^Estimate approved by the client/);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Back');

  await expect(page.getByTestId('today')).not.toContainText('approved');
});

test.describe('on a working day', () => {
  let account;

  test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
    account = await createSampleDay(await createAccount());
    await setPageTime(page, '09:05');
    await signInOnPhone(page, account);
  });

  test('visits are listed in time order', async ({page}) => {
    await expect(page.getByTestId('visit-card')).toHaveText([
      /^10:0013:00Ремонт ванной.*leave\sat\s9:20/,
      /^15:3016:30Замер кухни/,
    ]);
  });

  test('one tap opens the directions to any visit', async ({page}) => {
    const cards = page.getByTestId('visit-card');

    await pressButton(cards.first(), 'Directions');
    await pressButton(cards.last(), 'Directions');

    await expect
      .poll(() => page.evaluate(() => window.adapters.links.openedAddresses))
      .toEqual(['ул. Гагарина, 14, кв. 52', 'Садовая, 7']);
  });

  test('one tap calls the client of a visit', async ({page}) => {
    await pressButton(page.getByTestId('visit-card').last(), 'Call');

    await expect
      .poll(() => page.evaluate(() => window.adapters.links.calledPhones))
      .toEqual(['+79005550133']);
  });

  test('a task checked offline is counted as unsent until it syncs', async ({
    page,
  }) => {
    const notice = getVisibleText(page, '1 entry is waiting to be sent');
    await expect(page.getByTestId('task-row')).toHaveText([
      /^Заказать затирку2 days overdue/,
      /^Согласовать раскладкуToday/,
    ]);
    await page.context().setOffline(true);

    await page.getByRole('checkbox', {name: 'Заказать затирку'}).click();

    await expect(page.getByTestId('task-row')).toHaveCount(1);
    await expect(notice).toBeVisible();
    await page.context().setOffline(false);
    await expect(notice).toBeHidden();
    await expect
      .poll(async () =>
        (await account.readRecords('tasks')).filter(task => task.done),
      )
      .toMatchObject([{title: 'Заказать затирку'}]);
  });

  test('the unsent count also appears while a request has no response', async ({
    page,
  }) => {
    await page.getByTestId('task-row').first().waitFor();
    await page.route('**/sync', () => {});

    await page.getByRole('checkbox', {name: 'Заказать затирку'}).click();

    await expect(
      getVisibleText(page, '1 entry is waiting to be sent'),
    ).toBeVisible();
  });

  test('the money tiles show the debts and only this month’s receipts', async ({
    page,
  }) => {
    await expect(page.getByTestId('today-owed')).toHaveText(
      'Due22 000 ₽76 400 ₽ expected',
    );
    await expect(page.getByTestId('today-received')).toHaveText(
      'Received in June50 000 ₽1 payment',
    );
  });

  test('the owed figure opens the unpaid orders on the free plan', async ({
    page,
  }) => {
    await page.getByTestId('today-owed').click();

    await expect(page.getByTestId('order-card')).toHaveText([
      /Перегородки в офисе/,
      /Ремонт ванной/,
    ]);
  });

  test('a day without visits lists the next ones', async ({page}) => {
    await setPageTime(page, '08:00', '2026-06-21');
    await enterForeground(page);

    await expect(page.getByTestId('upcoming-visits')).toHaveText(
      'Ремонт ваннойTomorrow, 11:00–18:00',
    );
    await expect(page.getByTestId('visit-card')).toHaveCount(0);
  });

  test('one search finds a client and their order by phone', async ({page}) => {
    await pressButton(page, 'Search orders and clients');

    await page.getByRole('searchbox').fill('8 (900) 555-01-17');

    await expect(page.getByTestId('client-row')).toContainText('Анна Соколова');
    await page.getByTestId('order-card').click();
    await expect(page.getByTestId('order-balance')).toHaveText('Owed76 400 ₽');
  });
});
