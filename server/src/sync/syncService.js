// One sync request: applies its entries, then reads one page of changes, in one transaction.
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {isRefusedValueError} from '../database/connection.js';
import {ApiError} from '../http/errors.js';
import {formatCursor, resolveCursor} from './cursor.js';
import {Page} from './Page.js';
import {pullChanges} from './pullChanges.js';
import {pushEntries, pushEntriesSeparately} from './pushEntries.js';

function buildResponse(
  account,
  {page, untilVersion, acknowledgedIds = [], rejections = []},
) {
  const hasMore = untilVersion < account.last_sync_version;
  return {
    page,
    acknowledged_ids: acknowledgedIds,
    rejections,
    cursor: formatCursor(account, untilVersion),
    fencing_token: account.fencing_token,
    has_more: hasMore,
    progress: hasMore ? untilVersion / account.last_sync_version : 1,
    server_time: new Date().toISOString(),
  };
}

async function handleRequest(scope, request, applyEntries) {
  const {transaction, account} = scope;
  const {cursor, fencing_token: fencingToken = account.fencing_token} = request;
  const sinceVersion = await resolveCursor(scope, cursor);
  // A request that was sent before a rejection can hold an entry that the user has since discarded.
  const entries = fencingToken === account.fencing_token ? request.entries : [];
  const {changes, ...results} = await applyEntries(scope, entries);
  if (results.rejections.length > 0) {
    await transaction('accounts')
      .where({id: account.id})
      .update({fencing_token: ++account.fencing_token});
  }
  return buildResponse(account, {
    ...results,
    ...(await pullChanges(scope, sinceVersion, entries, changes)),
  });
}

/**
 * Returns a SyncResponse of openapi/sync.yaml, with a `page` in place of its records and deleted ids.
 * @param {object} session The result of findSession.
 * @param {object} request A SyncRequest of openapi/sync.yaml.
 */
export async function syncAccount(context, session, request) {
  const {
    cursor,
    entries,
    expected_account_id: expectedAccountId = session.accountId,
  } = request;
  if (expectedAccountId !== session.accountId) {
    throw new ApiError(
      409,
      'account_mismatch',
      'expected_account_id is not the account of the session token',
    );
  }

  const {syncState} = session;
  const lastVersion = syncState.last_sync_version;
  if (entries.length === 0 && cursor === formatCursor(syncState, lastVersion)) {
    return buildResponse(syncState, {
      page: new Page(),
      untilVersion: lastVersion,
    });
  }

  const openAccount =
    entries.length > 0 ? changeAccountRecords : readAccountRecords;
  const runTransaction = applyEntries =>
    openAccount(
      context,
      session.accountId,
      scope => handleRequest(scope, request, applyEntries),
      session.id,
    );

  try {
    return await runTransaction(pushEntries);
  } catch (error) {
    if (!isRefusedValueError(error)) {
      throw error;
    }
    return runTransaction(pushEntriesSeparately);
  }
}
