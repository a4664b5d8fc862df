// Moves files between IndexedDB and the API. A transfer resolves on any HTTP status.
import {runWithIdleTimeout} from '@smetka/core/services/idleTimeout';
import axios from 'axios';
import {readBlob, writeBlob} from './files';

/** Sends the request and aborts it after IDLE_TIMEOUT_MS without progress. */
function runTransfer(config, onProgress) {
  const controller = new AbortController();
  const sendRequest = restartTimer =>
    axios.request({
      ...config,
      responseType: 'blob',
      validateStatus: null,
      signal: controller.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress: ({progress = 0}) => {
        restartTimer();
        onProgress?.(progress);
      },
    });
  return runWithIdleTimeout(sendRequest, () => controller.abort());
}

async function readJsonBody(blob) {
  return blob.type.includes('json') && blob.size > 0
    ? JSON.parse(await blob.text())
    : null;
}

export async function uploadFile({path, url, method, headers, onProgress}) {
  const {status, data} = await runTransfer(
    {url, method, headers, data: await readBlob(path)},
    onProgress,
  );
  return {status, body: await readJsonBody(data)};
}

export async function downloadFile({url, path, headers}) {
  const response = await runTransfer({url, headers});
  const isComplete = response.status === 200;
  if (isComplete) {
    await writeBlob(path, response.data);
  }
  return {
    status: response.status,
    headers: response.headers.toJSON(),
    body: isComplete ? null : await readJsonBody(response.data),
  };
}
