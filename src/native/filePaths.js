// Absolute paths stay inside src/native, because the iOS container moves between app updates.
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export function resolvePath(path) {
  return `${DocumentDirectoryPath}/accounts/${path}`;
}

export function convertPathToUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Removes a file or a directory. `unlink` rejects a missing path. */
export async function removePath(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Creates the parent directory and removes the old file: iOS rejects an existing destination. */
export async function prepareDestination(absolutePath) {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removePath(absolutePath);
  return absolutePath;
}
