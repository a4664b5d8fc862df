import {useMemo} from 'react';
import {useAdapters} from './useAdapters.js';
import {useReportError} from './useReportError.js';

/** Returns actions that open another app, and show a message when the device has none for the link. */
export function useLinkActions() {
  const {links} = useAdapters();
  const reportError = useReportError();
  return useMemo(
    () => ({
      openUrl: url => links.openUrl(url).catch(reportError),
      openDirections: address =>
        links.openDirections(address).catch(reportError),
      callPhone: phone => links.callPhone(phone).catch(reportError),
      openSettings: () => links.openSettings().catch(reportError),
    }),
    [links, reportError],
  );
}
