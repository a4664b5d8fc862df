import {useCallerLabelSetting} from '@smetka/core/hooks/device/useCallerLabelSetting';
import {usePhoneCalendarSetting} from '@smetka/core/hooks/device/usePhoneCalendarSetting';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import {useTranslation} from 'react-i18next';
import {ListCard} from '~components/Common';
import DeviceToggleRow from './DeviceToggleRow';
import MorningSummaryRow from './MorningSummaryRow';

const DeviceSettingsCard = () => {
  const {t} = useTranslation();
  const phoneCalendarSetting = usePhoneCalendarSetting();
  const callerLabelSetting = useCallerLabelSetting();
  return (
    <ListCard>
      <MorningSummaryRow />
      <DeviceToggleRow
        icon={CalendarSync}
        title={t('device.phoneCalendar')}
        subtitle={t('device.phoneCalendarHint')}
        setting={phoneCalendarSetting}
      />
      <DeviceToggleRow
        icon={PhoneIncoming}
        title={t('device.callerLabels')}
        subtitle={t('device.callerLabelsHint')}
        setting={callerLabelSetting}
      />
    </ListCard>
  );
};

export default DeviceSettingsCard;
