// Array helpers that Hermes has no built-in for.

export function sumBy(items, getValue) {
  let sum = 0;
  for (let index = 0; index < items.length; index++) {
    sum += getValue(items[index]);
  }
  return sum;
}

/** Returns a Map from each key to its items, both in their original order. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (itemsByKey.has(key)) {
      itemsByKey.get(key).push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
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

/** Returns whether two JSON values are deeply equal, ignoring the order of object keys. */
export function isEqualValue(left, right) {
  if (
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
