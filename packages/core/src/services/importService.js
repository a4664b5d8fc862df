/** @typedef {import('./apiTypes').operations} Operations */

/**
 * Parses the CSV or XLSX file at `path` on the server, which stores nothing.
 * @param {Record<string, number | null>} indexes `sheet_index` and the column mapping. The server detects what is omitted.
 * @returns {Promise<Operations['previewPriceListImport']['responses'][200]['content']['application/json']>}
 */
export function previewPriceListImport(api, path, indexes) {
  const query = Object.entries(indexes)
    .filter(([, index]) => index !== null)
    .map(([name, index]) => `${name}=${index}`)
    .join('&');
  return api.uploadFile({
    method: 'POST',
    url: `/imports/price-list/preview?${query}`,
    path,
    headers: {'Content-Type': 'application/octet-stream'},
  });
}
