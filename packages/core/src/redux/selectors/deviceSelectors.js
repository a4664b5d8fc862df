import {createSelector} from '@reduxjs/toolkit';
import {getFirstEventDate} from '@smetka/domain/device/calendarEvents';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {memoizeByObject} from '../../memoize.js';
import {selectSession} from '../reducers/sessionSlice.js';
import {selectSettings} from '../reducers/settingsSlice.js';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {selectIsPro} from './planSelectors.js';
import {
  selectAccount,
  selectClientsById,
  selectGroupChunks,
} from './recordSelectors.js';

const selectIsCalendarActive = state =>
  selectIsPro(state) && selectSettings(state).isPhoneCalendarEnabled;

const getSchedule = memoizeByObject(({order, visits, tasks}) => ({
  order,
  visits,
  tasks,
}));

/** `(state, startDate)` returns `{order, visits, tasks}` of each order with a plan on `startDate` or later. */
const selectSchedules = createChunkedSelector(
  [selectGroupChunks, (_state, startDate) => startDate],
  (groups, startDate) => {
    const orders = new Set(
      listScheduleItems(groups, startDate).map(item => item.order),
    );
    return groups.filter(({order}) => orders.has(order)).map(getSchedule);
  },
);

const selectUpcomingSchedules = state =>
  selectSchedules(state, selectToday(state));

const selectCalendarSchedules = state =>
  selectIsCalendarActive(state)
    ? selectSchedules(state, getFirstEventDate(selectToday(state)))
    : null;

const selectOrders = createChunkedSelector([selectGroupChunks], groups =>
  groups.map(group => group.order),
);

const selectCallerOrders = state =>
  selectIsPro(state) && selectSettings(state).isCallerLabelEnabled
    ? selectOrders(state)
    : null;

/**
 * Everything that the phone's notifications, calendar and caller labels depend on. An edit of an estimate,
 * a payment or a material keeps its identity. `calendarSchedules` and `callerOrders` are null while their feature is off.
 */
export const selectDeviceInputs = createSelector(
  [
    selectSession,
    selectSettings,
    selectToday,
    selectAccount,
    selectClientsById,
    selectUpcomingSchedules,
    selectCalendarSchedules,
    selectCallerOrders,
  ],
  (
    session,
    settings,
    today,
    account,
    clientsById,
    upcomingSchedules,
    calendarSchedules,
    callerOrders,
  ) => ({
    // The store is also empty during start-up and after a session expires. Neither may cancel a reminder.
    isSessionSettled:
      session.status === 'signed_in' ||
      (session.status === 'signed_out' && session.expiredContact === null),
    accountId: session.accountId,
    morningTime: account?.morning_time,
    settings,
    today,
    clientsById,
    upcomingSchedules,
    calendarSchedules,
    callerOrders,
  }),
);

/** Whether there is a visit, a deadline or a task today or later. */
export const selectHasPlans = createSelector(
  [selectGroupChunks, selectToday],
  (chunks, today) =>
    chunks.some(groups => listScheduleItems(groups, today).length > 0),
);
