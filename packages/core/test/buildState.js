import {EMPTY_BUCKETS} from '../src/sync/buckets.js';
import {applyPatches} from '../src/sync/patches.js';

/** Returns a store state in which `records`, by table, are confirmed on top of `buckets`. */
export function buildState(
  records,
  {buckets = EMPTY_BUCKETS, outbox = [], today = '2027-01-18'} = {},
) {
  return {
    today,
    replica: {
      buckets: applyPatches(buckets, [{records}]),
      outbox,
    },
  };
}
