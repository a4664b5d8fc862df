// Turns the result of selectDeviceInputs into the notifications, calendar events and caller labels that the phone should hold.
import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {concatArrays} from '@smetka/domain/collections';
import {planCalendarEvents} from '@smetka/domain/device/calendarEvents';
import {planCallerLabels} from '@smetka/domain/device/callerLabels';
import {
  planNotifications,
  planOrderSchedule,
} from '@smetka/domain/device/notifications';
import {memoizeByObject} from '../memoize.js';
import {formatItemTitle, formatNotification} from './scheduleTexts.js';

// With these caches an edit plans and translates only its own order. A change of any argument empties them.
const getCachedSteps = lruMemoize((t, language, today, _utcOffsetMinutes) => ({
  planSchedule: memoizeByObject(schedule => planOrderSchedule(schedule, today)),
  planEvents: memoizeByObject(schedule =>
    planCalendarEvents({
      orderGroups: [schedule],
      today,
      formatTitle: item => formatItemTitle(item, t),
    }),
  ),
  formatPlanned: weakMapMemoize((planned, clientName) =>
    formatNotification(planned, {t, language, clientName}),
  ),
}));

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
  const {planSchedule, planEvents, formatPlanned} = getCachedSteps(
    t,
    language,
    today,
    new Date().getTimezoneOffset(),
  );
  return {
    notifications: planNotifications({
      orderSchedules: upcomingSchedules.map(planSchedule),
      morningTime,
      now: Date.now(),
    }).map(planned =>
      formatPlanned(planned, clientsById.get(planned.order?.client_id)?.name),
    ),
    calendarEvents:
      calendarSchedules && concatArrays(calendarSchedules.map(planEvents)),
    callerLabels: callerOrders ? planLabels(clientsById, callerOrders) : [],
  };
}
