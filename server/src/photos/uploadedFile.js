// Spools an image upload to disk, so that large or slow uploads hold no memory.
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAX_IMAGE_BYTES} from '@smetka/domain/limits';
import {ApiError} from '../http/errors.js';

function assertByteCount(byteCount) {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new ApiError(
      413,
      'body_too_large',
      `The request body must have at most ${MAX_IMAGE_BYTES} bytes`,
    );
  }
}

async function* readBodyChunks(request) {
  let byteCount = 0;
  try {
    // Destroying the request would close the socket before the error response.
    for await (const chunk of request.iterator({destroyOnReturn: false})) {
      byteCount += chunk.length;
      assertByteCount(byteCount);
      yield chunk;
    }
  } catch (cause) {
    request.resume();
    throw cause.code === 'ECONNRESET'
      ? new ApiError(400, 'image_damaged', 'The request body was cut off', {
          cause,
        })
      : cause;
  }
}

/** Resolves with the result of `processFile(filePath)`. The file holds the body of `request` and is deleted afterwards. */
export async function processUploadedFile(request, processFile) {
  assertByteCount(Number(request.get('Content-Length') ?? 0));
  const directory = await mkdtemp(path.join(tmpdir(), 'smetka-upload-'));
  try {
    const filePath = path.join(directory, 'image');
    await writeFile(filePath, readBodyChunks(request));
    return await processFile(filePath);
  } finally {
    await rm(directory, {recursive: true});
  }
}
