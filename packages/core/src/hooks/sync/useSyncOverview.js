import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectSyncState} from '../../redux/reducers/syncSlice.js';
import {selectUploadErrorCode} from '../../redux/reducers/uploadsSlice.js';
import {selectFailedEntries} from '../../redux/selectors/outboxSelectors.js';
import {
  selectPendingEntriesWithoutPhotos,
  selectUnsentPhotos,
} from '../../redux/selectors/photoSelectors.js';
import {moveFailedEntry} from '../../redux/thunks/outboxThunks.js';
import {requestUploads} from '../../redux/thunks/photoThunks.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useErrorText} from '../useErrorText.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSyncStatus} from '../useSyncStatus.js';

// After a start without a connection, only the stored checkpoint has a time.
const selectLastSyncMs = state =>
  selectSyncState(state).lastSyncedAtMs ??
  state.replica.checkpoint.serverTimeMs;

/** The sync screen: its status, the unsent entries and photos, and the move of a failed entry to another order. */
export function useSyncOverview() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatTimestamp} = useFormat();
  const {showMessage} = useFeedback();
  const getErrorText = useErrorText();
  const status = useSyncStatus();
  const errorCode = useSelector(
    state => selectSyncState(state).errorCode ?? selectUploadErrorCode(state),
  );
  const lastSyncMs = useSelector(selectLastSyncMs);
  const failedEntries = useSelector(selectFailedEntries);
  const pendingEntries = useSelector(selectPendingEntriesWithoutPhotos);
  const unsentPhotos = useSelector(selectUnsentPhotos);
  const [movedEntryId, startMove] = useState(null);
  const cancelMove = () => startMove(null);

  const [runSync, isSyncing] = useAsyncAction(() => dispatch(requestUploads()));
  const [finishMove] = useAsyncAction(async orderId => {
    await dispatch(moveFailedEntry(movedEntryId, orderId));
    cancelMove();
    showMessage({text: t('sync.move.done')});
  });

  // The other kinds of status already state the error.
  const hasHiddenError =
    errorCode && ['failed', 'pending'].includes(status.kind);
  const caption = [
    hasHiddenError && getErrorText(errorCode),
    lastSyncMs
      ? t('sync.lastSync', {time: formatTimestamp(lastSyncMs)})
      : t('sync.neverSynced'),
  ]
    .filter(Boolean)
    .join('. ');

  return {
    status: {...status, caption},
    runSync,
    isSyncing,
    failedEntries,
    pendingEntries,
    unsentPhotos,
    isMoving: movedEntryId !== null,
    startMove,
    finishMove,
    cancelMove,
  };
}
