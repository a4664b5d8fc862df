// Tells an account's open clients to sync, over Socket.IO. A message carries no records.
import {Server} from 'socket.io';
import {findSession} from '../auth/sessions.js';
import {listenForChanges} from './changeListener.js';

const MAX_MESSAGE_BYTES = 1024;

/** Attaches Socket.IO to `httpServer`. Returns a function that closes both. */
export async function startPushServer(context, httpServer) {
  // WebSocket alone needs no sticky sessions between server processes.
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

  io.use(async (socket, next) => {
    try {
      const {token} = socket.handshake.auth;
      const session =
        typeof token === 'string' &&
        (await findSession(context.database, token));
      if (!session) {
        next(new Error('unauthorized'));
        return;
      }
      socket.join([`account:${session.accountId}`, `session:${session.id}`]);
      next();
    } catch (error) {
      context.logger.error({error}, 'push authentication failed');
      next(new Error('server_error'));
    }
  });

  const stopListening = await listenForChanges(context, {
    onChange: ({accountId, sourceSessionId}) =>
      io
        .to(`account:${accountId}`)
        .except(`session:${sourceSessionId}`)
        .emit('sync'),
    onRevocation: sessionId => {
      // The sync that follows gets a 401, which tells the client that its session has ended.
      io.to(`session:${sessionId}`).emit('sync');
      io.to(`session:${sessionId}`).disconnectSockets();
    },
    onReconnect: () => io.emit('sync'),
  });

  return async () => {
    await stopListening();
    await io.close();
  };
}
