import {useCallback, useEffect, useState} from 'react';
import {useAdapters} from '../useAdapters.js';
import {useReportError} from '../useReportError.js';

/**
 * Returns `[status, runAction]`. `status` is the result of the stable async `readStatus`, or null at first.
 * It is read again after `runAction(action)` and on each return to the foreground, such as from Settings.
 */
export function useDeviceStatus(readStatus) {
  const {lifecycle} = useAdapters();
  const reportError = useReportError();
  const [status, setStatus] = useState(null);

  const refreshStatus = useCallback(
    () => readStatus().then(setStatus, reportError),
    [readStatus, reportError],
  );

  useEffect(() => {
    refreshStatus();
    return lifecycle.addForegroundListener(refreshStatus);
  }, [lifecycle, refreshStatus]);

  const runAction = action => action().then(refreshStatus, reportError);
  return [status, runAction];
}
