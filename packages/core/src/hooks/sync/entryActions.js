// What the user can do about a failed entry.
import {isDocumentField} from '@smetka/domain/documents/documentMerge';
import {isPlanErrorCode} from '@smetka/domain/plan';
import {TABLES} from '@smetka/domain/tables';
import {hasEditor} from '../editorParameters.js';

export const isRejectedAsDeleted = ({rejection}) =>
  ['parent_not_found', 'record_not_found'].includes(rejection.code);

/** Returns the action that leads to Recently deleted, when `entry` failed for lack of an order or a client. */
function getRestoreAction({table, rejection}) {
  const missingTable = {
    parent_not_found: TABLES[table].parent?.table,
    record_not_found: table,
  }[rejection.code];
  return {orders: 'restoreOrder', clients: 'restoreClient'}[missingTable];
}

/**
 * Returns the names of the actions that apply to the failed `entry`, the most useful first.
 * @param {boolean} hasRecord False when the record or its order is deleted, so no editor can open it.
 */
export function listEntryActions({table, op, payload, rejection}, hasRecord) {
  if (op === 'delete') {
    // A retry keeps the entry's time, so it would meet the same conflict.
    return rejection.code === 'delete_conflict' && hasRecord
      ? ['keep', 'deleteAgain']
      : ['retry', 'keep'];
  }
  const isMovable =
    op === 'insert' &&
    payload.order_id &&
    (!hasRecord || rejection.code === 'row_limit_reached');
  return [
    isMovable && 'move',
    isPlanErrorCode(rejection.code) && 'upgrade',
    hasRecord &&
      hasEditor(table) &&
      !isDocumentField(rejection.field) &&
      'correct',
    getRestoreAction({table, rejection}),
    'retry',
    'discard',
  ].filter(Boolean);
}
