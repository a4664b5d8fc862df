// What a copy of an order takes from the original: the planned work, and none of its history.
import {getWritableFields} from './tables.js';

const copyRecords = (table, records, fields) =>
  records.map(record => ({
    ...Object.fromEntries(
      getWritableFields(table).map(name => [name, record[name]]),
    ),
    ...fields,
  }));

/**
 * Returns the pricing fields and the child records of the copy `orderId`, without their ids.
 * Materials become not yet bought, so finances do not count them twice.
 * Without Pro, the copy has only the selected variant, and its tasks have no offsets.
 */
export function buildOrderCopy(
  {order, workLines, materials, tasks},
  {orderId, today, isPro},
) {
  return {
    orderFields: {
      discount_percent: order.discount_percent,
      discount_kopecks: order.discount_kopecks,
      ...(isPro && {
        selected_variant: order.selected_variant,
        variant_names: order.variant_names,
      }),
    },
    childrenByTable: {
      work_lines: copyRecords(
        'work_lines',
        workLines.filter(
          line => isPro || line.variant === order.selected_variant,
        ),
        {order_id: orderId, ...(!isPro && {variant: 1})},
      ),
      materials: copyRecords('materials', materials, {
        order_id: orderId,
        date: today,
        is_purchased: false,
      }),
      tasks: copyRecords('tasks', tasks, {
        order_id: orderId,
        done: false,
        due: null,
        ...(!isPro && {offset_days: null}),
      }),
    },
  };
}
