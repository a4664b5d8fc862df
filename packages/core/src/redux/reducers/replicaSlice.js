// Mirrors the account's device storage. Only sync/Replica.js dispatches these actions.
import {createSlice, original} from '@reduxjs/toolkit';
import {
  compareValues,
  indexById,
  isEqualValue,
} from '@smetka/domain/collections';
import {shallowEqual} from 'react-redux';
import {EMPTY_BUCKETS} from '../../sync/buckets.js';
import {INITIAL_CHECKPOINT} from '../../sync/recordStorage.js';
import {resetSession} from './sessionSlice.js';

const initialState = {
  buckets: EMPTY_BUCKETS,
  checkpoint: INITIAL_CHECKPOINT,
  outbox: [],
};

// Two browser tabs can take the same sequence. Frozen, so that Immer does not visit each entry.
const sortEntries = entries =>
  Object.freeze(
    entries.sort(
      (left, right) =>
        left.sequence - right.sequence || compareValues(left.id, right.id),
    ),
  );

const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    storeBuckets(state, {payload: {buckets, checkpoint}}) {
      state.buckets = buckets;
      state.checkpoint = checkpoint;
    },
    putOutboxEntries(state, {payload: entries}) {
      state.outbox = sortEntries([
        ...indexById([...original(state).outbox, ...entries]).values(),
      ]);
    },
    removeFromOutbox(state, {payload: entryIds}) {
      const removedIds = new Set(entryIds);
      state.outbox = Object.freeze(
        original(state).outbox.filter(entry => !removedIds.has(entry.id)),
      );
    },
    replaceOutbox(state, {payload: entries}) {
      const currentEntries = indexById(original(state).outbox);
      const reuseEqualEntry = entry => {
        const current = currentEntries.get(entry.id);
        return isEqualValue(current, entry) ? current : entry;
      };
      const outbox = sortEntries(entries.map(reuseEqualEntry));
      if (!shallowEqual(outbox, original(state).outbox)) {
        state.outbox = outbox;
      }
    },
  },
  extraReducers: builder => builder.addCase(resetSession, () => initialState),
});

export const {storeBuckets, putOutboxEntries, removeFromOutbox, replaceOutbox} =
  replicaSlice.actions;
export const selectOutbox = state => state.replica.outbox;
/** From 0 to 1. Below 1, the first download has not finished. */
export const selectDownloadProgress = state =>
  state.replica.checkpoint.downloadProgress;
export const selectIsDownloading = state => selectDownloadProgress(state) < 1;
export default replicaSlice.reducer;
