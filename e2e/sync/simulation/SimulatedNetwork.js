import {TestDevice, flushMicrotasks} from '@smetka/core/test/sync/TestDevice';
import {expect, vi} from 'vitest';
import {sendHttpRequest} from '../support/devices.js';

/**
 * Holds each request until a step decides its outcome. Only one device or the server runs at a time,
 * so each has its own clock, and a list of steps always gives the same result.
 */
export class SimulatedNetwork {
  /** Copies of requests that may still reach the server. No device waits for their responses. */
  delayedRequests = [];
  #exchangesByDevice = new Map();
  #onServerResponse;

  /** @param {(request: object, response: object) => void} onServerResponse Receives the bodies of each sync that the server handles. */
  constructor(onServerResponse) {
    this.#onServerResponse = onServerResponse;
  }

  /** Sign-in and token refresh are answered at once, with the session of the test `account`. */
  createDevice(apiUrl, account) {
    const data = JSON.stringify({
      account: account.record,
      session_token: account.sessionToken,
    });
    const device = new TestDevice({
      apiUrl,
      sendRequest: request =>
        request.url === '/sync'
          ? new Promise((resolve, reject) =>
              this.#exchangesByDevice.set(device, {request, resolve, reject}),
            )
          : {status: 200, headers: {}, data},
    });
    device.clockSkewMs = 0;
    return device;
  }

  /** Calls `runTask` on the clock of `device`, and waits until the device is idle. */
  async runOnDevice(device, runTask) {
    const serverTimeMs = Date.now();
    vi.setSystemTime(serverTimeMs + device.clockSkewMs);
    try {
      return await runTask();
    } finally {
      await flushMicrotasks();
      vi.setSystemTime(serverTimeMs);
    }
  }

  /** Gives the next sync request of `device` one of the REQUEST_OUTCOMES of faultActions.js. */
  async advanceRequest(device, outcome) {
    if (!this.#exchangesByDevice.has(device)) {
      await this.runOnDevice(device, () =>
        device.adapters.pushGateway.deliverMessage(),
      );
    }
    const exchange = this.#exchangesByDevice.get(device);
    if (outcome === 'timedOut' || outcome === 'duplicated') {
      this.delayedRequests.push(exchange.request);
    }
    if (outcome !== 'requestLost' && outcome !== 'timedOut') {
      exchange.response ??= await this.#sendSync(exchange.request);
    }
    if (outcome !== 'responseDelayed') {
      const isAnswered = outcome === 'delivered' || outcome === 'duplicated';
      await this.#endExchange(device, isAnswered && exchange.response);
    }
  }

  async completeSync(device) {
    do {
      await this.advanceRequest(device, 'delivered');
    } while (this.#exchangesByDevice.has(device));
    if (!device.disk.isPoweredOff) {
      expect(device.state.sync.errorCode).toBeNull();
    }
  }

  async deliverDelayedRequest(index) {
    const [request] = this.delayedRequests.splice(
      index % this.delayedRequests.length,
      1,
    );
    if (request) {
      await this.#sendSync(request);
    }
  }

  /** The request of a killed app can still arrive. */
  abandonRequest(device) {
    const request = this.#exchangesByDevice.get(device)?.request;
    this.#exchangesByDevice.delete(device);
    if (request) {
      this.delayedRequests.push(request);
    }
  }

  #endExchange(device, response) {
    const {resolve, reject} = this.#exchangesByDevice.get(device);
    this.#exchangesByDevice.delete(device);
    return this.runOnDevice(device, () =>
      response ? resolve(response) : reject(new Error('The connection failed')),
    );
  }

  async #sendSync(request) {
    const response = await sendHttpRequest(request);
    expect(response.status, response.data).toBe(200);
    this.#onServerResponse(JSON.parse(request.data), JSON.parse(response.data));
    return response;
  }
}
