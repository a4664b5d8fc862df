// Derives the upload jobs from the synced records and the stored files.
import {DAY_MS} from '@smetka/domain/dates';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {
  selectIsPhotoKnown,
  selectPhotosWithoutImage,
  selectUploadQuota,
} from '../redux/selectors/photoSelectors.js';
import {selectRecord} from '../redux/selectors/recordSelectors.js';

function updatePlanRefusal(state, job) {
  if (job.refusalCode !== 'photo_limit_reached') {
    return job;
  }
  const {hasFreeSlot, quotaKey} = selectUploadQuota(state, job.orderId);
  return hasFreeSlot && quotaKey !== job.quotaKey
    ? {orderId: job.orderId}
    : {...job, quotaKey};
}

/**
 * Returns the jobs that should exist, by photo id.
 * @param {Record<string, import('./PhotoStore.js').UploadJob>} jobs The stored jobs.
 * @param {Set<string>} fileIds Ids of the photos that have a full-size file.
 */
export function reconcileJobs(state, jobs, fileIds) {
  const {serverTimeMs} = state.replica.checkpoint;
  const nextJobs = {};

  // A deleted order can be restored, and then its photo needs the file.
  for (const [id, job] of Object.entries(jobs)) {
    if (!selectIsPhotoKnown(state, id)) {
      const {missingSinceMs = serverTimeMs} = job;
      if (serverTimeMs - missingSinceMs <= DELETION_RETENTION_DAYS * DAY_MS) {
        nextJobs[id] = {...job, missingSinceMs};
      }
    } else if (!selectRecord(state, 'photos', {id, order_id: job.orderId})) {
      nextJobs[id] = job;
    }
  }

  // This also creates a job for an image that a restored server backup lacks.
  for (const {id, order_id: orderId} of selectPhotosWithoutImage(state)) {
    if (fileIds.has(id)) {
      const {missingSinceMs, ...job} = jobs[id] ?? {};
      nextJobs[id] = updatePlanRefusal(state, {...job, orderId});
    }
  }
  return nextJobs;
}
