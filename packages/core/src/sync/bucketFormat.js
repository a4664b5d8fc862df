// The stored form of a bucket. Work lines are the bulk of an account, and lists need only their sum,
// so an order's lines stay packed as text until code first reads `group.workLines`.
import {mapValues} from '@smetka/domain/collections';
import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {calculateEstimateTotals} from '@smetka/domain/totals';
import {memoizeByObject} from '../memoize.js';

/**
 * @typedef {object} PackedLines
 * @property {string} orderId
 * @property {string} rowsJson An array of field names, then an array of values per line.
 * @property {number | null} selectedWorkKopecks Null until the order itself has arrived.
 */

// Searching the text once per id costs as much as parsing it at about this many ids.
const MAX_SEARCHED_ID_COUNT = 20;

/** @returns {PackedLines} */
function packLines(group, orderId) {
  const {order, workLines} = group;
  const fields = Object.keys(Object.assign({}, ...workLines)).filter(
    field => field !== 'order_id',
  );
  const rows = workLines.map(line => fields.map(field => line[field]));
  return {
    orderId,
    rowsJson: JSON.stringify([fields, ...rows]),
    selectedWorkKopecks: order && calculateEstimateTotals(group).workKopecks,
  };
}

const unpackLines = memoizeByObject(({orderId, rowsJson}) => {
  const [fields, ...rows] = JSON.parse(rowsJson);
  return rows.map(values => {
    const line = {order_id: orderId};
    fields.forEach((field, index) => (line[field] = values[index]));
    return line;
  });
});

function packGroup(group, orderId) {
  return {
    records: mapValues(EMPTY_ORDER_GROUP, (_, key) =>
      key === 'workLines' ? undefined : group[key],
    ),
    packedLines: group.packedLines ?? packLines(group, orderId),
  };
}

// Shared by all groups, so that they have one shape and property access stays fast.
const WORK_LINES_DESCRIPTOR = {
  enumerable: true,
  get() {
    return unpackLines(this.packedLines);
  },
};

/** Of the three properties only `workLines` is enumerable, so an edited copy has plain lines and no outdated sum. */
function unpackGroup({records, packedLines}) {
  return Object.defineProperties(records, {
    workLines: WORK_LINES_DESCRIPTOR,
    selectedWorkKopecks: {value: packedLines.selectedWorkKopecks},
    packedLines: {value: packedLines},
  });
}

/** Returns false only when `group` has no work line with an id in the Set `ids`. It parses no lines. */
export function mayHaveWorkLines({packedLines}, ids) {
  return (
    !packedLines ||
    ids.size > MAX_SEARCHED_ID_COUNT ||
    [...ids].some(id => packedLines.rowsJson.includes(id))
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
