// Erases the content and files of expired deletions. Their tombstones stay for devices that sync later.
import {lockAnyAccount} from '../database/accountTransaction.js';
import {RECORD_TABLE_NAMES} from '../database/records.js';
import {markFilesUnreferenced} from '../media/fileLifecycle.js';
import {findPhotoKeys} from '../media/mediaStorage.js';
import {getExpiryThreshold, queryDeletedRows} from './deletions.js';

/** Erases the expired deletions of one account that no other transaction has locked, and returns their count. */
export function eraseExpiredDeletions({database}) {
  const threshold = getExpiryThreshold();
  return database.transaction(async transaction => {
    const queryExpired = () =>
      transaction('deletions').where('deleted_at', '<=', threshold);
    const account = await lockAnyAccount(
      transaction,
      queryExpired().select('account_id'),
    );
    if (!account) {
      return 0;
    }
    const deletions = await queryExpired()
      .where({account_id: account.id})
      .delete('id');
    const queryRows = table =>
      queryDeletedRows(
        {transaction, account},
        table,
        deletions.map(deletion => deletion.id),
      );
    await markFilesUnreferenced(
      transaction,
      await findPhotoKeys(queryRows('photos')),
    );
    for (const table of RECORD_TABLE_NAMES.toReversed()) {
      await queryRows(table).delete();
    }
    return deletions.length;
  });
}
