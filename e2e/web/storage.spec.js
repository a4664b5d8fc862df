import {createTestAccount} from '../../server/test/support/testAccount.js';
import {buildUpdate} from '../../server/test/support/entries.js';
import {readBrowserStorage} from '../support/browserData.js';
import {expect, test} from '../support/fixtures.js';
import {
  getWebUrl,
  signInOnWeb,
  submitSignIn,
  waitForServiceWorker,
  waitForWebSync,
} from '../support/webActions.js';

async function openIndustryPage(page, server, {contact}) {
  await page.goto(getWebUrl(server));
  await submitSignIn(page, server, contact);
  await page.getByRole('radio', {name: 'Construction'}).check();
}

test('keeps an offline edit through a reload and syncs it later', async ({
  page,
  context,
  server,
}) => {
  const account = await createTestAccount(server);
  await openIndustryPage(page, server, account);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Continue'}).click();
  const menu = page.getByRole('navigation', {name: 'Menu'});
  await menu.getByRole('link', {name: 'Clients'}).click();
  await expect(page).toHaveURL(getWebUrl(server, '/clients'));

  await page.reload();
  await expect(menu).toContainText('waiting');
  expect(await account.readRecords('accounts')).toMatchObject([
    {industry: null},
  ]);

  await context.setOffline(false);
  await waitForWebSync(page);
  expect(await account.readRecords('accounts')).toMatchObject([
    {industry: 'construction'},
  ]);
});

test("shows one tab's offline edit in another tab", async ({
  page,
  context,
  server,
}) => {
  await openIndustryPage(page, server, await createTestAccount(server));
  await waitForServiceWorker(page);
  const otherTab = await context.newPage();
  await otherTab.goto(getWebUrl(server));
  await otherTab.getByRole('radiogroup').waitFor();
  await context.setOffline(true);

  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(otherTab.getByRole('navigation', {name: 'Menu'})).toContainText(
    'waiting',
  );
});

test("shows another device's edit without a reload", async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  await signInOnWeb(page, server, account);

  await account.syncEntries([
    buildUpdate('accounts', account.id, {business_name: 'Ровный дом'}),
  ]);

  await expect(page.getByRole('navigation', {name: 'Menu'})).toContainText(
    'Ровный дом',
  );
});

test('clears the storage and every tab on sign-out', async ({
  page,
  context,
  server,
}) => {
  const account = await createTestAccount(server);
  await account.createOrder({client: {name: 'Анна Соколова'}});
  await openIndustryPage(page, server, account);
  await expect
    .poll(() => readBrowserStorage(context))
    .toContain('Анна Соколова');
  const otherTab = await context.newPage();
  await otherTab.goto(getWebUrl(server, '/clients'));

  await otherTab.getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByRole('checkbox')).toBeVisible();
  await expect(otherTab).toHaveURL(getWebUrl(server));
  await expect
    .poll(() => readBrowserStorage(context))
    .not.toMatch(
      new RegExp(`Анна|refresh_token|${account.id}|${account.contact}`),
    );
});

test('opens the stored account on retry after a storage failure', async ({
  page,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createAccount());
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    window.restoreStorage = () => {
      IDBObjectStore.prototype.get = get;
    };
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The disk is unavailable', 'UnknownError');
    };
  });
  await page.reload();
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await retryButton.waitFor();

  await page.evaluate(() => window.restoreStorage());
  await retryButton.click();

  await expect(page.getByRole('navigation', {name: 'Menu'})).toBeVisible();
});
