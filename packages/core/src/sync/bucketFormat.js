// The stored form of a bucket. Work lines and materials are the bulk of an account, and the first screen
// needs only the total that they make, so they stay packed as text until code first reads them.
import {mapValues} from '@smetka/domain/collections';
import {
  EMPTY_ORDER_GROUP,
  GROUP_KEYS_BY_TABLE,
} from '@smetka/domain/orderGroup';
import {calculateEstimateTotals} from '@smetka/domain/totals';
import {memoizeByObject} from '../memoize.js';

/**
 * @typedef {object} PackedEstimate
 * @property {string} orderId
 * @property {string} workLines A result of packRecords.
 * @property {string} materials A result of packRecords.
 * @property {object | null} totals From calculateEstimateTotals. Null until the order itself has arrived.
 */

// Searching the text once per id costs as much as parsing it at about this many ids.
const MAX_SEARCHED_ID_COUNT = 20;

/** Returns the JSON of an array of field names, followed by an array of values per record. */
function packRecords(records) {
  const fields = Object.keys(Object.assign({}, ...records)).filter(
    field => field !== 'order_id',
  );
  const rows = records.map(record => fields.map(field => record[field]));
  return JSON.stringify([fields, ...rows]);
}

function unpackRecords(json, orderId) {
  const rows = JSON.parse(json);
  const fields = rows.shift();
  return rows.map(values => {
    const record = {order_id: orderId};
    for (let index = 0; index < fields.length; index++) {
      record[fields[index]] = values[index];
    }
    return record;
  });
}

function packGroup(group, orderId) {
  const packedEstimate = group.packedEstimate ?? {
    orderId,
    workLines: packRecords(group.workLines),
    materials: packRecords(group.materials),
    totals: group.order && calculateEstimateTotals(group),
  };
  const records = mapValues(EMPTY_ORDER_GROUP, (_, key) =>
    key in packedEstimate ? undefined : group[key],
  );
  return {records, packedEstimate};
}

function createLazyProperty(key) {
  const getRecords = memoizeByObject(packedEstimate =>
    unpackRecords(packedEstimate[key], packedEstimate.orderId),
  );
  return {
    enumerable: true,
    get() {
      return getRecords(this.packedEstimate);
    },
  };
}

// Shared by all groups, so that they have one shape and property access stays fast.
const LAZY_WORK_LINES = createLazyProperty('workLines');
const LAZY_MATERIALS = createLazyProperty('materials');

/** The last two properties are not enumerable, so an edited copy has plain records and no outdated totals. */
function unpackGroup({records, packedEstimate}) {
  return Object.defineProperties(records, {
    workLines: LAZY_WORK_LINES,
    materials: LAZY_MATERIALS,
    storedTotals: {value: packedEstimate.totals},
    packedEstimate: {value: packedEstimate},
  });
}

/** Returns false only when `group` has no record of `table` with an id in the Set `ids`. It parses nothing. */
export function mayHaveRecords(group, table, ids) {
  const json = group.packedEstimate?.[GROUP_KEYS_BY_TABLE[table]];
  return (
    !json ||
    ids.size > MAX_SEARCHED_ID_COUNT ||
    [...ids].some(id => json.includes(id))
  );
}

export function serializeBucket(collection, bucket) {
  return JSON.stringify(
    collection === 'orderGroups' ? mapValues(bucket, packGroup) : bucket,
  );
}

export function parseBucket(collection, json) {
  const bucket = JSON.parse(json);
  return collection === 'orderGroups' ? mapValues(bucket, unpackGroup) : bucket;
}
