// Runs the real core on the stand-ins. The server answers sign-in, and otherwise only what a test gives it.
import {buildAccount} from '@smetka/domain/test/builders';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {FakeCallerLabels} from '../../../../dev/standIns/FakeCallerLabels.js';
import {FakeNotifications} from '../../../../dev/standIns/FakeNotifications.js';
import {FakePhoneCalendar} from '../../../../dev/standIns/FakePhoneCalendar.js';
import {createDelete, createInsert, createUpdate} from '../../src/changes.js';
import {updateSettings} from '../../src/redux/reducers/settingsSlice.js';
import {saveChanges} from '../../src/redux/thunks/outboxThunks.js';
import {signIn, signOut} from '../../src/redux/thunks/sessionThunks.js';
import {TestDevice} from '../sync/TestDevice.js';

const client = {
  id: crypto.randomUUID(),
  name: 'Анна Соколова',
  phone: '+79123456789',
};
const order = {
  id: crypto.randomUUID(),
  client_id: client.id,
  title: 'Ремонт ванной',
  address: 'ул. Ленина, 5',
};
const visit = {
  id: crypto.randomUUID(),
  order_id: order.id,
  starts_at: '2027-01-19T07:00:00.000Z',
  ends_at: '2027-01-19T09:00:00.000Z',
};

const RECONCILED_STATE = {
  notificationCount: 2,
  hasCalendar: true,
  labelCount: 1,
};
const CLEARED_STATE = {notificationCount: 0, hasCalendar: false, labelCount: 0};

let device;
let adapters;
let responses;

const waitForReconcile = () => vi.advanceTimersByTimeAsync(1000);

async function runAction(action) {
  await device.dispatch(action);
  await waitForReconcile();
}

function enterForeground() {
  device.foreground.emitEvent();
  return waitForReconcile();
}

function signInToProAccount() {
  const account = buildAccount({plan: 'pro', pro_until: '2027-01-18'});
  responses = {
    '/auth/verify': {status: 200, data: {account, refresh_token: 'token'}},
  };
  return runAction(signIn(account.contact, '123456'));
}

const findReminder = () =>
  adapters.notifications.scheduled.find(({kind}) => kind === 'reminder');

const getAdapterState = () => ({
  notificationCount: adapters.notifications.scheduled.length,
  hasCalendar: adapters.phoneCalendar.hasCalendar,
  labelCount: adapters.callerLabels.labels.length,
});

beforeEach(async () => {
  vi.useFakeTimers({now: new Date('2027-01-18T09:41:00+03:00')});
  adapters = {
    notifications: new FakeNotifications(),
    phoneCalendar: new FakePhoneCalendar(),
    callerLabels: new FakeCallerLabels(),
    crashReporter: {reportError: vi.fn()},
  };
  adapters.phoneCalendar.permissionStatus = 'granted';
  device = new TestDevice({
    ...adapters,
    sendRequest: async ({url}) => ({
      status: 503,
      headers: {},
      ...responses[url],
    }),
  });
  await device.restartApp();
  await signInToProAccount();
  device.dispatch(
    updateSettings({isPhoneCalendarEnabled: true, isCallerLabelEnabled: true}),
  );
  await runAction(
    saveChanges([
      createInsert('clients', client),
      createInsert('orders', order),
      createInsert('visits', visit),
    ]),
  );
});

afterEach(async () => {
  await device.stopApp();
  vi.useRealTimers();
});

test('schedules the reminder and the summary of an unsent visit', () => {
  expect(adapters.notifications.scheduled).toMatchObject([
    {
      timestamp: Date.parse('2027-01-18T10:00:00+03:00'),
      title: 'Visit tomorrow at 10:00',
      body: 'Ремонт ванной · Анна Соколова\nул. Ленина, 5',
      orderId: order.id,
    },
    {
      timestamp: Date.parse('2027-01-19T08:00:00+03:00'),
      title: 'Today: 1 visit',
      body: '10:00 Ремонт ванной · ул. Ленина, 5',
      orderId: null,
    },
  ]);
});

