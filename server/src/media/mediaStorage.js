import {createDirectoryStorage} from './directoryStorage.js';
import {createS3Storage} from './s3Storage.js';

/**
 * Stores photos and logos. A key is a `storage_path` or `logo_path`, and starts with the account id.
 * Each key is written once, before any row refers to it, so a reader never sees a partial file.
 * @typedef {object} MediaStorage
 * @property {(key: string, bytes: Buffer) => Promise<void>} writeObject
 * @property {(key: string) => Promise<Buffer | null>} readObject
 * @property {(key: string) => Promise<void>} deleteObject
 */

/** @returns {MediaStorage} */
export function createMediaStorage(config) {
  return config.S3_BUCKET_URL
    ? createS3Storage(config)
    : createDirectoryStorage(config.MEDIA_DIRECTORY);
}

export function getThumbnailKey(storagePath) {
  return storagePath.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Returns the keys of all files of the photos that `photoQuery` selects. */
export async function findPhotoKeys(photoQuery) {
  const storagePaths = await photoQuery
    .whereNotNull('storage_path')
    .pluck('storage_path');
  return storagePaths.flatMap(storagePath => [
    storagePath,
    getThumbnailKey(storagePath),
  ]);
}
