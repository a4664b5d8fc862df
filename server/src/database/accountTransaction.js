// The account's row lock orders all writes to its records, so sync versions become visible in order.
import {randomUUID} from 'node:crypto';
import {ApiError} from '../http/errors.js';
import {buildColumnList} from './records.js';

/** The PostgreSQL notification channel on which commits are announced. */
export const CHANGE_CHANNEL = 'account_changed';

// A prepared statement fails once the type of a result column changes, so the result is one JSON value.
const buildAccountSql = lockClause => `
  SELECT to_json(account) AS account FROM (
    SELECT ${buildColumnList('accounts')}, sync_version, last_sync_version, last_commit_id, last_order_number,
      fencing_token, format_timestamp(pruned_until) AS pruned_until
    FROM accounts WHERE id = ? ${lockClause}
  ) AS account`;

const ACCOUNT_SQL_BY_NAME = {
  select_account: buildAccountSql(''),
  lock_account: buildAccountSql('FOR NO KEY UPDATE'),
};

function recordCommit(transaction, account, sourceSessionId) {
  return transaction
    .raw(
      `WITH replaced_commit AS (
       INSERT INTO commits (account_id, id, replaced_at)
       SELECT id, last_commit_id, :now FROM accounts WHERE id = :id AND last_commit_id IS NOT NULL
     )
     UPDATE accounts
     SET last_commit_id = :last_commit_id,
         last_sync_version = :last_sync_version,
         last_order_number = :last_order_number
     WHERE id = :id
     RETURNING pg_notify('${CHANGE_CHANNEL}', :notification)`,
      {
        ...account,
        now: new Date(),
        notification: JSON.stringify({accountId: account.id, sourceSessionId}),
      },
    )
    .options({name: 'record_commit'});
}

async function requireAccount(transaction, name, accountId) {
  const {rows} = await transaction
    .raw(ACCOUNT_SQL_BY_NAME[name], [accountId])
    .options({name});
  if (rows.length === 0) {
    throw new ApiError(401, 'unauthorized', 'The account no longer exists');
  }
  return rows[0].account;
}

/** Runs `readRecords({transaction, account})` on one snapshot. It takes no lock, so it neither delays a writer nor writes to disk. */
export function readAccountRecords({database}, accountId, readRecords) {
  return database.transaction(
    async transaction => {
      const account = await requireAccount(
        transaction,
        'select_account',
        accountId,
      );
      return readRecords({transaction, account});
    },
    {isolationLevel: 'repeatable read', readOnly: true},
  );
}

/**
 * Runs `changeRecords({transaction, account, takeSyncVersion})` as the account's only writer.
 * Each changed row must store `takeSyncVersion()` as its `sync_version`, or clients will not receive it.
 * After the commit, the account's open clients other than `sourceSessionId` are told to sync.
 */
export function changeAccountRecords(
  {database},
  accountId,
  changeRecords,
  sourceSessionId,
) {
  return database.transaction(async transaction => {
    const account = await requireAccount(
      transaction,
      'lock_account',
      accountId,
    );
    const commitId = randomUUID();
    const takeSyncVersion = () => {
      account.last_commit_id = commitId;
      return ++account.last_sync_version;
    };
    const result = await changeRecords({transaction, account, takeSyncVersion});
    if (account.last_commit_id === commitId) {
      await recordCommit(transaction, account, sourceSessionId);
    }
    return result;
  });
}

/** Locks one of the accounts that `accountIdQuery` selects and no other transaction has locked. Returns its `{id}`, or undefined. */
export function lockAnyAccount(transaction, accountIdQuery) {
  return transaction('accounts')
    .whereIn('id', accountIdQuery)
    .forNoKeyUpdate()
    .skipLocked()
    .first('id');
}
