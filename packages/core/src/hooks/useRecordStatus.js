import {useTranslation} from 'react-i18next';
import {useErrorText} from './useErrorText.js';

/** Returns `{isFailed, tone, text}` for a pending or failed `record`, and null for a confirmed one. */
export function useRecordStatus(record) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();

  if (record.failed_entry) {
    const reason = getErrorText(record.failed_entry.rejection.code);
    return {isFailed: true, tone: 'danger', text: t('common.failed', {reason})};
  }
  return record.sync_status
    ? {isFailed: false, tone: 'warning', text: t('common.pending')}
    : null;
}
