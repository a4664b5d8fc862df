import {expect, test} from 'vitest';
import {planCallerLabels} from '../../src/device/callerLabels.js';
import {buildClient, buildOrder} from '../builders.js';

const client = buildClient({
  name: 'Анна Соколова',
  phone: '+79123456789',
  address: 'ул. Мира, 1',
});

const planForOrders = (orders, clients = [client]) =>
  planCallerLabels({
    clients,
    orders: orders.map(order => buildOrder({client_id: client.id, ...order})),
  });

test('labels a number with the address of the order in progress', () => {
  const labels = planForOrders([
    {status: 'new', address: 'ул. Новая, 2'},
    {status: 'in_progress', address: 'ул. Ленина, 5'},
    {status: 'completed', address: 'ул. Старая, 9'},
  ]);

  expect(labels).toEqual([
    {phone: '+79123456789', name: 'Анна Соколова', address: 'ул. Ленина, 5'},
  ]);
});

test('uses the latest completed order when none is active', () => {
  const [label] = planForOrders([
    {status: 'completed', address: 'A', created_at: '2026-03-01T00:00:00.000Z'},
    {status: 'completed', address: 'B', created_at: '2026-09-01T00:00:00.000Z'},
    {status: 'cancelled', address: 'C', created_at: '2026-12-01T00:00:00.000Z'},
  ]);

  expect(label.address).toBe('B');
});

test.each([[[]], [[{address: ''}]]])(
  "uses the client's address when the orders are %j",
  orders => {
    expect(planForOrders(orders)[0].address).toBe('ул. Мира, 1');
  },
);

test('gives a shared number to the client with the current order', () => {
  const company = buildClient({name: 'ООО «Вектор»', phone: client.phone});

  expect(planForOrders([{}], [company, client])).toMatchObject([
    {name: 'Анна Соколова'},
  ]);
});

test('skips a client without a phone', () => {
  expect(planForOrders([], [buildClient({phone: null})])).toEqual([]);
});
