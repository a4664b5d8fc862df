// Documents of which an order stores several: stage certificates, invoices and signed supplementary agreements.
import {sortBy} from '../collections.js';
import {DomainError} from '../errors.js';

const accessOrderField = field => ({
  listEntries: order => order[field],
  buildFields: (_order, entries) => ({[field]: entries}),
});

const STORAGE_BY_KIND = {
  certificate: accessOrderField('stage_certificates'),
  invoice: accessOrderField('invoices'),
  change_order: {
    listEntries: order => order.agreed_estimate?.change_orders ?? [],
    buildFields: (order, entries) => ({
      agreed_estimate: {...order.agreed_estimate, change_orders: entries},
    }),
  },
};

/** Returns the stored documents of `kind`. Each has a `number`, counted from 1 in the order, and a `date`. */
export function listNumberedDocuments(order, kind) {
  return STORAGE_BY_KIND[kind].listEntries(order);
}

export function findNumberedDocument(order, kind, number) {
  return listNumberedDocuments(order, kind).find(
    entry => entry.number === number,
  );
}

/** @throws {DomainError} `record_not_found` */
export function requireNumberedDocument(order, kind, number) {
  const entry = findNumberedDocument(order, kind, number);
  if (!entry) {
    throw new DomainError(
      'record_not_found',
      `The order has no ${kind} with number ${number}`,
    );
  }
  return entry;
}

export function getNextDocumentNumber(order, kind) {
  const numbers = listNumberedDocuments(order, kind).map(({number}) => number);
  return Math.max(0, ...numbers) + 1;
}

/** Returns "24/1" for document 1 of order 24, or null until the order's first sync. */
export function formatDocumentNumber(order, number) {
  return order.order_number && `${order.order_number}/${number}`;
}

const listOtherDocuments = (order, kind, number) =>
  listNumberedDocuments(order, kind).filter(entry => entry.number !== number);

/** Returns the order fields that add `entry`, or replace the document with its number. */
export function buildDocumentSaveFields(order, kind, entry) {
  const entries = [...listOtherDocuments(order, kind, entry.number), entry];
  return STORAGE_BY_KIND[kind].buildFields(
    order,
    sortBy(entries, ({number}) => number),
  );
}

export function buildDocumentRemovalFields(order, kind, number) {
  return STORAGE_BY_KIND[kind].buildFields(
    order,
    listOtherDocuments(order, kind, number),
  );
}
