import {useTranslation} from 'react-i18next';
import {useErrorText} from '../useErrorText.js';
import {usePhotoUri} from './usePhotoUri.js';

/** Returns the viewer's `uri`: the thumbnail until the full image has loaded. Without either, `errorText` says why. */
export function useFullPhoto(photo) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const {uri, handleDecodeError} = full.uri ? full : thumbnail;
  const errorText =
    full.errorCode === 'network_unavailable'
      ? t('photos.viewer.offline')
      : full.errorCode && getErrorText(full.errorCode);
  return {uri, errorText, handleDecodeError};
}
