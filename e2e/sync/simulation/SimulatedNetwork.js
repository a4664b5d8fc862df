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
  /** While false, requests go straight to the server. */
  isControlled = false;
  #exchangesByDevice = new Map();
  #onServerResponse;

  /** @param {(request: object, response: object) => void} onServerResponse Receives the bodies of each sync that the server handles. */
  constructor(onServerResponse) {
    this.#onServerResponse = onServerResponse;
  }

  createDevice(apiUrl) {
    const device = new TestDevice({
      apiUrl,
      sendRequest: request =>
        this.isControlled
          ? new Promise((resolve, reject) =>
              this.#exchangesByDevice.set(device, {request, resolve, reject}),
            )
          : sendHttpRequest(request),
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
    const exchange = await this.#findSyncExchange(device);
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
    if (request?.url === '/sync') {
      this.delayedRequests.push(request);
    }
  }

  /** Starts a sync unless one is in flight, and answers a token refresh that precedes it. */
  async #findSyncExchange(device) {
    if (!this.#exchangesByDevice.has(device)) {
      await this.runOnDevice(device, () =>
        device.adapters.pushGateway.deliverMessage(),
      );
    }
    const {request} = this.#exchangesByDevice.get(device);
    if (request.url !== '/sync') {
      await this.#endExchange(device, await sendHttpRequest(request));
    }
    return this.#exchangesByDevice.get(device);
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
