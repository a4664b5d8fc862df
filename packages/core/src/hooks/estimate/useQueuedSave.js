import {DomainError} from '@smetka/domain/errors';
import {Mutex} from 'async-mutex';
import {useCallback, useState} from 'react';
import {useStore} from 'react-redux';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {saveChanges} from '../../redux/thunks/outboxThunks.js';
import {useReportError} from '../useReportError.js';

/**
 * Returns `enqueueSave(buildChanges)`, which shows any failure and resolves with its code, or null.
 * `buildChanges(group, state)` runs after the earlier saves, so a fast typist never edits a stale version.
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
          const group = selectOrderGroup(state, orderId);
          if (!group) {
            throw new DomainError(
              'parent_not_found',
              `orders has no record with id ${orderId}`,
            );
          }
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
