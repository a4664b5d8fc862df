// Server state for the tests of the profile, the plan limits and the sync screen.
import {createSession} from '../../server/src/auth/sessions.js';
import {buildDelete} from '../../server/test/support/entries.js';

/** Stores an order with one payment of 30 000 ₽ and deletes it, as another device would. */
export async function createDeletedOrder(account, title, clientName) {
  const {orderId, clientId} = await account.createOrder({
    client: {name: clientName},
    order: {title},
    work_lines: [{price_kopecks: 10_000_000}],
    receipts: [{amount_kopecks: 3_000_000}],
  });
  await account.syncEntries([buildDelete('orders', orderId)]);
  return {orderId, clientId};
}

export function createDeviceSession(server, account, deviceName, platform) {
  return createSession(server.database, {
    accountId: account.id,
    deviceName,
    platform,
  });
}

/** Stores an active order for each of `titles`, all of one client. */
export async function createActiveOrders(account, titles) {
  let clientId;
  for (const title of titles) {
    ({clientId} = await account.createOrder({
      order: {title, ...(clientId && {client_id: clientId})},
    }));
  }
}
