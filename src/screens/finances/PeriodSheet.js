import {useMonthGrid} from '@smetka/core/hooks/finances/useMonthGrid';
import {usePeriodMode} from '@smetka/core/hooks/finances/usePeriodMode';
import {useRangeForm} from '@smetka/core/hooks/finances/useRangeForm';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  IconButton,
  SegmentedControl,
  ThemedText,
} from '~components/Common';
import {DateField} from '~components/Form';
import {OverlaySheet} from '~components/Layout';
import ChipGrid from './ChipGrid';

const MonthGrid = ({period, onSelect}) => {
  const {t} = useTranslation();
  const {year, months, showPreviousYear, showNextYear} = useMonthGrid(period);
  return (
    <View>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('finances.period.previousYear')}
          onPress={showPreviousYear}
        />
        <ThemedText variant="heading">{year}</ThemedText>
        <IconButton
          icon={ChevronRight}
          label={t('finances.period.nextYear')}
          onPress={showNextYear}
        />
      </View>
      <ChipGrid
        label={t('finances.period.month')}
        options={months}
        columnCount={3}
        onSelect={option => onSelect(option.period)}
      />
    </View>
  );
};

const RangeForm = ({form, presets, onSelect}) => {
  const {t} = useTranslation();
  return (
    <FormProvider {...form}>
      <ChipGrid
        label={t('finances.period.range')}
        options={presets}
        columnCount={2}
        onSelect={option => onSelect(option.period)}
      />
      <DateField name="startDate" label={t('finances.period.startDate')} />
      <DateField name="endDate" label={t('finances.period.endDate')} />
    </FormProvider>
  );
};

const PeriodSheet = ({period, onSelect, onClose}) => {
  const {t} = useTranslation();
  const mode = usePeriodMode(period, onClose);
  const {form, presets, submitRange} = useRangeForm(period, onSelect);
  return (
    <OverlaySheet
      title={t('finances.period.title')}
      footer={
        mode.value === 'range' && (
          <ActionButton
            label={t('finances.period.apply')}
            onPress={() => submitRange()}
          />
        )
      }
      onClose={onClose}>
      <SegmentedControl {...mode} />
      {mode.value === 'month' ? (
        <MonthGrid period={period} onSelect={onSelect} />
      ) : (
        <RangeForm form={form} presets={presets} onSelect={onSelect} />
      )}
    </OverlaySheet>
  );
};

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 8,
  },
});

export default PeriodSheet;
