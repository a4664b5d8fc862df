import {getDefaultPhotoTag, getRetagFields} from '@smetka/domain/photoTags';
import {FREE_PHOTO_LIMIT, hasFreePhotoSlot} from '@smetka/domain/plan';
import {isClientVisiblePhotoTag} from '@smetka/domain/tables';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectRecord} from '../../redux/selectors/recordSelectors.js';
import {addPhoto} from '../../redux/thunks/photoThunks.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useErrorText} from '../useErrorText.js';
import {useFeedback} from '../useFeedback.js';
import {useReportError} from '../useReportError.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {getTagOptions} from './photoOptions.js';

/** Adds photos to the order of `group`. They get `filterTag`, or without one the tag that fits the order's status. */
export function useAddPhotos(group, {filterTag, onAdded}) {
  const {t} = useTranslation();
  const {dispatch, getState} = useStore();
  const {pickers, links} = useAdapters();
  const {showMessage, showUpsell, chooseOption, confirmAction} = useFeedback();
  const getErrorText = useErrorText();
  const reportError = useReportError();
  const saveChanges = useSaveChanges();
  const isPro = useSelector(selectIsPro);
  const orderId = group.order.id;
  const tag = filterTag ?? getDefaultPhotoTag(group.order);
  const tagLabel = t(`photos.tags.${tag}`);

  async function chooseTag(photoIds) {
    const chosenTag = await chooseOption({
      title: t('photos.tag'),
      options: getTagOptions(t).map(option => ({
        ...option,
        description: t(
          isClientVisiblePhotoTag(option.value)
            ? 'photos.clientVisible'
            : 'photos.clientHidden',
        ),
        isSelected: option.value === tag,
      })),
    });
    if (chosenTag) {
      await saveChanges(
        photoIds
          .map(id =>
            selectRecord(getState(), 'photos', {id, order_id: orderId}),
          )
          .filter(Boolean)
          .map(photo =>
            createUpdate('photos', photo, getRetagFields(photo, chosenTag)),
          ),
      );
    }
  }

  function reportSkippedFiles(files, code) {
    if (files.length > 0) {
      showMessage({
        isError: true,
        text: t(
          files.length === 1
            ? 'photos.add.skippedFile'
            : 'photos.add.skippedFiles',
          {
            name: files[0].name,
            otherCount: files.length - 1,
            reason: getErrorText(code),
          },
        ),
      });
    }
  }

  /** Skips an oversized file, and stops at any other error. The photos added before it stay. */
  async function addFiles(pickedFiles) {
    const photoIds = [];
    const oversizedFiles = [];
    let failure;
    for (const pickedFile of pickedFiles) {
      try {
        photoIds.push(await dispatch(addPhoto({orderId, tag, pickedFile})));
      } catch (error) {
        if (error.code !== 'image_too_large') {
          failure = error;
          break;
        }
        oversizedFiles.push(pickedFile);
      }
    }
    if (failure?.code === 'signed_out') {
      return;
    }
    if (photoIds.length > 0) {
      onAdded?.();
      showMessage({
        text: t('photos.add.done', {count: photoIds.length, tag: tagLabel}),
        action: {
          label: t('photos.add.changeTag'),
          onPress: () => chooseTag(photoIds),
        },
      });
    }
    reportSkippedFiles(oversizedFiles, 'image_too_large');
    if (failure) {
      reportError(failure);
    }
  }

  function checkPhotoSlot() {
    const hasSlot = hasFreePhotoSlot(group.photos.length, {isPro});
    if (!hasSlot) {
      showUpsell('photo_limit_reached');
    }
    return hasSlot;
  }

  async function offerSettings(title) {
    const isConfirmed = await confirmAction({
      title,
      message: t('photos.permission.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await links.openSettings();
    }
  }

  const [addFromPicker, isAdding] = useAsyncAction(
    async (pickFiles, permissionTitle) => {
      try {
        if (checkPhotoSlot()) {
          await addFiles(await pickFiles());
        }
      } catch (error) {
        if (error.code !== 'permission_denied') {
          throw error;
        }
        await offerSettings(permissionTitle);
      }
    },
  );
  const maxCount = isPro ? Infinity : FREE_PHOTO_LIMIT - group.photos.length;

  return {
    tagLabel,
    isAdding,
    addFiles,
    checkPhotoSlot,
    reportSkippedFiles,
    takePhoto: () =>
      addFromPicker(
        () => pickers.takePhoto(),
        t('photos.permission.cameraTitle'),
      ),
    pickPhotos: () =>
      addFromPicker(
        () => pickers.pickPhotos({maxCount}),
        t('photos.permission.galleryTitle'),
      ),
  };
}
