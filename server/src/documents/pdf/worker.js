// The entry point of a PDF worker thread.
import pdfmake from 'pdfmake';
import {buildDefinition} from './definition.js';
import {FONTS} from './fonts.js';

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

export default function renderPdf({model, images}) {
  return pdfmake.createPdf(buildDefinition(model, images)).getBuffer();
}
