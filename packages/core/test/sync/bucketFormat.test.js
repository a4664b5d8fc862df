import {
  buildMaterial,
  buildOrderGroup,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {
  calculateEstimateTotals,
  calculateOrderTotals,
} from '@smetka/domain/totals';
import {expect, onTestFinished, test, vi} from 'vitest';
import {getBalanceKopecks} from '../../src/redux/selectors/orderTotals.js';
import {parseBucket, serializeBucket} from '../../src/sync/bucketFormat.js';

const ORDER_ID = 'order-1';

const buildLine = fields => buildWorkLine({order_id: ORDER_ID, ...fields});

const GROUP = buildOrderGroup({
  order: {id: ORDER_ID},
  workLines: [
    buildLine({name: 'Труба 3/4" \\ 🔧\n', qty: 2.5, price_kopecks: 101}),
    buildLine({variant: 2, qty: 1, price_kopecks: 900}),
  ],
  materials: [buildMaterial({order_id: ORDER_ID})],
  receipts: [buildReceipt({order_id: ORDER_ID})],
});

const storeAndLoad = group =>
  parseBucket(
    'orderGroups',
    serializeBucket('orderGroups', {[ORDER_ID]: group}),
  )[ORDER_ID];

test.each([
  ['an order', GROUP],
  ['an order without lines', {...GROUP, workLines: []}],
  ['lines whose order has not arrived', {...GROUP, order: null}],
])('storing and loading keeps %s', (_name, group) => {
  expect({...storeAndLoad(group)}).toEqual(group);
});

test('a loaded group can be stored again', () => {
  expect({...storeAndLoad(storeAndLoad(GROUP))}).toEqual(GROUP);
});

test('a field that only a later line has is kept', () => {
  const workLines = [buildLine(), buildLine({added_field: 'value'})];

  expect(storeAndLoad({...GROUP, workLines}).workLines[1].added_field).toBe(
    'value',
  );
});

test('the total of a loaded group parses no records', () => {
  const group = storeAndLoad(GROUP);
  const parseJson = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parseJson.mockRestore());

  expect(calculateEstimateTotals(group).totalKopecks).toBe(253);
  expect(parseJson).not.toHaveBeenCalled();
});

test('the balance of a loaded group parses no records', () => {
  const group = storeAndLoad(GROUP);
  const parseJson = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parseJson.mockRestore());

  expect(getBalanceKopecks(group)).toBe(-49_747);
  expect(parseJson).not.toHaveBeenCalled();
});

test('another variant of a loaded group has its own total', () => {
  expect(calculateEstimateTotals(storeAndLoad(GROUP), 2).totalKopecks).toBe(
    900,
  );
});

test.each([
  ['lines', {workLines: [buildLine({qty: 1, price_kopecks: 700})]}, 700],
  ['materials', {materials: [buildMaterial({client_price_kopecks: 7})]}, 260],
  ['selected variant', {order: {...GROUP.order, selected_variant: 2}}, 900],
])(
  'a loaded group with changed %s has the new total',
  (_name, changes, expectedKopecks) => {
    const group = {...storeAndLoad(GROUP), ...changes};

    expect(calculateOrderTotals(group).totalKopecks).toBe(expectedKopecks);
  },
);
