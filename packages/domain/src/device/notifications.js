// Decides which local notifications should exist.
import {groupBy, sortBy} from '../collections.js';
import {MINUTE_MS, createLocalInstant, getLocalDate} from '../dates.js';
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

/**
 * Returns the nearest MAX_SCHEDULED_COUNT reminders and morning summaries after `now` (milliseconds).
 * A reminder has `order` and `visit`. A summary has the day's schedule `items`, visits first.
 */
export function planNotifications({orderGroups, morningTime, now}) {
  const items = listScheduleItems(orderGroups, getLocalDate(now));
  const notifications = [
    ...items.filter(({kind}) => kind === 'visit').flatMap(listReminders),
    ...listSummaries(items, morningTime),
  ].filter(({timestamp}) => timestamp > now);
  return notifications
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(notification =>
      notification.items
        ? {...notification, items: sortDayItems(notification.items)}
        : notification,
    );
}
