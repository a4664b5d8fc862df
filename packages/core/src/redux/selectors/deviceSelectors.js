import {createSelector} from '@reduxjs/toolkit';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {selectSession} from '../reducers/sessionSlice.js';
import {selectSettings} from '../reducers/settingsSlice.js';
import {selectToday} from '../reducers/todaySlice.js';
import {selectIsPro} from './planSelectors.js';
import {
  selectAccount,
  selectClientsById,
  selectOrderGroups,
} from './recordSelectors.js';

/** Everything that the phone's notifications, calendar and caller labels depend on. */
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

/** Whether there is a visit, a deadline or a task today or later. */
export const selectHasPlans = createSelector(
  [selectOrderGroups, selectToday],
  (orderGroups, today) => listScheduleItems(orderGroups, today).length > 0,
);
