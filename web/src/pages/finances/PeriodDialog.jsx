import {
  ActionIcon,
  Button,
  Group,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import {useMonthGrid} from '@smetka/core/hooks/finances/useMonthGrid';
import {usePeriodMode} from '@smetka/core/hooks/finances/usePeriodMode';
import {useRangeForm} from '@smetka/core/hooks/finances/useRangeForm';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {ChevronLeft, ChevronRight} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Dialog from '../../components/Dialog';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';

const PeriodButtons = ({options, columnCount, onSelect}) => (
  <SimpleGrid cols={columnCount} spacing={8}>
    {options.map(({period, label, isSelected}) => (
      <Button
        key={label}
        variant={isSelected ? 'filled' : 'default'}
        aria-pressed={isSelected}
        px={0}
        fz={{base: 'sm', xs: 'md'}}
        onClick={() => onSelect(period)}>
        {label}
      </Button>
    ))}
  </SimpleGrid>
);

const MonthGrid = ({period, onSelect}) => {
  const {t} = useTranslation();
  const {year, months, showPreviousYear, showNextYear} = useMonthGrid(period);
  return (
    <Stack gap={8}>
      <Group justify="space-between">
        <ActionIcon
          variant="subtle"
          size={MIN_TOUCH_SIZE}
          aria-label={t('finances.period.previousYear')}
          onClick={showPreviousYear}>
          <ChevronLeft size={20} />
        </ActionIcon>
        <Text size="lg" fw={700} aria-live="polite">
          {year}
        </Text>
        <ActionIcon
          variant="subtle"
          size={MIN_TOUCH_SIZE}
          aria-label={t('finances.period.nextYear')}
          onClick={showNextYear}>
          <ChevronRight size={20} />
        </ActionIcon>
      </Group>
      <PeriodButtons options={months} columnCount={3} onSelect={onSelect} />
    </Stack>
  );
};

const RangeForm = ({period, onSelect}) => {
  const {t} = useTranslation();
  const {form, presets, submitRange} = useRangeForm(period, onSelect);
  return (
    <Stack component="form" noValidate onSubmit={submitRange}>
      <PeriodButtons options={presets} columnCount={2} onSelect={onSelect} />
      <FieldRow>
        <DateField
          control={form.control}
          name="startDate"
          label={t('finances.period.startDate')}
        />
        <DateField
          control={form.control}
          name="endDate"
          label={t('finances.period.endDate')}
        />
      </FieldRow>
      <Button type="submit">{t('finances.period.apply')}</Button>
    </Stack>
  );
};

const PeriodDialog = ({period, onSelect, onClose}) => {
  const {t} = useTranslation();
  const mode = usePeriodMode(period, onClose);
  const Picker = mode.value === 'month' ? MonthGrid : RangeForm;
  return (
    <Dialog title={t('finances.period.title')} onClose={onClose}>
      <Stack>
        <ChipGroup {...mode} />
        <Picker period={period} onSelect={onSelect} />
      </Stack>
    </Dialog>
  );
};

export default PeriodDialog;
