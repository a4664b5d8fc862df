import {ApiError} from '../http/errors.js';
import {findSession} from './sessions.js';

/** Sets `request.session` from the Bearer token, and counts the request against its account or address. */
export function createSessionResolver({database, rateLimiter}) {
  return async (request, _response, next) => {
    const address = request.ip;
    const sessionToken = /^Bearer (\S+)$/i.exec(
      request.get('Authorization'),
    )?.[1];
    request.session =
      sessionToken && (await findSession(database, sessionToken));
    if (request.session) {
      await rateLimiter.consumeLimit(
        'requestsPerAccount',
        request.session.accountId,
      );
    } else if (request.path !== '/health') {
      await rateLimiter.consumeLimit('requestsPerAddress', address);
    }
    next();
  };
}

export function requireSession(request, _response, next) {
  if (!request.session) {
    throw new ApiError(
      401,
      'unauthorized',
      'The Authorization header must hold a valid session token',
    );
  }
  next();
}
