// Merges a write into an order's numbered documents by id, so that it cannot drop one that its device had not seen.
// A document without `updated_at`, or a deletion without `deleted_at`, is the write's own edit. Any other is a copy.
import {indexById, isEqualValue, mapValues, sortBy} from '../collections.js';
import {DomainError} from '../errors.js';
import {getFieldTimestamp, mergeFields} from '../fieldMerge.js';
import {
  LIST_FIELDS_BY_KIND,
  findDocumentById,
  getNextDocumentNumber,
  listNumberedDocuments,
  listUsedNumbers,
} from './numberedDocuments.js';

const DOCUMENT_FIELDS = [
  'deleted_documents',
  'invoices',
  'stage_certificates',
  'agreed_estimate',
];

/** Returns whether mergeDocumentFields decides the value of `field`. */
export const isDocumentField = field => DOCUMENT_FIELDS.includes(field);

const isDeleted = (order, {id}) =>
  order.deleted_documents.some(deletion => deletion.id === id);

function mergeDeletions(order, deletions, timestamp) {
  const deletionsById = indexById(order.deleted_documents);
  for (const deletion of deletions.filter(({id}) => !deletionsById.has(id))) {
    const stored = findDocumentById(order, deletion.kind, deletion.id);
    if (!deletion.deleted_at && stored?.updated_at > timestamp) {
      throw new DomainError(
        'delete_conflict',
        `Document ${deletion.id} changed after ${timestamp}`,
        {field: 'deleted_documents'},
      );
    }
    deletionsById.set(deletion.id, {
      deleted_at: timestamp,
      ...deletion,
      number: (stored ?? deletion).number,
    });
  }
  return [...deletionsById.values()];
}

/** Returns `documents` with the newer version of `written`. A stored document keeps its number. */
function putDocument(documents, written, timestamp) {
  const stored = documents.find(({id}) => id === written.id);
  const updatedAt =
    written.updated_at < timestamp ? written.updated_at : timestamp;
  if (stored?.updated_at > updatedAt) {
    return documents;
  }
  return sortBy(
    [
      ...documents.filter(entry => entry !== stored),
      {...written, number: (stored ?? written).number, updated_at: updatedAt},
    ],
    ({number}) => number,
  );
}

/** Returns the merged list of `kind`. A new document whose number is used takes the next one. */
function mergeList(order, kind, fields, timestamp) {
  const field = LIST_FIELDS_BY_KIND[kind];
  let documents = order[field].filter(entry => !isDeleted(order, entry));
  for (const written of fields[field] ?? []) {
    if (!isDeleted(order, written)) {
      const currentOrder = {...order, [field]: documents};
      const number = listUsedNumbers(currentOrder, kind).includes(
        written.number,
      )
        ? getNextDocumentNumber(currentOrder, kind)
        : written.number;
      documents = putDocument(documents, {...written, number}, timestamp);
    } else if (!written.updated_at) {
      throw new DomainError(
        'document_deleted',
        `Document ${written.id} of ${field} is deleted`,
        {field},
      );
    }
  }
  return documents;
}

function assertDistinctSections(stages) {
  const sections = stages.flatMap(stage => [...new Set(stage.sections)]);
  if (new Set(sections).size < sections.length) {
    throw new DomainError(
      'certificate_conflict',
      'Two stage_certificates must not cover one section',
      {field: 'stage_certificates'},
    );
  }
}

const listChangeOrders = agreed_estimate =>
  listNumberedDocuments({agreed_estimate}, 'change_order');

const omitAmendments = ({amendment, change_orders, ...contract}) => contract;

const createAgreementConflict = () =>
  new DomainError(
    'agreement_conflict',
    'agreed_estimate and its stored value have incompatible change_orders',
    {field: 'agreed_estimate'},
  );

/** Each agreement counts from the one before it, so one list must be a prefix of the other. */
function mergeChangeOrders(stored, written, timestamp) {
  const [shorter, longer] = sortBy(
    [stored, written],
    agreed => listChangeOrders(agreed).length,
  );
  if (
    listChangeOrders(shorter).some(
      ({id}, index) => id !== longer.change_orders[index].id,
    )
  ) {
    throw createAgreementConflict();
  }
  return {
    ...longer,
    change_orders: listChangeOrders(written).reduce(
      (documents, entry) => putDocument(documents, entry, timestamp),
      listChangeOrders(stored),
    ),
  };
}

/** Of two different contracts the newer wins, provided that exactly the other one's agreements are deleted. */
function mergeAgreedEstimate(order, written, timestamp) {
  const stored = order.agreed_estimate;
  const [older, newer] =
    timestamp >= getFieldTimestamp(order, 'agreed_estimate')
      ? [stored, written]
      : [written, stored];
  const countDeleted = agreed =>
    listChangeOrders(agreed).filter(entry => isDeleted(order, entry)).length;
  const isSameContract =
    stored &&
    written &&
    countDeleted(stored) + countDeleted(written) === 0 &&
    isEqualValue(omitAmendments(stored), omitAmendments(written));
  if (isSameContract) {
    return mergeChangeOrders(stored, written, timestamp);
  }
  if (
    countDeleted(newer) > 0 ||
    countDeleted(older) < listChangeOrders(older).length
  ) {
    throw createAgreementConflict();
  }
  return newer;
}

/**
 * Returns the document fields of `record` that change when `fields` are written at `timestamp`.
 * @throws {DomainError} `certificate_conflict`, `agreement_conflict`, `document_deleted` or `delete_conflict`.
 */
export function mergeDocumentFields(record, fields, timestamp) {
  if (!DOCUMENT_FIELDS.some(field => field in fields)) {
    return {};
  }
  const order = {
    ...record,
    deleted_documents: mergeDeletions(
      record,
      fields.deleted_documents ?? [],
      timestamp,
    ),
  };
  order.invoices = mergeList(order, 'invoice', fields, timestamp);
  order.stage_certificates = mergeList(order, 'certificate', fields, timestamp);
  if ('stage_certificates' in fields) {
    assertDistinctSections(order.stage_certificates);
  }
  if ('agreed_estimate' in fields) {
    order.agreed_estimate = mergeAgreedEstimate(
      order,
      fields.agreed_estimate,
      timestamp,
    );
  }
  return Object.fromEntries(
    DOCUMENT_FIELDS.filter(
      field => !isEqualValue(order[field], record[field]),
    ).map(field => [field, order[field]]),
  );
}

/** Like mergeDocumentFields, but returns null for a conflict. */
export function tryMergeDocumentFields(record, fields, timestamp) {
  try {
    return mergeDocumentFields(record, fields, timestamp);
  } catch (error) {
    if (error instanceof DomainError) {
      return null;
    }
    throw error;
  }
}

/** Returns `record` after an update: mergeDocumentFields decides the document fields, and mergeFields the others. */
export function mergeUpdate(record, fields, timestamp) {
  const documentFields = mergeDocumentFields(record, fields, timestamp);
  const merged = mergeFields(
    record,
    mapValues(fields, (value, field) =>
      isDocumentField(field) ? record[field] : value,
    ),
    timestamp,
  );
  return Object.keys(documentFields).length > 0
    ? {...merged, ...documentFields}
    : merged;
}

export function omitDocumentFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => !isDocumentField(field)),
  );
}
