import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  /** @type {'starting' | 'signed_out' | 'signed_in' | 'failed'} */
  status: 'starting',
  accountId: null,
  /** The contact whose session expired. Its data stays on the device until it signs in again. */
  expiredContact: null,
  /** Why the device's data could not be opened. */
  errorCode: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Every slice that holds account data returns to its initial state on this action. */
    resetSession: () => initialState,
    markSignedIn: (_state, {payload: accountId}) => ({
      ...initialState,
      status: 'signed_in',
      accountId,
    }),
    markSignedOut: (_state, {payload: expiredContact = null}) => ({
      ...initialState,
      status: 'signed_out',
      expiredContact,
    }),
    markStartFailed: (_state, {payload: errorCode}) => ({
      ...initialState,
      status: 'failed',
      errorCode,
    }),
  },
});

export const {resetSession, markSignedIn, markSignedOut, markStartFailed} =
  sessionSlice.actions;
export const selectSession = state => state.session;
export const selectAccountId = state => state.session.accountId;
export default sessionSlice.reducer;
