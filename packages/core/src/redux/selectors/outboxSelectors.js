import {createSelector} from '@reduxjs/toolkit';
import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {isPlanErrorResolved} from '@smetka/domain/plan';
import {findBucketValue, getGroupRecords} from '../../sync/buckets.js';
import {selectOutbox} from '../reducers/replicaSlice.js';
import {selectPlan} from './planSelectors.js';

export const selectFailedEntries = createSelector([selectOutbox], outbox =>
  outbox.filter(entry => entry.rejection),
);

export const selectPendingEntries = createSelector([selectOutbox], outbox =>
  outbox.filter(entry => !entry.rejection),
);

/** Returns the server's version of the record that an entry writes, or undefined. */
export function findConfirmedRecord(
  buckets,
  {table, payload, group_id: groupId},
) {
  if (!groupId) {
    return findBucketValue(buckets, table, payload.id);
  }
  const group =
    findBucketValue(buckets, 'orderGroups', groupId) ?? EMPTY_ORDER_GROUP;
  return getGroupRecords(group, table).find(record => record.id === payload.id);
}

/** Returns the failed entries that the plan now allows, and failed inserts that a delayed request has applied. */
export function selectRetriableEntries(state) {
  return selectFailedEntries(state).filter(
    entry =>
      isPlanErrorResolved(entry.rejection.code, selectPlan(state)) ||
      (entry.op === 'insert' &&
        findConfirmedRecord(state.replica.buckets, entry)),
  );
}
