import {expect, test} from 'vitest';
import {listEntryActions} from '../../src/hooks/sync/entryActions.js';

test.each([
  [
    'receipts',
    'insert',
    'parent_not_found',
    false,
    'move restoreOrder retry discard',
  ],
  [
    'receipts',
    'insert',
    'row_limit_reached',
    true,
    'move correct retry discard',
  ],
  ['receipts', 'update', 'record_not_found', false, 'retry discard'],
  ['receipts', 'delete', 'delete_conflict', true, 'keep deleteAgain'],
  ['receipts', 'delete', 'delete_conflict', false, 'retry keep'],
  [
    'orders',
    'insert',
    'order_limit_reached',
    true,
    'upgrade correct retry discard',
  ],
  [
    'orders',
    'insert',
    'parent_not_found',
    true,
    'correct restoreClient retry discard',
  ],
  ['orders', 'update', 'record_not_found', false, 'restoreOrder retry discard'],
  ['photos', 'insert', 'invalid_value', true, 'retry discard'],
])(
  '%s %s rejected with %s, hasRecord %s: %s',
  (table, op, code, hasRecord, expectedActions) => {
    const payload =
      op === 'insert' && table !== 'orders' ? {order_id: 'order'} : {};

    const actions = listEntryActions(
      {table, op, payload, rejection: {code}},
      hasRecord,
    );

    expect(actions.join(' ')).toBe(expectedActions);
  },
);
