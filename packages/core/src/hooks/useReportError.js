import {DomainError} from '@smetka/domain/errors';
import {isPlanErrorCode} from '@smetka/domain/plan';
import {useCallback} from 'react';
import {useAdapters} from './useAdapters.js';
import {useErrorText} from './useErrorText.js';
import {useFeedback} from './useFeedback.js';

/** Returns `reportError(error, onSlotReleased?)`, which shows the upsell for a plan error and a message for any other. */
export function useReportError() {
  const {crashReporter} = useAdapters();
  const {showMessage, showUpsell} = useFeedback();
  const getErrorText = useErrorText();
  return useCallback(
    (error, onSlotReleased) => {
      if (!(error instanceof DomainError)) {
        crashReporter?.reportError(error);
      }
      if (isPlanErrorCode(error.code)) {
        showUpsell(error.code, onSlotReleased);
      } else {
        // Being offline is a normal condition.
        showMessage({
          text: getErrorText(error.code),
          isError: error.code !== 'network_unavailable',
        });
      }
    },
    [crashReporter, getErrorText, showMessage, showUpsell],
  );
}
