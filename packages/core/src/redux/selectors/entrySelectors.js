// What the sync screen needs to know about an outbox entry, whose record can be in no list.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, indexById} from '@smetka/domain/collections';
import {
  collectDiscardedEntries,
  findDependentEntries,
} from '../../sync/outbox.js';
import {selectOutbox} from '../reducers/replicaSlice.js';
import {findConfirmedRecord, selectFailedEntries} from './outboxSelectors.js';
import {selectRecord} from './recordSelectors.js';

const isInsert = entry => entry.op === 'insert';

const selectInsertPayloadsById = createSelector([selectOutbox], outbox =>
  indexById(outbox.filter(isInsert).map(entry => entry.payload)),
);

/** The entries that wait for a failed insert. */
export const selectBlockedEntries = createSelector(
  [selectOutbox, selectFailedEntries],
  (outbox, failedEntries) =>
    new Set(findDependentEntries(outbox, failedEntries.filter(isInsert))),
);

/** Returns the record of `entry` as screens show it, or undefined when it or its order is deleted. */
export const selectEntryRecord = (state, {table, payload, group_id}) =>
  selectRecord(state, table, {id: payload.id, order_id: group_id});

/** Like selectEntryRecord, but a deleted record gives the last values that this device has of it. */
export const selectLastKnownRecord = (state, entry) =>
  selectEntryRecord(state, entry) ??
  findConfirmedRecord(state.replica.buckets, entry) ??
  selectInsertPayloadsById(state).get(entry.payload.id);

/** Returns the title of the order that the record of `entry` belongs to, if this device has it. */
export function selectEntryOrderTitle(state, {table, group_id}) {
  return group_id && table !== 'orders'
    ? selectLastKnownRecord(state, {
        table: 'orders',
        payload: {id: group_id},
        group_id,
      })?.title
    : undefined;
}

/** Returns `{entry, record}` once for each other record that discarding `failedEntry` removes or reverts. */
export function selectDiscardedDependents(state, failedEntry) {
  const entries = collectDiscardedEntries(
    selectOutbox(state),
    failedEntry,
  ).filter(({payload}) => payload.id !== failedEntry.payload.id);
  return [...groupBy(entries, ({payload}) => payload.id).values()]
    .map(([entry]) => ({entry, record: selectEntryRecord(state, entry)}))
    .filter(({record}) => record);
}
