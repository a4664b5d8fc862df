// Opens and closes an account on this device. The stored session is
// `{status: 'active' | 'expired' | 'signed_out', account_id, contact, refresh_token?}`.
import {DomainError} from '@smetka/domain/errors';
import {createApiClient} from '../../services/apiClient.js';
import {
  requestSignInCode,
  revokeRefreshToken,
  verifySignInCode,
} from '../../services/authService.js';
import {createSessionApiClient} from '../../services/sessionApiClient.js';
import {Replica} from '../../sync/Replica.js';
import {applyPage} from '../../sync/buckets.js';
import {startSyncEngine} from '../../sync/syncEngine.js';
import {
  markSignedIn,
  markSignedOut,
  markStartFailed,
  resetSession,
} from '../reducers/sessionSlice.js';

const openAccountStorage = (adapters, accountId) =>
  adapters.openStorage(`account-${accountId}`);

export const closeAccount = () => async (dispatch, _getState, extra) => {
  const {account} = extra;
  extra.account = null;
  account?.stopEngine();
  await account?.replica.closeReplica();
  dispatch(resetSession());
};

/** Keeps the account's data, so that its pending entries sync after the next sign-in. */
const expireSession =
  ({account_id, contact}) =>
  async (dispatch, _getState, {adapters}) => {
    await dispatch(closeAccount());
    dispatch(markSignedOut(contact));
    await adapters.credentials.writeSession({
      status: 'expired',
      account_id,
      contact,
    });
  };

/** @param {object} [accountRecord] From the sign-in response, so that the app opens before the first sync. */
const openAccount =
  (session, accountRecord) => async (dispatch, getState, extra) => {
    const {adapters} = extra;
    const store = {dispatch, getState};
    const replica = new Replica(
      openAccountStorage(adapters, session.account_id),
      store,
    );
    await replica.loadChanges();
    if (accountRecord) {
      await replica.updateRecords(
        applyPage(replica.state.buckets, {
          records: {accounts: [accountRecord]},
          deleted_ids: {},
        }),
      );
    }
    // A browser can evict the account's storage and keep the session.
    if (replica.state.checkpoint.revision === 0) {
      await dispatch(expireSession(session));
      return;
    }
    const api = createSessionApiClient(adapters, {
      refreshToken: session.refresh_token,
      onExpired: () =>
        extra.account?.api === api && dispatch(expireSession(session)),
    });
    const account = {id: session.account_id, api, replica};
    extra.account = {...account, ...startSyncEngine(account, store, adapters)};
    dispatch(markSignedIn(account.id));
  };

/** Each step can be repeated, so a sign-out that was interrupted or offline finishes at the next start. */
const finishSignOut =
  session =>
  async (dispatch, _getState, {adapters}) => {
    await openAccountStorage(adapters, session.account_id).clear();
    await adapters.files.removeDirectory(session.account_id);
    dispatch(markSignedOut());
    const isRevoked = await revokeRefreshToken(
      createApiClient(adapters),
      session.refresh_token,
    ).then(
      () => true,
      () => false,
    );
    if (
      isRevoked &&
      (await adapters.credentials.readSession())?.status === 'signed_out'
    ) {
      await adapters.credentials.clearSession();
    }
  };

/** Opens the stored session. When storage fails, nothing is overwritten and the status becomes `failed`. */
export const restoreSession =
  accountRecord =>
  async (dispatch, _getState, {adapters}) => {
    try {
      await dispatch(closeAccount());
      const session = await adapters.credentials.readSession();
      if (session?.status === 'active') {
        await dispatch(openAccount(session, accountRecord));
      } else if (session?.status === 'signed_out') {
        await dispatch(finishSignOut(session));
      } else {
        dispatch(markSignedOut(session?.contact));
      }
    } catch (error) {
      dispatch(
        markStartFailed(
          error instanceof DomainError ? error.code : 'storage_read_failed',
        ),
      );
    }
  };

/** Follows what another browser tab did: a sign-in, a sign-out or a write. */
export const handleTabChange = () => async (dispatch, _getState, extra) => {
  const session = await extra.adapters.credentials.readSession();
  const storedAccountId =
    session?.status === 'active' ? session.account_id : undefined;
  await (storedAccountId === extra.account?.id
    ? extra.account?.replica.loadChanges()
    : dispatch(restoreSession()));
};

export const sendSignInCode =
  (contact, language) =>
  (_dispatch, _getState, {adapters}) =>
    requestSignInCode(createApiClient(adapters), {contact, language});

export const signIn =
  (contact, code) =>
  async (dispatch, _getState, {adapters}) => {
    const {device, credentials, tabs} = adapters;
    const {account, refresh_token} = await verifySignInCode(
      createApiClient(adapters),
      {
        contact,
        code,
        device_name: device.getName(),
        platform: device.platform,
      },
    );
    await credentials.writeSession({
      status: 'active',
      account_id: account.id,
      contact: account.contact,
      refresh_token,
    });
    await dispatch(restoreSession(account));
    tabs?.notifyChange();
  };

/** Removes the account's records, unsent entries and files from this device, and revokes the session. */
export const signOut =
  () =>
  async (dispatch, _getState, {adapters}) => {
    const {credentials, tabs} = adapters;
    await credentials.writeSession({
      ...(await credentials.readSession()),
      status: 'signed_out',
    });
    tabs?.notifyChange();
    await dispatch(restoreSession());
  };
