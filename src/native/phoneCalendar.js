// The app's dedicated calendar on the phone. No other calendar's events are read or changed.
/* global require */
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';
import {COLORS} from '@smetka/core/tokens';
import {addDays, createLocalInstant, getLocalDate} from '@smetka/domain/dates';
import {createPermission} from './createPermission';

// The title identifies the calendar after a reinstall, so it is the same in every language.
const CALENDAR_TITLE = 'Сметка · Smetka';
const ACCOUNT_NAME = 'Smetka';

// The notes mark the app's events, so that an event the user adds to this calendar is left alone.
const NOTES_FIELD = Platform.select({android: 'description', ios: 'notes'});

const CALENDAR_PERMISSIONS = Platform.select({
  android: [
    PERMISSIONS.ANDROID.READ_CALENDAR,
    PERMISSIONS.ANDROID.WRITE_CALENDAR,
  ],
  ios: [PERMISSIONS.IOS.CALENDARS],
});

// `sync` sets SYNC_EVENTS, without which Android lists no event of a new calendar. iOS ignores it.
const WRITE_OPTIONS = {sync: true};

const ALL_DAY_FORMAT = Platform.select({
  android: {
    formatFields: date => ({
      startDate: `${date}T00:00:00.000Z`,
      endDate: `${addDays(date, 1)}T00:00:00.000Z`,
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    }),
    parseDate: timestamp => timestamp.slice(0, 10),
  },
  ios: {
    formatFields: date => ({
      startDate: createLocalInstant(date).toISOString(),
      endDate: createLocalInstant(date, '23:59').toISOString(),
    }),
    parseDate: getLocalDate,
  },
});

// Loading the library creates its iOS event store, which sees no calendars if it predates the grant.
const loadLibrary = () => require('react-native-calendar-events').default;

const combineResults = results =>
  Object.values(results).find(result => result !== RESULTS.GRANTED) ??
  RESULTS.GRANTED;

async function findCalendarId(library) {
  const calendars = await library.findCalendars();
  return calendars.find(({title}) => title === CALENDAR_TITLE)?.id;
}

function createCalendar(library) {
  return library.saveCalendar({
    title: CALENDAR_TITLE,
    color: COLORS.light.accent,
    entityType: 'event',
    name: ACCOUNT_NAME,
    accessLevel: 'read',
    ownerAccount: ACCOUNT_NAME,
    source: {name: ACCOUNT_NAME, isLocalAccount: true},
  });
}

async function removeCalendar() {
  const library = loadLibrary();
  const calendarId = await findCalendarId(library);
  // Android resolves false on failure.
  if (calendarId && !(await library.removeCalendar(calendarId))) {
    throw new Error(`removeCalendar failed for calendarId ${calendarId}`);
  }
}

function parseEvent({id, title, location, allDay, startDate, endDate}) {
  return {
    id,
    title,
    location: location ?? '',
    ...(allDay
      ? {date: ALL_DAY_FORMAT.parseDate(startDate)}
      : {startsAt: startDate, endsAt: endDate}),
  };
}

function formatEventTime({date, startsAt, endsAt}) {
  return date
    ? {allDay: true, ...ALL_DAY_FORMAT.formatFields(date)}
    : {startDate: startsAt, endDate: endsAt};
}

export const phoneCalendar = {
  // The calendar library's own permission request fails on iOS 17.
  ...createPermission({
    name: 'calendar',
    checkResult: () => checkMultiple(CALENDAR_PERMISSIONS).then(combineResults),
    requestResult: () =>
      requestMultiple(CALENDAR_PERMISSIONS).then(combineResults),
  }),

  async listEvents({startDate, endDate}) {
    const library = loadLibrary();
    const calendarId = await findCalendarId(library);
    if (!calendarId) {
      return [];
    }
    const events = await library.fetchAllEvents(
      createLocalInstant(startDate).toISOString(),
      createLocalInstant(endDate).toISOString(),
      [calendarId],
    );
    // Android lists no events of a hidden calendar, and adding them again would duplicate them.
    if (Platform.OS === 'android' && events.length === 0) {
      await removeCalendar();
    }
    return events
      .filter(event => event[NOTES_FIELD] === CALENDAR_TITLE)
      .map(parseEvent);
  },

  async addEvents(events) {
    const library = loadLibrary();
    const calendarId =
      (await findCalendarId(library)) ?? (await createCalendar(library));
    for (const event of events) {
      await library.saveEvent(
        event.title,
        {
          calendarId,
          location: event.location,
          [NOTES_FIELD]: CALENDAR_TITLE,
          ...formatEventTime(event),
        },
        WRITE_OPTIONS,
      );
    }
  },

  async removeEvents(eventIds) {
    const library = loadLibrary();
    for (const eventId of eventIds) {
      await library.removeEvent(eventId, WRITE_OPTIONS);
    }
  },

  removeCalendar,
};
