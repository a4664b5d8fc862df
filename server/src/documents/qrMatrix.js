// Apart from qrCode.js, so that a PDF worker does not load sharp.
import {encode} from 'uqr';

/** Returns `{size, data}`: rows of modules, true where dark, with the light border that scanners need. */
export function encodeQrCode(payload) {
  return encode(payload, {ecc: 'M', border: 4});
}
