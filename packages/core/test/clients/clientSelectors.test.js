import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {describe, expect, test} from 'vitest';
import {
  searchClients,
  selectClientSummaryGetter,
  selectSortedClients,
} from '../../src/redux/selectors/clientSelectors.js';
import {buildState} from '../buildState.js';

const listNames = clients => clients.map(client => client.name);

/** Each of `descriptions` is `[orderFields, totalKopecks, receivedKopecks]`. */
function summarizeOrders(descriptions) {
  const client = buildClient();
  const records = {clients: [client], orders: [], work_lines: [], receipts: []};
  for (const [fields, price_kopecks, amount_kopecks] of descriptions) {
    const order = buildOrder({client_id: client.id, ...fields});
    records.orders.push(order);
    records.work_lines.push(buildWorkLine({order_id: order.id, price_kopecks}));
    records.receipts.push(buildReceipt({order_id: order.id, amount_kopecks}));
  }
  return selectClientSummaryGetter(buildState(records))(client.id);
}

describe('a client’s summary', () => {
  test('includes archived orders and excludes cancelled ones', () => {
    const summary = summarizeOrders([
      [{status: 'in_progress'}, 300, 100],
      [{status: 'completed', archived: true}, 150, 100],
      [{status: 'cancelled'}, 900, 0],
    ]);

    expect(summary).toMatchObject({
      orderCount: 2,
      totalKopecks: 450,
      receivedKopecks: 200,
      owedKopecks: 250,
      dueKopecks: 50,
    });
  });

  test('does not offset a debt with the overpayment of another order', () => {
    const summary = summarizeOrders([
      [{status: 'completed'}, 100, 300],
      [{status: 'completed'}, 200, 0],
    ]);

    expect(summary).toMatchObject({owedKopecks: 200, isPaid: false});
  });

  test('treats an unpaid new order as neither a debt nor paid', () => {
    expect(summarizeOrders([[{status: 'new'}, 100, 0]])).toMatchObject({
      totalKopecks: 100,
      owedKopecks: 0,
      isPaid: false,
    });
  });

  test('is zero without orders', () => {
    expect(summarizeOrders([])).toMatchObject({
      orderCount: 0,
      totalKopecks: 0,
      owedKopecks: 0,
    });
  });
});

describe('searchClients', () => {
  const CLIENTS = [
    buildClient({name: 'Светлана', address: 'Берёзовая, 3'}),
    buildClient({name: 'Анна', phone: '+79123456789'}),
    buildClient({name: 'Пётр', legal_name: 'ООО «Вектор»', tags: ['юрлицо']}),
  ];

  test.each([
    ['ан', ['Анна', 'Светлана']],
    ['БЕРЕЗ', ['Светлана']],
    ['8 (912) 345', ['Анна']],
    ['вектор', ['Пётр']],
    ['юрлицо петр', ['Пётр']],
    ['.*', []],
  ])('finds "%s" in %j', (query, expectedNames) => {
    expect(listNames(searchClients(CLIENTS, query))).toEqual(expectedNames);
  });
});

test('sorts clients by name, ignoring case and ё', () => {
  const clients = ['Яна', 'ёлкин', 'Жанна', 'анна'].map(name =>
    buildClient({name}),
  );

  expect(listNames(selectSortedClients(buildState({clients})))).toEqual([
    'анна',
    'ёлкин',
    'Жанна',
    'Яна',
  ]);
});
