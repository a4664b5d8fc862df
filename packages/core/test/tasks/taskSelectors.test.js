import {buildOrder, buildTask} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {selectDueTaskRows} from '../../src/redux/selectors/taskSelectors.js';
import {buildState} from '../buildState.js';

function listDueTitles(tasks, orderFields) {
  const order = buildOrder(orderFields);
  const state = buildState(
    {
      orders: [order],
      tasks: tasks.map(fields => buildTask({order_id: order.id, ...fields})),
    },
    {today: '2027-01-18'},
  );
  return selectDueTaskRows(state).map(({task}) => task.title);
}

test('lists overdue tasks before those due today', () => {
  expect(
    listDueTitles([
      {title: 'today', due: '2027-01-18'},
      {title: 'overdue', due: '2026-12-31'},
    ]),
  ).toEqual(['overdue', 'today']);
});

test('omits done, future and undated tasks', () => {
  expect(
    listDueTitles([{due: '2027-01-18', done: true}, {due: '2027-01-19'}, {}]),
  ).toEqual([]);
});

test.each([
  ['2027-01-15', ['offset']],
  ['2027-01-16', []],
  [null, []],
])(
  'counts an offset of 3 days from start_date %s',
  (start_date, expectedTitles) => {
    expect(
      listDueTitles([{title: 'offset', offset_days: 3}], {start_date}),
    ).toEqual(expectedTitles);
  },
);

test.each([{status: 'cancelled'}, {status: 'completed', archived: true}])(
  'omits the tasks of an order with %o',
  orderFields => {
    expect(listDueTitles([{due: '2027-01-18'}], orderFields)).toEqual([]);
  },
);
