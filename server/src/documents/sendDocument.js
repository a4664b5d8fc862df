import {getDocumentKey} from './pdfRenderer.js';

/** Responds with the PDF of `model`, or with 304 and no rendering when the client's copy is current. */
export async function sendDocument(request, response, {model, pdfRenderer}) {
  const key = getDocumentKey(model);
  // Weak, because two renderings of one model differ in their creation time.
  const etag = `W/"${key}"`;
  const headers = {ETag: etag, 'Cache-Control': 'private, no-cache'};
  // request.fresh is always false for fetch(), which adds "Cache-Control: no-cache" to a conditional request.
  if (request.get('If-None-Match')?.includes(key)) {
    response.set(headers).status(304).end();
    return;
  }
  const bytes = await pdfRenderer.renderPdf(model, key);
  response.set(headers).attachment(model.fileName).send(bytes);
}
