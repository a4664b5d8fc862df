// Renders document models in worker threads, and keeps recent PDFs by the hash of their model.
import {LRUCache} from 'lru-cache';
import {Piscina} from 'piscina';
import {ApiError} from '../http/errors.js';
import {hashContent} from './contentHash.js';
import {loadDocumentImages} from './documentImages.js';

/** Part of every ETag. Increment it when a change in pdf/ alters the output for the same model. */
const LAYOUT_VERSION = 2;

const MAX_CACHE_BYTES = 8 * 1024 * 1024;
const MAX_QUEUED_DOCUMENT_COUNT = 100;

// The JSON length of a model with about 300 lines.
const LONG_MODEL_LENGTH = 40_000;
const SHORT_POOL_IDLE_TIMEOUT_MS = 10 * 60_000;
const LONG_POOL_IDLE_TIMEOUT_MS = 60_000;

// A larger young generation takes more memory and does not make a worker faster.
function createPool(logger, idleTimeout) {
  return new Piscina({
    filename: new URL('./pdf/worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    resourceLimits: {maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512},
  }).on('error', error => logger.error({error}, 'PDF worker failed'));
}

export function getDocumentKey(model) {
  return hashContent([LAYOUT_VERSION, model]);
}

/** Idle workers do not keep the process alive, so the renderer needs no shutdown. */
export function createPdfRenderer({logger, mediaStorage}) {
  const shortPool = createPool(logger, SHORT_POOL_IDLE_TIMEOUT_MS);
  // A long document delays no short one, and its worker exits sooner to release the memory.
  const longPool = createPool(logger, LONG_POOL_IDLE_TIMEOUT_MS);

  async function renderInWorker(model) {
    const pool =
      JSON.stringify(model).length > LONG_MODEL_LENGTH ? longPool : shortPool;
    if (pool.queueSize >= MAX_QUEUED_DOCUMENT_COUNT) {
      throw new ApiError(
        429,
        'rate_limited',
        `${MAX_QUEUED_DOCUMENT_COUNT} documents are already queued`,
        {
          retryAfterSeconds: 5,
        },
      );
    }
    const images = await loadDocumentImages(mediaStorage, model);
    const bytes = Buffer.from(await pool.run({model, images}));
    return {bytes, fileName: model.fileName};
  }

  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: pdf => pdf.bytes.length,
    // An entry that is evicted while it renders must still resolve.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, {context}) => renderInWorker(context),
  });

  return {
    /** Resolves with `{bytes, fileName}`. `key` is from getDocumentKey, and concurrent calls with one key share a rendering. */
    renderPdf: (model, key) => cache.fetch(key, {context: model}),

    /** Returns the result of renderPdf for `key` if it is still cached. */
    findPdf: key => cache.get(key),
  };
}
