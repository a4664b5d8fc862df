// The outcome of the latest sync cycle.
import {createSlice} from '@reduxjs/toolkit';
import {resetSession} from './sessionSlice.js';

const OFFLINE_CODE = 'network_unavailable';

const initialState = {isSyncing: false, errorCode: null, lastSyncedAtMs: null};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    startSync: state => ({...state, isSyncing: true}),
    finishSync: (_state, {payload: lastSyncedAtMs}) => ({
      ...initialState,
      lastSyncedAtMs,
    }),
    failSync: (state, {payload: errorCode}) => ({
      ...state,
      isSyncing: false,
      errorCode,
    }),
    markOffline: state => ({...state, errorCode: OFFLINE_CODE}),
  },
  extraReducers: builder => builder.addCase(resetSession, () => initialState),
});

export const {startSync, finishSync, failSync, markOffline} = syncSlice.actions;
export const selectSyncState = state => state.sync;
/** For notices only. A request is always attempted, because the device can misreport its connection. */
export const selectIsOffline = state => state.sync.errorCode === OFFLINE_CODE;
export default syncSlice.reducer;
