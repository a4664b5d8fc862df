// The two ways to choose a period: a month, or a range of dates on Pro.
import {joinDetails} from '@smetka/domain/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlan} from '../usePlan.js';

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
