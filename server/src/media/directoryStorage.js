// Media storage in a local directory.
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

const OWNER_ONLY_MODE = 0o700;

/** @returns {import('./mediaStorage.js').MediaStorage} */
export function createDirectoryStorage(rootDirectory) {
  const getFilePath = key => path.join(rootDirectory, key);
  return {
    async writeObject(key, bytes) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), {
        recursive: true,
        mode: OWNER_ONLY_MODE,
      });
      await writeFile(filePath, bytes, {flush: true});
    },
    readObject: key =>
      readFile(getFilePath(key)).catch(error =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    deleteObject: key => rm(getFilePath(key), {force: true}),
  };
}
