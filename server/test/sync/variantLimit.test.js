// The free plan keeps an order's estimate variants and adds none.
import {beforeEach, describe, expect, test} from 'vitest';
import {buildDelete, buildInsert, buildUpdate} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let ids;

const buildOrderUpdate = fields => buildUpdate('orders', ids.orderId, fields);
const buildLineInsert = variant =>
  buildInsert('work_lines', {order_id: ids.orderId, variant});
const buildLineUpdate = fields =>
  buildUpdate('work_lines', ids.childIds.work_lines[0], fields);

beforeEach(async () => {
  account = await createTestAccount(server, {isPro: true});
  ids = await account.createOrder({
    order: {selected_variant: 2, variant_names: {4: 'Премиум'}},
    work_lines: [{variant: 2}, {variant: 3}],
  });
  await account.expirePro();
});

describe('after Pro has expired', () => {
  test.each([
    ['selecting a new variant', () => buildOrderUpdate({selected_variant: 9})],
    [
      'naming a new variant',
      () => buildOrderUpdate({variant_names: {9: 'Эконом'}}),
    ],
    ['moving a line to a new variant', () => buildLineUpdate({variant: 9})],
    ['a line in the removed first variant', () => buildLineInsert(1)],
    [
      'an order with two variants',
      () =>
        buildInsert('orders', {
          client_id: ids.clientId,
          variant_names: {2: 'Эконом'},
        }),
    ],
  ])('rejects %s', async (_name, buildEntry) => {
    expect(await account.getRejectionCodes([buildEntry()])).toEqual([
      'pro_required',
    ]);
  });

  test('rejects a line in a new variant that the same request selects', async () => {
    expect(
      await account.getRejectionCodes([
        buildOrderUpdate({selected_variant: 9}),
        buildLineInsert(9),
      ]),
    ).toEqual(['pro_required', 'pro_required']);
  });

  test.each([
    ['a line in the selected variant', () => [buildLineInsert(2)]],
    [
      'selecting a variant with lines and adding to it',
      () => [buildOrderUpdate({selected_variant: 3}), buildLineInsert(3)],
    ],
    [
      'selecting a named variant without lines',
      () => [buildOrderUpdate({selected_variant: 4})],
    ],
    [
      'naming a variant',
      () => [buildOrderUpdate({variant_names: {3: 'Эконом'}})],
    ],
    ['editing a line', () => [buildLineUpdate({price_kopecks: 700})]],
    ['moving a line to another variant', () => [buildLineUpdate({variant: 3})]],
    [
      'deleting the selected variant',
      () => [
        buildOrderUpdate({selected_variant: 3}),
        buildDelete('work_lines', ids.childIds.work_lines[0]),
      ],
    ],
  ])('accepts %s', async (_name, buildEntries) => {
    expect(await account.getRejectionCodes(buildEntries())).toEqual([]);
  });
});
