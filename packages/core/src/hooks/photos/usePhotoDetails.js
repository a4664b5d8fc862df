import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsOffline} from '../../redux/reducers/syncSlice.js';
import {
  selectUploadJobs,
  selectUploadProgress,
} from '../../redux/reducers/uploadsSlice.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useErrorText} from '../useErrorText.js';
import {useFormat} from '../useFormat.js';

/**
 * Returns the texts of `photo` and its `status`: null when it is sent, otherwise `{kind, tone, text, percent?}`.
 * `kind` is `failed`, `uploading` or `pending`.
 */
export function usePhotoDetails(photo) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const getErrorText = useErrorText();
  const hasJob = useSelector(state => photo.id in selectUploadJobs(state));
  const refusalCode = useSelector(
    state => selectUploadJobs(state)[photo.id]?.refusalCode,
  );
  const progress = useSelector(state => selectUploadProgress(state, photo.id));
  const isOffline = useSelector(selectIsOffline);
  const orderTitle = useSelector(
    state => selectOrderGroup(state, photo.order_id)?.order.title,
  );

  function getStatus() {
    const code = refusalCode ?? photo.failed_entry?.rejection.code;
    if (code) {
      return {
        kind: 'failed',
        tone: 'danger',
        text: t('common.failed', {reason: getErrorText(code)}),
      };
    }
    if (progress !== null) {
      const percent = Math.round(progress * 100);
      return {
        kind: 'uploading',
        tone: 'info',
        percent,
        text: t('photos.status.uploading', {percent}),
      };
    }
    return photo.sync_status || (hasJob && !photo.storage_path)
      ? {
          kind: 'pending',
          tone: 'warning',
          text: t(isOffline ? 'common.pending' : 'photos.status.queued'),
        }
      : null;
  }

  const status = getStatus();
  const tagLabel = t(`photos.tags.${photo.tag}`);
  const timeText = formatTimestamp(photo.taken_at);
  const title = t('photos.title', {tag: tagLabel, time: timeText});
  return {
    status,
    tagLabel,
    timeText,
    title,
    orderTitle,
    accessibleName: [
      title,
      photo.is_client_visible && t('photos.clientVisible'),
      status?.text,
    ]
      .filter(Boolean)
      .join('. '),
  };
}
