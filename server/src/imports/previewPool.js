// Parses files in a worker thread, so that a large or malformed one never delays other requests.
import {Piscina} from 'piscina';
import {ApiError} from '../http/errors.js';

const MAX_QUEUED_FILE_COUNT = 8;
const PREVIEW_TIMEOUT_MS = 20_000;
const LIMIT_ERROR_CODES = [
  'import_unpacked_too_large',
  'import_too_many_rows',
  'import_too_many_columns',
  'import_too_many_sheets',
];

const POOL_OPTIONS = {
  filename: new URL('./previewWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
};

async function runTask(pool, task) {
  if (pool.queueSize >= MAX_QUEUED_FILE_COUNT) {
    throw new ApiError(
      429,
      'rate_limited',
      `${MAX_QUEUED_FILE_COUNT} files are already queued`,
      {retryAfterSeconds: 5},
    );
  }
  const signal = AbortSignal.timeout(PREVIEW_TIMEOUT_MS);
  try {
    return await pool.run(task, {signal});
  } catch (error) {
    throw signal.aborted
      ? new ApiError(
          422,
          'import_timeout',
          `The file was not parsed within ${PREVIEW_TIMEOUT_MS} ms`,
        )
      : error;
  }
}

export function createPreviewPool() {
  const pool = new Piscina(POOL_OPTIONS);
  return {
    /** Takes the arguments of previewPriceList and returns its result. */
    async previewFile(bytes, corrections) {
      const {preview, failure} = await runTask(pool, {bytes, corrections});
      if (failure) {
        const {code, message, field} = failure;
        throw new ApiError(
          LIMIT_ERROR_CODES.includes(code) ? 413 : 400,
          code,
          message,
          {field},
        );
      }
      return preview;
    },
  };
}
