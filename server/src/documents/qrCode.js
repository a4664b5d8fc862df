import sharp from 'sharp';
import {encodeQrCode} from './qrMatrix.js';

// Browsers smooth an image that they enlarge, so a module takes several pixels.
const MODULE_SIZE_PX = 6;

/** Returns the QR code of `payload` as a grayscale PNG. */
export function renderQrCode(payload) {
  const {data, size} = encodeQrCode(payload);
  const pixels = Buffer.concat(
    data.map(modules => Buffer.from(modules.map(isDark => (isDark ? 0 : 255)))),
  );
  return sharp(pixels, {raw: {width: size, height: size, channels: 1}})
    .resize({width: size * MODULE_SIZE_PX, kernel: 'nearest'})
    .toColorspace('b-w')
    .png({compressionLevel: 3})
    .toBuffer();
}
