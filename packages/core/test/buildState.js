import {EMPTY_BUCKETS, applyPage, mergeBuckets} from '../src/sync/buckets.js';

/** Returns a store state in which `records`, by table, are confirmed on top of `buckets`. */
export function buildState(
  records,
  {buckets = EMPTY_BUCKETS, outbox = [], today = '2027-01-18'} = {},
) {
  return {
    today,
    replica: {
      buckets: mergeBuckets(
        buckets,
        applyPage(buckets, {records, deleted_ids: {}}),
      ),
      outbox,
    },
  };
}
