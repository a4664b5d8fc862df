import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectPendingEntries} from '../../redux/selectors/outboxSelectors.js';
import {useSyncStatus} from '../useSyncStatus.js';

// A usual sync ends sooner, so the screen does not shift after every edit.
const NOTICE_DELAY_MS = 3000;

/** Returns the text of the pending entry count when the sync notice omits it, as it does during a slow request. Otherwise null. */
export function useUnsentText() {
  const {t} = useTranslation();
  const {kind} = useSyncStatus();
  const count = useSelector(state => selectPendingEntries(state).length);
  const [isDelayed, setIsDelayed] = useState(false);
  const hasEntries = count > 0;

  useEffect(() => {
    const timer = setTimeout(
      () => setIsDelayed(hasEntries),
      hasEntries ? NOTICE_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [hasEntries]);

  return hasEntries && isDelayed && kind !== 'pending'
    ? t('common.syncStatus.pending', {count})
    : null;
}
