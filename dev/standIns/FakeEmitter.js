/** A set of listeners behind the `addListener(listener) -> removeListener` convention of the adapters. */
export class FakeEmitter {
  listeners = new Set();

  addListener = listener => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emitEvent = event => {
    this.listeners.forEach(listener => listener(event));
  };
}
