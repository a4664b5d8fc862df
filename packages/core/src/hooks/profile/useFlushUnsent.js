import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {
  selectOutboxWithoutPhotos,
  selectUnsentPhotos,
} from '../../redux/selectors/photoSelectors.js';
import {requestUploads} from '../../redux/thunks/photoThunks.js';

/** Returns `flushUnsent()`, which tries to send everything and resolves with a text of what remains, or ''. */
export function useFlushUnsent() {
  const {t} = useTranslation();
  const {dispatch, getState} = useStore();

  function describeUnsent() {
    const entryCount = selectOutboxWithoutPhotos(getState()).length;
    const photoCount = selectUnsentPhotos(getState()).length;
    return [
      entryCount > 0 && t('account.unsent.entries', {count: entryCount}),
      photoCount > 0 && t('account.unsent.photos', {count: photoCount}),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return async () => {
    if (describeUnsent()) {
      await dispatch(requestUploads());
    }
    return describeUnsent();
  };
}