describe('the summary of a visit and six tasks in Russian', () => {
  let summary;

  beforeEach(async () => {
    const task = {order_id: order.id, title: 'Замер', due: '2027-01-19'};
    device.dispatch(updateSettings({language: 'ru'}));
    await runAction(
      saveChanges(Array.from({length: 6}, () => createInsert('tasks', task))),
    );
    [, summary] = adapters.notifications.scheduled;
  });

  test('counts both kinds in its title', () => {
    expect(summary.title).toBe('Сегодня: 1 выезд, 6 задач');
  });

  test('lists five items and counts the rest', () => {
    expect(summary.body.split('\n').slice(4)).toEqual([
      'Замер · Ремонт ванной',
      'и ещё 2',
    ]);
  });
});

test('moves the reminder and the calendar event with their visit', async () => {
  const times = {
    starts_at: '2027-01-19T11:00:00.000Z',
    ends_at: '2027-01-19T13:00:00.000Z',
  };

  await runAction(saveChanges([createUpdate('visits', visit, times)]));

  expect(adapters.notifications.scheduled[0].timestamp).toBe(
    Date.parse('2027-01-18T14:00:00+03:00'),
  );
  expect(adapters.phoneCalendar.events).toMatchObject([
    {title: 'Visit: Ремонт ванной', startsAt: '2027-01-19T11:00:00.000Z'},
  ]);
});

test('a reminder follows a renamed client', async () => {
  await runAction(
    saveChanges([createUpdate('clients', client, {name: 'Анна Орлова'})]),
  );

  expect(findReminder().body).toContain('Анна Орлова');
});

test('a reminder shows the time of a new time zone', async () => {
  vi.stubEnv('TZ', 'Asia/Yekaterinburg');
  onTestFinished(() => vi.unstubAllEnvs());

  await enterForeground();

  expect(findReminder().title).toContain('12:00');
});

test('removes everything that belonged to a deleted client', async () => {
  await runAction(saveChanges([createDelete('clients', client)]));

  expect(adapters.notifications.scheduled).toEqual([]);
  expect(adapters.phoneCalendar.events).toEqual([]);
  expect(adapters.callerLabels.labels).toEqual([]);
});

test('restores what the system lost on a return to the foreground', async () => {
  await adapters.notifications.clearNotifications();
  await adapters.phoneCalendar.removeCalendar();

  await enterForeground();

  expect(getAdapterState()).toEqual(RECONCILED_STATE);
});

test('adds no calendar event after a restart', async () => {
  await device.restartApp();
  await waitForReconcile();

  expect(adapters.phoneCalendar.events).toMatchObject([{id: 'event-1'}]);
});

test('keeps everything when the app closes', async () => {
  await device.stopApp();
  await waitForReconcile();

  expect(getAdapterState()).toEqual(RECONCILED_STATE);
});

test('keeps everything when the session expires', async () => {
  responses['/auth/refresh'] = {status: 401, data: {code: 'session_expired'}};

  await device.runSync();
  await waitForReconcile();

  expect(device.state.session.status).toBe('signed_out');
  expect(getAdapterState()).toEqual(RECONCILED_STATE);
});

test('clears the phone on sign-out', async () => {
  await runAction(signOut());

  expect(getAdapterState()).toEqual(CLEARED_STATE);
});

test('clears the phone at the next start when the app closed during sign-out', async () => {
  await device.dispatch(signOut());
  await device.restartApp();
  await waitForReconcile();

  expect(getAdapterState()).toEqual(CLEARED_STATE);
});

test('carries no data and no toggle over to another account', async () => {
  await signInToProAccount();

  expect(getAdapterState()).toEqual(CLEARED_STATE);
  expect(device.state.settings).toMatchObject({
    isPhoneCalendarEnabled: false,
    isCallerLabelEnabled: false,
  });
});

test('keeps only the notifications when Pro ends', async () => {
  vi.setSystemTime('2027-01-19T00:01:00+03:00');

  await enterForeground();

  expect(getAdapterState()).toEqual({...CLEARED_STATE, notificationCount: 1});
});

test('removes the calendar once its permission is back', async () => {
  adapters.phoneCalendar.permissionStatus = 'denied';
  await runAction(updateSettings({isPhoneCalendarEnabled: false}));

  adapters.phoneCalendar.permissionStatus = 'granted';
  await enterForeground();

  expect(adapters.phoneCalendar.hasCalendar).toBe(false);
});

test('reports a calendar failure and still clears the rest', async () => {
  const error = new Error('The calendar provider is unavailable');
  adapters.phoneCalendar.removeCalendar = () => Promise.reject(error);

  await runAction(signOut());

  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(error);
  expect(getAdapterState()).toEqual({...CLEARED_STATE, hasCalendar: true});
});
