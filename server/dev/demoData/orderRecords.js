// Expands the description of a demo order into its records.
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {GROUP_KEYS_BY_TABLE} from '@smetka/domain/orderGroup';
import {buildRecord} from '@smetka/domain/tables';
import {formatMoscowTimestamp} from './demoDates.js';

/**
 * Amounts are in roubles.
 * @typedef {object} DemoOrder
 * @property {string} clientKey
 * @property {string} createdDate
 * @property {object} fields Fields of the order record.
 * @property {{variant?: number, section?: string, quantities: Record<string, number>}[]} [work]
 *   Quantities by the key of a starter price item.
 * @property {[date: string, kind: string, amount: number, note?: string][]} [receipts]
 * @property {[date: string, name: string, qty: number, unit: string, unitCost: number, fields?: object][]} [materials]
 * @property {object[]} [tasks] Fields of task records.
 * @property {[date: string, startTime: string, endTime: string][]} [visits]
 * @property {string} [agreedDate] The date on which the client agreed the estimate.
 */

function buildWorkLines(work, priceItemsByKey) {
  return work
    .flatMap(({quantities, ...fields}) =>
      Object.entries(quantities).map(([key, qty]) => {
        const {id, name, unit, price_kopecks} = priceItemsByKey[key];
        return {...fields, price_item_id: id, name, unit, price_kopecks, qty};
      }),
    )
    .map((line, sort) => ({...line, sort}));
}

function buildChildFields(
  {work = [], receipts = [], materials = [], tasks = [], visits = []},
  priceItemsByKey,
) {
  return {
    work_lines: buildWorkLines(work, priceItemsByKey),
    receipts: receipts.map(([date, kind, amount, note = '']) => ({
      date,
      kind,
      amount_kopecks: amount * 100,
      note,
    })),
    materials: materials.map(([date, name, qty, unit, unitCost, fields]) => ({
      date,
      name,
      qty,
      unit,
      unit_cost_kopecks: unitCost * 100,
      ...fields,
    })),
    tasks: tasks.map((task, sort) => ({...task, sort})),
    visits: visits.map(([date, startTime, endTime]) => ({
      starts_at: formatMoscowTimestamp(date, startTime),
      ends_at: formatMoscowTimestamp(date, endTime),
    })),
  };
}

function buildOrderGroup(order, children) {
  const childLists = Object.entries(GROUP_KEYS_BY_TABLE).map(([table, key]) => [
    key,
    children
      .filter(child => child.table === table)
      .map(child => buildRecord(table, child.fields)),
  ]);
  return {
    order: buildRecord('orders', order),
    ...Object.fromEntries(childLists),
  };
}

/**
 * @param {DemoOrder} demoOrder
 * @returns {{table: string, fields: object}[]} The order, then its children.
 */
export function buildOrderRecords(
  demoOrder,
  {orderId, client, priceItemsByKey, deriveId},
) {
  const children = Object.entries(
    buildChildFields(demoOrder, priceItemsByKey),
  ).flatMap(([table, rows]) =>
    rows.map((fields, index) => ({
      table,
      fields: {
        id: deriveId(`${orderId}/${table}/${index}`),
        order_id: orderId,
        ...fields,
      },
    })),
  );
  const order = {
    id: orderId,
    client_id: client.id,
    address: client.address,
    created_at: formatMoscowTimestamp(demoOrder.createdDate, '12:00'),
    ...demoOrder.fields,
  };
  if (demoOrder.agreedDate) {
    order.agreed_estimate = buildAgreedEstimate(
      buildOrderGroup(order, children),
      {date: demoOrder.agreedDate},
    );
  }
  return [{table: 'orders', fields: order}, ...children];
}
