// The empty, Pro-locked and missing-record states that no feature's own flow reaches.
import {randomUUID} from 'node:crypto';
import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {getWebUrl, signInOnWeb, waitForWebSync} from '../support/webActions.js';

async function capturePaths(page, server, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(getWebUrl(server, path));
    await page.getByRole('heading', {level: 1}).waitFor();
    await waitForWebSync(page);
    await page
      .getByRole('progressbar', {name: 'Загрузка'})
      .waitFor({state: 'hidden'});
    await captureWebPage(page, name);
  }
}

test('empty pages', async ({page, server, createAccount}) => {
  await signInOnWeb(page, server, await createAccount({isPro: true}));
  await capturePaths(page, server, {
    'calendar-empty': '/calendar',
    'clients-empty': '/clients',
    'debtors-empty': '/finances/debtors',
    'expenses-empty': '/finances/expenses',
    'price-list-empty': '/price-list',
    'task-templates-empty': '/templates',
    'sync-empty': '/sync',
    'recently-deleted-empty': '/deleted',
    'order-missing': `/orders/${randomUUID()}`,
    'client-missing': `/clients/${randomUUID()}`,
    'not-found': '/missing',
  });
});

test('empty order and locked pages on the free plan', async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  const {orderId} = await account.createOrder();
  const getSectionPath = section => `/orders/${orderId}?section=${section}`;
  await signInOnWeb(page, server, account);
  await capturePaths(page, server, {
    'receipts-empty': getSectionPath('receipts'),
    'materials-empty': getSectionPath('materials'),
    'photos-empty': getSectionPath('photos'),
    'tasks-empty': getSectionPath('tasks'),
    'documents-empty': getSectionPath('documents'),
    'orders-no-results': '/orders?query=Баня',
    'clients-no-results': '/clients?query=Баня',
    'profile-empty': '/profile',
    'debtors-locked': '/finances/debtors',
    'expenses-locked': '/finances/expenses',
  });
});
