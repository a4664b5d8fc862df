// The changes that accompany the save of an order or of one of its records. See changes.js.
import {createLocalInstant} from '@smetka/domain/dates';
import {buildOrderCopy} from '@smetka/domain/orderCopy';
import {buildVisitTimes, countVisitMinutes} from '@smetka/domain/visits';
import {createDelete, createInsert, createUpdate} from './changes.js';

/** An archived client must have no active orders, so new work takes the client out of the archive. */
export function buildClientUnarchiveChanges(client) {
  return client?.archived
    ? [createUpdate('clients', client, {archived: false})]
    : [];
}

/** Returns the times of the visit that the order form's fields book, or null. `draftVisit` sets its duration. */
export function getBookedTimes(
  {visit_date: date, visit_time: time},
  draftVisit,
) {
  return date && time
    ? buildVisitTimes(
        createLocalInstant(date, time),
        draftVisit ? countVisitMinutes(draftVisit) : undefined,
      )
    : null;
}

export function buildVisitChanges(orderId, fields, draftVisit) {
  const times = getBookedTimes(fields, draftVisit);
  if (!times) {
    return [];
  }
  return [
    createInsert('visits', {
      order_id: orderId,
      ...times,
      ...(draftVisit?.reminders && {reminders: draftVisit.reminders}),
    }),
  ];
}

/** Returns `orderInsert` with the pricing of `sourceGroup`, followed by the inserts of the copied children. */
export function buildCopyChanges(orderInsert, sourceGroup, {today, isPro}) {
  const orderId = orderInsert.record.id;
  const {orderFields, childrenByTable} = buildOrderCopy(sourceGroup, {
    orderId,
    today,
    isPro,
  });
  return [
    createInsert('orders', {
      ...orderInsert.fields,
      ...orderFields,
      id: orderId,
    }),
    ...Object.entries(childrenByTable).flatMap(([table, records]) =>
      records.map(fields => createInsert(table, fields)),
    ),
  ];
}

/** A record's `order_id` cannot change, so an insert of `fields` replaces a record that `change` moves to another order. */
export function replaceMovedRecord(change, fields) {
  const {table, op, record} = change;
  return op === 'update' && fields.order_id !== record.order_id
    ? [createInsert(table, fields), createDelete(table, record)]
    : [change];
}
