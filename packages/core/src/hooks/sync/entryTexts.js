// Describes outbox entries in the user's words. `format` is the result of useFormat.
import {sumBy} from '@smetka/domain/collections';
import {formatContact} from '@smetka/domain/contacts';
import {listNumberedDocuments} from '@smetka/domain/documents/numberedDocuments';
import {calculateLineKopecks} from '@smetka/domain/money';
import {capitalizeText, joinDetails} from '@smetka/domain/text';
import {getSignedReceiptKopecks} from '@smetka/domain/totals';
import {formatSectionList} from '../estimate/estimateTexts.js';

const MAX_LISTED_DEPENDENT_COUNT = 5;

const VALUE_FORMATTERS = {
  text: value => value,
  phone: formatContact,
  status: (value, {t}) => t(`common.orderStatus.${value}`),
  flag: (value, {t}) => t(value ? 'sync.yes' : 'sync.no'),
  decimal: (value, {format}) => format.formatDecimal(value),
  amount: (value, {format}) => format.formatAmount(value),
  date: (value, {format}) => format.formatDate(value),
};

/** The fields that are listed under an entry. Its name and its total are already in the first line. */
const VALUE_TYPES_BY_FIELD = {
  status: 'status',
  archived: 'flag',
  done: 'flag',
  phone: 'phone',
  address: 'text',
  qty: 'decimal',
  price_kopecks: 'amount',
  unit_cost_kopecks: 'amount',
  date: 'date',
  start_date: 'date',
  deadline: 'date',
  due: 'date',
  payment_due: 'date',
  note: 'text',
  notes: 'text',
};

function getRecordName(table, record, {t, format}) {
  switch (table) {
    case 'receipts':
      return record.kind && t(`common.receiptKind.${record.kind}`);
    case 'expenses':
      return record.category && t(`finances.category.${record.category}`);
    case 'visits':
      return (
        record.starts_at &&
        capitalizeText(format.formatTimestamp(record.starts_at))
      );
    default:
      return record.title ?? record.name;
  }
}

/** Returns undefined for a table without amounts, and for a deleted record whose update lacks a factor. */
function getRecordKopecks(table, record) {
  const unitKopecks = record.price_kopecks ?? record.unit_cost_kopecks;
  if (table === 'price_items') {
    return unitKopecks;
  }
  if (record.qty !== undefined && unitKopecks !== undefined) {
    return calculateLineKopecks(record.qty, unitKopecks);
  }
  return table === 'receipts' && 'amount_kopecks' in record
    ? getSignedReceiptKopecks(record)
    : record.amount_kopecks;
}

function listFieldTexts({op, payload}, context) {
  const {t} = context;
  return Object.entries(VALUE_TYPES_BY_FIELD)
    .filter(([name]) => (op === 'update' ? name in payload : payload[name]))
    .map(([name, type]) => {
      const value = payload[name] ?? '';
      const text =
        value === ''
          ? t('common.notSet')
          : VALUE_FORMATTERS[type](value, context);
      return `${t(`sync.fields.${name}`)}: ${text}`;
    });
}

/** Names the documents that an order's entry writes or deletes, so that the user can issue them again. */
function listDocumentTexts({payload}, {t, format}) {
  const formatTitle = (kind, {number}) =>
    t(`documents.numberedKinds.${kind}`, {number});
  return [
    ...(payload.invoices ?? []).map(
      invoice =>
        `${formatTitle('invoice', invoice)}: ${format.formatAmount(invoice.amount_kopecks)}`,
    ),
    ...(payload.stage_certificates ?? []).map(
      stage =>
        `${formatTitle('certificate', stage)}: ${formatSectionList(stage.sections, t)}`,
    ),
    ...listNumberedDocuments(payload, 'change_order').map(
      changeOrder =>
        `${formatTitle('change_order', changeOrder)}: ${format.formatAmount(changeOrder.total_kopecks)}`,
    ),
    ...(payload.deleted_documents ?? []).map(deletion =>
      t('sync.deletedDocument', {title: formatTitle(deletion.kind, deletion)}),
    ),
  ];
}

/**
 * Returns `{title, subtitle, amount, details}`. `amount` is undefined for a record without one.
 * @param {{record?: object, orderTitle?: string}} known What the device has besides the entry's payload.
 * @param {{t: Function, format: object}} context
 */
export function describeEntry(entry, {record, orderTitle}, context) {
  const {table, op, payload} = entry;
  const values = {...record, ...payload};
  const name = getRecordName(table, values, context);
  const operation = context.t(`sync.entries.${table}.${op}`);
  const kopecks = getRecordKopecks(table, values);
  return {
    title: name ?? operation,
    subtitle: joinDetails([name && operation, orderTitle]),
    amount:
      kopecks === undefined ? undefined : context.format.formatAmount(kopecks),
    details: [
      ...listFieldTexts(entry, context),
      ...listDocumentTexts(entry, context),
    ].join(' · '),
  };
}

/** Returns a result of describeEntry as one phrase. */
export const formatDescription = ({title, amount}) =>
  amount ? `${title} (${amount})` : title;

/** Returns the lines that name the `dependents` of a discarded insert. Each is `{entry, record}`. */
export function listDependentTexts(dependents, context) {
  const {t, format} = context;
  if (dependents.length === 0) {
    return [];
  }
  const receipts = dependents.filter(({entry}) => entry.table === 'receipts');
  const hiddenCount = dependents.length - MAX_LISTED_DEPENDENT_COUNT;
  return [
    t('sync.discard.dependents'),
    ...dependents
      .slice(0, MAX_LISTED_DEPENDENT_COUNT)
      .map(({entry, record}) => {
        // `record` includes the later edits, which are not listed separately.
        const description = describeEntry(
          {...entry, payload: record},
          {},
          context,
        );
        return `• ${[description.subtitle, formatDescription(description)].filter(Boolean).join(': ')}`;
      }),
    hiddenCount > 0 && t('sync.discard.more', {count: hiddenCount}),
    receipts.length > 0 &&
      t('sync.discard.receipts', {
        amount: format.formatAmount(
          sumBy(receipts, ({record}) => getSignedReceiptKopecks(record)),
        ),
      }),
  ].filter(Boolean);
}
