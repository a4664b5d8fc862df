import {createDirectoryStorage} from './directoryStorage.js';

/**
 * Stores photos and logos. A key is a `storage_path` or `logo_path`, and starts with the account id.
 * @typedef {object} MediaStorage
 * @property {(key: string, bytes: Buffer) => Promise<void>} writeObject
 * @property {(key: string) => Promise<Buffer | null>} readObject
 * @property {(key: string) => Promise<void>} deleteObject
 */

/** @returns {MediaStorage} */
export function createMediaStorage(config) {
  return createDirectoryStorage(config.MEDIA_DIRECTORY);
}

export function getThumbnailKey(storagePath) {
  return storagePath.replace(/\.jpg$/, '.thumbnail.jpg');
}
