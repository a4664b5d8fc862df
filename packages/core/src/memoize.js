/** Caches `computeValue(object)` until `object` is garbage-collected. Records and groups are immutable. */
export function memoizeByObject(computeValue) {
  const cache = new WeakMap();
  return object => {
    let value = cache.get(object);
    if (value === undefined) {
      value = computeValue(object);
      cache.set(object, value);
    }
    return value;
  };
}
