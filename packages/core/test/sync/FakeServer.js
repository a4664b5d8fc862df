import {buildAccount} from '@smetka/domain/test/builders';
import {onTestFinished} from 'vitest';
import {signIn} from '../../src/redux/thunks/sessionThunks.js';
import {TestDevice, flushMicrotasks} from './TestDevice.js';

export const buildResponse = (body, status = 200, headers = {}) => ({
  status,
  headers,
  data: JSON.stringify(body),
});

/** Answers the core's requests within microtasks. It stores nothing: e2e/sync covers the real server. */
export class FakeServer {
  account = buildAccount();
  requests = [];
  /** Records by table for the next sync response. */
  nextRecords = {};
  /** When set, every entry is rejected with this code. */
  rejectionCode = null;
  clockOffsetMs = 0;

  handlers = {
    '/auth/verify': () =>
      buildResponse({account: this.account, refresh_token: 'refresh-token'}),
    '/auth/refresh': () =>
      buildResponse({
        session_token: `token-${this.countRequests('/auth/refresh')}`,
      }),
    '/auth/sign-out': () => buildResponse(undefined, 204),
    '/sync': request =>
      buildResponse(this.#buildSyncBody(JSON.parse(request.data).entries)),
  };

  sendRequest = async request => {
    this.requests.push(request);
    return this.handlers[request.url](request);
  };

  countRequests(url) {
    return this.requests.filter(request => request.url === url).length;
  }

  #buildSyncBody(entries) {
    const {nextRecords: records, rejectionCode: code} = this;
    this.nextRecords = {};
    return {
      acknowledged_ids: code ? [] : entries.map(({id}) => id),
      rejections: code
        ? entries.map(({id}) => ({id, code, message: code}))
        : [],
      records,
      deleted_ids: {},
      cursor: String(this.countRequests('/sync')),
      has_more: false,
      progress: 1,
      server_time: new Date(Date.now() + this.clockOffsetMs).toISOString(),
    };
  }
}

/** Returns a `device` that has signed in to a new `server` and downloaded `records`, and its account's `storage`. */
export async function createSignedInDevice(records = {}) {
  const server = new FakeServer();
  server.nextRecords = records;
  const device = new TestDevice({sendRequest: server.sendRequest});
  onTestFinished(() => device.stopApp());
  await device.restartApp();
  await device.dispatch(signIn(server.account.contact, '123456'));
  await flushMicrotasks();
  return {
    server,
    device,
    storage: device.disk.getStorage(`account-${server.account.id}`),
  };
}
