// Loads the images that a document model refers to.
import sharp from 'sharp';
import {getThumbnailKey} from '../media/mediaStorage.js';
import {renderQrCode} from './qrCode.js';

const LOGO_SIZE_PX = {width: 320, height: 160};

// A JPEG is embedded as it is, while a transparent PNG would be decoded in JavaScript.
async function loadLogo(mediaStorage, logoPath) {
  const bytes = await mediaStorage.readObject(logoPath);
  return (
    bytes &&
    sharp(bytes)
      .resize({...LOGO_SIZE_PX, fit: 'inside'})
      .flatten({background: 'white'})
      .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
      .toBuffer()
  );
}

/** Returns a Map from each storage path and QR payload in `model` to its image, or to null for a lost file. */
export async function loadDocumentImages(mediaStorage, {issuer, blocks}) {
  const promisesByKey = new Map();
  if (issuer.logoPath) {
    promisesByKey.set(issuer.logoPath, loadLogo(mediaStorage, issuer.logoPath));
  }
  for (const block of blocks) {
    if (block.qrPayload) {
      promisesByKey.set(block.qrPayload, renderQrCode(block.qrPayload));
    }
    for (const {storagePath} of block.type === 'photos' ? block.items : []) {
      promisesByKey.set(
        storagePath,
        mediaStorage.readObject(getThumbnailKey(storagePath)),
      );
    }
  }
  return new Map(
    await Promise.all(
      Array.from(promisesByKey, async ([key, promise]) => [key, await promise]),
    ),
  );
}
