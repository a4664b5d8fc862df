// Decodes an uploaded image and encodes it again. Encoding drops all metadata, such as the GPS position.
import {createReadStream} from 'node:fs';
import {buffer as readStream} from 'node:stream/consumers';
import {DomainError} from '@smetka/domain/errors';
import {MAX_IMAGE_PIXELS} from '@smetka/domain/limits';
import sharp from 'sharp';

const PHOTO_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 480;
const LOGO_SIZE_PX = 512;

// Optimized JPEG coding buffers the whole image, and each thread's allocator then keeps that memory.
const ENCODER_OPTIONS = {optimizeCoding: false};

// Checked before sharp sees the bytes, so that its SVG, TIFF and HEIF parsers never run on an upload.
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTE_COUNT = 12;

// No image is decoded twice, and the cache would keep its pixels and its deleted file.
sharp.cache(false);

function throwDecodingError(cause) {
  throw new DomainError(
    'image_damaged',
    'The image is truncated or cannot be decoded',
    {cause},
  );
}

async function openImage(filePath) {
  const signature = await readStream(
    createReadStream(filePath, {end: SIGNATURE_BYTE_COUNT - 1}),
  );
  if (signature.length === 0) {
    throw new DomainError('image_empty', 'The request body is empty');
  }
  if (!SIGNATURE_PATTERN.test(signature.toString('latin1'))) {
    throw new DomainError(
      'image_unsupported',
      'The request body must be a JPEG, PNG or WebP image',
    );
  }
  // Some phone cameras write JPEG files that decode correctly with a warning.
  const image = sharp(filePath, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(throwDecodingError);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new DomainError(
      'image_too_many_pixels',
      `The image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width} × ${height}`,
    );
  }
  return image.autoOrient();
}

function encodeImage(image, format, sizePx) {
  return image
    .resize(sizePx, sizePx, {fit: 'inside', withoutEnlargement: true})
    .toFormat(format, ENCODER_OPTIONS)
    .toBuffer()
    .catch(throwDecodingError);
}

/** Returns the JPEG bytes of the photo and of its thumbnail. */
export async function convertPhoto(filePath) {
  const image = await openImage(filePath);
  const photo = await encodeImage(
    image.flatten({background: 'white'}),
    'jpeg',
    PHOTO_SIZE_PX,
  );
  return {
    photo,
    thumbnail: await encodeImage(sharp(photo), 'jpeg', THUMBNAIL_SIZE_PX),
  };
}

/** Returns the PNG bytes of the logo, with its transparency. */
export async function convertLogo(filePath) {
  return encodeImage(await openImage(filePath), 'png', LOGO_SIZE_PX);
}
