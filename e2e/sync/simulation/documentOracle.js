import {expect} from 'vitest';

/** Order fields that the server merges by document, not by the newer write. */
export const DOCUMENT_FIELDS = [
  'invoices',
  'stage_certificates',
  'agreed_estimate',
  'deleted_documents',
];

/** Returns one list per kind of document, from an order or from the payload of its update. */
const listDocumentLists = fields => [
  fields.invoices ?? [],
  fields.stage_certificates ?? [],
  fields.agreed_estimate?.change_orders ?? [],
];

const listIds = fields =>
  listDocumentLists(fields)
    .flat()
    .map(({id}) => id);

/**
 * The oracle's part for numbered documents: `order` must hold each one that an acknowledged entry wrote
 * and none deleted, under its own number. It imports no product code.
 */
export function verifyDocuments(order, acknowledgedEntries) {
  const payloads = acknowledgedEntries
    .map(entry => entry.payload)
    .filter(payload => payload.id === order.id);
  const expectedIds = new Set(payloads.flatMap(listIds));
  payloads
    .flatMap(payload => payload.deleted_documents ?? [])
    .forEach(({id}) => expectedIds.delete(id));

  expect(listIds(order).sort(), 'A document is lost or doubled').toEqual(
    [...expectedIds].sort(),
  );
  for (const documents of listDocumentLists(order)) {
    const numbers = documents.map(({number}) => number);
    expect(numbers, 'A number is repeated').toEqual([...new Set(numbers)]);
  }
}
