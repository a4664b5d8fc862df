/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function requestSignInCode(api, {contact, language}) {
  return api.sendRequest({
    method: 'post',
    url: '/auth/code',
    data: {contact, language},
  });
}

/**
 * @param {Schemas['SignInRequest']} data
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export function verifySignInCode(api, data) {
  return api.sendRequest({method: 'post', url: '/auth/verify', data});
}

export async function refreshSessionToken(api, refreshToken) {
  const body = await api.sendRequest({
    method: 'post',
    url: '/auth/refresh',
    data: {refresh_token: refreshToken},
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
