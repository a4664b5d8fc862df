import {onTestFinished, vi} from 'vitest';

/** Moves the clock of the server and of every device, and holds it there. Timers keep running in real time. */
export function shiftClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => vi.useRealTimers());
}

/** Runs `saveEdits` with `device` offline and its clock wrong by `skewMs`. */
export async function editWithSkew(device, skewMs, saveEdits) {
  await device.goOffline();
  shiftClock(skewMs);
  await saveEdits();
  await device.goOffline();
  shiftClock(-skewMs);
}
