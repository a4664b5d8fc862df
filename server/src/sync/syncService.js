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
    has_more: hasMore,
    progress: hasMore ? untilVersion / account.last_sync_version : 1,
    server_time: new Date().toISOString(),
  };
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

  const runTransaction = applyEntries => {
    const openAccount =
      entries.length > 0 ? changeAccountRecords : readAccountRecords;
    const handleRequest = async scope => {
      const sinceVersion = await resolveCursor(scope, cursor);
      const {changes, ...results} = await applyEntries(scope, entries);
      return buildResponse(scope.account, {
        ...results,
        ...(await pullChanges(scope, sinceVersion, entries, changes)),
      });
    };
    return openAccount(context, session.accountId, handleRequest, session.id);
  };

  try {
    return await runTransaction(pushEntries);
  } catch (error) {
    if (!isRefusedValueError(error)) {
      throw error;
    }
    return runTransaction(pushEntriesSeparately);
  }
}
