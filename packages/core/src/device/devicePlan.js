// Turns the store's state into the notifications, calendar events and caller labels that the phone should hold.
import {createSelector} from '@reduxjs/toolkit';
import {planCalendarEvents} from '@smetka/domain/device/calendarEvents';
import {planCallerLabels} from '@smetka/domain/device/callerLabels';
import {planNotifications} from '@smetka/domain/device/notifications';
import {selectSession} from '../redux/reducers/sessionSlice.js';
import {selectSettings} from '../redux/reducers/settingsSlice.js';
import {selectToday} from '../redux/reducers/todaySlice.js';
import {selectIsPro} from '../redux/selectors/planSelectors.js';
import {
  selectAccount,
  selectClientsById,
  selectOrderGroups,
} from '../redux/selectors/recordSelectors.js';
import {formatItemTitle, formatNotification} from './scheduleTexts.js';

export const selectDeviceInputs = createSelector(
  [
    selectSession,
    selectSettings,
    selectToday,
    selectIsPro,
    selectAccount,
    selectClientsById,
    selectOrderGroups,
  ],
  (session, settings, today, isPro, account, clientsById, orderGroups) => ({
    // The store is also empty during start-up and after a session expires. Neither may cancel a reminder.
    isSessionSettled:
      session.status === 'signed_in' ||
      (session.status === 'signed_out' && session.expiredContact === null),
    accountId: session.accountId,
    morningTime: account?.morning_time,
    settings,
    today,
    isPro,
    clientsById,
    orderGroups,
  }),
);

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
