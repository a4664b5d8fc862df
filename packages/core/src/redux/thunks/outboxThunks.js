// Every write of user data goes through these thunks.
import {DomainError} from '@smetka/domain/errors';
import {buildOutboxUpdate} from '../../sync/buildOutboxUpdate.js';
import {
  collectDiscardedEntries,
  estimateServerTimeMs,
} from '../../sync/outbox.js';
import {selectOutbox} from '../reducers/replicaSlice.js';
import {selectFailedEntries} from '../selectors/outboxSelectors.js';
import {requireAccount, requireOrderGroup} from './preconditions.js';

const updateOutbox = buildUpdate => async (_dispatch, getState, extra) => {
  const account = requireAccount(extra);
  await account.replica.updateOutbox(() => buildUpdate(getState()));
  extra.adapters.tabs?.notifyChange();
  account.requestSync();
};

/** Does nothing when the entry is no longer failed, because it may then be in flight. */
const updateFailedEntry = (entryId, buildUpdate) =>
  updateOutbox(state => {
    const entry = selectFailedEntries(state).find(({id}) => id === entryId);
    return entry ? buildUpdate(entry, state) : {};
  });

/**
 * Stores `changes` (see changes.js) on the device, all or none, and starts a sync.
 * Rejects with a DomainError when a rule, a plan limit or storage refuses them.
 */
export const saveChanges = changes =>
  updateOutbox(state => buildOutboxUpdate(state, changes));

/** The entry keeps its time, so a `delete_conflict` fails again. A new `createDelete` overrides it. */
export const retryFailedEntry = entryId =>
  updateFailedEntry(entryId, entry => ({
    entries: [{...entry, rejection: null}],
  }));

/** Removes a failed entry and the entries that wait for it. */
export const discardFailedEntry =
  entryId =>
  async (dispatch, _getState, {account}) => {
    let discardedEntries = [];
    await dispatch(
      updateFailedEntry(entryId, (entry, state) => {
        discardedEntries = collectDiscardedEntries(selectOutbox(state), entry);
        return {removedIds: discardedEntries.map(({id}) => id)};
      }),
    );
    await account.photoStore.cancelJobs(
      discardedEntries
        .filter(({table, op}) => table === 'photos' && op === 'insert')
        .map(({payload}) => payload.id),
    );
  };

/** Attaches a failed insert, such as a receipt whose order was deleted elsewhere, to the order `orderId`. */
export const moveFailedEntry = (entryId, orderId) =>
  updateFailedEntry(entryId, (failedEntry, state) => {
    if (failedEntry.op !== 'insert' || !failedEntry.payload.order_id) {
      throw new DomainError(
        'invalid_value',
        `Entry ${entryId} is not an insert with an order_id`,
      );
    }
    requireOrderGroup(state, orderId);
    const {outbox, checkpoint} = state.replica;
    // The move is a new edit, so an older delete of the order must not erase the record.
    const movedAt = new Date(estimateServerTimeMs(checkpoint)).toISOString();
    return {
      entries: collectDiscardedEntries(outbox, failedEntry).map(
        (entry, index) => ({
          ...entry,
          sequence: outbox[outbox.length - 1].sequence + index + 1,
          group_id: orderId,
          payload: {
            ...entry.payload,
            ...(entry.op === 'insert' && {order_id: orderId}),
            updated_at: movedAt,
          },
          rejection: null,
        }),
      ),
    };
  });

/** Resolves when a sync cycle has ended. Its outcome is in the `sync` slice. */
export const requestSync =
  () =>
  async (_dispatch, _getState, {account}) =>
    account?.requestSync();
