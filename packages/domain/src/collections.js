// Array helpers that Hermes has no built-in for.

export function sumBy(items, getValue) {
  let sum = 0;
  for (let index = 0; index < items.length; index++) {
    sum += getValue(items[index]);
  }
  return sum;
}

/** Returns the sum of each property over `summaries`, which have the numeric properties of `emptySummary`. */
export function addSummaries(emptySummary, summaries) {
  return mapValues(emptySummary, (_, key) =>
    sumBy(summaries, summary => summary[key]),
  );
}

/** Flattens `arrays` by one level. Without a JIT, `concat` is many times faster than `flat` and `flatMap`. */
export function concatArrays(arrays) {
  return [].concat(...arrays);
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Returns a Map from each key to its items, both in their original order. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems) {
      keyItems.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  });
  return itemsByKey;
}

/** Returns an object with the keys of `object` and the values `getValue(value, key)`. */
export function mapValues(object, getValue) {
  const result = {};
  Object.keys(object).forEach(key => {
    result[key] = getValue(object[key], key);
  });
  return result;
}

export function indexById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

/** Compares two strings by code unit or two numbers. `localeCompare` can stall for seconds on Android. */
export function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns a copy of `items` in ascending order of `getKey`, which runs once per item. Stable. */
export function sortBy(items, getKey) {
  return items
    .map((item, index) => ({item, index, key: getKey(item)}))
    .sort(
      (left, right) =>
        compareValues(left.key, right.key) || left.index - right.index,
    )
    .map(({item}) => item);
}

/** Returns the index in `sortedItems` just after the last one that does not follow `item`, by binary search. */
export function findSortedIndex(sortedItems, item, compareItems) {
  let start = 0;
  let end = sortedItems.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compareItems(item, sortedItems[middle]) < 0) {
      end = middle;
    } else {
      start = middle + 1;
    }
  }
  return start;
}

/** Returns the first `count` of `items` in the order of `compareItems`, without sorting the others. */
export function takeSorted(items, count, compareItems) {
  const firstItems = [];
  items.forEach(item => {
    if (
      firstItems.length < count ||
      compareItems(item, firstItems[count - 1]) < 0
    ) {
      firstItems.splice(
        findSortedIndex(firstItems, item, compareItems),
        0,
        item,
      );
      firstItems.splice(count);
    }
  });
  return firstItems;
}

/** Returns the items that only `previous` has and those that only `next` has. It is fast when one short range differs. */
export function diffArrays(previous, next) {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < nextEnd && previous[start] === next[start]) {
    start++;
  }
  while (
    previousEnd > start &&
    nextEnd > start &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  const removedItems = new Set(previous.slice(start, previousEnd));
  const addedItems = next
    .slice(start, nextEnd)
    .filter(item => !removedItems.delete(item));
  return {removedItems: [...removedItems], addedItems};
}

export function isEqualArray(left, right, isEqualItem) {
  return (
    left === right ||
    (left.length === right.length &&
      left.every((item, index) => isEqualItem(item, right[index])))
  );
}

/** Returns whether two JSON values are deeply equal, ignoring the order of object keys. */
export function isEqualValue(left, right) {
  if (
    left === right ||
    left === null ||
    right === null ||
    typeof left !== 'object' ||
    typeof right !== 'object'
  ) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    Array.isArray(left) === Array.isArray(right) &&
    keys.length === Object.keys(right).length &&
    keys.every(key => isEqualValue(left[key], right[key]))
  );
}
