import {COLORS} from '@smetka/core/tokens';
import {encode} from 'uqr';

const MODULE_SIZE = 8;
// Scanners expect black on white in either theme.
const {viewerBackground: MODULE_COLOR, surface: BACKGROUND_COLOR} =
  COLORS.light;

/** Returns the QR code of `payload` as a PNG data URL. Bank apps open a PNG from the gallery, but no SVG. */
export function createQrImageUrl(payload) {
  const {data, size} = encode(payload, {ecc: 'M', border: 4});
  const canvas = document.createElement('canvas');
  canvas.width = size * MODULE_SIZE;
  canvas.height = size * MODULE_SIZE;
  const context = canvas.getContext('2d');
  context.scale(MODULE_SIZE, MODULE_SIZE);
  data.forEach((row, y) =>
    row.forEach((isDark, x) => {
      context.fillStyle = isDark ? MODULE_COLOR : BACKGROUND_COLOR;
      context.fillRect(x, y, 1, 1);
    }),
  );
  return canvas.toDataURL();
}
