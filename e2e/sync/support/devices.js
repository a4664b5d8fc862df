// Signs test devices in to the real server.
import {TestDevice} from '@smetka/core/test/sync/TestDevice';
import axios from 'axios';
import {onTestFinished} from 'vitest';
import {sendSignInCode, signIn} from '@smetka/core/redux/thunks/sessionThunks';
import {UNREACHABLE_RATE_LIMITS} from '../../../server/test/support/rateLimits.js';
import {createTestAccount} from '../../../server/test/support/testAccount.js';
import {useTestServer} from '../../../server/test/support/useTestServer.js';

export const sendHttpRequest = request =>
  axios.getAdapter('http')({...request, proxy: false});

/** Runs one server without rate limits for the enclosing file. */
export function useSyncServer(options) {
  return useTestServer({rateLimits: UNREACHABLE_RATE_LIMITS, ...options});
}

export async function signInDevice(server, device, {contact}) {
  await device.dispatch(sendSignInCode(contact, 'en'));
  await device.dispatch(signIn(contact, server.codeSender.getCode(contact)));
  await device.runSync();
}

/** Returns a started TestDevice that stops with the test. */
export async function startDevice(server, options) {
  const device = new TestDevice({
    apiUrl: server.url,
    sendRequest: sendHttpRequest,
    ...options,
  });
  onTestFinished(() => device.stopApp());
  await device.restartApp();
  return device;
}

/** Returns a new `account` with one order, its `clientId` and `orderId`, and a `phone` and a `tablet` that have synced it. */
export async function createSyncedDevices(server, {isPro, phoneOptions} = {}) {
  const account = await createTestAccount(server, {isPro});
  const {clientId, orderId} = await account.createOrder();
  const phone = await startDevice(server, phoneOptions);
  const tablet = await startDevice(server);
  await signInDevice(server, phone, account);
  await signInDevice(server, tablet, account);
  return {account, clientId, orderId, phone, tablet};
}

/** Like createSyncedDevices, but both devices are offline and the account has `orderCount` active orders. */
export async function createOfflineDevices(server, {orderCount = 1} = {}) {
  const context = await createSyncedDevices(server);
  const {account, clientId, phone, tablet} = context;
  for (let index = 1; index < orderCount; index++) {
    await account.createOrder({order: {client_id: clientId}});
  }
  await syncDevices(phone, tablet);
  await phone.goOffline();
  await tablet.goOffline();
  return context;
}

/** Runs one sync cycle on each of `devices`, in order. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.runSync();
  }
}

/** Returns `field` of each record of `table` on the server, sorted as text. */
export async function readServerValues(account, table, field) {
  return (await account.readRecords(table)).map(record => record[field]).sort();
}
