import {afterAll, beforeAll} from 'vitest';
import {startTestServer} from './testServer.js';

/** Runs one test server for the enclosing file or `describe`. The returned object is filled before the first test. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stopServer?.());
  return server;
}
