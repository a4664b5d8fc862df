// Obtains a PDF that prints exactly what the device shows. Each thunk takes a DocumentRequest.
import {DomainError} from '@smetka/domain/errors';
import {buildModel} from '../../documents/buildModel.js';
import {downloadToCache, findCachedPath} from '../../documents/pdfCache.js';
import {selectSyncState} from '../reducers/syncSlice.js';
import {
  createRequestSelector,
  selectConfirmedDocumentRecords,
  selectDocumentRecords,
} from '../selectors/documentSelectors.js';

/** @typedef {{path: string, fileName: string, modelJson: string}} DocumentPdf Current while the model equals `modelJson`. */

function readDocument(state, request) {
  const records = selectDocumentRecords(state, request.orderId);
  return {records, ...buildModel(request, records)};
}

/** Resolves with the current DocumentPdf if the device has it, otherwise with null. */
export const findCachedPdf =
  request =>
  async (_dispatch, getState, {adapters}) => {
    const {records, model, modelJson} = readDocument(getState(), request);
    const path =
      model && (await findCachedPath(adapters.files, request, records));
    return path ? {path, fileName: model.fileName, modelJson} : null;
  };

/** @throws {DomainError} When the server may print something other than `modelJson`. */
function assertSynced(state, request, modelJson) {
  const {errorCode} = selectSyncState(state);
  if (errorCode) {
    throw new DomainError(errorCode, `Sync failed with code ${errorCode}`);
  }
  const records = selectConfirmedDocumentRecords(state, request.orderId);
  if (buildModel(request, records).modelJson !== modelJson) {
    throw new DomainError(
      'changes_unsent',
      `Order ${request.orderId} has edits that the server has not confirmed`,
    );
  }
}

const downloadPdf =
  selectRequest =>
  async (dispatch, getState, {account, adapters: {files}}) => {
    await account.requestSync();
    const request = selectRequest(getState());
    const {records, model, modelJson, error} = readDocument(
      getState(),
      request,
    );
    if (error) {
      throw error;
    }
    assertSynced(getState(), request, modelJson);
    const path = await downloadToCache({
      files,
      api: account.api,
      request,
      records,
      modelJson,
    });
    // After an edit during the download, the file can hold either version.
    if (readDocument(getState(), request).modelJson !== modelJson) {
      await files.removeFile(path);
      return dispatch(downloadPdf(selectRequest));
    }
    return {path, fileName: model.fileName, modelJson};
  };

/** Syncs and resolves with a DocumentPdf. Without the server, a current cached file is the result. */
export const preparePdf = request => async (dispatch, getState) => {
  const selectRequest = createRequestSelector(getState(), request);
  try {
    return await dispatch(downloadPdf(selectRequest));
  } catch (error) {
    const pdf = await dispatch(findCachedPdf(selectRequest(getState())));
    if (!pdf) {
      throw error;
    }
    return pdf;
  }
};
