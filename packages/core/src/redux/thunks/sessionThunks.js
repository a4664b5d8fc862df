// Opens and closes an account on this device. The stored session is
// `{status: 'active' | 'expired' | 'signed_out', account_id, contact, refresh_token?}`.
// An expired session keeps the account's data for the next sign-in, and a signed-out one does not.
import {isEqualValue} from '@smetka/domain/collections';
import {DomainError} from '@smetka/domain/errors';
import {PhotoStore} from '../../photos/PhotoStore.js';
import {createPhotoCache} from '../../photos/photoCache.js';
import {createApiClient} from '../../services/apiClient.js';
import {
  requestSignInCode,
  revokeRefreshToken,
  verifySignInCode,
} from '../../services/authService.js';
import {createSessionApiClient} from '../../services/sessionApiClient.js';
import {Replica} from '../../sync/Replica.js';
import {startSyncEngine} from '../../sync/syncEngine.js';
import {
  markSignedIn,
  markSignedOut,
  markStartFailed,
  resetSession,
  selectSession,
} from '../reducers/sessionSlice.js';

const openAccountStorage = (adapters, accountId) =>
  adapters.openStorage(`account-${accountId}`);

/** Keeps one browser tab from clearing storage between another tab's check of the checkpoint and its write. */
const runWithStorageLock = ({tabs}, runTask) =>
  tabs ? tabs.runExclusive(runTask, 'storage') : runTask();

const getActiveAccountId = session =>
  session?.status === 'active' ? session.account_id : undefined;

/** Runs `thunk` after every earlier change of the session, so that two accounts never load into one store. */
const runExclusive =
  thunk =>
  (dispatch, _getState, {sessionMutex}) =>
    sessionMutex.runExclusive(() => dispatch(thunk));

const closeAccount = () => async (dispatch, _getState, extra) => {
  const {account} = extra;
  extra.account = null;
  account?.stopEngine();
  await Promise.all([
    account?.replica.closeReplica(),
    account?.photoStore.closeStore(),
  ]);
  dispatch(resetSession());
};

/** Like runExclusive. When storage fails, nothing is overwritten and the status becomes `failed`. */
const changeSession = thunk =>
  runExclusive(async dispatch => {
    try {
      await dispatch(thunk);
    } catch (error) {
      await dispatch(closeAccount());
      dispatch(
        markStartFailed(
          error instanceof DomainError ? error.code : 'storage_read_failed',
        ),
      );
    }
  });

/** Replaces the account's active session with `endedSession`, whose status decides whether its data stays. */
const endSession =
  endedSession =>
  async (dispatch, _getState, {adapters}) => {
    const session = await adapters.credentials.readSession();
    // Another browser tab may have signed out, or signed in to another account.
    if (getActiveAccountId(session) === endedSession.account_id) {
      await adapters.credentials.writeSession(endedSession);
      adapters.tabs?.notifyChange();
    }
    await dispatch(openStoredSession());
  };

/** @param {object} [accountRecord] From the sign-in response, so that the app opens before the first sync. */
const openAccount =
  ({account_id: id, refresh_token: refreshToken, contact}, accountRecord) =>
  async (dispatch, getState, extra) => {
    const {adapters} = extra;
    const store = {dispatch, getState};
    const isOpen = () => extra.account?.replica === replica;
    const changeOpenSession = thunk =>
      dispatch(changeSession(() => isOpen() && dispatch(thunk)));
    const onExpired = () =>
      changeOpenSession(
        endSession({status: 'expired', account_id: id, contact}),
      );
    const onDeleted = () =>
      changeOpenSession(endSession({status: 'signed_out', account_id: id}));
    const storage = openAccountStorage(adapters, id);
    const photoStore = new PhotoStore({
      accountId: id,
      storage,
      store,
      adapters,
    });
    const replica = new Replica(storage, store, {
      onStorageCleared: () => changeOpenSession(openStoredSession()),
      runWithStorageLock: runTask => runWithStorageLock(adapters, runTask),
    });

    await replica.loadChanges();
    if (!replica.state.checkpoint.storageId) {
      // A browser can evict the account's storage and keep the session.
      if (!accountRecord) {
        dispatch(resetSession());
        dispatch(markSignedOut(contact));
        return;
      }
      await replica.updateRecords({records: {accounts: [accountRecord]}});
    }
    await photoStore.loadJobs();
    const api = createSessionApiClient(adapters, {
      accountId: id,
      refreshToken,
      onExpired,
      onDeleted,
      isOpen,
    });
    const account = {id, api, replica, photoStore, onExpired};
    extra.account = {
      ...account,
      loadPhotoPath: createPhotoCache(account, adapters.files),
      ...startSyncEngine(account, store, adapters),
    };
    dispatch(markSignedIn(id));
  };

