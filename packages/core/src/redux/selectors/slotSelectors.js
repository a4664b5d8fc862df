// The records that can give up their slot of the free plan, oldest first.
import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from '@smetka/domain/collections';
import {canArchiveClient, isActiveOrder} from '@smetka/domain/orderStatus';
import {selectOrderGroupsByClientId} from './clientSelectors.js';
import {
  isRejectedInsert,
  selectListedClients,
  selectOrderGroups,
} from './recordSelectors.js';

const getCreationTime = record => record.created_at;

export const selectCompletableOrders = createSelector(
  [selectOrderGroups],
  groups =>
    sortBy(
      groups.map(({order}) => order).filter(isActiveOrder),
      getCreationTime,
    ),
);

export const selectArchivableClients = createSelector(
  [selectListedClients, selectOrderGroupsByClientId],
  (clients, groupsByClientId) => {
    const listOrders = client =>
      (groupsByClientId.get(client.id) ?? []).map(({order}) => order);
    return sortBy(
      clients.filter(
        client =>
          !client.archived &&
          !isRejectedInsert(client) &&
          canArchiveClient(listOrders(client)),
      ),
      getCreationTime,
    );
  },
);
