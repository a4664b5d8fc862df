// Decodes an uploaded image and encodes it again. Encoding drops all metadata, such as the GPS position.
import {DomainError} from '@smetka/domain/errors';
import {MAX_IMAGE_PIXELS} from '@smetka/domain/limits';
import sharp from 'sharp';

const PHOTO_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 480;
const LOGO_SIZE_PX = 512;

// Checked before sharp sees the bytes, so that its SVG, TIFF and HEIF parsers never run on an upload.
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTE_COUNT = 12;

function throwDecodingError(cause) {
  throw new DomainError(
    'image_damaged',
    'The image is truncated or cannot be decoded',
    {cause},
  );
}

async function openImage(bytes) {
  if (!bytes?.length) {
    throw new DomainError('image_empty', 'The request body is empty');
  }
  if (
    !SIGNATURE_PATTERN.test(bytes.toString('latin1', 0, SIGNATURE_BYTE_COUNT))
  ) {
    throw new DomainError(
      'image_unsupported',
      'The request body must be a JPEG, PNG or WebP image',
    );
  }
  // Some phone cameras write JPEG files that decode correctly with a warning.
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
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
    .toFormat(format)
    .toBuffer()
    .catch(throwDecodingError);
}

/** Returns the JPEG bytes of the photo and of its thumbnail. */
export async function convertPhoto(bytes) {
  const image = await openImage(bytes);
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
export async function convertLogo(bytes) {
  return encodeImage(await openImage(bytes), 'png', LOGO_SIZE_PX);
}
