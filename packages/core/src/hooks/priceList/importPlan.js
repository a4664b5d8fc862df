// What importing a parsed file would do to the price list.
import {indexById} from '@smetka/domain/collections';
import {mergePriceItems} from '@smetka/domain/priceList/merge';
import {createInsert, createUpdate} from '../../changes.js';

/** An insert is `{id, item}`. An update also has the `previous` item and the changed `fields`. */
export function buildImportPlan(existingItems, {price_items, row_errors}) {
  const existingItemsById = indexById(existingItems);
  const {inserts, updates, skippedCount} = mergePriceItems(
    existingItems,
    price_items,
    {
      shouldUpdateExisting: true,
    },
  );
  return {
    inserts: inserts.map((item, index) => ({id: `insert/${index}`, item})),
    updates: updates.map(({id, ...fields}) => {
      const previous = existingItemsById.get(id);
      return {id, item: {...previous, ...fields}, previous, fields};
    }),
    errors: row_errors.map(error => ({
      ...error,
      id: `error/${error.row_number}`,
    })),
    unchangedCount: skippedCount,
  };
}

export function buildImportChanges({inserts, updates}) {
  return [
    ...inserts.map(({item}) => createInsert('price_items', item)),
    ...updates.map(({previous, fields}) =>
      createUpdate('price_items', previous, fields),
    ),
  ];
}

/** Returns the text of `field` in an insert or an update: "450 ₽", or "400 ₽ → 450 ₽" when it changes. */
export function formatImportField(
  {item, previous},
  field,
  formatValue = String,
) {
  const isChanged =
    previous && previous[field] !== item[field] && previous[field] !== '';
  return isChanged
    ? `${formatValue(previous[field])} → ${formatValue(item[field])}`
    : formatValue(item[field]);
}
