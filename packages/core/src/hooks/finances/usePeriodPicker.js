// The two ways to choose a period: a month, or a range of dates on Pro.
import {zodResolver} from '@hookform/resolvers/zod';
import {
  buildMonthPeriod,
  buildRangePeriod,
  getPresetPeriods,
  listMonths,
} from '@smetka/domain/finance/periods';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import {joinDetails} from '@smetka/domain/text';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {dateRangeSchema} from '../../forms/financeSchemas.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';
import {formatMonthName} from './financeTexts.js';

const getYear = date => Number(date.slice(0, 4));

/** Returns the props of the control that switches between `month` and `range`. */
export function usePeriodMode(period, onClose) {
  const {t} = useTranslation();
  const {isPro, checkPro} = usePlan();
  const [mode, setMode] = useState(period.month ? 'month' : 'range');
  // On the free plan, the upsell replaces the picker.
  const handleChange = value =>
    value === 'month' || checkPro() ? setMode(value) : onClose();
  return {
    label: t('finances.period.title'),
    options: [
      {value: 'month', label: t('finances.period.month')},
      {
        value: 'range',
        label: joinDetails([
          t('finances.period.range'),
          !isPro && t('plan.pro'),
        ]),
      },
    ],
    value: mode,
    onChange: handleChange,
  };
}

export function useMonthGrid(period) {
  const format = useFormat();
  const [year, setYear] = useState(getYear(period.endDate));
  return {
    year,
    showPreviousYear: () => setYear(Math.max(year - 1, getYear(MIN_DATE))),
    showNextYear: () => setYear(Math.min(year + 1, getYear(MAX_DATE))),
    months: listMonths(`${year}-01`, 12).map(month => ({
      period: buildMonthPeriod(month),
      label: formatMonthName(month, format),
      isSelected: month === period.month,
    })),
  };
}

export function useRangeForm(period, onSelect) {
  const {t} = useTranslation();
  const {today} = useFormat();
  const form = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: {startDate: period.startDate, endDate: period.endDate},
  });
  return {
    form,
    submitRange: form.handleSubmit(range => onSelect(buildRangePeriod(range))),
    presets: Object.entries(getPresetPeriods(today)).map(([name, preset]) => ({
      period: preset,
      label: t(`finances.period.presets.${name}`),
      isSelected:
        preset.startDate === period.startDate &&
        preset.endDate === period.endDate,
    })),
  };
}
