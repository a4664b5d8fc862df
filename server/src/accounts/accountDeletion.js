import {revokeSessions} from '../auth/sessions.js';
import {changeAccountRecords} from '../database/accountTransaction.js';
import {ApiError} from '../http/errors.js';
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
      await transaction('deleted_accounts').insert({id: accountId});
      return keys;
    },
  );
  await deleteUnreferencedFiles(context, fileKeys);
}

/** @throws {ApiError} 401 `account_deleted`, on which a device erases its copy of the account. */
export async function assertAccountNotDeleted(database, accountId) {
  if (await database('deleted_accounts').where({id: accountId}).first()) {
    throw new ApiError(
      401,
      'account_deleted',
      `Account ${accountId} was deleted`,
    );
  }
}
