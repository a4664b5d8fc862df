// The records that can give up their slot of the free plan, oldest first.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy} from '@smetka/domain/collections';
import {canArchiveClient, isActiveOrder} from '@smetka/domain/orderStatus';
import {
  isRejectedInsert,
  selectListedClients,
  selectListedOrderGroups,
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
  [selectListedClients, selectListedOrderGroups],
  (clients, groups) => {
    const ordersByClientId = groupBy(
      groups.map(({order}) => order),
      order => order.client_id,
    );
    return sortBy(
      clients.filter(
        client =>
          !client.archived &&
          !isRejectedInsert(client) &&
          canArchiveClient(ordersByClientId.get(client.id) ?? []),
      ),
      getCreationTime,
    );
  },
);
