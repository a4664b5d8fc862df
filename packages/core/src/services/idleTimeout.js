export const IDLE_TIMEOUT_MS = 60_000;

/** Awaits `startTransfer(restartTimer)`, and calls `cancelTransfer` after IDLE_TIMEOUT_MS without a call of `restartTimer`. */
export async function runWithIdleTimeout(startTransfer, cancelTransfer) {
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(cancelTransfer, IDLE_TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await startTransfer(restartTimer);
  } finally {
    clearTimeout(timer);
  }
}
