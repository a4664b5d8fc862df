import {useCallback, useEffect, useState} from 'react';

/** Returns `[remainingSeconds, startCountdown(seconds)]`. It follows the clock, so time in the background counts. */
export function useCountdown() {
  const [endTimeMs, setEndTimeMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(Math.round((endTimeMs - Date.now()) / 1000), 0),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [endTimeMs, isRunning]);

  const startCountdown = useCallback(seconds => {
    setEndTimeMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);

  return [remainingSeconds, startCountdown];
}
