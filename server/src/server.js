// Runs the application, the push server and periodic clean-up on one port.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './app.js';
import {scheduleCleanup} from './maintenance/cleanup.js';
import {startPushServer} from './push/pushServer.js';

// Longer than the idle timeout of common proxies, so a proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts listening. `stopServer` gives the requests in progress SHUTDOWN_TIMEOUT_MS, and leaves the database open. */
export async function startServer(dependencies) {
  const {HOST, PORT} = dependencies.config;
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(dependencies),
  );
  const closeServers = await startPushServer(dependencies, httpServer);
  await once(httpServer.listen(PORT, HOST), 'listening');
  const stopCleanup = scheduleCleanup(dependencies);

  return {
    url: `http://${HOST}:${httpServer.address().port}`,
    async stopServer() {
      // A busy connection would otherwise stay open for KEEP_ALIVE_TIMEOUT_MS after its response.
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        SHUTDOWN_POLL_INTERVAL_MS,
      );
      const shutdownTimer = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await Promise.all([stopCleanup(), closeServers()]);
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
