// What an order's status allows.
import {ACTIVE_ORDER_STATUSES} from './enums.js';

/** Returns whether `order` takes one of the free plan's slots. */
export function isActiveOrder(order) {
  return !order.archived && ACTIVE_ORDER_STATUSES.includes(order.status);
}

export function canArchiveOrder(order) {
  return !ACTIVE_ORDER_STATUSES.includes(order.status);
}

export function canArchiveClient(clientOrders) {
  return !clientOrders.some(isActiveOrder);
}

/** Returns the fields that set `status`. Reopening an archived order also unarchives it. */
export function buildStatusFields(status) {
  return canArchiveOrder({status}) ? {status} : {status, archived: false};
}
