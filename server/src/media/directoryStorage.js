// Media storage in a local directory.
import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** @returns {import('./mediaStorage.js').MediaStorage} */
export function createDirectoryStorage(rootDirectory) {
  const getFilePath = key => path.join(rootDirectory, key);
  return {
    async writeObject(key, bytes) {
      const filePath = getFilePath(key);
      // A rename is atomic, so a reader never sees a partial file.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(temporaryPath, bytes, {flush: true});
      await rename(temporaryPath, filePath);
    },
    readObject: key =>
      readFile(getFilePath(key)).catch(error =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    deleteObject: key => rm(getFilePath(key), {force: true}),
  };
}
