// Images to upload, and the files that a test server has stored.
import {readdir} from 'node:fs/promises';
import sharp from 'sharp';

/** Returns a sharp pipeline of one color. */
export function createImage({
  width = 64,
  height = 48,
  background = 'teal',
} = {}) {
  return sharp({create: {width, height, channels: 4, background}});
}

export const JPEG_BYTES = await createImage().jpeg().toBuffer();

export function uploadImage(account, url, bytes = JPEG_BYTES) {
  return account.api.put(url).type('application/octet-stream').send(bytes);
}

export function uploadPhoto(account, photoId, bytes) {
  return uploadImage(account, `/photos/${photoId}`, bytes);
}

export async function listStoredKeys(server, account) {
  const paths = await readdir(server.config.MEDIA_DIRECTORY, {recursive: true});
  return paths
    .filter(key => key.startsWith(account.id) && key.includes('.'))
    .sort();
}
