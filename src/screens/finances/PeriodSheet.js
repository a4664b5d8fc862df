import {
  useMonthGrid,
  usePeriodMode,
  useRangeForm,
} from '@smetka/core/hooks/finances/usePeriodPicker';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  Chip,
  IconButton,
  SegmentedControl,
} from '~components/Common';
import {DateField} from '~components/Form';
import {OverlaySheet} from '~components/Layout';
import useIsNarrow from '~screens/orders/useIsNarrow';

const PeriodChips = ({options, columnCount, onSelect}) => (
  <View style={styles.grid}>
    {options.map(({period, label, isSelected}) => (
      <Chip
        key={label}
        label={label}
        aria-selected={isSelected}
        isSelected={isSelected}
        onPress={() => onSelect(period)}
        style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}
      />
    ))}
  </View>
);

const MonthGrid = ({period, onSelect}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {year, months, showPreviousYear, showNextYear} = useMonthGrid(period);
  return (
    <View>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('finances.period.previousYear')}
          onPress={showPreviousYear}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('finances.period.nextYear')}
          onPress={showNextYear}
        />
      </View>
      <PeriodChips
        options={months}
        columnCount={isNarrow ? 2 : 3}
        onSelect={onSelect}
      />
    </View>
  );
};

const RangeForm = ({period, onSelect}) => {
  const {t} = useTranslation();
  const {form, presets, submitRange} = useRangeForm(period, onSelect);
  return (
    <FormProvider {...form}>
      <PeriodChips options={presets} columnCount={2} onSelect={onSelect} />
      <DateField name="startDate" label={t('finances.period.startDate')} />
      <DateField name="endDate" label={t('finances.period.endDate')} />
      <ActionButton
        label={t('finances.period.apply')}
        onPress={() => submitRange()}
      />
    </FormProvider>
  );
};

const PeriodSheet = ({period, onSelect, onClose}) => {
  const {t} = useTranslation();
  const mode = usePeriodMode(period, onClose);
  return (
    <OverlaySheet title={t('finances.period.title')} onClose={onClose}>
      <SegmentedControl {...mode} />
      {mode.value === 'month' ? (
        <MonthGrid period={period} onSelect={onSelect} />
      ) : (
        <RangeForm period={period} onSelect={onSelect} />
      )}
    </OverlaySheet>
  );
};

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    marginHorizontal: -4,
  },
  cell: {flexGrow: 1, paddingHorizontal: 4},
});

export default PeriodSheet;
