// Streams files between the disk and the API. A transfer resolves on any HTTP status.
import {
  IDLE_TIMEOUT_MS,
  runWithIdleTimeout,
} from '@smetka/core/services/idleTimeout';
import BlobUtil from 'react-native-blob-util';
import {
  CachesDirectoryPath,
  exists,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {prepareDestination, removePath, resolvePath} from './filePaths';

let downloadCount = 0;

/**
 * Awaits `task` and cancels it after IDLE_TIMEOUT_MS without progress.
 * On Android, blob-util's `timeout` option does not cover reading a download.
 */
function runTransfer(task, onUploadProgress) {
  return runWithIdleTimeout(
    restartTimer =>
      task.progress(restartTimer).uploadProgress((sent, total) => {
        restartTimer();
        onUploadProgress?.(sent / total);
      }),
    () => task.cancel(),
  );
}

function getHeaders(response) {
  return Object.fromEntries(
    Object.entries(response.info().headers).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
}

function readJsonBody(response) {
  return getHeaders(response)['content-type']?.includes('json')
    ? response.json()
    : null;
}

export async function uploadFile({path, url, method, headers, onProgress}) {
  const absolutePath = resolvePath(path);
  // Android would send a missing file as an empty body.
  if (!(await exists(absolutePath))) {
    throw new Error(`No file at path ${path}`);
  }
  const response = await runTransfer(
    BlobUtil.config({timeout: IDLE_TIMEOUT_MS}).fetch(
      method,
      url,
      headers,
      BlobUtil.wrap(absolutePath),
    ),
    onProgress,
  );
  return {status: response.info().status, body: await readJsonBody(response)};
}

export async function downloadFile({url, path, headers}) {
  // An error body or a partial download must not replace the file at `path`.
  downloadCount += 1;
  const temporaryPath = `${CachesDirectoryPath}/download-${downloadCount}`;
  try {
    const response = await runTransfer(
      BlobUtil.config({path: temporaryPath, timeout: IDLE_TIMEOUT_MS}).fetch(
        'GET',
        url,
        headers,
      ),
    );
    const result = {
      status: response.info().status,
      headers: getHeaders(response),
    };
    if (result.status !== 200) {
      return {...result, body: await readJsonBody(response)};
    }
    await moveFile(temporaryPath, await prepareDestination(resolvePath(path)));
    return {...result, body: null};
  } finally {
    await removePath(temporaryPath);
  }
}
