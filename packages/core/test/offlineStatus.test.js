import {expect, test} from 'vitest';
import {selectIsOffline} from '../src/redux/reducers/syncSlice.js';
import {createSignedInDevice} from './sync/FakeServer.js';

/** Returns a device that reported a disconnect between a /sync response and the end of its cycle. */
async function createDisconnectedDevice() {
  const {device} = await createSignedInDevice();
  device.syncInterceptors.push(async (request, sendRequest) => {
    const response = await sendRequest(request);
    device.connectivity.emitEvent(false);
    return response;
  });
  await device.runSync();
  return device;
}

test('a cycle that started before a disconnect keeps the offline status', async () => {
  const device = await createDisconnectedDevice();

  expect(selectIsOffline(device.state)).toBe(true);
});

test('a successful cycle that starts after a disconnect clears the offline status', async () => {
  const device = await createDisconnectedDevice();

  await device.runSync();

  expect(selectIsOffline(device.state)).toBe(false);
});
