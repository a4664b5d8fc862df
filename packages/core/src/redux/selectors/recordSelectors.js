// Records as the user sees them: confirmed by the server, with the outbox applied on top. None is sorted.
// A "listed" selector includes records whose insert the server rejected. Totals use the other selectors.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {concatArrays, groupBy, indexById} from '@smetka/domain/collections';
import {shallowEqual} from 'react-redux';
import {memoizeByObject} from '../../memoize.js';
import {getBucketKey, getGroupId, getGroupRecords} from '../../sync/buckets.js';
import {
  applyEntries,
  applyEntriesToBucket,
  isRejectedInsert,
} from '../../sync/overlay.js';
import {selectOutbox} from '../reducers/replicaSlice.js';

export {isRejectedInsert};

const getRecordsById = memoizeByObject(indexById);

function createTableSelectors(table) {
  // Keeps its identity while other tables change.
  const selectEntries = createSelector(
    [selectOutbox],
    outbox => outbox.filter(entry => entry.table === table && !entry.group_id),
    {
      memoize: lruMemoize,
      memoizeOptions: {resultEqualityCheck: shallowEqual},
    },
  );
  const selectRecords = createSelector(
    [state => state.replica.buckets[table], selectEntries],
    (buckets, entries) =>
      applyEntries(
        concatArrays(Object.values(buckets).map(Object.values)),
        entries,
      ),
  );
  return {selectEntries, selectRecords};
}

const TABLE_SELECTORS = {
  accounts: createTableSelectors('accounts'),
  clients: createTableSelectors('clients'),
  expenses: createTableSelectors('expenses'),
  price_items: createTableSelectors('price_items'),
  task_templates: createTableSelectors('task_templates'),
};

/** Null unless signed in. */
export const selectAccount = state =>
  TABLE_SELECTORS.accounts.selectRecords(state)[0] ?? null;

export const selectListedClients = TABLE_SELECTORS.clients.selectRecords;
export const selectListedPriceItems = TABLE_SELECTORS.price_items.selectRecords;
export const selectListedTaskTemplates =
  TABLE_SELECTORS.task_templates.selectRecords;
/** Expenses without an order. An order's expenses are in its OrderGroup. */
export const selectListedGeneralExpenses =
  TABLE_SELECTORS.expenses.selectRecords;

export const selectGeneralExpenses = createSelector(
  [selectListedGeneralExpenses],
  expenses => expenses.filter(expense => !isRejectedInsert(expense)),
);

/** An order's client can be absent: it may arrive on a later page, or be deleted on another device. */
export const selectClientsById = state =>
  getRecordsById(selectListedClients(state));

const selectDeletedClientIds = createSelector(
  [TABLE_SELECTORS.clients.selectEntries],
  entries =>
    new Set(
      entries
        .filter(entry => entry.op === 'delete' && !entry.rejection)
        .map(entry => entry.payload.id),
    ),
);

const selectGroupBuckets = createSelector(
  [state => state.replica.buckets.orderGroups, selectOutbox],
  (confirmedBuckets, outbox) => {
    const buckets = {...confirmedBuckets};
    const entriesByKey = groupBy(
      outbox.filter(entry => entry.group_id),
      entry => getBucketKey('orderGroups', entry.group_id),
    );
    for (const [key, entries] of entriesByKey) {
      buckets[key] = applyEntriesToBucket(buckets[key], entries);
    }
    return buckets;
  },
);

// A group has no order after the order is deleted, and while only its children have arrived.
const listBucketGroups = memoizeByObject(bucket =>
  Object.values(bucket).filter(group => group.order),
);

/** A chunk that loses no group keeps its identity. */
const filterChunks = (chunks, isKept) =>
  chunks.map(groups => (groups.every(isKept) ? groups : groups.filter(isKept)));

/** Returns the listed OrderGroups as one array per bucket, for createChunkedSelector. */
export const selectListedGroupChunks = createSelector(
  [selectGroupBuckets, selectDeletedClientIds],
  (buckets, deletedClientIds) => {
    const chunks = Object.values(buckets).map(listBucketGroups);
    return deletedClientIds.size > 0
      ? filterChunks(
          chunks,
          ({order}) => !deletedClientIds.has(order.client_id),
        )
      : chunks;
  },
);

export const selectGroupChunks = createSelector(
  [selectListedGroupChunks, selectOutbox],
  (chunks, outbox) =>
    outbox.some(entry => entry.rejection)
      ? filterChunks(chunks, ({order}) => !isRejectedInsert(order))
      : chunks,
);

export const selectListedOrderGroups = createSelector(
  [selectListedGroupChunks],
  concatArrays,
);

export const selectOrderGroups = createSelector(
  [selectGroupChunks],
  concatArrays,
);

/** Returns the OrderGroup of `orderId`, or null when the order does not exist. Unchanged groups keep their identity. */
export function selectOrderGroup(state, orderId) {
  const group =
    orderId &&
    selectGroupBuckets(state)[getBucketKey('orderGroups', orderId)]?.[orderId];
  return group?.order &&
    !selectDeletedClientIds(state).has(group.order.client_id)
    ? group
    : null;
}

/** Returns the group's records of `table` for a list, including those whose insert was rejected. */
export function getListedRecords(group, table) {
  const records = getGroupRecords(group, table);
  const rejectedRecords = group.rejectedRecords?.[table] ?? [];
  return rejectedRecords.length > 0
    ? [...records, ...rejectedRecords]
    : records;
}

/** Returns the current version of a record, or undefined. `reference` is its `id` and, if it has one, `order_id`. */
export function selectRecord(state, table, reference) {
  const groupId = getGroupId(table, reference);
  if (!groupId) {
    return getRecordsById(TABLE_SELECTORS[table].selectRecords(state)).get(
      reference.id,
    );
  }
  const group = selectOrderGroup(state, groupId);
  return group
    ? getRecordsById(getListedRecords(group, table)).get(reference.id)
    : undefined;
}
