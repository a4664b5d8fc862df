// Rules on a whole record that a field's type and bounds cannot express. The app and the server run them.
import {calculateSnapshotTotals} from './agreedEstimate.js';
import {hasDecimalCount} from './decimals.js';
import {DomainError} from './errors.js';
import {
  MAX_AMOUNT_KOPECKS,
  MAX_DOCUMENT_NUMBER,
  MAX_ROWS_PER_ORDER,
  PERCENT_DECIMAL_COUNT,
  QTY_DECIMAL_COUNT,
} from './limits.js';
import {canArchiveOrder} from './orderStatus.js';
import {
  isValidBankAccount,
  isValidBik,
  isValidCorrespondentAccount,
  isValidInn,
  isValidKpp,
  isValidOgrn,
} from './partyDetails.js';
import {
  getMaterialBilledKopecks,
  getMaterialCostKopecks,
  getWorkLineKopecks,
} from './totals.js';

const QTY_PRECISION_RULE = {
  field: 'qty',
  code: 'number_too_precise',
  message: `qty must have at most ${QTY_DECIMAL_COUNT} decimals`,
  isValid: ({qty}) => hasDecimalCount(qty, QTY_DECIMAL_COUNT),
};

// Bounding each line keeps the sum of MAX_ROWS_PER_ORDER lines a safe integer.
const createLineAmountRule = (field, getKopecks) => ({
  field,
  code: 'line_amount_too_large',
  message: `qty × ${field} must be at most ${MAX_AMOUNT_KOPECKS}`,
  isValid: record => getKopecks(record) <= MAX_AMOUNT_KOPECKS,
});

const createDetailRule = (field, isValidValue) => ({
  field,
  code: `${field}_invalid`,
  message: `${field} must be empty or have a valid format and checksum`,
  isValid: record =>
    record[field] === '' || isValidValue(record[field], record.bank_bik),
});

const PARTY_RULES = [
  createDetailRule('inn', isValidInn),
  createDetailRule('kpp', isValidKpp),
  createDetailRule('ogrn', isValidOgrn),
];

// The schema bounds one write, and a merge of several can exceed it.
const createDocumentNumberRule = field => ({
  field,
  code: 'invalid_value',
  message: `A number in ${field} must be at most ${MAX_DOCUMENT_NUMBER}`,
  isValid: order =>
    order[field].every(({number}) => number <= MAX_DOCUMENT_NUMBER),
});

const hasCorrectTotal = snapshot =>
  calculateSnapshotTotals(snapshot).totalKopecks === snapshot.total_kopecks;

const RULES_BY_TABLE = {
  accounts: [
    ...PARTY_RULES,
    createDetailRule('bank_bik', isValidBik),
    createDetailRule('bank_account', isValidBankAccount),
    createDetailRule('bank_correspondent_account', isValidCorrespondentAccount),
  ],
  clients: PARTY_RULES,
  orders: [
    {
      field: 'archived',
      code: 'order_not_archivable',
      message: 'archived requires status completed or cancelled',
      isValid: order => !order.archived || canArchiveOrder(order),
    },
    {
      field: 'discount_percent',
      code: 'number_too_precise',
      message: `discount_percent must have at most ${PERCENT_DECIMAL_COUNT} decimals`,
      isValid: order =>
        hasDecimalCount(order.discount_percent ?? 0, PERCENT_DECIMAL_COUNT),
    },
    {
      field: 'discount_kopecks',
      code: 'discount_conflict',
      message: 'discount_percent and discount_kopecks must not both be set',
      isValid: order =>
        order.discount_percent === null || order.discount_kopecks === null,
    },
    {
      field: 'agreed_estimate',
      code: 'invalid_value',
      message:
        'agreed_estimate.total_kopecks must equal its lines less the discount plus its materials',
      isValid: ({agreed_estimate: agreed}) =>
        [agreed, agreed?.amendment].filter(Boolean).every(hasCorrectTotal),
    },
    createDocumentNumberRule('invoices'),
    createDocumentNumberRule('stage_certificates'),
    {
      field: 'deleted_documents',
      code: 'invalid_value',
      message: `deleted_documents must have at most ${MAX_ROWS_PER_ORDER} items`,
      isValid: order => order.deleted_documents.length <= MAX_ROWS_PER_ORDER,
    },
  ],
  work_lines: [
    QTY_PRECISION_RULE,
    createLineAmountRule('price_kopecks', getWorkLineKopecks),
  ],
  materials: [
    QTY_PRECISION_RULE,
    createLineAmountRule('unit_cost_kopecks', getMaterialCostKopecks),
    createLineAmountRule('client_price_kopecks', getMaterialBilledKopecks),
  ],
  visits: [
    {
      field: 'ends_at',
      code: 'end_before_start',
      message: 'ends_at must be later than starts_at',
      isValid: visit => Date.parse(visit.ends_at) > Date.parse(visit.starts_at),
    },
  ],
};

/** @throws {DomainError} With the `code` and `field` of the first rule that `record` breaks. */
export function assertRecordRules(table, record) {
  const brokenRule = RULES_BY_TABLE[table]?.find(rule => !rule.isValid(record));
  if (brokenRule) {
    throw new DomainError(brokenRule.code, brokenRule.message, {
      field: brokenRule.field,
    });
  }
}
