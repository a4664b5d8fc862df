// Stores the image of a synced photo record.
import {randomUUID} from 'node:crypto';
import {DomainError} from '@smetka/domain/errors';
import {FREE_PHOTO_LIMIT, hasFreePhotoSlot} from '@smetka/domain/plan';
import {hasProPlan} from '../accounts/accountService.js';
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {queryLiveRows} from '../database/records.js';
import {createRecordNotFoundError} from '../http/errors.js';
import {storeFiles} from '../media/fileLifecycle.js';
import {getThumbnailKey} from '../media/mediaStorage.js';
import {convertPhoto} from './images.js';

export async function requirePhoto(database, accountId, photoId) {
  const photo = await queryLiveRows(database, 'photos', accountId)
    .where({id: photoId})
    .first();
  if (!photo) {
    throw createRecordNotFoundError('photos', photoId);
  }
  return photo;
}

/** Returns the photo's row, provided that it already has an image or the plan allows one more. */
async function requireUploadablePhoto({transaction, account}, photoId) {
  const photo = await requirePhoto(transaction, account.id, photoId);
  const {count} = await queryLiveRows(transaction, 'photos', account.id)
    .where({order_id: photo.order_id})
    .count('storage_path')
    .first();
  if (
    !photo.storage_path &&
    !hasFreePhotoSlot(count, {isPro: hasProPlan(account)})
  ) {
    throw new DomainError(
      'photo_limit_reached',
      `The free plan allows at most ${FREE_PHOTO_LIMIT} photos in an order`,
    );
  }
  return photo;
}

/** Returns the photo's `storage_path`. A photo that already has an image keeps it. */
export async function uploadPhoto(context, accountId, photoId, filePath) {
  const {storage_path: existingPath} = await readAccountRecords(
    context,
    accountId,
    scope => requireUploadablePhoto(scope, photoId),
  );
  if (existingPath) {
    return existingPath;
  }
  const {photo, thumbnail} = await convertPhoto(filePath);
  const storagePath = `${accountId}/photos/${randomUUID()}.jpg`;
  const bytesByKey = {
    [storagePath]: photo,
    [getThumbnailKey(storagePath)]: thumbnail,
  };

  return storeFiles(context, bytesByKey, markReferenced =>
    changeAccountRecords(context, accountId, async scope => {
      // The account was not locked during the conversion, so the checks run again.
      const row = await requireUploadablePhoto(scope, photoId);
      if (row.storage_path) {
        return row.storage_path;
      }
      await queryLiveRows(scope.transaction, 'photos', accountId)
        .where({id: photoId})
        .update({
          storage_path: storagePath,
          sync_version: scope.takeSyncVersion(),
        });
      await markReferenced(scope.transaction);
      return storagePath;
    }),
  );
}
