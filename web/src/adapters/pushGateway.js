/** Returns a PushGateway that loads Socket.IO on registration, which keeps it out of the sign-in page. */
export function createLazyPushGateway(apiUrl) {
  const listeners = new Set();

  async function registerSocket(session) {
    const {createSocketPushGateway} =
      await import('@smetka/core/services/socketPushGateway');
    const gateway = createSocketPushGateway(apiUrl);
    gateway.onMessage(() => listeners.forEach(listener => listener()));
    return gateway.register(session);
  }

  return {
    register(session) {
      const registration = registerSocket(session);
      return () => registration.then(unregister => unregister());
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
