// API access on behalf of one session. It adds the session token and renews it when it expires.
import {DomainError} from '@smetka/domain/errors';
import {
  createApiClient,
  createNetworkError,
  createResponseError,
} from './apiClient.js';
import {refreshSessionToken} from './authService.js';

// The server accepts a session token for an hour.
const TOKEN_MAX_AGE_MS = 50 * 60_000;

/**
 * @param {object} session
 * @param {string} [session.refreshToken] Absent in a browser, where a cookie holds it.
 * @param {() => void} session.onExpired Called only when the server refuses the refresh token.
 * @param {() => void} session.onDeleted Called when the server reports that `accountId` was deleted.
 * @param {() => boolean} session.isOpen False once the account is closed on this device.
 */
export function createSessionApiClient(
  adapters,
  {accountId, refreshToken, onExpired, onDeleted, isOpen},
) {
  const client = createApiClient(adapters);
  // A promise, so that concurrent requests share one refresh.
  let tokenPromise = null;
  let tokenExpiryMs = 0;

  function getSessionToken() {
    if (!tokenPromise || Date.now() > tokenExpiryMs) {
      tokenExpiryMs = Date.now() + TOKEN_MAX_AGE_MS;
      tokenPromise = refreshSessionToken(client, {
        accountId,
        refreshToken,
      }).catch(error => {
        tokenPromise = null;
        if (error.code === 'session_expired') {
          onExpired();
        } else if (error.code === 'account_deleted') {
          onDeleted();
        }
        throw error;
      });
    }
    return tokenPromise;
  }

  async function sendAuthorized(sendWithHeaders) {
    const sendWithToken = async promise =>
      sendWithHeaders({Authorization: `Bearer ${await promise}`});
    const usedPromise = getSessionToken();
    try {
      return await sendWithToken(usedPromise);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      if (tokenPromise === usedPromise) {
        tokenPromise = null;
      }
      return sendWithToken(getSessionToken());
    }
  }

  const transferFile = (method, {url, headers, ...options}) =>
    sendAuthorized(async authorization => {
      const request = {
        ...options,
        url: adapters.apiUrl + url,
        headers: {...headers, ...authorization},
      };
      const response = await adapters.files[method](request).catch(cause => {
        throw cause.name === 'DomainError' ? cause : createNetworkError(cause);
      });
      if (response.status >= 400) {
        throw createResponseError(response);
      }
      return response;
    });

  return {
    getSessionToken,
    sendRequest: config =>
      sendAuthorized(authorization =>
        client.sendRequest({
          ...config,
          headers: {...config.headers, ...authorization},
        }),
      ),
    /** Sends the file at `options.path`, and resolves with the JSON body of the response. */
    async uploadFile(options) {
      const response = await transferFile('uploadFile', options);
      if (!response.body) {
        throw createResponseError(response);
      }
      return response.body;
    },
    /** Stores the response at `options.path`, and resolves with `{status, headers}`. */
    async downloadFile(options) {
      const response = await transferFile('downloadFile', options);
      // Sign-out may already have removed the account's other files.
      if (!isOpen()) {
        await adapters.files.removeFile(options.path);
        throw new DomainError(
          'signed_out',
          `The account was closed during the download of ${options.url}`,
        );
      }
      // A captive portal answers 200 with its own page.
      if (response.headers['content-type']?.startsWith('text/html')) {
        await adapters.files.removeFile(options.path);
        throw createResponseError(response);
      }
      return response;
    },
  };
}
