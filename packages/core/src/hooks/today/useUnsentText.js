import {useEffect, useState} from 'react';
import {usePendingText, useSyncStatus} from '../useSyncStatus.js';

// A usual sync ends sooner, so the screen does not shift after every edit.
const NOTICE_DELAY_MS = 3000;

/** Returns the text of the pending count when the sync notice omits it, as it does during a slow request. Otherwise null. */
export function useUnsentText() {
  const {kind} = useSyncStatus();
  const pendingText = usePendingText();
  const [isDelayed, setIsDelayed] = useState(false);
  const isCountOmitted = pendingText !== null && kind !== 'pending';

  useEffect(() => {
    if (!isCountOmitted) {
      return undefined;
    }
    const timer = setTimeout(() => setIsDelayed(true), NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [isCountOmitted]);

  return isCountOmitted && isDelayed ? pendingText : null;
}
