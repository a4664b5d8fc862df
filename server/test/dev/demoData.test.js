import {sumBy} from '@smetka/domain/collections';
import {getOrderDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {
  calculateEstimateTotals,
  calculateOrderTotals,
  getMaterialCostKopecks,
} from '@smetka/domain/totals';
import {v5 as uuidv5} from 'uuid';
import {beforeAll, describe, expect, test} from 'vitest';
import {buildProDemoEntries} from '../../dev/demoData/index.js';
import {seedDemoData} from '../../dev/seedDemoData.js';
import {findOrderGroup} from '../../src/database/records.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const TODAY = '2027-01-18';
const ACCOUNT_ID = '3f2b8c1e-6a4d-4e7f-9b10-5c2d7e8f9a01';

const server = useTestServer();

async function seedAccount(demoName) {
  const account = await createTestAccount(server);
  await seedDemoData(server, account.record, demoName, TODAY);
  return (await account.syncEntries()).records;
}

test('leaves the free account one client slot and one order slot', async () => {
  const {clients, orders} = await seedAccount('free');

  expect([clients.length, orders.filter(isActiveOrder).length]).toEqual([4, 4]);
});

describe('the Pro account', () => {
  let records;
  beforeAll(async () => {
    records = await seedAccount('pro');
  });

  const findGroup = orderNumber =>
    findOrderGroup(
      server.database,
      records.accounts[0].id,
      records.orders.find(order => order.order_number === orderNumber).id,
    );

  test('has a partly paid order number 24', async () => {
    expect(calculateOrderTotals(await findGroup(24))).toMatchObject({
      totalKopecks: 186_400_00,
      owedKopecks: 76_400_00,
      materialsKopecks: 48_250_00,
    });
  });

  test('has a cheaper second variant of that order', async () => {
    expect(calculateEstimateTotals(await findGroup(24), 2).totalKopecks).toBe(
      141_900_00,
    );
  });

  test('has an order that is 10 days overdue', async () => {
    const group = await findGroup(21);

    expect(
      getOrderDebt(group.order, calculateOrderTotals(group).owedKopecks, TODAY),
    ).toMatchObject({owedKopecks: 22_000_00, overdueDayCount: 10});
  });

  test.each([
    ['Анна Соколова', 412_900_00],
    ['Дмитрий Орлов', 45_000_00],
    ['Игорь Белов', 94_000_00],
    ['ООО «Вектор»', 538_000_00],
    ['Рустам Галиев', 127_500_00],
    ['Светлана Панова', 38_200_00],
  ])('has orders of %s for %i kopecks', async (name, expectedKopecks) => {
    const {id} = records.clients.find(client => client.name === name);
    const groups = await Promise.all(
      records.orders
        .filter(order => order.client_id === id)
        .map(order => findGroup(order.order_number)),
    );

    expect(
      sumBy(groups, group => calculateOrderTotals(group).totalKopecks),
    ).toBe(expectedKopecks);
  });

  test.each([
    ['receipts', 180_000_00, row => row.amount_kopecks],
    ['expenses', 18_000_00, row => row.amount_kopecks],
    [
      'materials',
      61_200_00,
      row => (row.is_purchased ? getMaterialCostKopecks(row) : 0),
    ],
  ])(
    'has %s of %i kopecks in the current month',
    (table, expectedKopecks, getKopecks) => {
      expect(
        sumBy(
          records[table].filter(row => row.date >= '2027-01-01'),
          getKopecks,
        ),
      ).toBe(expectedKopecks);
    },
  );

  test('has receipts in each of 12 months', () => {
    expect(
      new Set(records.receipts.map(({date}) => date.slice(0, 7))).size,
    ).toBe(12);
  });

  test('derives starter ids as the clients do', () => {
    expect(
      records.price_items.find(item => item.name === 'Укладка плитки').id,
    ).toBe(uuidv5('renovation/tiling', records.accounts[0].id));
  });
});

test('builds the same entries for the same arguments', () => {
  const options = {accountId: ACCOUNT_ID, today: TODAY};

  expect(buildProDemoEntries(options)).toEqual(buildProDemoEntries(options));
});

test.each(['2027-03-01', '2027-12-31'])(
  'dates no transaction after %s',
  today => {
    const entries = buildProDemoEntries({accountId: ACCOUNT_ID, today});

    expect(entries.filter(({payload}) => payload.date > today)).toEqual([]);
  },
);
