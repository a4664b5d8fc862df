function addEventListener(target, eventName, listener) {
  target.addEventListener(eventName, listener);
  return () => target.removeEventListener(eventName, listener);
}

export const connectivity = {
  addListener(listener) {
    const cleanups = [
      addEventListener(window, 'online', () => listener(true)),
      addEventListener(window, 'offline', () => listener(false)),
    ];
    return () => cleanups.forEach(runCleanup => runCleanup());
  },
};

export const lifecycle = {
  addForegroundListener: listener =>
    addEventListener(document, 'visibilitychange', () => {
      if (!document.hidden) {
        listener();
      }
    }),
};
