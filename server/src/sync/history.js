// Which entry ids and commits the server keeps, and for how long.
import {isEqualValue} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {lockAnyAccount} from '../database/accountTransaction.js';
import {ApiError} from '../http/errors.js';

const HISTORY_RETENTION_MS = 180 * DAY_MS;

/** A replayed insert finds its record or the record's tombstone and changes nothing, so its id is not stored. */
export const needsReplayCheck = entry => entry.op !== 'insert';

/**
 * Returns the acknowledged_entries rows of `entries`. A row without `prunable_since` is permanent:
 * a replayed delete could remove a restored record, and a clamped update would get a later time.
 */
export function buildAcknowledgements(entries, serverTimeMs) {
  const serverTime = new Date(serverTimeMs).toISOString();
  return entries.filter(needsReplayCheck).map(({id, op, payload}) => ({
    id,
    prunable_since:
      op === 'update' && Date.parse(payload.updated_at) <= serverTimeMs
        ? serverTime
        : null,
  }));
}

/**
 * Once its id is pruned, a replayed update can change a field only by winning a tie.
 * @throws {ApiError} 409 when `timestamp` is old enough for that, and `nextRow` has such a change.
 */
export function assertNotPrunedReplay({prunedUntil}, row, nextRow, timestamp) {
  if (!prunedUntil || timestamp > prunedUntil) {
    return;
  }
  const field = Object.keys(nextRow).find(
    name =>
      row.field_timestamps?.[name] === timestamp &&
      !isEqualValue(row[name], nextRow[name]),
  );
  if (field) {
    throw new ApiError(
      409,
      'update_conflict',
      `${field} of record ${row.id} has another value from ${timestamp}`,
      {field},
    );
  }
}

/** Prunes the history of one account that no other transaction has locked, and returns the count of deleted rows. */
export function pruneHistory({database}) {
  const threshold = new Date(Date.now() - HISTORY_RETENTION_MS);
  return database.transaction(async transaction => {
    const queryEntries = () =>
      transaction('acknowledged_entries').where(
        'prunable_since',
        '<=',
        threshold,
      );
    const queryCommits = () =>
      transaction('commits').where('replaced_at', '<=', threshold);
    const account = await lockAnyAccount(
      transaction,
      queryEntries()
        .select('account_id')
        .unionAll(queryCommits().select('account_id')),
    );
    if (!account) {
      return 0;
    }
    await transaction('accounts')
      .where({id: account.id})
      .update({
        pruned_until: transaction.raw('greatest(pruned_until, ?)', [threshold]),
      });
    const entryCount = await queryEntries()
      .where({account_id: account.id})
      .delete();
    const commitCount = await queryCommits()
      .where({account_id: account.id})
      .delete();
    return entryCount + commitCount;
  });
}
