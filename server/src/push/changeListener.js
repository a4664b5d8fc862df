// Receives the notification that each writing transaction sends, from any process on the same database.
import pg from 'pg';
import {CHANGE_CHANNEL} from '../database/accountTransaction.js';

const RECONNECT_DELAY_MS = 1000;

/**
 * Calls `onChange({accountId, sourceSessionId})` after each commit. Calls `onReconnect` after an
 * interruption, during which notifications were lost. Returns a function that stops listening.
 */
export async function listenForChanges(
  {config, logger},
  {onChange, onReconnect},
) {
  let client;
  let reconnectTimer;
  let isStopped = false;
  const logFailure = error =>
    logger.warn({error}, 'change listener lost its database connection');

  async function connectClient() {
    client = new pg.Client({
      connectionString: config.DATABASE_URL,
      keepAlive: true,
    });
    client.on('notification', ({payload}) => onChange(JSON.parse(payload)));
    client.on('error', logFailure);
    client.once('end', () => {
      if (!isStopped) {
        reconnectTimer = setTimeout(
          () => connectClient().then(onReconnect, logFailure),
          RECONNECT_DELAY_MS,
        );
      }
    });
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
