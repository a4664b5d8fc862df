import {createSelector} from '@reduxjs/toolkit';
import {isApprovalPending} from '@smetka/domain/agreedEstimate';
import {
  findDocumentById,
  findNumberedDocument,
} from '@smetka/domain/documents/numberedDocuments';
import {findBucketValue} from '../../sync/buckets.js';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {listOrderRows, selectOrderRow} from './orderSelectors.js';
import {
  selectAccount,
  selectClientsById,
  selectListedGroupChunks,
} from './recordSelectors.js';

/**
 * Identifies one document. It is serializable, so a route can carry it.
 * @typedef {object} DocumentRequest
 * @property {string} orderId
 * @property {string} kind One of DOCUMENT_KINDS.
 * @property {{variants?: number[], number?: number}} [options]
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

/** Returns a selector of `request` that follows the document it names in `initialState`, which a sync can renumber. */
export function createRequestSelector(initialState, request) {
  const {orderId, kind, options} = request;
  const selectOrder = state => selectOrderRow(state, orderId)?.group.order;
  const initialOrder = options?.number && selectOrder(initialState);
  const entry =
    initialOrder && findNumberedDocument(initialOrder, kind, options.number);
  if (!entry) {
    return () => request;
  }
  const selectNumber = state => {
    const order = selectOrder(state);
    const currentEntry = order && findDocumentById(order, kind, entry.id);
    return (currentEntry ?? entry).number;
  };
  return createSelector([selectNumber], number =>
    number === entry.number ? request : {...request, options: {number}},
  );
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

const selectPendingApprovalGroups = createChunkedSelector(
  [selectListedGroupChunks],
  groups =>
    groups.filter(
      ({order, shareLinks}) =>
        shareLinks.length > 0 &&
        !order.archived &&
        order.status !== 'cancelled' &&
        shareLinks.some(link => isApprovalPending(link, order)),
    ),
);

/** Returns the OrderRows with a client's answer that the owner has not accepted, except archived and cancelled orders. */
export const selectPendingApprovalRows = createSelector(
  [selectPendingApprovalGroups, selectClientsById],
  listOrderRows,
);
