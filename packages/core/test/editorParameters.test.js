import {expect, test} from 'vitest';
import {getEditorParameters} from '../src/hooks/editorParameters.js';

test.each([
  ['receipts', 'order', {orderId: 'order', receiptId: 'record'}],
  ['expenses', null, {expenseId: 'record'}],
  ['accounts', null, {}],
])(
  'returns the editor parameters for a record of %s',
  (table, orderId, expectedParameters) => {
    expect(
      getEditorParameters(table, {id: 'record', order_id: orderId}),
    ).toEqual(expectedParameters);
  },
);
