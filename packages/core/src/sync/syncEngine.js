// Connects the sync cycle to its triggers: a reconnect, a return to the foreground and a push message.
// Photo uploads follow each successful cycle.
import {createPhotoUploader} from '../photos/photoUploader.js';
import {
  failSync,
  finishSync,
  markOffline,
  startSync,
} from '../redux/reducers/syncSlice.js';
import {selectRetriableEntries} from '../redux/selectors/outboxSelectors.js';
import {SyncScheduler} from './SyncScheduler.js';
import {runSyncCycle} from './syncCycle.js';

/** Starts syncing `account` (`{id, api, replica, photoStore, onExpired}`), and returns `{requestSync, requestUploads, stopEngine}`. */
export function startSyncEngine(
  account,
  store,
  {connectivity, crashReporter, lifecycle, pushGateway, tabs},
) {
  const runCycle = () =>
    runSyncCycle(account, () => selectRetriableEntries(store.getState()));

  // Browser tabs share one storage, so one tab syncs at a time and starts from what the others wrote.
  const runTabCycle = () =>
    tabs.runExclusive(async () => {
      await account.replica.loadChanges();
      await runCycle().finally(tabs.notifyChange);
    });

  const scheduler = new SyncScheduler(async () => {
    store.dispatch(startSync());
    try {
      await (tabs ? runTabCycle() : runCycle());
      store.dispatch(finishSync(Date.now()));
      requestUploads();
    } catch (error) {
      account.replica.assertOpen();
      // The browser's cookie now belongs to another account.
      if (error.code === 'account_mismatch') {
        account.onExpired();
      }
      if (!error.code) {
        crashReporter?.reportError(error);
      }
      store.dispatch(failSync(error.code ?? 'unknown'));
      throw error;
    }
  });
  const requestSync = () => scheduler.requestSync();
  const {requestUploads, stopUploader} = createPhotoUploader(
    {...account, requestSync},
    store,
    {tabs},
  );

  const handleConnectivityChange = isOnline => {
    if (isOnline) {
      scheduler.resetBackoff();
      requestSync();
    } else {
      store.dispatch(markOffline());
    }
  };

  const cleanups = [
    connectivity.addListener(handleConnectivityChange),
    lifecycle.addForegroundListener(requestSync),
    pushGateway.onMessage(requestSync),
    pushGateway.register({getSessionToken: account.api.getSessionToken}),
    () => scheduler.stopScheduler(),
    stopUploader,
  ];
  requestSync();

  return {
    requestSync,
    requestUploads,
    stopEngine: () => cleanups.forEach(runCleanup => runCleanup()),
  };
}
