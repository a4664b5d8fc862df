import {FakeEmitter} from './FakeEmitter.js';

/** A PushGateway without a connection. A test calls `deliverMessage` in place of the server. */
export class FakePushGateway {
  #emitter = new FakeEmitter();
  isRegistered = false;

  register() {
    this.isRegistered = true;
    return () => {
      this.isRegistered = false;
    };
  }

  onMessage(listener) {
    return this.#emitter.addListener(listener);
  }

  deliverMessage() {
    if (this.isRegistered) {
      this.#emitter.emitEvent();
    }
  }
}
