import {describe, expect, test} from 'vitest';
import {
  buildAgreementFields,
  buildDocumentRemovalFields,
  buildDocumentSaveFields,
  getNextDocumentNumber,
} from '../src/documents/numberedDocuments.js';
import {mergeUpdate} from '../src/documents/documentMerge.js';
import {assertRecordRules} from '../src/recordRules.js';
import {buildOrder} from './builders.js';
import {getThrownCode} from './errorCodes.js';

const [MONDAY, TUESDAY, WEDNESDAY] = [18, 19, 20].map(
  day => `2027-01-${day}T09:00:00.000Z`,
);
const FIRST = {id: 'a', number: 1, amount_kopecks: 100, updated_at: MONDAY};
const LAST = {id: 'b', number: 3, amount_kopecks: 300, updated_at: MONDAY};
const ORDER = buildOrder({updated_at: MONDAY, invoices: [FIRST, LAST]});
const REMOVAL = buildDocumentRemovalFields('invoice', [LAST]);

const buildEdit = amount_kopecks =>
  buildDocumentSaveFields(ORDER, 'invoice', {...LAST, amount_kopecks});

/** Applies `writes`, each `[fields, timestamp]`, in their order of arrival. */
const applyWrites = (order, ...writes) =>
  writes.reduce((record, write) => mergeUpdate(record, ...write), order);

test.each([
  ['invoice', 4],
  ['certificate', 1],
  ['change_order', 1],
])(
  'the next %s follows the highest number of its kind',
  (kind, expectedNumber) => {
    expect(getNextDocumentNumber(ORDER, kind)).toBe(expectedNumber);
  },
);

test('the newer edit of an invoice wins, also when it arrives first', () => {
  const order = applyWrites(
    ORDER,
    [buildEdit(500), WEDNESDAY],
    [buildEdit(400), TUESDAY],
  );

  expect(order.invoices).toMatchObject([
    FIRST,
    {number: 3, amount_kopecks: 500},
  ]);
});

test('deleting the latest invoice does not free its number', () => {
  const order = mergeUpdate(ORDER, REMOVAL, TUESDAY);

  expect(order.invoices).toEqual([FIRST]);
  expect(getNextDocumentNumber(order, 'invoice')).toBe(4);
});

describe('an invoice whose number was taken', () => {
  const invoice = {id: 'c', number: 3, amount_kopecks: 700};
  const write = [{invoices: [invoice]}, TUESDAY];

  test('is renumbered once when its write is replayed', () => {
    expect(applyWrites(ORDER, write, write).invoices).toMatchObject([
      FIRST,
      LAST,
      {id: 'c', number: 4},
    ]);
  });

  test('keeps its stored number used when it is deleted under the first one', () => {
    const order = applyWrites(ORDER, write, [
      buildDocumentRemovalFields('invoice', [invoice]),
      WEDNESDAY,
    ]);

    expect(getNextDocumentNumber(order, 'invoice')).toBe(5);
  });

  test('is refused past number 1000', () => {
    const order = mergeUpdate(
      {...ORDER, invoices: [LAST, {...FIRST, number: 1000}]},
      ...write,
    );

    expect(getThrownCode(() => assertRecordRules('orders', order))).toBe(
      'invalid_value',
    );
  });
});

test.each([
  ['a deletion after a newer edit', buildEdit(400), REMOVAL, 'delete_conflict'],
  ['an edit after a deletion', REMOVAL, buildEdit(400), 'document_deleted'],
])('%s fails', (_name, firstFields, secondFields, expectedCode) => {
  expect(
    getThrownCode(() =>
      applyWrites(ORDER, [firstFields, WEDNESDAY], [secondFields, TUESDAY]),
    ),
  ).toBe(expectedCode);
});

test('a recovered copy of a deleted invoice is ignored', () => {
  const order = applyWrites(
    ORDER,
    [REMOVAL, TUESDAY],
    [{invoices: [FIRST, LAST]}, WEDNESDAY],
  );

  expect(order.invoices).toEqual([FIRST]);
});

describe('supplementary agreements', () => {
  const agreement = {
    id: 'x',
    number: 1,
    date: '2027-01-05',
    updated_at: MONDAY,
  };
  const order = {
    ...ORDER,
    agreed_estimate: {date: '2027-01-01', change_orders: [agreement]},
  };
  const signing = buildDocumentSaveFields(order, 'change_order', {
    id: 'y',
    number: 2,
  });
  const replacement = buildAgreementFields(order, {
    date: '2027-01-19',
    change_orders: [],
  });

  test('a corrected date and a concurrent new agreement both stay', () => {
    const correction = buildDocumentSaveFields(order, 'change_order', {
      ...agreement,
      date: '2027-01-06',
    });

    expect(
      applyWrites(order, [correction, WEDNESDAY], [signing, TUESDAY])
        .agreed_estimate.change_orders,
    ).toMatchObject([{date: '2027-01-06'}, {id: 'y'}]);
  });

  test('those of a new contract count from 1', () => {
    expect(
      getNextDocumentNumber(
        mergeUpdate(order, replacement, TUESDAY),
        'change_order',
      ),
    ).toBe(1);
  });

  test.each([
    ['an older', WEDNESDAY, TUESDAY],
    ['a newer', TUESDAY, WEDNESDAY],
  ])(
    '%s agreement to a replaced contract fails',
    (_age, replacedAt, signedAt) => {
      expect(
        getThrownCode(() =>
          applyWrites(order, [replacement, replacedAt], [signing, signedAt]),
        ),
      ).toBe('agreement_conflict');
    },
  );
});
