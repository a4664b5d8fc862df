import {useWindowEvent} from '@mantine/hooks';
import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {MAX_ROWS_PER_ORDER} from '@smetka/domain/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_PASTED_COLUMN_COUNT,
  hasSeveralCells,
  splitClipboardText,
} from './clipboardRows';

const FOREIGN_TARGET_SELECTOR =
  '[role="dialog"], :is(input, textarea):not([data-column])';

/** Catches several cells pasted anywhere on the page, except into a dialog or another field. */
export function usePastedRows(actions) {
  const {t} = useTranslation();
  const {showMessage} = useFeedback();
  const [pastedRows, setPastedRows] = useState(null);

  useWindowEvent('paste', event => {
    const text = event.clipboardData.getData('text/plain');
    if (
      !hasSeveralCells(text) ||
      document.activeElement.closest(FOREIGN_TARGET_SELECTOR)
    ) {
      return;
    }
    event.preventDefault();
    const rows = splitClipboardText(text);
    if (!rows) {
      const limits = {
        rowCount: MAX_ROWS_PER_ORDER,
        columnCount: MAX_PASTED_COLUMN_COUNT,
      };
      showMessage({text: t('estimate.paste.tooLarge', limits), isError: true});
    } else if (actions.checkCanAddLines()) {
      setPastedRows(rows);
    }
  });

  return {pastedRows, clearPastedRows: () => setPastedRows(null)};
}
