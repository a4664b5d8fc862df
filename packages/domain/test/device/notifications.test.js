import {describe, expect, test} from 'vitest';
import {addDays} from '../../src/dates.js';
import {
  planNotifications,
  planOrderSchedule,
} from '../../src/device/notifications.js';
import {buildOrderGroup, buildTask, buildVisit} from '../builders.js';

const parseLocalTime = text => Date.parse(`${text}:00+03:00`);

const buildVisitAt = (localTime, fields) =>
  buildVisit({
    starts_at: new Date(parseLocalTime(localTime)).toISOString(),
    ...fields,
  });

const planForGroup = (group, localNow = '2027-01-18T09:41') =>
  planNotifications({
    orderSchedules: [
      planOrderSchedule(buildOrderGroup(group), localNow.slice(0, 10)),
    ],
    morningTime: '07:30',
    now: parseLocalTime(localNow),
  });

const filterByKind = (notifications, kind) =>
  notifications.filter(notification => notification.kind === kind);
const listIds = notifications => notifications.map(({id}) => id);

describe('reminders', () => {
  test('fire 7 days and 1 day before a visit by default', () => {
    const notifications = planForGroup({
      visits: [buildVisitAt('2027-01-28T10:00')],
    });

    expect(filterByKind(notifications, 'reminder')).toMatchObject([
      {timestamp: parseLocalTime('2027-01-21T10:00')},
      {timestamp: parseLocalTime('2027-01-27T10:00')},
    ]);
  });

  test('skip a time that has passed or is now', () => {
    const notifications = planForGroup({
      visits: [
        buildVisitAt('2027-01-19T09:41', {
          id: 'a',
          reminders: [10080, 1440, 30],
        }),
      ],
    });

    expect(listIds(filterByKind(notifications, 'reminder'))).toEqual([
      'reminder:a:30',
    ]);
  });

  test('fire once for a repeated offset', () => {
    const notifications = planForGroup({
      visits: [
        buildVisitAt('2027-01-18T15:00', {id: 'a', reminders: [60, 60]}),
      ],
    });

    expect(listIds(notifications)).toEqual(['reminder:a:60']);
  });

  test.each([
    [{status: 'cancelled'}, 0],
    [{status: 'completed', archived: true}, 0],
    [{status: 'completed'}, 2],
  ])('of an order with %j number %i', (order, expectedCount) => {
    const notifications = planForGroup({
      order,
      visits: [buildVisitAt('2027-01-28T10:00')],
    });

    expect(filterByKind(notifications, 'reminder')).toHaveLength(expectedCount);
  });
});

describe('morning summaries', () => {
  test('fire at the morning time of each day that has plans', () => {
    const notifications = planForGroup({
      order: {deadline: '2027-01-22'},
      tasks: [buildTask({due: '2027-01-20'})],
    });

    expect(notifications).toMatchObject([
      {id: 'summary:2027-01-20', timestamp: parseLocalTime('2027-01-20T07:30')},
      {id: 'summary:2027-01-22', timestamp: parseLocalTime('2027-01-22T07:30')},
    ]);
  });

  test('list visits in time order before tasks', () => {
    const [summary] = planForGroup({
      tasks: [buildTask({id: 'task', due: '2027-01-20'})],
      visits: [
        buildVisitAt('2027-01-20T15:00', {id: 'second', reminders: []}),
        buildVisitAt('2027-01-20T09:00', {id: 'first', reminders: []}),
      ],
    });

    expect(summary.items.map(({visit, task}) => (visit ?? task).id)).toEqual([
      'first',
      'second',
      'task',
    ]);
  });

  test('use the local date of a visit after midnight', () => {
    const notifications = planForGroup({
      visits: [buildVisitAt('2027-01-20T01:00', {reminders: []})],
    });

    expect(listIds(notifications)).toEqual(['summary:2027-01-20']);
  });

  test('omit done tasks and the deadline of a completed order', () => {
    const notifications = planForGroup({
      order: {status: 'completed', deadline: '2027-01-22'},
      tasks: [buildTask({due: '2027-01-20', done: true})],
    });

    expect(notifications).toEqual([]);
  });
});

describe('40 visits with two reminders each', () => {
  const visits = Array.from({length: 40}, (_, index) =>
    buildVisitAt(`${addDays('2027-02-01', index)}T10:00`, {id: `v${index}`}),
  );

  test('schedule the nearest 50 notifications', () => {
    const notifications = planForGroup({visits});

    expect(notifications).toHaveLength(50);
    expect(notifications[0].timestamp).toBe(parseLocalTime('2027-01-25T10:00'));
    expect(notifications[49].timestamp).toBe(
      parseLocalTime('2027-02-14T10:00'),
    );
  });

  test('schedule the rest as capacity frees', () => {
    const reminderIds = [
      '2027-01-18T09:41',
      '2027-02-14T12:00',
      '2027-03-02T12:00',
    ]
      .flatMap(localNow => planForGroup({visits}, localNow))
      .filter(({kind}) => kind === 'reminder')
      .map(({id}) => id);

    expect(new Set(reminderIds).size).toBe(80);
  });
});
