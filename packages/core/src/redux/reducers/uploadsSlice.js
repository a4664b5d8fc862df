// Photo uploads of this device. Only the modules in photos/ dispatch these actions.
import {createSlice, original} from '@reduxjs/toolkit';
import {isEqualValue} from '@smetka/domain/collections';
import {resetSession} from './sessionSlice.js';

const initialState = {
  /** @type {Record<string, import('../../photos/PhotoStore.js').UploadJob>} By photo id. */
  jobs: {},
  /** @type {{photoId: string, progress: number} | null} */
  activeUpload: null,
  /** Why the latest upload was interrupted. */
  errorCode: null,
};

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    replaceUploadJobs(state, {payload: jobs}) {
      if (!isEqualValue(original(state).jobs, jobs)) {
        state.jobs = jobs;
      }
    },
    setActiveUpload: (state, {payload: activeUpload}) => ({
      ...state,
      activeUpload,
      errorCode: null,
    }),
    finishUploads: (state, {payload: errorCode = null}) => {
      state.activeUpload = null;
      state.errorCode = errorCode;
    },
  },
  extraReducers: builder => builder.addCase(resetSession, () => initialState),
});

export const {replaceUploadJobs, setActiveUpload, finishUploads} =
  uploadsSlice.actions;
export const selectUploadJobs = state => state.uploads.jobs;
export const selectUploadErrorCode = state => state.uploads.errorCode;
/** From 0 to 1 while `photoId` is being uploaded, otherwise null. */
export const selectUploadProgress = ({uploads: {activeUpload}}, photoId) =>
  activeUpload?.photoId === photoId ? activeUpload.progress : null;
export default uploadsSlice.reducer;
