import {expect, test} from 'vitest';
import {buildOrderCopy} from '../src/orderCopy.js';
import {
  buildMaterial,
  buildOrderGroup,
  buildReceipt,
  buildTask,
  buildWorkLine,
} from './builders.js';

const GROUP = buildOrderGroup({
  order: {
    selected_variant: 2,
    variant_names: {2: 'Эконом'},
    discount_percent: 5,
  },
  workLines: [
    buildWorkLine({name: 'Плитка', variant: 1}),
    buildWorkLine({name: 'Краска', variant: 2}),
  ],
  materials: [buildMaterial({date: '2026-11-02'})],
  tasks: [
    buildTask({done: true, due: '2026-11-03'}),
    buildTask({offset_days: 3}),
  ],
  receipts: [buildReceipt()],
});

const buildCopy = ({isPro}) =>
  buildOrderCopy(GROUP, {orderId: 'copy', today: '2027-01-18', isPro});

test('copies only lines, materials and tasks', () => {
  expect(Object.keys(buildCopy({isPro: true}).childrenByTable)).toEqual([
    'work_lines',
    'materials',
    'tasks',
  ]);
});

test('keeps the variants and the discount on Pro', () => {
  expect(buildCopy({isPro: true})).toMatchObject({
    orderFields: {
      selected_variant: 2,
      variant_names: {2: 'Эконом'},
      discount_percent: 5,
    },
    childrenByTable: {work_lines: [{variant: 1}, {variant: 2}]},
  });
});

test('makes the selected variant the only one on the free plan', () => {
  const {orderFields, childrenByTable} = buildCopy({isPro: false});

  expect(orderFields).toEqual({discount_percent: 5, discount_kopecks: null});
  expect(childrenByTable.work_lines).toMatchObject([
    {order_id: 'copy', name: 'Краска', variant: 1},
  ]);
});

test('copies materials as not yet bought', () => {
  expect(buildCopy({isPro: true}).childrenByTable.materials).toMatchObject([
    {is_purchased: false, date: '2027-01-18'},
  ]);
});

test('copies tasks as not done and without fixed dates', () => {
  expect(buildCopy({isPro: true}).childrenByTable.tasks).toMatchObject([
    {done: false, due: null},
    {offset_days: 3},
  ]);
});

test('removes task offsets on the free plan', () => {
  expect(
    buildCopy({isPro: false}).childrenByTable.tasks[1].offset_days,
  ).toBeNull();
});
