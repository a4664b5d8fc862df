import {useRecordStatus} from '@smetka/core/hooks/useRecordStatus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import IconLabel from './IconLabel';

/** Marks a record that is pending or failed. Renders nothing for a confirmed one. */
const SyncStatusLabel = ({record, color}) => {
  const status = useRecordStatus(record);

  return (
    status && (
      <IconLabel
        icon={status.isFailed ? CircleAlert : CloudUpload}
        color={color ?? status.tone}
        text={status.text}
      />
    )
  );
};

export default SyncStatusLabel;
