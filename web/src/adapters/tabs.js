// Coordinates the browser tabs that share one storage. Web Locks need HTTPS or a loopback address.

export function createTabs() {
  const channel = new BroadcastChannel('smetka-changes');
  return {
    runExclusive: (runTask, lockName = 'sync') =>
      navigator.locks.request(`smetka-${lockName}`, () => runTask()),
    notifyChange: () => channel.postMessage(null),
    addChangeListener(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
