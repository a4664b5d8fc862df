// Clients as lists, searches and pickers show them.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy, sumBy} from '@smetka/domain/collections';
import {getOrderDebt, summarizeDebts} from '@smetka/domain/debts';
import {
  buildSearchText,
  createSearchPredicate,
  normalizeText,
} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {selectOrderRows} from './orderSelectors.js';
import {getOrderTotals} from './orderTotals.js';
import {
  isRejectedInsert,
  selectListedClients,
  selectListedOrderGroups,
} from './recordSelectors.js';

const getSortKey = memoizeByObject(client => normalizeText(client.name));

// The leading space lets every word start with one.
const getSearchText = memoizeByObject(
  ({name, legal_name, phone, address, tags}) =>
    ` ${buildSearchText([name, legal_name, phone, address, ...tags])}`,
);

/** Returns every client, archived ones included, by name. */
export const selectSortedClients = createSelector(
  [selectListedClients],
  clients => sortBy(clients, getSortKey),
);

/** Returns the tags of all clients in alphabetical order. */
export const selectClientTags = createSelector([selectListedClients], clients =>
  sortBy(
    Array.from(new Set(clients.flatMap(client => client.tags))),
    normalizeText,
  ),
);

/** Returns the `clients` that match `query`. A match at the start of a word comes first: "Ан" lists Анна before Светлана. */
export function searchClients(clients, query) {
  if (query.trim() === '') {
    return clients;
  }
  const isMatch = createSearchPredicate(query);
  const wordPrefix = ` ${normalizeText(query)}`;
  const prefixMatches = [];
  const otherMatches = [];
  for (const client of clients) {
    const searchText = getSearchText(client);
    if (searchText.includes(wordPrefix)) {
      prefixMatches.push(client);
    } else if (isMatch(searchText)) {
      otherMatches.push(client);
    }
  }
  return prefixMatches.concat(otherMatches);
}

/** Returns a Map from the id of each client with orders to their listed OrderGroups. */
export const selectOrderGroupsByClientId = createSelector(
  [selectListedOrderGroups],
  groups => groupBy(groups, group => group.order.client_id),
);

/** `(state, clientId)` returns the client's OrderRows, newest first. */
export const selectClientOrderRows = createSelector(
  [selectOrderRows, (_state, clientId) => clientId],
  (rows, clientId) =>
    rows.filter(row => row.group.order.client_id === clientId),
);

/**
 * Returns `getClientSummary(clientId)`, so that a list sums only the rows that it renders. A summary has `orderCount`,
 * `totalKopecks`, `receivedKopecks`, `isPaid` and the sums of summarizeDebts. It counts archived orders, but not cancelled ones.
 */
export const selectClientSummaryGetter = createSelector(
  [selectOrderGroupsByClientId, selectToday],
  (groupsByClientId, today) => clientId => {
    const groups = (groupsByClientId.get(clientId) ?? []).filter(
      ({order}) => order.status !== 'cancelled' && !isRejectedInsert(order),
    );
    const orderTotals = groups.map(getOrderTotals);
    const debts = groups.flatMap(
      ({order}, index) =>
        getOrderDebt(order, orderTotals[index].owedKopecks, today) ?? [],
    );
    return {
      ...summarizeDebts(debts),
      orderCount: orderTotals.length,
      totalKopecks: sumBy(orderTotals, totals => totals.totalKopecks),
      receivedKopecks: sumBy(orderTotals, totals => totals.receivedKopecks),
      isPaid: orderTotals.every(totals => totals.owedKopecks === 0),
    };
  },
);
