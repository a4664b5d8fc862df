import {io} from 'socket.io-client';

/**
 * Tells an open client that its account has changed. A message carries no records.
 * @typedef {object} PushGateway
 * @property {(session: {getSessionToken: () => Promise<string>}) => () => void} register Returns `unregister`.
 * @property {(listener: () => void) => () => void} onMessage Returns `removeListener`.
 */

const MAX_RECONNECT_DELAY_MS = 20_000;

/** @returns {PushGateway} */
export function createSocketPushGateway(apiUrl) {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());

  return {
    register({getSessionToken}) {
      let retryTimer;
      const socket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
        auth: sendCredentials =>
          getSessionToken().then(
            token => sendCredentials({token}),
            () => sendCredentials({}),
          ),
      });
      socket.on('sync', notifyListeners);
      // Messages sent while the socket was disconnected are lost.
      socket.on('connect', notifyListeners);
      socket.on('connect_error', () => {
        // Socket.IO reconnects by itself unless the server refused the handshake.
        if (!socket.active) {
          retryTimer = setTimeout(
            () => socket.connect(),
            MAX_RECONNECT_DELAY_MS,
          );
        }
      });
      return () => {
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
