// What the free plan allows. The app checks a change first, and the server decides with the same rules.
import {isEqualValue} from './collections.js';
import {DomainError} from './errors.js';
import {isActiveOrder} from './orderStatus.js';
import {IDENTITY_FIELDS, TABLES} from './tables.js';

export const FREE_CLIENT_LIMIT = 5;
export const FREE_ORDER_LIMIT = 5;
export const FREE_PHOTO_LIMIT = 10;

const SLOT_RULES = {
  clients: {
    limit: FREE_CLIENT_LIMIT,
    code: 'client_limit_reached',
    isCounted: client => !client.archived,
  },
  orders: {
    limit: FREE_ORDER_LIMIT,
    code: 'order_limit_reached',
    isCounted: isActiveOrder,
  },
};

/** Fields that only Pro may move away from their default. A value that is already set stays editable. */
export const PRO_FIELDS = {
  accounts: [
    'legal_form',
    ...IDENTITY_FIELDS,
    'details',
    'bank_name',
    'bank_bik',
    'bank_account',
    'bank_correspondent_account',
  ],
  orders: ['stage_certificates', 'invoices'],
  work_lines: ['variant'],
  tasks: ['offset_days'],
};

export function isProActive(account, today) {
  return (
    account.plan === 'pro' &&
    (account.pro_until === null || account.pro_until >= today)
  );
}

/** Returns 1 when replacing `previous` with `next` takes a slot of `table`, -1 when it frees one, else 0. */
export function getSlotDelta(table, previous, next) {
  const countSlots = record =>
    record && SLOT_RULES[table]?.isCounted(record) ? 1 : 0;
  return countSlots(next) - countSlots(previous);
}

/**
 * Returns whether one more record of `table` fits the plan.
 * @param {'clients' | 'orders'} table
 * @param {{isPro: boolean, usage: {clients: number, orders: number}}} plan
 */
export function hasFreeSlot(table, {isPro, usage}) {
  return isPro || usage[table] < SLOT_RULES[table].limit;
}

/** Returns whether the plan allows one more photo in an order that has `photoCount`. */
export function hasFreePhotoSlot(photoCount, {isPro}) {
  return isPro || photoCount < FREE_PHOTO_LIMIT;
}

/** Returns whether a change that failed with the error `code` would now pass the rules of `plan`. */
export function isPlanErrorResolved(code, plan) {
  const table = Object.keys(SLOT_RULES).find(
    name => SLOT_RULES[name].code === code,
  );
  return table
    ? hasFreeSlot(table, plan)
    : code === 'pro_required' && plan.isPro;
}

export function isPlanErrorCode(code) {
  return [
    'client_limit_reached',
    'order_limit_reached',
    'photo_limit_reached',
    'pro_required',
  ].includes(code);
}

function findNewProField({table, previous, next, parent}) {
  // After a downgrade, the order's chosen estimate still takes new lines.
  if (table === 'work_lines' && next.variant === parent?.selected_variant) {
    return undefined;
  }
  const isSet = (record, field) =>
    !isEqualValue(record[field], TABLES[table].defaults[field]);
  return PRO_FIELDS[table]?.find(
    field => isSet(next, field) && !(previous && isSet(previous, field)),
  );
}

/** Returns whether the plan allows a new line in `variant` of `order`. */
export function canInsertWorkLine(order, variant, {isPro}) {
  return (
    isPro ||
    !findNewProField({table: 'work_lines', next: {variant}, parent: order})
  );
}

/**
 * @param {{table: string, previous?: object, next: object, parent?: object}} change
 *   `previous` is absent for an insert. `parent` is the record that `next` belongs to.
 * @param {{isPro: boolean, usage: {clients: number, orders: number}}} plan Usage before the change.
 * @throws {DomainError} `client_limit_reached`, `order_limit_reached` or `pro_required`.
 */
export function assertPlanAllowsChange(change, plan) {
  if (plan.isPro) {
    return;
  }
  const {table, previous, next} = change;
  if (getSlotDelta(table, previous, next) > 0 && !hasFreeSlot(table, plan)) {
    const {code, limit} = SLOT_RULES[table];
    throw new DomainError(
      code,
      `The free plan allows at most ${limit} active ${table}`,
    );
  }
  if (table === 'expenses' && !previous) {
    throw new DomainError(
      'pro_required',
      'Inserting into expenses requires the Pro plan',
    );
  }
  const field = findNewProField(change);
  if (field) {
    throw new DomainError(
      'pro_required',
      `Setting ${table}.${field} requires the Pro plan`,
      {field},
    );
  }
}
