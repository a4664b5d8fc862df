import decodeQr from 'jsqr';
import sharp from 'sharp';

/** Returns the text of the QR code in the image `bytes`, or null. */
export async function decodeImageQrCode(bytes) {
  const {data, info} = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return decodeQr(data, info.width, info.height)?.data ?? null;
}
