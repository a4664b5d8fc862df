// An order's photos, and the photos whose image only this device has.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {sortBy} from '@smetka/domain/collections';
import {hasFreePhotoSlot} from '@smetka/domain/plan';
import {shallowEqual} from 'react-redux';
import {memoizeByObject} from '../../memoize.js';
import {findBucketValue} from '../../sync/buckets.js';
import {selectOutbox} from '../reducers/replicaSlice.js';
import {selectUploadJobs} from '../reducers/uploadsSlice.js';
import {selectPendingEntries} from './outboxSelectors.js';
import {selectIsPro} from './planSelectors.js';
import {
  getListedRecords,
  selectAccount,
  selectListedOrderGroups,
} from './recordSelectors.js';

const NO_PHOTOS = [];

/** Returns the photos of an OrderGroup, newest first. */
export const listPhotos = memoizeByObject(group =>
  sortBy(
    getListedRecords(group, 'photos'),
    photo => `${photo.taken_at}${photo.id}`,
  ).reverse(),
);

const listPhotosWithoutImage = memoizeByObject(group =>
  getListedRecords(group, 'photos').filter(photo => !photo.storage_path),
);

/** Returns the listed photos that the server has no image for, whichever device holds the file. */
export const selectPhotosWithoutImage = createSelector(
  [selectListedOrderGroups],
  groups => groups.flatMap(listPhotosWithoutImage),
);

/** Returns the photos that this device has yet to upload, including refused ones. */
export const selectUnsentPhotos = createSelector(
  [
    selectUploadJobs,
    // Without a job, an edit does not scan the orders.
    state =>
      Object.keys(selectUploadJobs(state)).length > 0
        ? selectPhotosWithoutImage(state)
        : NO_PHOTOS,
  ],
  (jobs, photos) =>
    photos.length > 0
      ? sortBy(
          photos.filter(({id}) => jobs[id]),
          photo => photo.id,
        )
      : NO_PHOTOS,
);

export const selectRefusedPhotoCount = createSelector(
  [selectUploadJobs, selectUnsentPhotos],
  (jobs, photos) => photos.filter(({id}) => jobs[id].refusalCode).length,
);

/** To the user, an unsent photo and the insert of its record are one item. */
function omitPhotoInserts(entries, photos) {
  const photoIds = new Set(photos.map(photo => photo.id));
  return entries.filter(
    ({op, payload}) => op !== 'insert' || !photoIds.has(payload.id),
  );
}

export const selectOutboxWithoutPhotos = createSelector(
  [selectOutbox, selectUnsentPhotos],
  omitPhotoInserts,
);

export const selectPendingEntriesWithoutPhotos = createSelector(
  [selectPendingEntries, selectUnsentPhotos],
  omitPhotoInserts,
);

const listBucketPhotoIds = memoizeByObject(bucket =>
  Object.values(bucket).flatMap(group => group.photos.map(photo => photo.id)),
);

// An edit of any other record keeps the set.
const buildPhotoIdSet = lruMemoize(
  (...idLists) => new Set(idLists.flat()),
  shallowEqual,
);

const selectConfirmedPhotoIds = createSelector(
  [state => state.replica.buckets.orderGroups],
  buckets => buildPhotoIdSet(...Object.values(buckets).map(listBucketPhotoIds)),
);

const selectOutboxRecordIds = createSelector(
  [selectOutbox],
  outbox => new Set(outbox.map(entry => entry.payload.id)),
);

/** Also true for a photo whose delete is unconfirmed, and for a failed insert whose order is gone. */
export const selectIsPhotoKnown = (state, photoId) =>
  selectConfirmedPhotoIds(state).has(photoId) ||
  selectOutboxRecordIds(state).has(photoId);

export const selectConfirmedPhotos = (state, orderId) =>
  findBucketValue(state.replica.buckets, 'orderGroups', orderId)?.photos ??
  NO_PHOTOS;

/** Returns whether the server should take one more image in `orderId`, and a `quotaKey` that changes with the inputs. */
export function selectUploadQuota(state, orderId) {
  const isPro = selectIsPro(state);
  const imageCount = selectConfirmedPhotos(state, orderId).filter(
    photo => photo.storage_path,
  ).length;
  return {
    hasFreeSlot: hasFreePhotoSlot(imageCount, {isPro}),
    quotaKey: [isPro, selectAccount(state).pro_until, imageCount].join('/'),
  };
}
