// Decides which local notifications should exist.
import {concatArrays, groupBy, sortBy, takeSorted} from '../collections.js';
import {MINUTE_MS, createLocalInstant} from '../dates.js';
import {listScheduleItems} from './scheduleItems.js';

/** iOS keeps 64 pending notifications, and Notifee 50 on Android. */
const MAX_SCHEDULED_COUNT = 50;

function listReminders({order, visit}) {
  return [...new Set(visit.reminders)].map(minutesBefore => ({
    id: `reminder:${visit.id}:${minutesBefore}`,
    kind: 'reminder',
    timestamp: Date.parse(visit.starts_at) - minutesBefore * MINUTE_MS,
    order,
    visit,
  }));
}

// A repeating notification has fixed text, so each day with plans gets its own.
function listSummaries(items, morningTime) {
  return [...groupBy(items, ({date}) => date)].map(([date, dayItems]) => ({
    id: `summary:${date}`,
    kind: 'summary',
    timestamp: createLocalInstant(date, morningTime).getTime(),
    items: dayItems,
  }));
}

const sortDayItems = items =>
  sortBy(items, ({visit}) => (visit ? Date.parse(visit.starts_at) : Infinity));

/** Returns the schedule `items` of one order from `today` on, and the `reminders` of those visits. */
export function planOrderSchedule(orderGroup, today) {
  const items = listScheduleItems([orderGroup], today);
  return {
    items,
    reminders: items
      .filter(({kind}) => kind === 'visit')
      .flatMap(listReminders),
  };
}

const compareTimestamps = (left, right) => left.timestamp - right.timestamp;

/**
 * Returns the nearest MAX_SCHEDULED_COUNT reminders and morning summaries after `now` (milliseconds).
 * A reminder has `order` and `visit`. A summary has the day's schedule `items`, visits first.
 * @param {{orderSchedules: object[], morningTime: string, now: number}} options With results of planOrderSchedule.
 */
export function planNotifications({orderSchedules, morningTime, now}) {
  const items = concatArrays(orderSchedules.map(schedule => schedule.items));
  const notifications = concatArrays([
    ...orderSchedules.map(schedule => schedule.reminders),
    listSummaries(items, morningTime),
  ]).filter(({timestamp}) => timestamp > now);
  return takeSorted(notifications, MAX_SCHEDULED_COUNT, compareTimestamps).map(
    notification =>
      notification.items
        ? {...notification, items: sortDayItems(notification.items)}
        : notification,
  );
}
