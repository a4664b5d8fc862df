// The app's own files. Every `path` is relative and starts with the account id.
import {
  copyFile,
  exists,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  removePath,
  resolvePath,
} from './filePaths';
import {downloadFile, uploadFile} from './fileTransfers';
import {removeSharedCopies} from './sharing';

export const files = {
  importFile: async ({uri}, path) =>
    copyFile(
      convertUriToPath(uri),
      await prepareDestination(resolvePath(path)),
    ),
  writeTextFile: async (path, text) =>
    writeFile(await prepareDestination(resolvePath(path)), text, 'utf8'),
  hasFile: path => exists(resolvePath(path)),
  getFileUri: async path => convertPathToUri(resolvePath(path)),
  listFiles: async directory =>
    (await exists(resolvePath(directory)))
      ? readdir(resolvePath(directory))
      : [],
  removeFile: path => removePath(resolvePath(path)),
  async removeDirectory(directory) {
    await removePath(resolvePath(directory));
    await removeSharedCopies(directory);
  },
  uploadFile,
  downloadFile,
};
