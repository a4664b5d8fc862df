// Reads a rendered PDF with PDFium, the engine of Chrome and Android. Also used by e2e tests.
import {PDFiumLibrary} from '@hyzyla/pdfium';
import sharp from 'sharp';
import {decodeImageQrCode} from './qrImage.js';

const QR_RENDER_SCALE = 3;

const pdfium = await PDFiumLibrary.init();

async function mapPages(bytes, readPage) {
  const pdf = await pdfium.loadDocument(bytes);
  const results = [];
  for (const page of pdf.pages()) {
    results.push(await readPage(page));
  }
  pdf.destroy();
  return results;
}

/** Returns the text of each page, with one ordinary space for every run of white space. */
export function extractPdfPages(bytes) {
  return mapPages(bytes, page => page.getText().replace(/\s+/g, ' '));
}

export async function extractPdfText(bytes) {
  return (await extractPdfPages(bytes)).join(' ');
}

/** Returns each page as a PNG with `scale` pixels per point. */
export function renderPdfPages(bytes, scale) {
  return mapPages(bytes, async page => {
    const {data, width, height} = await page.render({scale, render: 'bitmap'});
    return sharp(data, {raw: {width, height, channels: 4}})
      .png()
      .toBuffer();
  });
}

/** Returns the text of the first QR code that the rendered pages show, or null. */
export async function decodePdfQrCode(bytes) {
  const images = await renderPdfPages(bytes, QR_RENDER_SCALE);
  const texts = await Promise.all(images.map(decodeImageQrCode));
  return texts.find(Boolean) ?? null;
}
