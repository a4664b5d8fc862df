// Long enough for a full page on a slow mobile connection.
const SYNC_TIMEOUT_MS = 90_000;

/** @returns {Promise<import('./apiTypes').components['schemas']['SyncResponse']>} */
export function postSync(api, {accountId, cursor, fencingToken, entries}) {
  return api.sendRequest({
    method: 'post',
    url: '/sync',
    timeout: SYNC_TIMEOUT_MS,
    data: {
      expected_account_id: accountId,
      cursor,
      fencing_token: fencingToken,
      entries: entries.map(({id, table, op, payload}) => ({
        id,
        table,
        op,
        payload,
      })),
    },
  });
}
