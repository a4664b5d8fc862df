import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {onTestFinished, vi} from 'vitest';

/** Moves `Date` forward and holds it there until the test ends. Timers keep running in real time. */
export function advanceClock({days = 0, minutes = 0}) {
  vi.setSystemTime(Date.now() + days * DAY_MS + minutes * MINUTE_MS);
  onTestFinished(() => vi.useRealTimers());
}
