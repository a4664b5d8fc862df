import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../../redux/reducers/syncSlice.js';
import {findCachedPdf, preparePdf} from '../../redux/thunks/documentThunks.js';
import {useAdapters} from '../useAdapters.js';

/** Follows the PDF of `request`, which must keep its identity. `pdf` is null unless it prints `modelJson`. */
export function useDocumentPdf(request, modelJson) {
  const dispatch = useDispatch();
  const {files} = useAdapters();
  const isOffline = useSelector(selectIsOffline);
  const [pdf, setPdf] = useState(null);
  const [failure, setFailure] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  // `isOffline` and `attemptCount` are dependencies so that reconnecting and Retry repeat the download.
  useEffect(() => {
    let isCurrent = true;
    async function showPdf(result) {
      const uri = result && (await files.getFileUri(result.path));
      if (isCurrent) {
        setPdf(result && {...result, uri});
      }
    }
    async function loadPdf() {
      try {
        await showPdf(await dispatch(findCachedPdf(request)));
        await showPdf(await dispatch(preparePdf(request)));
      } catch (error) {
        if (isCurrent) {
          setFailure({modelJson, code: error.code ?? 'unknown'});
        }
      }
    }
    if (modelJson) {
      loadPdf();
    }
    return () => {
      isCurrent = false;
      setFailure(null);
    };
  }, [dispatch, files, request, modelJson, isOffline, attemptCount]);

  const hasPdf = pdf !== null && pdf.modelJson === modelJson;
  const hasFailed = failure !== null && failure.modelJson === modelJson;
  return {
    pdf: hasPdf ? pdf : null,
    errorCode: hasFailed && !hasPdf ? failure.code : null,
    retryDownload: () => setAttemptCount(count => count + 1),
  };
}
