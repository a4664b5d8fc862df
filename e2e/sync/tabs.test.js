import {
  discardFailedEntry,
  retryFailedEntry,
} from '@smetka/core/redux/thunks/outboxThunks';
import {
  handleTabChange,
  signOut,
} from '@smetka/core/redux/thunks/sessionThunks';
import {flushMicrotasks} from '@smetka/core/test/sync/TestDevice';
import {expect, test, vi} from 'vitest';
import {createTestAccount} from '../../server/test/support/testAccount.js';
import {TestBrowser} from './support/TestBrowser.js';
import {
  readServerValues,
  signInDevice,
  useSyncServer,
} from './support/devices.js';
import {holdResponse} from './support/network.js';

const server = useSyncServer();

async function openTwoTabs() {
  const account = await createTestAccount(server);
  const {orderId} = await account.createOrder();
  const browser = new TestBrowser();
  const firstTab = await browser.openTab(server);
  const secondTab = await browser.openTab(server);
  await signInDevice(server, firstTab, account);
  await secondTab.runSync();
  return {account, orderId, browser, firstTab, secondTab};
}

test('a sign-in in one tab opens the account in the other', async () => {
  const {orderId, secondTab} = await openTwoTabs();

  expect(secondTab.listValues('orders', 'id')).toEqual([orderId]);
});

test.each([
  ["receive each other's messages", false],
  ["miss each other's messages", true],
])(
  'the entries of two tabs that edit offline and %s all sync',
  async (_name, isChannelPaused) => {
    const {account, orderId, browser, firstTab, secondTab} =
      await openTwoTabs();
    browser.isChannelPaused = isChannelPaused;
    await Promise.all([firstTab.goOffline(), secondTab.goOffline()]);
    await Promise.all([
      firstTab.insertRecord('receipts', {
        order_id: orderId,
        amount_kopecks: 500,
      }),
      secondTab.insertRecord('receipts', {
        order_id: orderId,
        amount_kopecks: 700,
      }),
    ]);
    await secondTab.stopApp();

    await firstTab.runSync();

    expect(firstTab.outbox).toEqual([]);
    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([500, 700]);
  },
);

test("an offline tab shows the other tab's edit", async () => {
  const {orderId, firstTab, secondTab} = await openTwoTabs();
  await Promise.all([firstTab.goOffline(), secondTab.goOffline()]);

  await firstTab.updateRecord('orders', orderId, {title: 'Kitchen'});
  await flushMicrotasks();

  expect(secondTab.listValues('orders', 'title')).toEqual(['Kitchen']);
});

test('a tab that missed several writes loads all of them', async () => {
  const {browser, firstTab, secondTab} = await openTwoTabs();
  browser.isChannelPaused = true;
  for (const table of ['clients', 'price_items']) {
    await firstTab.insertRecord(table);
    await firstTab.runSync();
  }

  await secondTab.dispatch(handleTabChange());

  expect(secondTab.state.replica).toEqual(firstTab.state.replica);
});

test('a rejection does not restore an entry that the other tab discarded', async () => {
  const {browser, firstTab, secondTab} = await openTwoTabs();
  await firstTab.insertRecord('price_items', {price_kopecks: -1});
  await firstTab.runSync();
  await firstTab.goOffline();
  await flushMicrotasks();
  const entryId = firstTab.failedEntries[0].id;
  browser.isChannelPaused = true;
  await firstTab.dispatch(retryFailedEntry(entryId));
  const deliverResponse = await holdResponse(firstTab);
  browser.isChannelPaused = false;

  await secondTab.dispatch(discardFailedEntry(entryId));
  await flushMicrotasks();
  await deliverResponse();

  expect(firstTab.outbox).toEqual([]);
});

test('a sign-out in one tab signs the other out', async () => {
  const {firstTab, secondTab} = await openTwoTabs();

  await firstTab.dispatch(signOut());

  expect(secondTab.state.session.status).toBe('signed_out');
  expect(secondTab.listRecords('orders')).toEqual([]);
});

test('a tab that missed the sign-out does not store a late response', async () => {
  const {account, browser, firstTab, secondTab} = await openTwoTabs();
  await account.createOrder();
  const deliverResponse = await holdResponse(secondTab);
  browser.isChannelPaused = true;
  await firstTab.dispatch(signOut());

  await deliverResponse();
  await flushMicrotasks();

  expect(browser.disk.getStorage(`account-${account.id}`).values.size).toBe(0);
  expect(secondTab.state.session.status).toBe('signed_out');
});

test('a sign-out removes the page that another tab is about to write', async () => {
  const {account, browser, firstTab, secondTab} = await openTwoTabs();
  await account.createOrder();
  const storage = browser.disk.getStorage(`account-${account.id}`);
  const writeValues = storage.setMany.bind(storage);
  let signOutPromise;
  vi.spyOn(storage, 'setMany').mockImplementationOnce(async values => {
    signOutPromise = firstTab.dispatch(signOut());
    await flushMicrotasks();
    await writeValues(values);
  });
  browser.isChannelPaused = true;

  await secondTab.runSync();
  await signOutPromise;

  expect([...storage.values.keys()]).toEqual([]);
});

test("account_mismatch keeps the entries for their own account when the cookie is another's", async () => {
  const {account, browser, firstTab} = await openTwoTabs();
  const otherAccount = await createTestAccount(server);
  await firstTab.goOffline();
  await firstTab.insertRecord('price_items', {name: 'Private'});
  browser.cookie = `refresh_token=${otherAccount.refreshToken}`;
  await firstTab.restartApp();

  await firstTab.runSync();
  await flushMicrotasks();

  expect(await otherAccount.readRecords('price_items')).toEqual([]);
  expect(firstTab.state.session).toMatchObject({
    status: 'signed_out',
    expiredContact: account.contact,
  });
  await signInDevice(server, firstTab, account);
  expect(await readServerValues(account, 'price_items', 'name')).toEqual([
    'Private',
  ]);
});
