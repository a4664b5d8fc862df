// Replaces and removes the logo that an account's documents show.
import {randomUUID} from 'node:crypto';
import {DomainError} from '@smetka/domain/errors';
import {hasProPlan} from '../accounts/accountService.js';
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {
  deleteUnreferencedFiles,
  markFilesUnreferenced,
  storeFiles,
} from '../media/fileLifecycle.js';
import {convertLogo} from './images.js';

async function replaceLogoPath(context, accountId, logoPath, markReferenced) {
  const previousKeys = await changeAccountRecords(
    context,
    accountId,
    async ({transaction, account, takeSyncVersion}) => {
      const keys = account.logo_path ? [account.logo_path] : [];
      await transaction('accounts')
        .where({id: accountId})
        .update({logo_path: logoPath, sync_version: takeSyncVersion()});
      await markReferenced?.(transaction);
      await markFilesUnreferenced(transaction, keys);
      return keys;
    },
  );
  await deleteUnreferencedFiles(context, previousKeys);
}

/** Returns the new `logo_path`. */
export async function uploadLogo(context, accountId, filePath) {
  const isPro = await readAccountRecords(context, accountId, ({account}) =>
    hasProPlan(account),
  );
  if (!isPro) {
    throw new DomainError('pro_required', 'A logo requires the Pro plan');
  }
  const logoPath = `${accountId}/logos/${randomUUID()}.png`;
  await storeFiles(
    context,
    {[logoPath]: await convertLogo(filePath)},
    markReferenced =>
      replaceLogoPath(context, accountId, logoPath, markReferenced),
  );
  return logoPath;
}

export function deleteLogo(context, accountId) {
  return replaceLogoPath(context, accountId, null);
}
