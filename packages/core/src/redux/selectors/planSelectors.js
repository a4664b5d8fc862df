import {createSelector} from '@reduxjs/toolkit';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {isProActive} from '@smetka/domain/plan';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {
  isRejectedInsert,
  selectAccount,
  selectGroupChunks,
  selectListedClients,
} from './recordSelectors.js';

export function selectIsPro(state) {
  const account = selectAccount(state);
  return account !== null && isProActive(account, selectToday(state));
}

const selectActiveClientCount = createSelector(
  [selectListedClients],
  clients =>
    clients.filter(client => !client.archived && !isRejectedInsert(client))
      .length,
);

const selectActiveGroups = createChunkedSelector([selectGroupChunks], groups =>
  groups.filter(({order}) => isActiveOrder(order)),
);

const selectActiveOrderCount = state => selectActiveGroups(state).length;

/** Returns `{isPro, usage: {clients, orders}}`, the argument of the rules in @smetka/domain/plan. */
export const selectPlan = createSelector(
  [selectIsPro, selectActiveClientCount, selectActiveOrderCount],
  (isPro, clients, orders) => ({isPro, usage: {clients, orders}}),
);
