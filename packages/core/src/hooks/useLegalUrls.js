import {useTranslation} from 'react-i18next';
import {useAdapters} from './useAdapters.js';

export function useLegalUrls() {
  const {i18n} = useTranslation();
  const {apiUrl} = useAdapters();
  return {
    consentUrl: `${apiUrl}/legal/consent?language=${i18n.language}`,
    privacyUrl: `${apiUrl}/legal/privacy?language=${i18n.language}`,
  };
}
