import {splitIncome} from '@smetka/domain/finance/charts';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';

const SEGMENT_STYLES = {
  materials: {labelKey: 'finances.materials', color: 'infoFill'},
  expenses: {labelKey: 'finances.expenses.title', color: 'accent'},
  remainder: {labelKey: 'finances.split.remainder', color: 'successFill'},
};

/** Returns the ring's `segments`, the texts at its `center`, and its `legend`. Each `color` is a design token. */
export function useIncomeSplit({summary, areExpensesShown}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {segments, lossKopecks} = splitIncome(summary);
  const items = segments
    .filter(({key}) => key !== 'expenses' || areExpensesShown)
    .map(segment => ({
      ...segment,
      color: SEGMENT_STYLES[segment.key].color,
      label: `${t(SEGMENT_STYLES[segment.key].labelKey)} · ${segment.percent}%`,
      value: formatAmount(segment.kopecks),
    }));
  const remainder = items.find(({key}) => key === 'remainder');
  const visibleSegments = items.filter(({kopecks}) => kopecks > 0);

  if (lossKopecks === 0) {
    return {
      segments: visibleSegments,
      legend: items,
      center: {
        value: `${remainder.percent}%`,
        caption: t('finances.split.remainderCaption'),
      },
    };
  }
  const loss = {
    key: 'loss',
    color: 'transparent',
    tone: 'danger',
    label: t('finances.loss'),
    value: formatAmount(-lossKopecks),
  };
  return {
    segments: visibleSegments,
    legend: items.map(item => (item === remainder ? loss : item)),
    center: {value: t('finances.loss'), tone: 'danger'},
    note: visibleSegments.length > 0 ? t('finances.split.lossNote') : undefined,
  };
}
