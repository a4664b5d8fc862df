// HTTP access to the server. Every failure becomes a DomainError with the server's `code`.
import {DomainError} from '@smetka/domain/errors';
import axios from 'axios';

// The Android HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000;

export const createNetworkError = cause =>
  new DomainError('network_unavailable', 'The server did not answer', {cause});

/** Returns the code for a response without one, which comes from a proxy or a captive portal. */
function getProxyErrorCode(status) {
  if (status === 413) {
    return 'body_too_large';
  }
  return status >= 500 ? 'server_error' : 'network_unavailable';
}

export function createResponseError({status, headers, body}) {
  const {
    code = getProxyErrorCode(status),
    message = `Unexpected response with status ${status}`,
    field,
  } = body ?? {};
  const error = new DomainError(code, message, {field});
  error.status = body?.code ? status : undefined;
  error.retryAfterSeconds = Number(headers?.['retry-after']) || undefined;
  return error;
}

/** Returns `{sendRequest(axiosConfig)}`, which resolves with the JSON body of the response. */
export function createApiClient({apiUrl, httpAdapter}) {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return {
    async sendRequest(config) {
      const {status, headers, data} = await instance
        .request(config)
        .catch(cause => {
          throw createNetworkError(cause);
        });
      const body = typeof data === 'object' ? data : null;
      if (status === 204 || (status < 300 && body)) {
        return body;
      }
      throw createResponseError({status, headers, body});
    },
  };
}
