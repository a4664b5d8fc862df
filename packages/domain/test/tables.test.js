import {expect, test} from 'vitest';
import {
  TABLES,
  TABLE_NAMES,
  buildRecord,
  getChildTables,
  getWritableFields,
} from '../src/tables.js';

const UPDATED_AT = '2027-01-18T06:41:00.000Z';

test('lists every parent table before its children', () => {
  const misplacedTables = TABLE_NAMES.filter(
    (table, index) => TABLE_NAMES.indexOf(TABLES[table].parent?.table) > index,
  );

  expect(misplacedTables).toEqual([]);
});

test('lists the tables that are deleted with an order', () => {
  expect(getChildTables('orders')).toEqual([
    'work_lines',
    'receipts',
    'materials',
    'photos',
    'tasks',
    'visits',
    'expenses',
    'share_links',
  ]);
});

test('lets a client write required and defaulted fields', () => {
  expect(getWritableFields('price_items')).toEqual([
    'name',
    'price_kopecks',
    'unit',
    'work_type',
  ]);
});

test.each([
  'plan',
  'pro_until',
  'contact',
  'account_id',
  'order_number',
  'storage_path',
  'logo_path',
])('never lets a client write %s', field => {
  expect(TABLE_NAMES.flatMap(getWritableFields)).not.toContain(field);
});

test('fills the omitted fields of an insert', () => {
  expect(buildRecord('orders', {updated_at: UPDATED_AT})).toMatchObject({
    status: 'new',
    selected_variant: 1,
    order_number: null,
    created_at: UPDATED_AT,
  });
});

test.each([
  ['before', true],
  ['after', true],
  ['detail', false],
  ['dispute', false],
])('defaults is_client_visible of a "%s" photo to %s', (tag, expectedValue) => {
  expect(buildRecord('photos', {tag}).is_client_visible).toBe(expectedValue);
});

test('prefers a payload value to the default', () => {
  expect(
    buildRecord('photos', {tag: 'before', is_client_visible: false})
      .is_client_visible,
  ).toBe(false);
});
