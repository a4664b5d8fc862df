import {DomainError} from '@smetka/domain/errors';
import {MAX_IMPORT_FILE_BYTES} from '@smetka/domain/priceList/importLimits';
import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {createId} from '../../changes.js';
import {selectAccountId} from '../../redux/reducers/sessionSlice.js';
import {previewPriceListImport} from '../../services/importService.js';
import {useAdapters} from '../useAdapters.js';
import {useCallService} from '../useCallService.js';
import {isMappingComplete} from './importMapping.js';

/** `status` is 'ready' only while the items of `preview` belong to `file` and `mapping`. */
const INITIAL_STATE = {
  status: 'idle',
  file: null,
  preview: null,
  mapping: null,
  errorCode: null,
  retryRequest: null,
};

const TRANSIENT_ERROR_CODES = [
  'network_unavailable',
  'server_error',
  'rate_limited',
  'import_timeout',
];

/** Keeps a copy of the picked file, and has the server parse it again for each other sheet or mapping. */
export function useImportPreview() {
  const {files, crashReporter} = useAdapters();
  const callService = useCallService();
  const accountId = useSelector(selectAccountId);
  const [directory] = useState(() => `${accountId}/imports/${createId()}`);
  const [state, setState] = useState(INITIAL_STATE);
  const requestIdRef = useRef(0);

  useEffect(
    () => () => {
      files
        .removeDirectory(directory)
        .catch(error => crashReporter?.reportError(error));
    },
    [crashReporter, directory, files],
  );

  /** Starts a new state, and returns a setter that does nothing once a later one has started. */
  function startUpdate(initialFields) {
    const requestId = ++requestIdRef.current;
    const updateState = fields => {
      if (requestId === requestIdRef.current) {
        setState(current => ({...current, ...fields}));
      }
    };
    updateState({errorCode: null, retryRequest: null, ...initialFields});
    return updateState;
  }

  async function runRequest(initialFields, fetchPreview) {
    const updateState = startUpdate({...initialFields, status: 'loading'});
    try {
      const preview = await fetchPreview();
      const {mapping} = preview;
      updateState({
        preview,
        mapping,
        status: isMappingComplete(mapping) ? 'ready' : 'unmapped',
      });
    } catch (error) {
      if (!(error instanceof DomainError)) {
        crashReporter?.reportError(error);
      }
      updateState({
        status: 'failed',
        errorCode: error.code ?? 'unknown',
        retryRequest: TRANSIENT_ERROR_CODES.includes(error.code)
          ? () => runRequest(initialFields, fetchPreview)
          : null,
      });
    }
  }

  function loadFile(pickedFile) {
    const file = {name: pickedFile.name, path: `${directory}/${createId()}`};
    return runRequest({...INITIAL_STATE, file}, async () => {
      if (pickedFile.byteCount > MAX_IMPORT_FILE_BYTES) {
        throw new DomainError(
          'body_too_large',
          `byteCount must be at most ${MAX_IMPORT_FILE_BYTES}, received ${pickedFile.byteCount}`,
        );
      }
      // A retry finds the copy of the first attempt.
      if (!(await files.hasFile(file.path))) {
        await files.importFile(pickedFile, file.path);
      }
      return callService(previewPriceListImport, file.path, {});
    });
  }

  const parseFile = indexes =>
    callService(previewPriceListImport, state.file.path, indexes);

  function changeMapping(mapping) {
    if (isMappingComplete(mapping)) {
      runRequest({mapping}, () =>
        parseFile({...mapping, sheet_index: state.preview.sheet_index}),
      );
    } else {
      startUpdate({mapping, status: 'unmapped'});
    }
  }

  return {
    ...state,
    loadFile,
    changeMapping,
    changeSheet: index => runRequest({}, () => parseFile({sheet_index: index})),
  };
}
