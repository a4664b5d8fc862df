import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../../redux/reducers/syncSlice.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {loadLogoUri} from '../../redux/thunks/logoThunks.js';

/** Returns the URI of the account's logo, or null when it has none or the device has no copy yet. */
export function useLogoUri() {
  const dispatch = useDispatch();
  const logoPath = useSelector(state => selectAccount(state)?.logo_path);
  const isOffline = useSelector(selectIsOffline);
  const [logo, setLogo] = useState(null);

  // `isOffline` is a dependency so that a failed download is repeated after reconnecting.
  useEffect(() => {
    if (logoPath) {
      dispatch(loadLogoUri(logoPath)).then(
        uri => setLogo({logoPath, uri}),
        () => setLogo(null),
      );
    }
  }, [dispatch, logoPath, isOffline]);

  return logo && logo.logoPath === logoPath ? logo.uri : null;
}
