import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {saveChanges} from '../redux/thunks/outboxThunks.js';
import {useReportError} from './useReportError.js';

/** Returns `saveChanges(changes)` for an action outside a form. It shows any failure and resolves with whether it saved. */
export function useSaveChanges() {
  const dispatch = useDispatch();
  const reportError = useReportError();
  return useCallback(
    async changes => {
      try {
        await dispatch(saveChanges(changes));
        return true;
      } catch (error) {
        reportError(error);
        return false;
      }
    },
    [dispatch, reportError],
  );
}
