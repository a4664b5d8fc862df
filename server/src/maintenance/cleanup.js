// Periodic removal of expired rows and files. Each step is safe to run in several processes at once.
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {deleteExpiredFiles} from '../media/fileLifecycle.js';
import {pruneHistory} from '../sync/history.js';
import {eraseExpiredDeletions} from '../trash/eraseDeletions.js';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** @param {AbortSignal} [signal] Ends the run after the current batch. */
export async function runCleanup(context, signal) {
  const {database} = context;
  const now = new Date();
  await database('session_tokens').where('expires_at', '<', now).delete();
  await database('sessions').where('expires_at', '<', now).delete();
  await database('rate_limits').where('expire', '<', now.getTime()).delete();
  await database('sign_in_codes')
    .where('updated_at', '<', new Date(now - DAY_MS))
    .delete();
  for (const removeBatch of [
    pruneHistory,
    eraseExpiredDeletions,
    deleteExpiredFiles,
  ]) {
    let removedCount;
    do {
      removedCount = await removeBatch(context);
    } while (removedCount > 0 && !signal?.aborted);
  }
}

/** Returns a function that stops the schedule and waits for a run in progress. */
export function scheduleCleanup(context) {
  const abortController = new AbortController();
  let currentRun;
  const timer = setInterval(() => {
    currentRun ??= runCleanup(context, abortController.signal)
      .catch(error => context.logger.error({error}, 'clean-up failed'))
      .finally(() => {
        currentRun = undefined;
      });
  }, CLEANUP_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    abortController.abort();
    await currentRun;
  };
}
