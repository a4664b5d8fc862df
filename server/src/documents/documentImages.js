// Loads the images that a document model refers to.
import sharp from 'sharp';
import {getThumbnailKey} from '../media/mediaStorage.js';

const LOGO_SIZE_PX = {width: 320, height: 160};

// A JPEG is embedded as it is, while a transparent PNG would be decoded in JavaScript.
async function readLogo(mediaStorage, logoPath) {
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

async function measureImage(bytes) {
  const {width, height} = await sharp(bytes).metadata();
  return {bytes, width, height};
}

/** Returns a Map from each storage path in `model` to its JPEG as `{bytes, width, height}`, or to null for a lost file. */
export async function loadDocumentImages(mediaStorage, {issuer, blocks}) {
  const photoPaths = blocks
    .filter(block => block.type === 'photos')
    .flatMap(block => block.items.map(item => item.storagePath));
  async function loadEntry(path) {
    const bytes = await (path === issuer.logoPath
      ? readLogo(mediaStorage, path)
      : mediaStorage.readObject(getThumbnailKey(path)));
    return [path, bytes && (await measureImage(bytes))];
  }
  const paths = [issuer.logoPath, ...photoPaths].filter(Boolean);
  return new Map(await Promise.all(paths.map(loadEntry)));
}
