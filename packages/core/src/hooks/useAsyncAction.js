import {useRef, useState} from 'react';
import {useReportError} from './useReportError.js';

/** Returns `[runAction, isRunning]`. `runAction` calls `action` unless it is still running, and shows its failure. */
export function useAsyncAction(action) {
  const reportError = useReportError();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (error.code !== 'signed_out') {
        reportError(error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
