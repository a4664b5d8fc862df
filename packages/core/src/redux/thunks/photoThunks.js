// Adding, deleting and opening photos.
import {DomainError} from '@smetka/domain/errors';
import {FREE_PHOTO_LIMIT, hasFreePhotoSlot} from '@smetka/domain/plan';
import {createDelete, createInsert} from '../../changes.js';
import {downloadPhoto} from '../../services/photoService.js';
import {selectIsPro} from '../selectors/planSelectors.js';
import {saveChanges} from './outboxThunks.js';
import {
  assertImageSize,
  requireAccount,
  requireOrderGroup,
} from './preconditions.js';

function assertPhotoAllowed(state, orderId, pickedFile) {
  const group = requireOrderGroup(state, orderId);
  if (!hasFreePhotoSlot(group.photos.length, {isPro: selectIsPro(state)})) {
    throw new DomainError(
      'photo_limit_reached',
      `The free plan allows at most ${FREE_PHOTO_LIMIT} photos in an order`,
    );
  }
  assertImageSize(pickedFile);
}

/** Stores `pickedFile` and then its record. Resolves with the photo's id. */
export const addPhoto =
  ({orderId, tag, pickedFile}) =>
  async (dispatch, getState, extra) => {
    const {photoStore} = requireAccount(extra);
    assertPhotoAllowed(getState(), orderId, pickedFile);
    const change = createInsert('photos', {
      order_id: orderId,
      tag,
      taken_at: pickedFile.takenAt ?? new Date().toISOString(),
    });
    await photoStore.addFile(change.record, pickedFile, () => {
      // Another photo may have taken the last slot while the file was being copied.
      assertPhotoAllowed(getState(), orderId, pickedFile);
      return dispatch(saveChanges([change]));
    });
    return change.record.id;
  };

export const deletePhoto = photo => async (dispatch, _getState, extra) => {
  const {photoStore} = requireAccount(extra);
  await dispatch(saveChanges([createDelete('photos', photo)]));
  await photoStore.cancelJobs([photo.id]);
};

/** Syncs, and resolves when the upload attempt that follows has ended. */
export const requestUploads =
  () =>
  async (_dispatch, _getState, {account}) => {
    await account?.requestSync();
    await account?.requestUploads();
  };

export const retryPhotoUpload =
  photoId => async (dispatch, _getState, extra) => {
    await requireAccount(extra).photoStore.setRefusal(photoId, null);
    await dispatch(requestUploads());
  };

/** Resolves with the path of the image of `photo` in `size` ('full' or 'thumbnail'), and downloads it when missing. */
export const loadPhotoPath =
  (photo, size) => async (_dispatch, _getState, extra) =>
    requireAccount(extra).loadPhotoPath(photo, size);

/**
 * Downloads the server's JPEG of `photo` and resolves with its path.
 * The local file is never shared: it can be the original, with GPS metadata or in another format.
 */
export const exportPhoto = photo => async (_dispatch, _getState, extra) => {
  const {id: accountId, api} = requireAccount(extra);
  if (!photo.storage_path) {
    throw new DomainError(
      'photo_not_uploaded',
      `Photo ${photo.id} has no storage_path`,
    );
  }
  const path = `${accountId}/exports/photo.jpg`;
  await downloadPhoto(api, {photoId: photo.id, size: 'full', path});
  return path;
};
