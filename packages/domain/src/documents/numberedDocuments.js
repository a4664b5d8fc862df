// Documents of which an order stores several: stage certificates, invoices and signed supplementary agreements.
import {sortBy} from '../collections.js';
import {DomainError} from '../errors.js';

export const LIST_FIELDS_BY_KIND = {
  certificate: 'stage_certificates',
  invoice: 'invoices',
};

/** Returns the stored documents of `kind`. Each has an `id`, a `number`, counted from 1 in the order, and a `date`. */
export function listNumberedDocuments(order, kind) {
  return kind === 'change_order'
    ? (order.agreed_estimate?.change_orders ?? [])
    : (order[LIST_FIELDS_BY_KIND[kind]] ?? []);
}

export function findDocumentById(order, kind, id) {
  return listNumberedDocuments(order, kind).find(entry => entry.id === id);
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

/** A deleted document keeps its number, except that the agreements of a new contract count from 1. */
export function listUsedNumbers(order, kind) {
  const deletions = order.deleted_documents.filter(
    deletion => deletion.kind === kind && kind !== 'change_order',
  );
  return [...listNumberedDocuments(order, kind), ...deletions].map(
    ({number}) => number,
  );
}

export function getNextDocumentNumber(order, kind) {
  return Math.max(0, ...listUsedNumbers(order, kind)) + 1;
}

/** Returns "24/1" for document 1 of order 24, or null until the order's first sync. */
export function formatDocumentNumber(order, number) {
  return order.order_number && `${order.order_number}/${number}`;
}

/** Returns the update that adds `entry`, or replaces the document with its id. documentMerge.js applies it. */
export function buildDocumentSaveFields(order, kind, {updated_at, ...entry}) {
  if (kind !== 'change_order') {
    return {[LIST_FIELDS_BY_KIND[kind]]: [entry]};
  }
  const otherEntries = listNumberedDocuments(order, kind).filter(
    ({number}) => number !== entry.number,
  );
  return {
    agreed_estimate: {
      ...order.agreed_estimate,
      change_orders: sortBy([...otherEntries, entry], ({number}) => number),
    },
  };
}

/** Returns the update that deletes `entries`. A document that an update merely omits is kept. */
export function buildDocumentRemovalFields(kind, entries) {
  return entries.length > 0
    ? {deleted_documents: entries.map(({id, number}) => ({id, kind, number}))}
    : {};
}

/** Returns the update that replaces the contract of `order` and deletes its signed agreements. `agreedEstimate` can be null. */
export function buildAgreementFields(order, agreedEstimate) {
  return {
    agreed_estimate: agreedEstimate,
    ...buildDocumentRemovalFields(
      'change_order',
      listNumberedDocuments(order, 'change_order'),
    ),
  };
}
