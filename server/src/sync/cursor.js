// A cursor is "<sync version>:<id of the account's last commit>". It never holds a clock value.
import {ApiError} from '../http/errors.js';

const CURSOR_PATTERN =
  /^(\d{1,15}):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})?$/;

/** Precedes every row, including the account row, which starts at version 0. */
export const INITIAL_VERSION = -1;

export function formatCursor(account, version) {
  return `${version}:${account.last_commit_id ?? ''}`;
}

/**
 * Returns the sync version of `cursor`.
 * @throws {ApiError} 409 when the database lacks a commit that the client has seen, after a restore or pruning.
 */
export async function resolveCursor({transaction, account}, cursor) {
  if (!cursor) {
    return INITIAL_VERSION;
  }
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw new ApiError(
      400,
      'invalid_request',
      'cursor must be a value from a sync response',
      {field: 'cursor'},
    );
  }
  const version = Number(match[1]);
  const commitId = match[2];
  const isKnownCommit =
    !commitId ||
    commitId === account.last_commit_id ||
    (await transaction('commits')
      .where({account_id: account.id, id: commitId})
      .first());
  if (!isKnownCommit || version > account.last_sync_version) {
    throw new ApiError(
      409,
      'history_diverged',
      'cursor refers to a commit that this database does not have',
    );
  }
  return version;
}
