import {getDocumentKey} from './pdfRenderer.js';

/** Responds with 304 when the client's copy has `key`, otherwise with the result of `loadPdf`. */
export async function sendPdf(request, response, key, loadPdf) {
  // Weak, because two renderings of one model differ in their creation time.
  const headers = {ETag: `W/"${key}"`, 'Cache-Control': 'private, no-cache'};
  // request.fresh is always false for fetch(), which adds "Cache-Control: no-cache" to a conditional request.
  if (request.get('If-None-Match')?.includes(key)) {
    response.set(headers).status(304).end();
    return;
  }
  const {bytes, fileName} = await loadPdf();
  response.set(headers).attachment(fileName).send(bytes);
}

/** Responds with the PDF of `model`, and resolves with its key. */
export async function sendDocument(request, response, {model, pdfRenderer}) {
  const key = getDocumentKey(model);
  await sendPdf(request, response, key, () =>
    pdfRenderer.renderPdf(model, key),
  );
  return key;
}
