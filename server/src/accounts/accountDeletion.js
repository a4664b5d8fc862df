import {revokeSessions} from '../auth/sessions.js';
import {changeAccountRecords} from '../database/accountTransaction.js';
import {
  deleteUnreferencedFiles,
  markFilesUnreferenced,
} from '../media/fileLifecycle.js';
import {findPhotoKeys} from '../media/mediaStorage.js';

/** Erases the account and its files. Foreign keys cascade to its rows in every other table. */
export async function deleteAccount(context, accountId) {
  const fileKeys = await changeAccountRecords(
    context,
    accountId,
    async ({transaction, account}) => {
      const keys = await findPhotoKeys(
        transaction('photos').where({account_id: accountId}),
      );
      if (account.logo_path) {
        keys.push(account.logo_path);
      }
      await markFilesUnreferenced(transaction, keys);
      await revokeSessions(transaction, {account_id: accountId});
      await transaction('accounts').where({id: accountId}).delete();
      return keys;
    },
  );
  await deleteUnreferencedFiles(context, fileKeys);
}
