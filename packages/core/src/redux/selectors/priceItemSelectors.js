// The price list, sorted and searchable.
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy} from '@smetka/domain/collections';
import {
  buildSearchText,
  createSearchPredicate,
  normalizeText,
} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {selectListedPriceItems} from './recordSelectors.js';

const getSortKey = memoizeByObject(item => normalizeText(item.name));
const getSearchText = memoizeByObject(item =>
  buildSearchText([item.name, item.work_type]),
);

/** Returns the non-empty values of `field`, most frequent first. */
function listFieldValues(items, field) {
  const groups = [...groupBy(items, item => item[field])].filter(
    ([value]) => value !== '',
  );
  return sortBy(groups, ([, groupItems]) => -groupItems.length).map(
    ([value]) => value,
  );
}

export const selectSortedPriceItems = createSelector(
  [selectListedPriceItems],
  items => sortBy(items, getSortKey),
);

export const selectPriceItemWorkTypes = createSelector(
  [selectSortedPriceItems],
  items => listFieldValues(items, 'work_type'),
);

export const selectPriceItemUnits = createSelector(
  [selectSortedPriceItems],
  items => listFieldValues(items, 'unit'),
);

/** Returns the `items` whose name or work type matches `query`. Names that start with it come first. */
export function searchPriceItems(items, query) {
  const prefix = normalizeText(query);
  if (prefix === '') {
    return items;
  }
  const isMatch = createSearchPredicate(query);
  const prefixMatches = [];
  const otherMatches = [];
  for (const item of items) {
    const searchText = getSearchText(item);
    if (searchText.startsWith(prefix)) {
      prefixMatches.push(item);
    } else if (isMatch(searchText)) {
      otherMatches.push(item);
    }
  }
  return prefixMatches.concat(otherMatches);
}
