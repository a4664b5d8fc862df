// Selectors over all orders that recompute only the chunk of orders that an edit changed.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {concatArrays, isEqualArray} from '@smetka/domain/collections';
import {shallowEqual} from 'react-redux';
import {memoizeByObject} from '../../memoize.js';

// More than the date ranges that mounted screens select at one time.
const MAX_CACHED_ARGUMENT_COUNT = 8;

const isEqualPart = (left, right) => isEqualArray(left, right, shallowEqual);

/**
 * Returns a selector of one array per chunk: `listItems(groups, ...args)`.
 * Its result keeps its identity while the items stay shallowly equal.
 * @param {Function[]} inputSelectors selectGroupChunks or selectListedGroupChunks, then a selector for each of `args`.
 */
export function createPartsSelector(inputSelectors, listItems) {
  const getPartGetter = lruMemoize(
    (...args) => memoizeByObject(groups => listItems(groups, ...args)),
    {maxSize: MAX_CACHED_ARGUMENT_COUNT},
  );
  return createSelector(
    inputSelectors,
    (chunks, ...args) => chunks.map(getPartGetter(...args)),
    {
      memoize: lruMemoize,
      memoizeOptions: {
        maxSize: MAX_CACHED_ARGUMENT_COUNT,
        resultEqualityCheck: (left, right) =>
          isEqualArray(left, right, isEqualPart),
      },
    },
  );
}

/** Like createPartsSelector, with the parts concatenated. */
export function createChunkedSelector(inputSelectors, listItems) {
  return createSelector(
    [createPartsSelector(inputSelectors, listItems)],
    concatArrays,
  );
}
