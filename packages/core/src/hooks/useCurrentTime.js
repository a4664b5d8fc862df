import {useEffect, useState} from 'react';

const REFRESH_INTERVAL_MS = 20_000;

/** Returns the current time in milliseconds, refreshed several times a minute. */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
