// Decides which events the phone calendar should hold.
import {diffArrays} from '../collections.js';
import {addDays} from '../dates.js';
import {listScheduleItems} from './scheduleItems.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;
// iOS searches at most four years of events at a time.
const SEARCH_PAST_DAY_COUNT = 700;

/**
 * @typedef {object} CalendarEvent
 * @property {string} title
 * @property {string} location
 * @property {string} [date] The date of an all-day event.
 * @property {string} [startsAt] The ISO start of any other event.
 * @property {string} [endsAt]
 */

// Android parses only this format, and iOS drops the milliseconds.
const normalizeTimestamp = timestamp =>
  `${new Date(timestamp).toISOString().slice(0, 19)}.000Z`;

export const getFirstEventDate = today => addDays(today, -PAST_DAY_COUNT);

/** Returns the dates to read from the calendar. They reach past the planned events, so old copies are found. */
export function getCalendarSearchRange(today) {
  return {
    startDate: addDays(today, -SEARCH_PAST_DAY_COUNT),
    endDate: addDays(today, FUTURE_DAY_COUNT + 2),
  };
}

/**
 * @param {{orderGroups: object[], today: string, formatTitle: (item: object) => string}} options
 * @returns {CalendarEvent[]}
 */
export function planCalendarEvents({orderGroups, today, formatTitle}) {
  return listScheduleItems(
    orderGroups,
    getFirstEventDate(today),
    addDays(today, FUTURE_DAY_COUNT),
  ).map(item => ({
    title: formatTitle(item),
    location: item.order.address,
    ...(item.visit
      ? {
          startsAt: normalizeTimestamp(item.visit.starts_at),
          endsAt: normalizeTimestamp(item.visit.ends_at),
        }
      : {date: item.date}),
  }));
}

const getEventKey = ({title, location, date, startsAt, endsAt}) =>
  JSON.stringify([title, location, date, startsAt, endsAt]);

export const getEventStart = event => event.date ?? event.startsAt;

/** Returns the Set of starts at which two plans have different events. */
export function findChangedStarts(previousEvents, nextEvents) {
  const {removedItems, addedItems} = diffArrays(previousEvents, nextEvents);
  const listDifference = (events, otherEvents) =>
    diffCalendarEvents(otherEvents, events).missingEvents;
  return new Set(
    [
      ...listDifference(removedItems, addedItems),
      ...listDifference(addedItems, removedItems),
    ].map(getEventStart),
  );
}

/** Compares events by content, so no stored mapping can be lost and cause duplicates. */
export function diffCalendarEvents(existingEvents, plannedEvents) {
  const missingEvents = new Map(
    plannedEvents.map(event => [getEventKey(event), event]),
  );
  const obsoleteIds = [];
  for (const event of existingEvents) {
    if (!missingEvents.delete(getEventKey(event))) {
      obsoleteIds.push(event.id);
    }
  }
  return {missingEvents: [...missingEvents.values()], obsoleteIds};
}
