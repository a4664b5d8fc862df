import {buildPriceItem} from '@smetka/domain/test/builders';
import {shallowEqual} from 'react-redux';
import {expect, test} from 'vitest';
import {
  buildPriceRows,
  selectPriceGroups,
} from '../../src/redux/selectors/priceListSelectors.js';
import {buildState} from '../buildState.js';

const STATE = buildState({
  price_items: [
    buildPriceItem({name: 'Доставка', work_type: ''}),
    buildPriceItem({name: 'Шпаклёвка', work_type: 'Стены'}),
    buildPriceItem({name: 'Грунтовка', work_type: 'Стены'}),
    buildPriceItem({name: 'Стяжка', work_type: 'Полы'}),
  ],
});

const listRows = (state, query = '') =>
  buildPriceRows(selectPriceGroups(state), query);
const getRowText = row => row.item?.name ?? `[${row.workType}]`;

test('groups items alphabetically, with no work type last', () => {
  expect(listRows(STATE).map(getRowText)).toEqual([
    '[Полы]',
    'Стяжка',
    '[Стены]',
    'Грунтовка',
    'Шпаклёвка',
    '[]',
    'Доставка',
  ]);
});

test('omits the groups that have no match', () => {
  expect(listRows(STATE, 'шпаклевка').map(getRowText)).toEqual([
    '[Стены]',
    'Шпаклёвка',
  ]);
});

test('changes the props of one row when one of 3,000 prices is edited', () => {
  const items = Array.from({length: 3000}, (_, index) =>
    buildPriceItem({name: `Item ${index}`, work_type: `Type ${index % 30}`}),
  );
  const state = buildState({price_items: items});
  const entry = {
    table: 'price_items',
    op: 'update',
    payload: {id: items[1500].id, price_kopecks: 1},
  };
  const previousRows = listRows(state);

  const rows = listRows({replica: {...state.replica, outbox: [entry]}});

  expect(
    rows
      .filter((row, index) => !shallowEqual(row, previousRows[index]))
      .map(getRowText),
  ).toEqual(['Item 1500']);
});
