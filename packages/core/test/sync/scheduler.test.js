import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {SyncScheduler} from '../../src/sync/SyncScheduler.js';
import {buildResponse, createSignedInDevice} from './FakeServer.js';
import {flushMicrotasks} from './TestDevice.js';

beforeEach(() => {
  vi.useFakeTimers({toFake: ['Date', 'setTimeout', 'clearTimeout']});
});
afterEach(() => {
  vi.useRealTimers();
});

async function createFailingDevice(headers) {
  const {server, device} = await createSignedInDevice();
  const handleSync = server.handlers['/sync'];
  server.handlers['/sync'] = () =>
    buildResponse({code: 'server_error'}, 503, headers);
  await device.runSync();
  return {server, device, handleSync};
}

/** Fires the next `timerCount` timers, and returns the delay of each in seconds. */
async function measureDelays(timerCount) {
  const delays = [];
  while (delays.length < timerCount) {
    const startMs = Date.now();
    vi.advanceTimersToNextTimer();
    await flushMicrotasks();
    delays.push((Date.now() - startMs) / 1000);
  }
  return delays;
}

test('failures back off from 5 seconds to 5 minutes', async () => {
  const {server} = await createFailingDevice();

  expect(await measureDelays(8)).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  expect(server.countRequests('/sync')).toBe(10);
});

test.each([
  ['60', 60],
  ['99999999999', 300],
  ['Wed, 21 Oct 2099 07:28:00 GMT', 5],
])(
  'Retry-After: %s delays the retry by %i seconds',
  async (retryAfter, expectedDelay) => {
    await createFailingDevice({'retry-after': retryAfter});

    expect(await measureDelays(1)).toEqual([expectedDelay]);
  },
);

test('a reconnect during the 5-minute backoff syncs at once and resets the delay', async () => {
  const {server, device} = await createFailingDevice();
  await measureDelays(8);
  server.requests = [];

  device.connectivity.emitEvent(true);
  await flushMicrotasks();

  expect(server.countRequests('/sync')).toBe(1);
  expect(await measureDelays(1)).toEqual([5]);
});

test('a success resets the backoff and polls every 5 minutes', async () => {
  const {server, device, handleSync} = await createFailingDevice();
  server.handlers['/sync'] = handleSync;
  expect(await measureDelays(2)).toEqual([5, 300]);

  await device.goOffline();

  expect(await measureDelays(1)).toEqual([5]);
});

test.each([
  ['an edit', device => device.insertRecord('clients')],
  ['a return to the foreground', device => device.foreground.emitEvent()],
  ['a push message', device => device.adapters.pushGateway.deliverMessage()],
])('%s starts a sync', async (_name, triggerSync) => {
  const {server, device} = await createSignedInDevice();

  await triggerSync(device);
  await flushMicrotasks();

  expect(server.countRequests('/sync')).toBe(2);
});

test('requests during a cycle share one following cycle', async () => {
  const resolvers = [];
  const scheduler = new SyncScheduler(
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  scheduler.requestSync();
  await flushMicrotasks();
  const requests = [scheduler.requestSync(), scheduler.requestSync()];
  await flushMicrotasks();
  expect(resolvers).toHaveLength(1);

  resolvers[0]();
  await flushMicrotasks();
  resolvers[1]();
  await Promise.all(requests);

  expect(resolvers).toHaveLength(2);
});

test('a server that refuses every cursor causes a backoff, not a loop', async () => {
  const {server, device} = await createSignedInDevice();
  const handleSync = server.handlers['/sync'];
  server.handlers['/sync'] = request =>
    JSON.parse(request.data).cursor
      ? buildResponse({code: 'history_diverged'}, 409)
      : handleSync(request);

  await device.runSync();

  expect(server.countRequests('/sync')).toBe(4);
  expect(await measureDelays(1)).toEqual([5]);
});

test('a stopped core leaves no timer', async () => {
  const {device} = await createFailingDevice();

  await device.stopApp();

  expect(vi.getTimerCount()).toBe(0);
});
