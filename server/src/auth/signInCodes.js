// Single-use sign-in codes. Both the contact and the code are stored only as an HMAC.
import {createHmac, randomInt} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {ApiError} from '../http/errors.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const CONTACT_LIMIT_NAMES = ['hourlyCodesPerContact', 'dailyCodesPerContact'];

/** Every `failureCount`-th consecutive failure locks the subject. The first matching rule applies. */
const LOCK_RULES = [
  {failureCount: 30, durationMs: DAY_MS},
  {failureCount: 5, durationMs: MINUTE_MS},
];

const findLockRule = failureCount =>
  LOCK_RULES.find(rule => failureCount % rule.failureCount === 0);

export const computeHmac = (config, text) =>
  createHmac('sha256', config.AUTH_SECRET).update(text).digest('hex');

/**
 * Returns the key of the code, the failure count and the limits of a requester. The devices that
 * have signed in to `contact` share a key of their own, so a stranger cannot lock them out.
 */
const getSubject = ({contact, isKnownDevice}) =>
  `${isKnownDevice ? 'known' : 'unknown'}:${contact}`;

export function generateRandomCode() {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Replaces the code of `subject`. The failure count stays, so a resend gives no extra attempts. */
async function storeSignInCode({config, database}, subject, code) {
  await database('sign_in_codes')
    .insert({
      subject_hash: computeHmac(config, subject),
      code_hash: computeHmac(config, `${subject}:${code}`),
      expires_at: new Date(Date.now() + CODE_LIFETIME_MS),
      updated_at: new Date(),
    })
    .onConflict('subject_hash')
    .merge();
}

/** Sends a new code to `requester.contact`. A failed delivery does not count against the limits per contact. */
export async function sendSignInCode(context, requester, language) {
  const {
    codeSender,
    rateLimiter,
    generateSignInCode = generateRandomCode,
  } = context;
  const {contact} = requester;
  const subject = getSubject(requester);
  for (const name of CONTACT_LIMIT_NAMES) {
    await rateLimiter.consumeLimit(name, subject);
  }
  const code = generateSignInCode(contact);
  await storeSignInCode(context, subject, code);
  try {
    await codeSender.sendCode({contact, code, language});
  } catch (error) {
    for (const name of CONTACT_LIMIT_NAMES) {
      await rateLimiter.refundLimit(name, subject);
    }
    throw error;
  }
}

/** Consumes the code of `requester`. Throws a 401 ApiError for a wrong code, and 429 during a lockout. */
export async function consumeSignInCode({config, database}, requester, code) {
  const subject = getSubject(requester);
  const key = {subject_hash: computeHmac(config, subject)};
  const isAccepted = await database.transaction(async transaction => {
    // The upsert locks the row, so parallel attempts are counted one by one.
    const [row] = await transaction('sign_in_codes')
      .insert({...key, updated_at: new Date()})
      .onConflict('subject_hash')
      .merge()
      .returning('*');
    const remainingLockMs = Date.parse(row.locked_until) - Date.now();
    if (remainingLockMs > 0) {
      throw new ApiError(
        429,
        'too_many_attempts',
        `Sign-in is locked after ${row.failure_count} wrong codes`,
        {
          retryAfterSeconds: Math.ceil(remainingLockMs / MINUTE_MS) * 60,
        },
      );
    }
    const updateRow = values =>
      transaction('sign_in_codes').where(key).update(values);
    if (
      row.code_hash === computeHmac(config, `${subject}:${code}`) &&
      Date.parse(row.expires_at) > Date.now()
    ) {
      await updateRow({code_hash: null, failure_count: 0});
      return true;
    }
    const failureCount = row.failure_count + 1;
    const lockRule = findLockRule(failureCount);
    await updateRow({
      failure_count: failureCount,
      locked_until: lockRule
        ? new Date(Date.now() + lockRule.durationMs)
        : null,
    });
    return false;
  });
  if (!isAccepted) {
    throw new ApiError(401, 'invalid_code', 'Invalid code', {field: 'code'});
  }
}
