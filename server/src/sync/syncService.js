// One sync request: applies its entries, then reads one page of changes, in one transaction.
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {isRefusedValueError} from '../database/connection.js';
import {ApiError} from '../http/errors.js';
import {formatCursor, resolveCursor} from './cursor.js';
import {pullChanges} from './pullChanges.js';
import {pushEntries, pushEntriesSeparately} from './pushEntries.js';

/**
 * @param {{id?: string, accountId: string}} session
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

  const runTransaction = applyEntries => {
    const openAccount =
      entries.length > 0 ? changeAccountRecords : readAccountRecords;
    const handleRequest = async scope => {
      const sinceVersion = await resolveCursor(scope, cursor);
      const {acknowledgedIds, rejections} = await applyEntries(scope, entries);
      const {records, deletedIds, untilVersion} = await pullChanges(
        scope,
        sinceVersion,
        entries,
      );
      const hasMore = untilVersion < scope.account.last_sync_version;
      return {
        acknowledged_ids: acknowledgedIds,
        rejections,
        records,
        deleted_ids: deletedIds,
        cursor: formatCursor(scope.account, untilVersion),
        has_more: hasMore,
        progress: hasMore ? untilVersion / scope.account.last_sync_version : 1,
        server_time: new Date().toISOString(),
      };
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
