// Describes user edits. The `saveChanges` thunk turns them into outbox entries.
import {isEqualValue} from '@smetka/domain/collections';
import {isDocumentField} from '@smetka/domain/documents/documentMerge';
import {v7 as generateUuid} from 'uuid';

/** Fields that a record rule relates. They are sent together, so a merge cannot split them. */
const COUPLED_FIELDS = {
  accounts: [['bank_bik', 'bank_account', 'bank_correspondent_account']],
  orders: [
    ['status', 'archived'],
    ['discount_percent', 'discount_kopecks'],
  ],
  visits: [['starts_at', 'ends_at']],
};

/** Returns a new id. Ids sort in the order of their creation. */
export function createId() {
  return generateUuid();
}

/** Returns the fields that an outbox entry writes. */
export function getEntryFields({payload: {id, updated_at, ...fields}}) {
  return fields;
}

// JSON drops an undefined value, so the record on screen would differ from the stored one.
function omitUndefined(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}

/** `fields.id` defaults to a new id. Inserting an id that exists changes nothing. */
export function createInsert(table, {id = createId(), ...fields}) {
  return {
    table,
    op: 'insert',
    record: {id, order_id: fields.order_id},
    fields: omitUndefined(fields),
  };
}

/**
 * Sends only those of `fields` that differ from `record`, the version that the user saw, so that
 * another device's edit of any other field survives. It replaces a failed update of the same fields.
 */
export function createUpdate(table, record, fields) {
  const definedFields = omitUndefined(fields);
  const addCoupledNames = names =>
    names.flatMap(
      name =>
        COUPLED_FIELDS[table]?.find(group => group.includes(name)) ?? name,
    );
  const changedNames = Object.keys(definedFields).filter(
    name => !isEqualValue(fields[name], record[name]),
  );
  const writtenNames = addCoupledNames(Object.keys(definedFields));
  const values = {...record, ...definedFields};
  const failedEntry = record.failed_entry;
  // A write of a document field can be about another document than the failed one.
  const isCorrection =
    failedEntry?.op === 'update' &&
    Object.keys(getEntryFields(failedEntry)).every(
      name => writtenNames.includes(name) && !isDocumentField(name),
    );
  return {
    table,
    op: 'update',
    record,
    fields: Object.fromEntries(
      addCoupledNames(changedNames).map(name => [name, values[name]]),
    ),
    replacedEntryId: isCorrection ? failedEntry.id : undefined,
  };
}

/** Deletes `record` and everything that belongs to it. */
export function createDelete(table, record) {
  return {table, op: 'delete', record, fields: {}};
}
