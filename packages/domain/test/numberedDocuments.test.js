import {expect, test} from 'vitest';
import {
  buildDocumentRemovalFields,
  buildDocumentSaveFields,
  getNextDocumentNumber,
} from '../src/documents/numberedDocuments.js';
import {buildOrder} from './builders.js';

const ORDER = buildOrder({
  invoices: [
    {number: 1, amount_kopecks: 100},
    {number: 3, amount_kopecks: 300},
  ],
});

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

test('saving a document replaces the one with its number', () => {
  expect(
    buildDocumentSaveFields(ORDER, 'invoice', {number: 1, amount_kopecks: 150}),
  ).toEqual({
    invoices: [
      {number: 1, amount_kopecks: 150},
      {number: 3, amount_kopecks: 300},
    ],
  });
});

test('removing a document keeps the numbers of the others', () => {
  expect(buildDocumentRemovalFields(ORDER, 'invoice', 1)).toEqual({
    invoices: [{number: 3, amount_kopecks: 300}],
  });
});
