// Confirmed records, split into hash buckets so that a change copies only a small part of the state.
// The shape is `{[collection]: {[bucketKey]: {[id]: value}}}`. The `orderGroups` collection holds an
// OrderGroup per order id, and `tombstones` holds the time at which each recent deletion arrived.
// Every other collection is a table, and holds the records without an order.
import {GROUP_KEYS_BY_TABLE} from '@smetka/domain/orderGroup';

export const EMPTY_BUCKETS = Object.freeze({
  orderGroups: {},
  accounts: {},
  clients: {},
  expenses: {},
  task_templates: {},
  price_items: {},
  tombstones: {},
});

/** Returns the id's last hexadecimal digits: 256 buckets of orders, and 16 of each other collection. */
export function getBucketKey(collection, id) {
  return id.slice(collection === 'orderGroups' ? -2 : -1);
}

/** Returns the id of the OrderGroup that holds `record`, or null when its table's collection holds it. */
export function getGroupId(table, record) {
  return table === 'orders' ? record.id : (record.order_id ?? null);
}

export function findBucketValue(buckets, collection, id) {
  return buckets[collection][getBucketKey(collection, id)]?.[id];
}

export function getGroupRecords(group, table) {
  if (table === 'orders') {
    return group.order ? [group.order] : [];
  }
  return group[GROUP_KEYS_BY_TABLE[table]] ?? [];
}

/** Returns every confirmed record of `table`. */
export function listTableRecords(buckets, table) {
  const listValues = collection =>
    Object.values(buckets[collection] ?? {}).flatMap(Object.values);
  return [
    ...listValues(table),
    ...listValues('orderGroups').flatMap(group =>
      getGroupRecords(group, table),
    ),
  ];
}

/** Returns `buckets` with `changedBuckets` in place. An unchanged collection keeps its identity. */
export function mergeBuckets(buckets, changedBuckets) {
  const merged = {...buckets};
  for (const [collection, bucketsByKey] of Object.entries(changedBuckets)) {
    // Immer does not descend into a frozen object. Otherwise it would visit every record.
    Object.values(bucketsByKey).forEach(Object.freeze);
    merged[collection] = Object.freeze({
      ...buckets[collection],
      ...bucketsByKey,
    });
  }
  return Object.freeze(merged);
}
