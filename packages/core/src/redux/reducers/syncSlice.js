// The outcome of the latest sync cycle.
import {createSlice} from '@reduxjs/toolkit';
import {resetSession} from './sessionSlice.js';

const OFFLINE_CODE = 'network_unavailable';

const initialState = {
  errorCode: null,
  lastSyncedAtMs: null,
  hasDisconnectedInCycle: false,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    startSync: state => ({...state, hasDisconnectedInCycle: false}),
    finishSync: (state, {payload: lastSyncedAtMs}) => ({
      ...state,
      // The last response may have arrived before the disconnect, so it proves no connection.
      errorCode: state.hasDisconnectedInCycle ? OFFLINE_CODE : null,
      lastSyncedAtMs,
    }),
    failSync: (state, {payload: errorCode}) => ({...state, errorCode}),
    markOffline: state => ({
      ...state,
      errorCode: OFFLINE_CODE,
      hasDisconnectedInCycle: true,
    }),
  },
  extraReducers: builder => builder.addCase(resetSession, () => initialState),
});

export const {startSync, finishSync, failSync, markOffline} = syncSlice.actions;
export const selectSyncState = state => state.sync;
/** For notices only. A request is always attempted, because the device can misreport its connection. */
export const selectIsOffline = state => state.sync.errorCode === OFFLINE_CODE;
export default syncSlice.reducer;
