import {Mutex} from 'async-mutex';
import {useCallback, useState} from 'react';
import {useStore} from 'react-redux';
import {saveChanges} from '../redux/thunks/outboxThunks.js';
import {requireOrderGroup} from '../redux/thunks/preconditions.js';
import {useReportError} from './useReportError.js';

/**
 * Returns `enqueueSave(buildChanges)`, which shows any failure and resolves with its code, or null.
 * `buildChanges(group, state)` runs after the earlier saves, so consecutive edits never read a stale `group`.
 */
export function useQueuedSave(orderId) {
  const store = useStore();
  const reportError = useReportError();
  const [mutex] = useState(() => new Mutex());

  return useCallback(
    async buildChanges => {
      try {
        await mutex.runExclusive(() => {
          const state = store.getState();
          const group = requireOrderGroup(state, orderId);
          return store.dispatch(saveChanges(buildChanges(group, state)));
        });
        return null;
      } catch (error) {
        reportError(error);
        return error.code ?? 'unknown';
      }
    },
    [mutex, orderId, reportError, store],
  );
}
