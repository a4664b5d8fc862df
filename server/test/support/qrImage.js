import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

// Without `wasmBinary`, the library downloads its WebAssembly file.
const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});

/** Returns the text of the QR code in the image `bytes`, or null. */
export async function decodeImageQrCode(bytes) {
  const [barcode] = await readBarcodes(bytes, {formats: ['QRCode']});
  return barcode ? new TextDecoder().decode(barcode.bytes) : null;
}
