import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {FakeNotifications} from '../../../../dev/standIns/FakeNotifications.js';
import {FakePhoneCalendar} from '../../../../dev/standIns/FakePhoneCalendar.js';
import {
  reconcileNotifications,
  reconcilePhoneCalendar,
} from '../../src/device/reconcilers.js';

beforeEach(() => {
  vi.useFakeTimers({now: new Date('2027-01-18T06:41:00Z')});
});

afterEach(() => {
  vi.useRealTimers();
});

describe('reconcileNotifications', () => {
  const CHANNEL_NAMES = {reminder: 'Visit reminders'};
  const reminder = {
    id: 'reminder:a:1440',
    kind: 'reminder',
    timestamp: Date.parse('2027-01-18T07:00:00Z'),
    title: 'Visit tomorrow at 10:00',
    body: 'Ремонт ванной',
    orderId: 'order',
  };

  async function runReconciler({scheduled = [], planned = []}) {
    const notifications = new FakeNotifications();
    notifications.scheduled = scheduled;
    vi.spyOn(notifications, 'scheduleNotification');
    await reconcileNotifications(notifications, planned, CHANNEL_NAMES);
    return notifications;
  }

  test('schedules a missing notification in its channel', async () => {
    const {scheduleNotification} = await runReconciler({planned: [reminder]});

    expect(scheduleNotification.mock.calls).toEqual([
      [reminder, 'Visit reminders'],
    ]);
  });

  test('does not reschedule an unchanged notification', async () => {
    const {scheduleNotification} = await runReconciler({
      scheduled: [{...reminder, isStale: false}],
      planned: [reminder],
    });

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test.each([
    {timestamp: Date.parse('2027-01-18T11:00:00Z')},
    {body: 'Ремонт кухни'},
    {isStale: true},
  ])('replaces a scheduled notification that has %j', async fields => {
    const {scheduled} = await runReconciler({
      scheduled: [{...reminder, ...fields}],
      planned: [reminder],
    });

    expect(scheduled).toEqual([reminder]);
  });

  test('cancels a notification that is no longer planned', async () => {
    const {scheduled} = await runReconciler({scheduled: [reminder]});

    expect(scheduled).toEqual([]);
  });

  test('keeps a due notification that the system has yet to deliver', async () => {
    vi.setSystemTime('2027-01-18T07:20:00Z');

    const {scheduled} = await runReconciler({scheduled: [reminder]});

    expect(scheduled).toEqual([reminder]);
  });

  test('cancels a notification that is over an hour late', async () => {
    vi.setSystemTime('2027-01-18T08:01:00Z');

    const {scheduled} = await runReconciler({scheduled: [reminder]});

    expect(scheduled).toEqual([]);
  });

  test('skips a notification whose time passed after planning', async () => {
    vi.setSystemTime('2027-01-18T07:00:00Z');

    const {scheduled} = await runReconciler({planned: [reminder]});

    expect(scheduled).toEqual([]);
  });
});

describe('reconcilePhoneCalendar', () => {
  const event = {
    title: 'Срок: Ремонт ванной',
    location: '',
    date: '2027-01-29',
  };

  const createCalendar = permissionStatus =>
    Object.assign(new FakePhoneCalendar(), {permissionStatus});

  test('adds an event once', async () => {
    const phoneCalendar = createCalendar('granted');

    await reconcilePhoneCalendar(phoneCalendar, [event]);
    await reconcilePhoneCalendar(phoneCalendar, [event]);

    expect(phoneCalendar.events).toEqual([{...event, id: 'event-1'}]);
  });

  test('replaces a moved event', async () => {
    const phoneCalendar = createCalendar('granted');

    await reconcilePhoneCalendar(phoneCalendar, [event]);
    await reconcilePhoneCalendar(phoneCalendar, [
      {...event, date: '2027-02-01'},
    ]);

    expect(phoneCalendar.events).toMatchObject([{date: '2027-02-01'}]);
  });

  test('keeps an unchanged event on the date of a changed one', async () => {
    const phoneCalendar = createCalendar('granted');
    const lastResult = await reconcilePhoneCalendar(phoneCalendar, [
      event,
      {...event, title: 'Срок: Кухня'},
    ]);

    await reconcilePhoneCalendar(phoneCalendar, [event], lastResult);

    expect(phoneCalendar.events).toEqual([{...event, id: 'event-1'}]);
  });

  test('adds the unchanged events too when the calendar has lost them', async () => {
    const phoneCalendar = createCalendar('granted');
    const laterEvent = {...event, date: '2027-02-01'};
    const lastResult = await reconcilePhoneCalendar(phoneCalendar, [event]);
    await phoneCalendar.removeCalendar();

    await reconcilePhoneCalendar(
      phoneCalendar,
      [event, laterEvent],
      lastResult,
    );

    expect(phoneCalendar.events).toMatchObject([event, laterEvent]);
  });

  test('does nothing without the permission', async () => {
    const phoneCalendar = createCalendar('denied');

    await reconcilePhoneCalendar(phoneCalendar, [event]);

    expect(phoneCalendar.hasCalendar).toBe(false);
  });
});
