// Receives the notification that each writing transaction sends, from any process on the same database.
import pg from 'pg';
import {REVOCATION_CHANNEL} from '../auth/sessions.js';
import {CHANGE_CHANNEL} from '../database/accountTransaction.js';
import {getConnectionOptions} from '../database/connection.js';

const RECONNECT_DELAY_MS = 1000;

/**
 * Calls `onChange({accountId, sourceSessionId})` after each commit, `onRevocation(sessionId)` for each
 * revoked session, and `onReconnect` after an interruption, during which notifications were lost.
 * Returns a function that stops listening.
 */
export async function listenForChanges(
  {config, logger},
  {onChange, onRevocation, onReconnect},
) {
  let client;
  let reconnectTimer;
  let isStopped = false;
  const reconnectClient = () =>
    connectClient().then(onReconnect, error =>
      logger.warn({error}, 'change listener failed to reconnect'),
    );

  async function connectClient() {
    client = new pg.Client(getConnectionOptions(config.DATABASE_URL));
    client.on('notification', ({channel, payload}) =>
      channel === CHANGE_CHANNEL
        ? onChange(JSON.parse(payload))
        : onRevocation(payload),
    );
    client.on('error', error =>
      logger.warn({error}, 'change listener lost its database connection'),
    );
    client.once('end', () => {
      if (!isStopped) {
        reconnectTimer = setTimeout(reconnectClient, RECONNECT_DELAY_MS);
      }
    });
    await client.connect();
    await client.query(
      `LISTEN ${CHANGE_CHANNEL}; LISTEN ${REVOCATION_CHANNEL}`,
    );
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
