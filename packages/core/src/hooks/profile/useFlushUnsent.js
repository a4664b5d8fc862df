import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectOutbox} from '../../redux/reducers/replicaSlice.js';
import {requestSync} from '../../redux/thunks/outboxThunks.js';

/** Returns `flushUnsent()`, which tries to send everything and resolves with a text of what remains, or ''. */
export function useFlushUnsent() {
  const {t} = useTranslation();
  const {dispatch, getState} = useStore();

  function describeUnsent() {
    const entryCount = selectOutbox(getState()).length;
    const photoCount = 0;
    return [
      entryCount > 0 && t('account.unsent.entries', {count: entryCount}),
      photoCount > 0 && t('account.unsent.photos', {count: photoCount}),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return async () => {
    if (describeUnsent()) {
      await dispatch(requestSync());
    }
    return describeUnsent();
  };
}
