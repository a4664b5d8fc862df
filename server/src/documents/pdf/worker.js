// The entry point of a PDF worker thread.
import PdfDocument from 'pdfkit';
import {drawBox} from './drawing.js';
import {generatePages} from './pages.js';
import {PAGE_SIZE} from './theme.js';

export default async function renderPdf({model, images}) {
  const pdf = new PdfDocument({
    size: [PAGE_SIZE.width, PAGE_SIZE.height],
    autoFirstPage: false,
    font: null,
    lang: model.language,
    displayTitle: true,
    info: {Title: model.title, Author: model.issuer.name, Creator: 'Smetka'},
  });
  for (const page of generatePages(model, images)) {
    drawBox(pdf.addPage(), page);
  }
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}
