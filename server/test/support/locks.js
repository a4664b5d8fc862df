import {expect} from 'vitest';

const TIMEOUT_MS = 20_000;

/** Resolves when `expectedCount` queries on the server's database are waiting for a lock. */
export function waitForBlockedQueries({database}, expectedCount) {
  const listBlockedQueries = () =>
    database('pg_stat_activity').whereRaw(
      "datname = current_database() AND wait_event_type = 'Lock'",
    );
  return expect
    .poll(listBlockedQueries, {timeout: TIMEOUT_MS})
    .toHaveLength(expectedCount);
}
