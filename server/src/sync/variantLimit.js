// The free plan keeps an order's estimate variants and adds none. Only the server checks this, because the apps offer no such edit.
import {DomainError} from '@smetka/domain/errors';
import {getVariantNumbers} from '@smetka/domain/estimate';

const VARIANT_FIELDS = ['variant', 'selected_variant', 'variant_names'];

/** Returns the ids of the orders that assertNoNewVariant needs in `batch`, each with all of its work lines. */
export function listVariantOrderIds(batch, entries) {
  if (batch.plan.isPro) {
    return [];
  }
  return entries
    .filter(
      ({table, op, payload}) =>
        (table === 'work_lines' && op === 'insert') ||
        VARIANT_FIELDS.some(field => field in payload),
    )
    .map(({table, payload}) =>
      table === 'orders'
        ? payload.id
        : (batch.findRow(table, payload.id) ?? payload).order_id,
    )
    .filter(Boolean);
}

/** Returns the order that `next` is or belongs to and the variants that `next` names, unless those are unchanged. */
function describeVariantChange(batch, table, previous, next) {
  if (VARIANT_FIELDS.every(field => next[field] === previous?.[field])) {
    return undefined;
  }
  return table === 'orders'
    ? {
        // A new order starts with its selected variant.
        order: previous ?? {...next, variant_names: {}},
        variants: getVariantNumbers({order: next, workLines: []}),
      }
    : {order: batch.findRow('orders', next.order_id), variants: [next.variant]};
}

/** @throws {DomainError} `pro_required` when a free account's change adds a variant to an order. */
export function assertNoNewVariant(batch, table, previous, next) {
  const change =
    !batch.plan.isPro && describeVariantChange(batch, table, previous, next);
  if (!change) {
    return;
  }
  const {order, variants} = change;
  const existingVariants = getVariantNumbers({
    order,
    workLines: batch.findChildren('work_lines', [order]),
  });
  const newVariant = variants.find(
    variant => !existingVariants.includes(variant),
  );
  if (newVariant) {
    throw new DomainError(
      'pro_required',
      `Adding variant ${newVariant} to order ${order.id} requires the Pro plan`,
    );
  }
}
