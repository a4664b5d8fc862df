// A session has one refresh token that never rotates, and any number of short-lived session tokens.
import {createHash, randomBytes} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {ApiError} from '../http/errors.js';

const SESSION_TOKEN_LIFETIME_MS = 60 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

/** The PostgreSQL notification channel on which the ids of revoked sessions are announced. */
export const REVOCATION_CHANNEL = 'session_revoked';

const generateToken = () => randomBytes(32).toString('base64url');
const hashToken = token => createHash('sha256').update(token).digest('hex');
const getExpiry = lifetimeMs => new Date(Date.now() + lifetimeMs);

async function issueSessionToken(database, sessionId) {
  const sessionToken = generateToken();
  await database('session_tokens').insert({
    token_hash: hashToken(sessionToken),
    session_id: sessionId,
    expires_at: getExpiry(SESSION_TOKEN_LIFETIME_MS),
  });
  return sessionToken;
}

export async function createSession(
  database,
  {accountId, deviceName, platform},
) {
  const refreshToken = generateToken();
  const [{id}] = await database('sessions')
    .insert({
      account_id: accountId,
      refresh_token_hash: hashToken(refreshToken),
      device_name: deviceName,
      platform,
      expires_at: getExpiry(REFRESH_TOKEN_LIFETIME_MS),
    })
    .returning('id');
  return {
    sessionId: id,
    refreshToken,
    sessionToken: await issueSessionToken(database, id),
  };
}

/** Extends the session of `refreshToken` and returns a new session token. */
export function refreshSession(database, refreshToken) {
  return database.transaction(async transaction => {
    const [session] = await transaction('sessions')
      .where({refresh_token_hash: hashToken(refreshToken)})
      .where('expires_at', '>', new Date())
      .update({
        last_used_at: new Date(),
        expires_at: getExpiry(REFRESH_TOKEN_LIFETIME_MS),
      })
      .returning('id');
    if (!session) {
      throw new ApiError(
        401,
        'session_expired',
        'refresh_token is unknown, revoked or expired',
      );
    }
    return issueSessionToken(transaction, session.id);
  });
}

/** Deletes the sessions whose columns equal `conditions`, and returns their count. */
export async function revokeSessions(database, conditions) {
  const sessions = await database('sessions')
    .where(conditions)
    .delete()
    .returning(
      database.raw('pg_notify(?, CAST(id AS text))', [REVOCATION_CHANNEL]),
    );
  return sessions.length;
}

export function revokeRefreshToken(database, refreshToken) {
  return revokeSessions(database, {
    refresh_token_hash: hashToken(refreshToken),
  });
}

/** Returns the sessions of the account of `currentSession`, with that one first. */
export function listSessions(database, currentSession) {
  return database('sessions')
    .where({account_id: currentSession.accountId})
    .where('expires_at', '>', new Date())
    .select('id', 'device_name', 'platform', 'created_at', 'last_used_at')
    .select(database.raw('id = ? AS is_current', [currentSession.id]))
    .orderBy('is_current', 'desc')
    .orderBy('last_used_at', 'desc');
}

/**
 * Returns `{id, accountId, syncState}` for a valid `sessionToken`, otherwise undefined.
 * `syncState` holds the account's columns that answer a poll without changes.
 */
export async function findSession(database, sessionToken) {
  const {rows} = await database
    .raw(
      `SELECT sessions.id, account_id AS "accountId",
         (SELECT to_json(state) FROM (SELECT last_sync_version, last_commit_id, fencing_token) AS state) AS "syncState"
       FROM session_tokens JOIN sessions ON sessions.id = session_id JOIN accounts ON accounts.id = account_id
       WHERE token_hash = ? AND session_tokens.expires_at > ?`,
      [hashToken(sessionToken), new Date()],
    )
    .options({name: 'find_session'});
  return rows[0];
}
