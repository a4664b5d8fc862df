import {Group} from '@mantine/core';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {CircleAlert, CloudUpload} from 'lucide-react';
import {useTranslation} from 'react-i18next';

/** Shows that `record` is pending or failed. `isCompact` moves the text to a tooltip. */
const SyncStatusLabel = ({record, isCompact}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  if (!record.sync_status) {
    return null;
  }

  const isFailed = record.sync_status === 'failed';
  const Icon = isFailed ? CircleAlert : CloudUpload;
  const text = isFailed
    ? t('common.failed', {
        reason: getErrorText(record.failed_entry.rejection.code),
      })
    : t('common.pending');
  const compactProps = isCompact && {
    role: 'img',
    'aria-label': text,
    title: text,
    display: 'inline-flex',
  };
  return (
    <Group
      component="span"
      gap={6}
      wrap="nowrap"
      fz="sm"
      c={isFailed ? 'danger' : 'warning'}
      {...compactProps}>
      <Icon size={14} />
      {!isCompact && text}
    </Group>
  );
};

export default SyncStatusLabel;
