// The changes that edit an order's estimate. See changes.js.
import {indexById} from '@smetka/domain/collections';
import {
  buildVariantNameFields,
  buildVariantRemovalFields,
} from '@smetka/domain/estimateVariants';
import {normalizeText} from '@smetka/domain/text';
import {createDelete, createInsert, createUpdate} from './changes.js';
import {getListedLines} from './redux/selectors/estimateSelectors.js';

function createLineInsert(order, variant, line) {
  const {name, unit, qty, price_kopecks, price_item_id, section, sort} = line;
  return createInsert('work_lines', {
    order_id: order.id,
    variant,
    name,
    unit,
    qty,
    price_kopecks,
    price_item_id,
    section,
    sort,
  });
}

/**
 * Returns the changes that turn the lines of `variant` into the result of `arrangeLines(lines)`.
 * A line with no id, or an unknown one, is inserted with a new id. An omitted line is deleted.
 * @param {(lines: object[]) => object[]} arrangeLines See @smetka/domain/estimateLayout.
 */
export function buildLineChanges(group, variant, arrangeLines) {
  const lines = getListedLines(group, variant);
  const omittedLinesById = indexById(lines);
  const changes = [];
  for (const line of arrangeLines(lines)) {
    const previous = omittedLinesById.get(line.id);
    omittedLinesById.delete(line.id);
    if (!previous) {
      changes.push(createLineInsert(group.order, variant, line));
    } else if (line !== previous) {
      changes.push(
        createUpdate('work_lines', previous, {
          section: line.section,
          sort: line.sort,
        }),
      );
    }
  }
  omittedLinesById.forEach(line =>
    changes.push(createDelete('work_lines', line)),
  );
  return changes;
}

/** Adds `variant`, with a copy of the lines of `sourceVariant` when that is given. */
export function buildNewVariantChanges(group, {variant, name, sourceVariant}) {
  const {order} = group;
  return [
    createUpdate('orders', order, buildVariantNameFields(order, variant, name)),
    ...getListedLines(group, sourceVariant).map(line =>
      createLineInsert(order, variant, line),
    ),
  ];
}

/** Deletes only the lines that this device has, so a line added elsewhere survives and keeps the variant. */
export function buildVariantRemovalChanges(group, variant) {
  return [
    createUpdate(
      'orders',
      group.order,
      buildVariantRemovalFields(group, variant),
    ),
    ...buildLineChanges(group, variant, () => []),
  ];
}

/** Returns the change that puts a line in the price list. An item with its name and unit gets its price. */
export function buildPriceItemChange(priceItems, {name, unit, price_kopecks}) {
  const normalizedName = normalizeText(name);
  const existingItem = priceItems.find(
    item => item.unit === unit && normalizeText(item.name) === normalizedName,
  );
  return existingItem
    ? createUpdate('price_items', existingItem, {price_kopecks})
    : createInsert('price_items', {name, unit, price_kopecks});
}
