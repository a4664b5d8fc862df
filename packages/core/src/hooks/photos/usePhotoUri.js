import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSyncState} from '../../redux/reducers/syncSlice.js';
import {loadPhotoPath} from '../../redux/thunks/photoThunks.js';
import {useAdapters} from '../useAdapters.js';

/**
 * Returns `{uri, errorCode, handleDecodeError}` for the image of `photo`. Both values are undefined while it loads.
 * @param {'full' | 'thumbnail'} size
 */
export function usePhotoUri({id, storage_path: storagePath}, size) {
  const dispatch = useDispatch();
  const {files} = useAdapters();
  const [result, setResult] = useState({});
  const [undecodableId, setUndecodableId] = useState(null);
  // A recycled list row keeps the state of its previous photo.
  const {uri, errorCode} = result.id === id ? result : {};
  // A failed download runs again after each successful sync.
  const retryKey = useSelector(state =>
    errorCode ? selectSyncState(state).lastSyncedAtMs : null,
  );

  useEffect(() => {
    if (uri) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(loadPhotoPath({id, storage_path: storagePath}, size))
      .then(path => files.getFileUri(path))
      .then(
        fileUri => isCurrent && setResult({id, uri: fileUri}),
        error =>
          isCurrent && setResult({id, errorCode: error.code ?? 'unknown'}),
      );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, files, id, retryKey, size, storagePath, uri]);

  return undecodableId === id
    ? {errorCode: 'image_undecodable'}
    : {uri, errorCode, handleDecodeError: () => setUndecodableId(id)};
}
