import {expect, test} from 'vitest';
import {mergePriceItems} from '../../src/priceList/merge.js';

const buildItem = fields => ({
  name: 'Шпаклёвка',
  unit: 'м²',
  price_kopecks: 42_000,
  work_type: 'Стены',
  ...fields,
});
const mergeWithUpdates = (existingItems, importedItems) =>
  mergePriceItems(existingItems, importedItems, {shouldUpdateExisting: true});

const WALL_ITEM = buildItem({id: 'wall'});

test('inserts an item with a new name', () => {
  const importedItem = buildItem({name: 'Откосы'});

  expect(mergeWithUpdates([WALL_ITEM], [importedItem])).toEqual({
    inserts: [importedItem],
    updates: [],
    skippedCount: 0,
  });
});

test('updates an item whose name differs only in case and ё', () => {
  expect(
    mergeWithUpdates(
      [WALL_ITEM],
      [buildItem({name: 'ШПАКЛЕВКА', price_kopecks: 45_000})],
    ),
  ).toEqual({
    inserts: [],
    updates: [{id: 'wall', price_kopecks: 45_000}],
    skippedCount: 0,
  });
});

test('skips a same-name item when updates are off', () => {
  expect(
    mergePriceItems([WALL_ITEM], [buildItem({price_kopecks: 45_000})], {
      shouldUpdateExisting: false,
    }),
  ).toEqual({inserts: [], updates: [], skippedCount: 1});
});

test('keeps the unit and work type that the file lacks', () => {
  expect(
    mergeWithUpdates([WALL_ITEM], [buildItem({unit: '', work_type: ''})])
      .updates,
  ).toEqual([]);
});

test('pairs same-name items by work type', () => {
  const ceilingItem = buildItem({work_type: 'Потолок', price_kopecks: 60_000});

  expect(
    mergeWithUpdates(
      [WALL_ITEM],
      [ceilingItem, buildItem({price_kopecks: 45_000})],
    ),
  ).toEqual({
    inserts: [ceilingItem],
    updates: [{id: 'wall', price_kopecks: 45_000}],
    skippedCount: 0,
  });
});

test('inserts a repeated row once', () => {
  expect(mergeWithUpdates([], [buildItem(), buildItem()])).toEqual({
    inserts: [buildItem()],
    updates: [],
    skippedCount: 1,
  });
});

test('changes nothing when a file with two prices for one name is imported again', () => {
  const existingItems = [
    buildItem({id: 'second', price_kopecks: 50_000}),
    WALL_ITEM,
  ];

  expect(
    mergeWithUpdates(existingItems, [
      buildItem(),
      buildItem({price_kopecks: 50_000}),
    ]),
  ).toEqual({inserts: [], updates: [], skippedCount: 2});
});
