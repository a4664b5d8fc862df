// Uploads the images of synced photo records, one file at a time.
import {sortBy} from '@smetka/domain/collections';
import {selectSyncState} from '../redux/reducers/syncSlice.js';
import {
  finishUploads,
  selectUploadJobs,
  setActiveUpload,
} from '../redux/reducers/uploadsSlice.js';
import {
  selectConfirmedPhotos,
  selectUnsentPhotos,
  selectUploadQuota,
} from '../redux/selectors/photoSelectors.js';
import {uploadPhoto} from '../services/photoService.js';
import {SyncScheduler} from '../sync/SyncScheduler.js';
import {getPhotoPath} from './photoPaths.js';

/** Errors that a repeated request would get again, with the code that the user sees. */
const REFUSAL_CODES = {
  image_empty: 'image_empty',
  image_unsupported: 'image_unsupported',
  image_damaged: 'image_damaged',
  image_too_many_pixels: 'image_too_many_pixels',
  body_too_large: 'image_too_large',
  photo_limit_reached: 'photo_limit_reached',
};

/**
 * Returns `{requestUploads, stopUploader}`. `requestUploads` resolves when an attempt has ended, in success or failure.
 * @param {{id: string, api: object, replica: object, photoStore: object, requestSync: Function}} account
 */
export function createPhotoUploader(
  {id: accountId, api, replica, photoStore, requestSync},
  store,
  {tabs},
) {
  const failureCounts = new Map();

  // After the account is closed, the store may hold another account's data.
  const dispatchIfOpen = action =>
    !photoStore.isClosed && store.dispatch(action);

  function isSynced() {
    const {errorCode, lastSyncedAtMs} = selectSyncState(store.getState());
    return !photoStore.isClosed && !errorCode && lastSyncedAtMs !== null;
  }

  /** A file that keeps failing goes last, so that it does not block the others. */
  function findNextPhoto() {
    const state = store.getState();
    const isReady = photo =>
      !selectUploadJobs(state)[photo.id].refusalCode &&
      selectConfirmedPhotos(state, photo.order_id).some(
        ({id}) => id === photo.id,
      );
    return isSynced()
      ? sortBy(
          selectUnsentPhotos(state),
          ({id}) => failureCounts.get(id) ?? 0,
        ).find(isReady)
      : undefined;
  }

  async function sendPhoto({id: photoId, order_id: orderId}) {
    const {quotaKey} = selectUploadQuota(store.getState(), orderId);
    const onProgress = progress =>
      dispatchIfOpen(setActiveUpload({photoId, progress}));
    onProgress(0);
    try {
      await uploadPhoto(api, {
        photoId,
        path: getPhotoPath(accountId, photoId),
        onProgress,
      });
    } catch (error) {
      const refusalCode = REFUSAL_CODES[error.code];
      if (!refusalCode) {
        failureCounts.set(photoId, (failureCounts.get(photoId) ?? 0) + 1);
        throw error;
      }
      await photoStore.setRefusal(photoId, {refusalCode, quotaKey});
      return;
    }
    // The photo stays unsent until its record arrives with `storage_path`.
    await requestSync();
  }

  async function sendPhotos() {
    for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) {
      await sendPhoto(photo);
    }
  }

  // One browser tab uploads at a time, and starts from what the others have sent.
  const sendPhotosInTab = () =>
    tabs.runExclusive(async () => {
      await replica.loadChanges();
      await photoStore.loadJobs();
      await sendPhotos();
    }, 'uploads');

  async function runUploadCycle() {
    if (!isSynced()) {
      return;
    }
    try {
      await photoStore.reconcileFiles();
      if (findNextPhoto()) {
        await (tabs ? sendPhotosInTab() : sendPhotos());
      }
      dispatchIfOpen(finishUploads());
    } catch (error) {
      dispatchIfOpen(finishUploads(error.code ?? 'unknown'));
      throw error;
    }
  }
  const scheduler = new SyncScheduler(runUploadCycle, {pollIntervalMs: null});

  // After a failed read, the next upload attempt reads again and reports the error.
  const loadJobs = () => photoStore.loadJobs().catch(() => {});
  const removeTabListener = tabs?.addChangeListener(loadJobs);

  return {
    requestUploads: () => scheduler.requestSync(),
    stopUploader() {
      removeTabListener?.();
      scheduler.stopScheduler();
    },
  };
}
