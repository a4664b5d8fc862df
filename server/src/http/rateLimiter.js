// Request counters in PostgreSQL, so that all server processes share them.
import {createHmac} from 'node:crypto';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from './errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Limits per address are high because a mobile operator puts many phones behind one address. */
export const RATE_LIMITS = {
  requestsPerAccount: {points: 1200, duration: MINUTE_SECONDS},
  requestsPerAddress: {points: 1200, duration: MINUTE_SECONDS},
  hourlyCodesPerContact: {points: 10, duration: HOUR_SECONDS},
  dailyCodesPerContact: {points: 20, duration: DAY_SECONDS},
  codesPerAddress: {points: 200, duration: HOUR_SECONDS},
  signInAttemptsPerAddress: {points: 300, duration: HOUR_SECONDS},
  exportsPerAccount: {points: 10, duration: HOUR_SECONDS},
};

export function createRateLimiter({config, database, rateLimits}) {
  const limiters = new Map(
    Object.entries({...RATE_LIMITS, ...rateLimits}).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: database,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );

  const hashSubject = subject =>
    createHmac('sha256', config.AUTH_SECRET)
      .update(subject)
      .digest('base64url');

  return {
    /** Takes back one use that consumeLimit counted. */
    refundLimit: (name, subject) =>
      limiters.get(name).reward(hashSubject(subject)),

    /** Counts one use of the limit `name` by `subject`. Throws a 429 ApiError past the limit. */
    async consumeLimit(name, subject) {
      const limiter = limiters.get(name);
      try {
        await limiter.consume(hashSubject(subject));
      } catch (result) {
        if (!(result instanceof RateLimiterRes)) {
          throw result;
        }
        throw new ApiError(
          429,
          'rate_limited',
          `${name} is limited to ${limiter.points} in ${limiter.duration} s`,
          {
            retryAfterSeconds: Math.max(
              Math.ceil(result.msBeforeNext / 1000),
              1,
            ),
          },
        );
      }
    },
  };
}
