import ipaddr from 'ipaddr.js';
import {ApiError} from '../http/errors.js';
import {findSession} from './sessions.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** Returns the subject of the limits per address. One IPv6 subscriber has a whole /64 network. */
function getClientAddress({ip}) {
  if (!ip || !ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}

/** Sets `request.session` and `request.clientAddress`, and counts the request against its account or address. */
export function createSessionResolver({database, rateLimiter}) {
  return async (request, _response, next) => {
    request.clientAddress = getClientAddress(request);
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
      await rateLimiter.consumeLimit(
        'requestsPerAddress',
        request.clientAddress,
      );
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
