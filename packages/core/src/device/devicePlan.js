// Turns the result of selectDeviceInputs into the notifications, calendar events and caller labels that the phone should hold.
import {planCalendarEvents} from '@smetka/domain/device/calendarEvents';
import {planCallerLabels} from '@smetka/domain/device/callerLabels';
import {planNotifications} from '@smetka/domain/device/notifications';
import {formatItemTitle, formatNotification} from './scheduleTexts.js';

/** `calendarEvents` is null when the calendar itself should not exist. */
export function buildDevicePlan(inputs, {t, language}) {
  const {morningTime, settings, today, isPro, clientsById, orderGroups} =
    inputs;
  const formatTitle = item => formatItemTitle(item, t);
  return {
    notifications: planNotifications({
      orderGroups,
      morningTime,
      now: Date.now(),
    }).map(planned => formatNotification(planned, {t, language, clientsById})),
    calendarEvents:
      isPro && settings.isPhoneCalendarEnabled
        ? planCalendarEvents({orderGroups, today, formatTitle})
        : null,
    callerLabels:
      isPro && settings.isCallerLabelEnabled
        ? planCallerLabels({clients: [...clientsById.values()], orderGroups})
        : [],
  };
}
