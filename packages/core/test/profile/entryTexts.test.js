import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  describeEntry,
  listDependentTexts,
} from '../../src/hooks/sync/entryTexts.js';
import {createI18n} from '../../src/translations/i18n.js';

const context = {
  t: createI18n('en').t,
  format: {
    formatAmount: kopecks => `${kopecks / 100} ₽`,
    formatDate: String,
    formatDecimal: String,
    formatTimestamp: String,
  },
};

test.each(Object.keys(SAMPLE_FIELDS))(
  'names every operation on %s when only the id is known',
  table => {
    const titles = ['insert', 'update', 'delete'].map(
      op => describeEntry({table, op, payload: {id: 'id'}}, {}, context).title,
    );

    expect(titles.join(', ')).toMatch(/^[A-Z][a-z ]+(, [A-Z][a-z ]+){2}$/);
  },
);

test('multiplies an updated quantity by the stored price', () => {
  const entry = {table: 'work_lines', op: 'update', payload: {qty: 2.5}};
  const record = {name: 'Tiling', qty: 1, price_kopecks: 120_000};

  expect(
    describeEntry(entry, {record, orderTitle: 'Kitchen'}, context),
  ).toEqual({
    title: 'Tiling',
    subtitle: 'Work line changed · Kitchen',
    amount: '3000 ₽',
    details: 'Quantity: 2.5',
  });
});

test('shows the typed values of an update whose record is gone', () => {
  const entry = {
    table: 'orders',
    op: 'update',
    payload: {status: 'completed', deadline: null, notes: 'Door code 1234'},
  };

  expect(describeEntry(entry, {}, context).details).toBe(
    'Status: Completed · Deadline: Not set · Notes: Door code 1234',
  );
});

test('sums the discarded payments past the listed ones, less refunds', () => {
  const dependents = [...Array(6).fill('tranche'), 'refund'].map(kind => ({
    entry: {table: 'receipts', op: 'insert'},
    record: {kind, amount_kopecks: 100_000},
  }));

  expect(listDependentTexts(dependents, context).slice(-2)).toEqual([
    'and 2 more',
    'Payments in total: 5000 ₽.',
  ]);
});

test('names the documents that an order update writes and deletes', () => {
  const payload = {
    stage_certificates: [{number: 2, sections: ['Walls', 'Floor']}],
    deleted_documents: [{kind: 'certificate', number: 1}],
  };

  expect(
    describeEntry({table: 'orders', op: 'update', payload}, {}, context)
      .details,
  ).toBe('Stage 2 certificate: Walls, Floor · Deletion: Stage 1 certificate');
});
