/** A PushGateway without a connection. A test calls `deliverMessage` in place of the server. */
export class FakePushGateway {
  #listeners = new Set();
  isRegistered = false;

  register() {
    this.isRegistered = true;
    return () => {
      this.isRegistered = false;
    };
  }

  onMessage(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  deliverMessage() {
    if (this.isRegistered) {
      this.#listeners.forEach(listener => listener());
    }
  }
}
