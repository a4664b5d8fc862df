// Reads a rendered PDF as a person or a banking app would. Also used by e2e tests.
import decodeQr from 'jsqr';
import sharp from 'sharp';
import {extractText, renderPageAsImage} from 'unpdf';

const QR_RENDER_SCALE = 3;

/** Returns the text of each page, with one ordinary space for every run of white space. */
export async function extractPdfPages(bytes) {
  const {text} = await extractText(new Uint8Array(bytes));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

export async function extractPdfText(bytes) {
  return (await extractPdfPages(bytes)).join(' ');
}

/** Returns a page as a PNG with `scale` pixels per point. `pageNumber` starts at 1. */
export async function renderPdfPage(bytes, pageNumber, scale) {
  const canvasImport = () => import('@napi-rs/canvas');
  return Buffer.from(
    await renderPageAsImage(new Uint8Array(bytes), pageNumber, {
      canvasImport,
      scale,
    }),
  );
}

/** Returns the text of the first QR code that the rendered pages show, or null. */
export async function decodePdfQrCode(bytes) {
  const {length: pageCount} = await extractPdfPages(bytes);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const image = sharp(
      await renderPdfPage(bytes, pageNumber, QR_RENDER_SCALE),
    );
    const {data, info} = await image
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    const code = decodeQr(
      new Uint8ClampedArray(data),
      info.width,
      info.height,
      {inversionAttempts: 'dontInvert'},
    );
    if (code) {
      return code.data;
    }
  }
  return null;
}
