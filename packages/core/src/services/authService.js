/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// The server recognizes a device that has signed in before by a cookie, on a phone too.
const COOKIE_OPTIONS = {withCredentials: true};

export function requestSignInCode(api, {contact, language}) {
  return api.sendRequest({
    method: 'post',
    url: '/auth/code',
    data: {contact, language},
    ...COOKIE_OPTIONS,
  });
}

/**
 * @param {Schemas['SignInRequest']} data
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export function verifySignInCode(api, data) {
  return api.sendRequest({
    method: 'post',
    url: '/auth/verify',
    data,
    ...COOKIE_OPTIONS,
  });
}

export async function refreshSessionToken(api, {accountId, refreshToken}) {
  const body = await api.sendRequest({
    method: 'post',
    url: '/auth/refresh',
    data: {refresh_token: refreshToken, account_id: accountId},
  });
  return body.session_token;
}

export function revokeRefreshToken(api, refreshToken) {
  return api.sendRequest({
    method: 'post',
    url: '/auth/sign-out',
    data: {refresh_token: refreshToken},
  });
}
