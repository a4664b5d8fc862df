import {getLocalDate, getLocalTime} from '@smetka/domain/dates';
import {getRetagFields} from '@smetka/domain/photoTags';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectUploadJobs} from '../../redux/reducers/uploadsSlice.js';
import {
  deletePhoto,
  exportPhoto,
  retryPhotoUpload,
} from '../../redux/thunks/photoThunks.js';
import {getDeleteQuestion} from '../questions.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useFeedback} from '../useFeedback.js';
import {useSaveChanges} from '../useSaveChanges.js';

/** The viewer's actions on `photo`. `refusalAction` is `{label, onPress}` for a refused upload, otherwise undefined. */
export function usePhotoActions(photo) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {sharing} = useAdapters();
  const {confirmAction, showUpsell} = useFeedback();
  const saveChanges = useSaveChanges();
  const job = useSelector(state => selectUploadJobs(state)[photo.id]);
  const updatePhoto = fields =>
    saveChanges([createUpdate('photos', photo, fields)]);

  const [sharePhoto, isSharing] = useAsyncAction(async () => {
    const time = getLocalTime(photo.taken_at).replace(':', '-');
    await sharing.shareFile({
      path: await dispatch(exportPhoto(photo)),
      fileName: `${t(`photos.tags.${photo.tag}`)} ${getLocalDate(photo.taken_at)} ${time}.jpg`,
      mimeType: 'image/jpeg',
    });
  });

  const [requestDelete] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction(
      getDeleteQuestion(t, {
        title: t('photos.deletion.title'),
        message: t(
          job && !photo.storage_path
            ? 'photos.deletion.unsentMessage'
            : 'photos.deletion.message',
        ),
      }),
    );
    if (isConfirmed) {
      await dispatch(deletePhoto(photo));
    }
  });

  const [retryUpload] = useAsyncAction(() =>
    dispatch(retryPhotoUpload(photo.id)),
  );
  const refusalAction =
    job?.refusalCode === 'photo_limit_reached'
      ? {
          label: t('sync.actions.upgrade'),
          onPress: () => showUpsell(job.refusalCode),
        }
      : job?.refusalCode && {label: t('common.retry'), onPress: retryUpload};

  return {
    setTag: tag => updatePhoto(getRetagFields(photo, tag)),
    toggleVisibility: () =>
      updatePhoto({is_client_visible: !photo.is_client_visible}),
    sharePhoto,
    isSharing,
    requestDelete,
    refusalAction,
  };
}
