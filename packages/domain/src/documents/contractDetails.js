// What a contract prints besides the estimate: its subject, parties and terms. An agreed estimate
// records them as `contract_details`, so a reprint matches the signed copy.
import {isEqualValue} from '../collections.js';
import {isProActive} from '../plan.js';
import {IDENTITY_FIELDS, TABLES} from '../tables.js';
import {getIndustryTexts, getPrintedAccount} from './context.js';

/**
 * `fixedFields` always print as recorded. A blank in one of `fillableGroups` takes the current value
 * while the rest of its group is unchanged, so details of two companies or two banks never mix.
 */
const RULES_BY_RECORD = {
  account: {
    defaults: TABLES.accounts.defaults,
    // No VAT, no warranty period and no extra terms are terms themselves, so they are not blanks.
    fixedFields: ['vat_rate', 'warranty_months', 'contract_terms'],
    fillableGroups: [
      ['industry'],
      ['business_name'],
      ['business_phone'],
      ['legal_form', ...IDENTITY_FIELDS],
      ['details'],
      ['bank_name', 'bank_bik', 'bank_account', 'bank_correspondent_account'],
    ],
  },
  client: {
    defaults: TABLES.clients.defaults,
    fixedFields: ['name'],
    // Each group has `id`, because an order can move to another client.
    fillableGroups: [
      ['id', 'phone'],
      ['id', 'address'],
      ['id', ...IDENTITY_FIELDS],
      ['id', 'details'],
    ],
  },
  order: {
    defaults: TABLES.orders.defaults,
    fixedFields: ['title'],
    fillableGroups: [['address']],
  },
};

const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

function pickDetails(recordName, record) {
  const {fixedFields, fillableGroups} = RULES_BY_RECORD[recordName];
  return pickFields(record, [...fixedFields, ...fillableGroups.flat()]);
}

/** Returns the value of `agreed_estimate.contract_details`. It has only what the plan prints `today`. */
export function buildContractDetails({account, client, group, today}) {
  const isPro = isProActive(account, today);
  return {
    account: pickDetails('account', getPrintedAccount(account, isPro)),
    client: pickDetails('client', client),
    order: pickDetails('order', group.order),
  };
}

function applyRecordedDetails(details, recordName, record) {
  const recorded = details?.[recordName];
  if (!recorded) {
    return record;
  }
  const {defaults, fillableGroups} = RULES_BY_RECORD[recordName];
  const isBlankOrUnchanged = field =>
    recorded[field] === defaults[field] || recorded[field] === record[field];
  const currentFields = fillableGroups
    .filter(fields => fields.every(isBlankOrUnchanged))
    .flat();
  return {...record, ...recorded, ...pickFields(record, currentFields)};
}

/**
 * Returns `record` as the contract of `order` prints it.
 * @param {'account' | 'client' | 'order'} recordName
 */
export function getContractRecord(order, recordName, record) {
  return applyRecordedDetails(
    order.agreed_estimate?.contract_details,
    recordName,
    record,
  );
}

/** Returns the document `context` with its records as `details`, from buildContractDetails, recorded them. */
export function applyContractDetails(context, details) {
  const account = applyRecordedDetails(details, 'account', context.account);
  return {
    ...context,
    ...getIndustryTexts(account),
    account,
    client: applyRecordedDetails(details, 'client', context.client),
    order: applyRecordedDetails(details, 'order', context.order),
  };
}

/** Returns whether the contract prints a recorded value that has been edited since. */
export function hasChangedContractDetails({account, client, group: {order}}) {
  return Object.entries({account, client, order}).some(
    ([recordName, record]) =>
      !isEqualValue(
        pickDetails(recordName, record),
        pickDetails(recordName, getContractRecord(order, recordName, record)),
      ),
  );
}
