import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {
  searchClients,
  selectSortedClients,
} from '../../redux/selectors/clientSelectors.js';
import {
  searchOrderRows,
  selectOrderRows,
} from '../../redux/selectors/orderSelectors.js';
import {useOrderSearchIndex} from '../useOrderSearchIndex.js';

const RECENT_ORDER_COUNT = 4;

/** Returns the orders and clients that match `query`, archived ones included. A blank `query` gives the newest orders. */
export function useSearch(query) {
  const orderRows = useSelector(selectOrderRows);
  const clients = useSelector(selectSortedClients);
  useOrderSearchIndex();
  return useMemo(
    () =>
      query.trim() === ''
        ? {
            hasQuery: false,
            orderRows: orderRows.slice(0, RECENT_ORDER_COUNT),
            clients: [],
          }
        : {
            hasQuery: true,
            orderRows: searchOrderRows(orderRows, query),
            clients: searchClients(clients, query),
          },
    [clients, orderRows, query],
  );
}
