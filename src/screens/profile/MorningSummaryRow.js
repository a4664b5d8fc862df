import {useMorningTime} from '@smetka/core/hooks/device/useMorningTime';
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {formatTime} from '@smetka/domain/dateFormats';
import {
  createLocalInstant,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components/Common';
import useTheme from '~theme/useTheme';

const MorningSummaryRow = () => {
  const {t, i18n} = useTranslation();
  const {isDark} = useTheme();
  const {DateTimePicker} = useAdapters();
  const {morningTime, saveMorningTime} = useMorningTime();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = instant => {
    setIsOpen(false);
    saveMorningTime(getLocalTime(instant));
  };

  return (
    <>
      <ListRow
        icon={Sunrise}
        title={t('device.morningSummary')}
        detail={formatTime(morningTime)}
        hasChevron
        aria-label={`${t('device.morningSummary')}: ${formatTime(morningTime)}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          value={createLocalInstant(getLocalDate(), morningTime)}
          language={i18n.language}
          isDark={isDark}
          title={t('device.morningSummary')}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default MorningSummaryRow;
