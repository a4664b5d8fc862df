// Builders of sync entries. Each fills in the fields that a test does not name.
import {randomUUID} from 'node:crypto';
import {TABLES, TABLE_NAMES} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';

/** Values for `updated_at`: three past days in order, and a time that the server clamps. */
export const SUNDAY = '2026-01-04T10:00:00.000Z';
export const MONDAY = '2026-01-05T10:00:00.000Z';
export const TUESDAY = '2026-01-06T10:00:00.000Z';
export const FUTURE = '2099-01-01T00:00:00.000Z';

export const INSERTABLE_TABLES = TABLE_NAMES.filter(
  table => table !== 'accounts' && !TABLES[table].isPullOnly,
);

/** Returns the field that attaches a record of `table` to its parent in `idsByTable`. */
export function getParentFields(table, idsByTable) {
  const {parent} = TABLES[table];
  return parent ? {[parent.field]: idsByTable[parent.table]} : {};
}

function buildEntry(table, op, payload) {
  return {
    id: randomUUID(),
    table,
    op,
    payload: {updated_at: new Date().toISOString(), ...payload},
  };
}

export const buildInsert = (table, fields) =>
  buildEntry(table, 'insert', {
    id: randomUUID(),
    ...SAMPLE_FIELDS[table],
    ...fields,
  });

export const buildUpdate = (table, id, fields) =>
  buildEntry(table, 'update', {id, ...fields});

export const buildDelete = (table, id, fields) =>
  buildEntry(table, 'delete', {id, ...fields});

/**
 * Returns the inserts of a client, an order and its children, with their ids.
 * Example: `buildOrderEntries({order: {title: 'Кухня'}, receipts: [{amount_kopecks: 500}]})`.
 * With `order.client_id`, no client is inserted.
 */
export function buildOrderEntries({client, order, ...childrenByTable} = {}) {
  const clientInserts = order?.client_id
    ? []
    : [buildInsert('clients', client)];
  const clientId = order?.client_id ?? clientInserts[0].payload.id;
  const orderInsert = buildInsert('orders', {client_id: clientId, ...order});
  const orderId = orderInsert.payload.id;
  const entries = [...clientInserts, orderInsert];
  const childIds = {};
  for (const [table, children] of Object.entries(childrenByTable)) {
    const inserts = children.map(fields =>
      buildInsert(table, {order_id: orderId, ...fields}),
    );
    childIds[table] = inserts.map(({payload}) => payload.id);
    entries.push(...inserts);
  }
  return {entries, clientId, orderId, childIds};
}
