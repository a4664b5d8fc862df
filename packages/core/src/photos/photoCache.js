// Keeps every image that was shown, so that it opens offline.
import {DomainError} from '@smetka/domain/errors';
import {Semaphore} from 'async-mutex';
import {downloadPhoto} from '../services/photoService.js';
import {getPhotoPath} from './photoPaths.js';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

/** Returns `loadPhotoPath(photo, size)`, which resolves with the path of a local file and downloads a missing one. */
export function createPhotoCache({id: accountId, api}, files) {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const downloadsByPath = new Map();
  let requestCount = 0;

  function downloadOnce(request) {
    const {path} = request;
    if (!downloadsByPath.has(path)) {
      // The latest request has the highest priority, because its photo is the one on screen.
      const download = semaphore.runExclusive(
        () => downloadPhoto(api, request),
        1,
        ++requestCount,
      );
      downloadsByPath.set(
        path,
        download.finally(() => downloadsByPath.delete(path)),
      );
    }
    return downloadsByPath.get(path);
  }

  return async function loadPhotoPath(
    {id: photoId, storage_path: storagePath},
    size,
  ) {
    const path = getPhotoPath(accountId, photoId, size);
    for (const localPath of new Set([path, getPhotoPath(accountId, photoId)])) {
      if (await files.hasFile(localPath)) {
        return localPath;
      }
    }
    if (!storagePath) {
      throw new DomainError(
        'photo_not_uploaded',
        `Photo ${photoId} has no local file and no storage_path`,
      );
    }
    await downloadOnce({photoId, size, path});
    return path;
  };
}
