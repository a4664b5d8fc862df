// Periodic removal of expired rows. Each step is safe to run in several processes at once.
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export async function runCleanup({database}) {
  const now = new Date();
  await database('session_tokens').where('expires_at', '<', now).delete();
  await database('sessions').where('expires_at', '<', now).delete();
  await database('rate_limits').where('expire', '<', now.getTime()).delete();
  await database('sign_in_codes')
    .where('updated_at', '<', new Date(now - DAY_MS))
    .delete();
}

/** Returns a function that stops the schedule and waits for a run in progress. */
export function scheduleCleanup(context) {
  let currentRun;
  const timer = setInterval(() => {
    currentRun = runCleanup(context).catch(error =>
      context.logger.error({error}, 'clean-up failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