const openStoredSession =
  accountRecord =>
  async (dispatch, _getState, {adapters}) => {
    await dispatch(closeAccount());
    const session = await adapters.credentials.readSession();
    if (session?.status === 'active') {
      await dispatch(openAccount(session, accountRecord));
    } else if (session?.status === 'signed_out') {
      await runWithStorageLock(adapters, () =>
        openAccountStorage(adapters, session.account_id).clear(),
      );
      await adapters.files.removeDirectory(session.account_id);
      dispatch(markSignedOut());
    } else {
      dispatch(markSignedOut(session?.contact));
    }
  };

/** The session stays stored as `signed_out` until this succeeds, so the next start finishes an interrupted sign-out. */
const revokeSignedOutSession =
  () =>
  async (dispatch, getState, {adapters}) => {
    const {credentials} = adapters;
    const isDataRemoved = selectSession(getState()).status === 'signed_out';
    const session = isDataRemoved ? await credentials.readSession() : null;
    if (session?.status !== 'signed_out') {
      return;
    }
    await revokeRefreshToken(createApiClient(adapters), session.refresh_token);
    await dispatch(
      runExclusive(async () => {
        if (isEqualValue(await credentials.readSession(), session)) {
          await credentials.clearSession();
        }
      }),
    );
  };

/** Opens the stored session. It never rejects: the outcome is in the `session` slice. */
export const restoreSession = () => async dispatch => {
  await dispatch(changeSession(openStoredSession()));
  // Fails without a connection, and runs again at the next start.
  await dispatch(revokeSignedOutSession()).catch(() => {});
};

/** Stops syncing and empties the store. Storage does not change. */
export const closeSession = () => runExclusive(closeAccount());

/** Follows what another browser tab did: a sign-in, a sign-out or a write. */
export const handleTabChange = () =>
  changeSession(async (dispatch, _getState, {adapters, account}) => {
    const session = await adapters.credentials.readSession();
    if (getActiveAccountId(session) !== account?.id) {
      await dispatch(openStoredSession());
      return;
    }
    // A failed read must not close the user's forms. The sync cycle reads again and reports the error.
    await account?.replica.loadChanges().catch(() => {
      account.requestSync();
    });
  });

export const sendSignInCode =
  (contact, language) =>
  (_dispatch, _getState, {adapters}) =>
    requestSignInCode(createApiClient(adapters), {contact, language});

export const signIn =
  (contact, code) =>
  async (dispatch, _getState, {adapters}) => {
    const {device, credentials, tabs} = adapters;
    // The new session overwrites the refresh token of one that was signed out offline.
    await dispatch(revokeSignedOutSession()).catch(() => {});
    const {account, refresh_token} = await verifySignInCode(
      createApiClient(adapters),
      {
        contact,
        code,
        device_name: device.getName(),
        platform: device.platform,
      },
    );
    const session = {
      status: 'active',
      account_id: account.id,
      contact: account.contact,
      refresh_token,
    };
    await dispatch(runExclusive(() => credentials.writeSession(session)));
    await dispatch(changeSession(openStoredSession(account)));
    tabs?.notifyChange();
  };

/** Removes the account's records, unsent entries and files from this device, and revokes the session. */
export const signOut = () => async dispatch => {
  await dispatch(
    runExclusive(async (_dispatch, _getState, {adapters, account}) => {
      const session = {
        account_id: account?.id,
        ...(await adapters.credentials.readSession()),
      };
      // A browser tab that missed a sign-in must not remove the other account's data.
      if (
        session.account_id &&
        (!account || account.id === session.account_id)
      ) {
        await adapters.credentials.writeSession({
          ...session,
          status: 'signed_out',
        });
        adapters.tabs?.notifyChange();
      }
    }),
  );
  await dispatch(restoreSession());
};
