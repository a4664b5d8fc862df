import {Group} from '@mantine/core';
import {useRecordStatus} from '@smetka/core/hooks/useRecordStatus';
import {CircleAlert, CloudUpload} from 'lucide-react';

/** Shows that `record` is pending or failed. `isCompact` moves the text to a tooltip. */
const SyncStatusLabel = ({record, isCompact}) => {
  const status = useRecordStatus(record);

  if (!status) {
    return null;
  }
  const {isFailed, tone, text} = status;
  const Icon = isFailed ? CircleAlert : CloudUpload;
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
      c={tone}
      {...compactProps}>
      <Icon size={14} />
      {!isCompact && text}
    </Group>
  );
};

export default SyncStatusLabel;
