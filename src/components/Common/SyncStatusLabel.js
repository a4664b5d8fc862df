import {useErrorText} from '@smetka/core/hooks/useErrorText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import IconLabel from './IconLabel';

/** Marks a record that is pending or failed. Renders nothing for a confirmed one. */
const SyncStatusLabel = ({record, color}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  if (record.failed_entry) {
    const reason = getErrorText(record.failed_entry.rejection.code);
    return (
      <IconLabel
        icon={CircleAlert}
        color={color ?? 'danger'}
        text={t('common.failed', {reason})}
      />
    );
  }
  return record.sync_status ? (
    <IconLabel
      icon={CloudUpload}
      color={color ?? 'warning'}
      text={t('common.pending')}
    />
  ) : null;
};

export default SyncStatusLabel;
