/** @typedef {import('./apiTypes').operations} Operations */

/** @param {import('../redux/selectors/documentSelectors.js').DocumentRequest} request */
export function getDocumentUrl({orderId, kind, options = {}}) {
  const query = Object.entries({
    variants: options.variants?.join(','),
    number: options.number,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return `/orders/${orderId}/documents/${kind}${query && `?${query}`}`;
}

export function downloadDocument(api, request, path) {
  return api.downloadFile({url: getDocumentUrl(request), path});
}

/** @param {Operations['createLink']['requestBody']['content']['application/json']} fields */
export function createLink(api, fields) {
  return api.sendRequest({method: 'post', url: '/links', data: fields});
}

export function revokeLink(api, linkId) {
  return api.sendRequest({method: 'delete', url: `/links/${linkId}`});
}

export function uploadLogo(api, path) {
  return api.uploadFile({
    method: 'PUT',
    url: '/account/logo',
    headers: {'Content-Type': 'application/octet-stream'},
    path,
  });
}

export function downloadLogo(api, path) {
  return api.downloadFile({url: '/account/logo', path});
}

export function deleteLogo(api) {
  return api.sendRequest({method: 'delete', url: '/account/logo'});
}
