import {buildOrder, buildReceipt} from '@smetka/domain/test/builders';
import {expect, test, vi} from 'vitest';
import {createChunkedSelector} from '../src/redux/selectors/chunkedSelector.js';
import {selectGroupChunks} from '../src/redux/selectors/recordSelectors.js';
import {buildState} from './buildState.js';

const kitchen = buildOrder({id: 'order-01', title: 'Кухня'});
const bathroom = buildOrder({id: 'order-02', title: 'Ванная'});
const STATE = buildState({orders: [kitchen, bathroom]});

const applyRecords = records =>
  buildState(records, {buckets: STATE.replica.buckets});
const listTitles = (groups, suffix = '') =>
  groups.map(({order}) => ({title: order.title + suffix}));

test('recomputes only the chunk of a changed order', () => {
  const listItems = vi.fn(listTitles);
  const selectTitles = createChunkedSelector([selectGroupChunks], listItems);
  selectTitles(STATE);
  listItems.mockClear();

  const titles = selectTitles(
    applyRecords({orders: [{...bathroom, title: 'Санузел'}]}),
  );

  expect(titles).toEqual([{title: 'Кухня'}, {title: 'Санузел'}]);
  expect(listItems).toHaveBeenCalledOnce();
});

test('keeps its result when a change leaves the items equal', () => {
  const selectTitles = createChunkedSelector([selectGroupChunks], listTitles);
  const titles = selectTitles(STATE);

  expect(
    selectTitles(
      applyRecords({receipts: [buildReceipt({order_id: kitchen.id})]}),
    ),
  ).toBe(titles);
});

test('caches a result per argument', () => {
  const selectTitles = createChunkedSelector(
    [selectGroupChunks, (_state, suffix) => suffix],
    listTitles,
  );
  const titles = selectTitles(STATE, '!');

  expect(selectTitles(STATE, '?')).toEqual([
    {title: 'Кухня?'},
    {title: 'Ванная?'},
  ]);
  expect(selectTitles({...STATE}, '!')).toBe(titles);
});
