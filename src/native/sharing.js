// The system share sheet. Cancelling it resolves.
import Share from 'react-native-share';
import {CachesDirectoryPath, copyFile} from '@dr.pogodin/react-native-fs';
import {
  convertPathToUri,
  prepareDestination,
  removePath,
  resolvePath,
} from './filePaths';

// Android shares only from the cache directory, and the recipient sees the name of the copy.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Removes the shared copies of the files under the relative `directory`. */
export function removeSharedCopies(directory) {
  return removePath(`${SHARED_DIRECTORY}/${directory}`);
}

export const sharing = {
  async shareFile({path, fileName, mimeType}) {
    // The copy outlives this call, because the recipient reads it after the sheet closes.
    const copyPath = await prepareDestination(
      `${SHARED_DIRECTORY}/${path}/${fileName.replace(/[\\/:]/g, '-')}`,
    );
    await copyFile(resolvePath(path), copyPath);
    await Share.open({
      url: convertPathToUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
