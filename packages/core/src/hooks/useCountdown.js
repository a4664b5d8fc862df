import {useCallback, useEffect, useState} from 'react';

/** Returns `[secondsLeft, startCountdown(seconds)]`. It follows the clock, so time in the background counts. */
export function useCountdown() {
  const [endTimeMs, setEndTimeMs] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(0);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () =>
        setSecondsLeft(
          Math.max(Math.round((endTimeMs - Date.now()) / 1000), 0),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [endTimeMs, isRunning]);

  const startCountdown = useCallback(seconds => {
    setEndTimeMs(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }, []);

  return [secondsLeft, startCountdown];
}
