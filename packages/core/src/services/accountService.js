/** @typedef {import('./apiTypes').operations} Operations */

/** @returns {Promise<Operations['listSessions']['responses'][200]['content']['application/json']>} */
export function listSessions(api) {
  return api.sendRequest({method: 'get', url: '/sessions'});
}

export function revokeSession(api, sessionId) {
  return api.sendRequest({method: 'delete', url: `/sessions/${sessionId}`});
}

/** Stores a ZIP archive of the account's records and images at `path`. */
export function downloadAccountExport(api, path) {
  return api.downloadFile({url: '/account/export', path});
}

export function deleteAccount(api) {
  return api.sendRequest({method: 'delete', url: '/account'});
}

/** @returns {Promise<Operations['listDeletions']['responses'][200]['content']['application/json']>} */
export function listDeletions(api) {
  return api.sendRequest({method: 'get', url: '/deletions'});
}

export function restoreDeletion(api, deletionId) {
  return api.sendRequest({
    method: 'post',
    url: `/deletions/${deletionId}/restore`,
  });
}
