import {RATE_LIMITS} from '../../src/http/rateLimiter.js';

/** The `rateLimits` of a test server that refuses no request. */
export const UNREACHABLE_RATE_LIMITS = Object.fromEntries(
  Object.keys(RATE_LIMITS).map(name => [name, {points: 1e9, duration: 60}]),
);
