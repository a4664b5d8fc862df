import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectDownloadProgress} from '../redux/reducers/replicaSlice.js';
import {selectIsOffline, selectSyncState} from '../redux/reducers/syncSlice.js';
import {selectUploadErrorCode} from '../redux/reducers/uploadsSlice.js';
import {selectFailedEntries} from '../redux/selectors/outboxSelectors.js';
import {
  selectPendingEntriesWithoutPhotos,
  selectRefusedPhotoCount,
  selectUnsentPhotos,
} from '../redux/selectors/photoSelectors.js';
import {useErrorText} from './useErrorText.js';

const selectPendingPhotoCount = state =>
  selectUnsentPhotos(state).length - selectRefusedPhotoCount(state);

/** Returns the text that counts the pending entries and photos, or null when there are none. */
export function usePendingText() {
  const {t} = useTranslation();
  const entryCount = useSelector(
    state => selectPendingEntriesWithoutPhotos(state).length,
  );
  const count = entryCount + useSelector(selectPendingPhotoCount);
  return count > 0
    ? t(
        entryCount > 0 ? 'common.syncStatus.pending' : 'photos.status.pending',
        {count},
      )
    : null;
}

/**
 * Returns the sync status with the highest priority: `{kind, tone, text}`. `kind` is `failed`,
 * `pending`, `offline`, `error`, `downloading` (with `progress`), `sending` or `synced`.
 */
export function useSyncStatus() {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const failedPhotoCount = useSelector(selectRefusedPhotoCount);
  const pendingPhotoCount = useSelector(selectPendingPhotoCount);
  const failedCount =
    useSelector(state => selectFailedEntries(state).length) + failedPhotoCount;
  const pendingText = usePendingText();
  const uploadErrorCode = useSelector(selectUploadErrorCode);
  const errorCode = useSelector(state => selectSyncState(state).errorCode);
  const isOffline = useSelector(selectIsOffline);
  const progress = useSelector(selectDownloadProgress);

  if (failedCount > 0) {
    return {
      kind: 'failed',
      tone: 'danger',
      text: t(
        failedCount === failedPhotoCount
          ? 'photos.status.failed'
          : 'common.syncStatus.failed',
        {count: failedCount},
      ),
    };
  }
  if (
    (errorCode && pendingText) ||
    (uploadErrorCode && pendingPhotoCount > 0)
  ) {
    return {kind: 'pending', tone: 'warning', text: pendingText};
  }
  if (isOffline) {
    return {
      kind: 'offline',
      tone: 'neutral',
      text: t(
        progress < 1
          ? 'common.syncStatus.downloadPaused'
          : 'common.syncStatus.offline',
      ),
    };
  }
  if (errorCode) {
    return {kind: 'error', tone: 'neutral', text: getErrorText(errorCode)};
  }
  if (progress < 1) {
    return {
      kind: 'downloading',
      tone: 'info',
      progress,
      text: t('common.syncStatus.downloading'),
    };
  }
  return pendingText
    ? {kind: 'sending', tone: 'neutral', text: t('common.syncStatus.sending')}
    : {kind: 'synced', tone: 'success', text: t('common.syncStatus.synced')};
}
