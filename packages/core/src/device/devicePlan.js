// Turns the result of selectDeviceInputs into the notifications, calendar events and caller labels that the phone should hold.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {concatArrays} from '@smetka/domain/collections';
import {planCalendarEvents} from '@smetka/domain/device/calendarEvents';
import {planCallerLabels} from '@smetka/domain/device/callerLabels';
import {planNotifications} from '@smetka/domain/device/notifications';
import {formatItemTitle, formatNotification} from './scheduleTexts.js';

// Translating a title is the slow step, so an edit plans only its own order. `t` outlives a change of language.
const planOrderEvents = weakMapMemoize((schedule, t, today, _language) =>
  planCalendarEvents({
    orderGroups: [schedule],
    today,
    formatTitle: item => formatItemTitle(item, t),
  }),
);

const planLabels = weakMapMemoize((clientsById, orders) =>
  planCallerLabels({clients: [...clientsById.values()], orders}),
);

/** `calendarEvents` is null when the calendar itself should not exist. */
export function buildDevicePlan(inputs, {t, language}) {
  const {
    morningTime,
    today,
    clientsById,
    upcomingSchedules,
    calendarSchedules,
    callerOrders,
  } = inputs;
  return {
    notifications: planNotifications({
      orderGroups: upcomingSchedules,
      morningTime,
      now: Date.now(),
    }).map(planned => formatNotification(planned, {t, language, clientsById})),
    calendarEvents:
      calendarSchedules &&
      concatArrays(
        calendarSchedules.map(schedule =>
          planOrderEvents(schedule, t, today, language),
        ),
      ),
    callerLabels: callerOrders ? planLabels(clientsById, callerOrders) : [],
  };
}
