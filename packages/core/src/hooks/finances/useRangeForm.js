import {zodResolver} from '@hookform/resolvers/zod';
import {
  buildRangePeriod,
  getPresetPeriods,
} from '@smetka/domain/finance/periods';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {dateRangeSchema} from '../../forms/financeSchemas.js';
import {useFormat} from '../useFormat.js';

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
