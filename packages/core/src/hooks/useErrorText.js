import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Returns `getErrorText(code)`, the user's text for the code of a DomainError, a rejection or a form error.
 * A code can include one value after a colon, as in `text_too_long:500`.
 */
export function useErrorText() {
  const {t} = useTranslation();
  return useCallback(
    code => {
      const [name, value] = String(code).split(':');
      return t([`errors.${name}`, 'errors.unknown'], {value});
    },
    [t],
  );
}
