import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

/** Connects for the rest of the current test, and returns the array that collects the names of received events. */
export async function connectPushClient(url, token) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: {token},
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny(name => events.push(name));
  socket.on('disconnect', () => events.push('disconnect'));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return events;
}
