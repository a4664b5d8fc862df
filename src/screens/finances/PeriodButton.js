import {formatPeriod} from '@smetka/core/hooks/finances/financeTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import PeriodSheet from './PeriodSheet';

const TITLE_OVERLAP = 26;

/** The subtitle of a ScreenHeader: names `period` and opens its picker. */
const PeriodButton = ({period, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = formatPeriod(period, useFormat());
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const handleSelect = selectedPeriod => {
    setIsOpen(false);
    onChange(selectedPeriod);
  };

  return (
    <>
      <Touchable
        aria-label={t('finances.period.button', {period: label})}
        onPress={handleOpen}
        style={styles.button}>
        <ThemedText
          variant="caption"
          color="headerSecondaryText"
          style={styles.label}>
          {label}
        </ThemedText>
        <ChevronDown size={16} color={colors.headerSecondaryText} />
      </Touchable>
      {isOpen && (
        <PeriodSheet
          period={period}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target extends over the title above it.
  button: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -TITLE_OVERLAP,
    paddingTop: TITLE_OVERLAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
});

export default PeriodButton;
