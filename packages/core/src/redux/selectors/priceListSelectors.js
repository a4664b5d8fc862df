// The price list grouped by work type.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy} from '@smetka/domain/collections';
import {normalizeText} from '@smetka/domain/text';
import {
  searchPriceItems,
  selectSortedPriceItems,
} from './priceItemSelectors.js';

const LAST_SORT_KEY = '\uFFFF';

/** Returns `{workType, items}` in alphabetical order. Items without a work type come last. */
export const selectPriceGroups = createSelector(
  [selectSortedPriceItems],
  sortedItems =>
    sortBy(
      [...groupBy(sortedItems, item => item.work_type)],
      ([workType]) => normalizeText(workType) || LAST_SORT_KEY,
    ).map(([workType, items]) => ({workType, items})),
);

/** Returns a heading row and the item rows of each group that has a match for `query`. */
export function buildPriceRows(groups, query) {
  return groups.flatMap(({workType, items}) => {
    const matches = searchPriceItems(items, query);
    if (matches.length === 0) {
      return [];
    }
    return [
      {
        id: `workType/${workType}`,
        type: 'workType',
        workType,
        count: matches.length,
      },
      ...matches.map((item, index) => ({
        id: item.id,
        type: 'item',
        item,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      })),
    ];
  });
}
