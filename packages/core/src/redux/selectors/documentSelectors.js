import {createSelector} from '@reduxjs/toolkit';
import {isApprovalPending} from '@smetka/domain/agreedEstimate';
import {findBucketValue} from '../../sync/buckets.js';
import {selectToday} from '../reducers/todaySlice.js';
import {selectOrderRow, selectOrderRows} from './orderSelectors.js';
import {selectAccount} from './recordSelectors.js';

/**
 * Identifies one document. It is serializable, so a route can carry it.
 * @typedef {object} DocumentRequest
 * @property {string} orderId
 * @property {string} kind One of DOCUMENT_KINDS.
 * @property {{variants?: number[], stageNumber?: number, amountKopecks?: number}} [options]
 */

/** Returns the records that a document of `orderId` prints, or null when the order or its client is absent. */
export function selectDocumentRecords(state, orderId) {
  const row = selectOrderRow(state, orderId);
  return row?.client
    ? {
        account: selectAccount(state),
        client: row.client,
        group: row.group,
        today: selectToday(state),
      }
    : null;
}

/** Like selectDocumentRecords, without the edits that the server has not confirmed. */
export function selectConfirmedDocumentRecords(state, orderId) {
  const {buckets} = state.replica;
  const group = findBucketValue(buckets, 'orderGroups', orderId);
  const client =
    group?.order && findBucketValue(buckets, 'clients', group.order.client_id);
  return client
    ? {
        account: findBucketValue(buckets, 'accounts', selectAccount(state).id),
        client,
        group,
        today: selectToday(state),
      }
    : null;
}

/** Returns the OrderRows with a client's answer that the owner has not accepted, except archived and cancelled orders. */
export const selectPendingApprovalRows = createSelector(
  [selectOrderRows],
  rows =>
    rows.filter(
      ({group}) =>
        group.shareLinks.length > 0 &&
        !group.order.archived &&
        group.order.status !== 'cancelled' &&
        group.shareLinks.some(link => isApprovalPending(link, group.order)),
    ),
);
