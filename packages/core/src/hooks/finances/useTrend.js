import {listAxisTicks} from '@smetka/domain/finance/charts';
import {
  buildMonthPeriod,
  isMonthInPeriod,
} from '@smetka/domain/finance/periods';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectTrend} from '../../redux/selectors/financeSelectors.js';
import {useFormat} from '../useFormat.js';
import {formatMonth} from './financeTexts.js';

const TICK_UNITS = [
  {unitKopecks: 1_000_000_00, textKey: 'finances.trend.millions'},
  {unitKopecks: 1_000_00, textKey: 'finances.trend.thousands'},
];

/** "200 тыс." */
function formatTick(kopecks, t, {formatDecimal}) {
  const magnitude = Math.abs(kopecks);
  const unit = TICK_UNITS.find(({unitKopecks}) => magnitude >= unitKopecks);
  const text = unit
    ? t(unit.textKey, {value: formatDecimal(magnitude / unit.unitKopecks)})
    : formatDecimal(magnitude / 100);
  return kopecks < 0 ? `−${text}` : text;
}

function describeMonth(summary, period, t, format) {
  const label = formatMonth(summary.month, format);
  return {
    ...summary,
    period: buildMonthPeriod(summary.month),
    label,
    shortLabel: label.slice(0, 3),
    isSelected: isMonthInPeriod(summary.month, period),
    description: t('finances.trend.monthSummary', {
      month: label,
      received: format.formatAmount(summary.receivedKopecks),
      profit: format.formatAmount(summary.profitKopecks),
    }),
  };
}

/** Returns the `months` and axis `ticks` of the 12-month trend, or null when it has nothing to draw. */
export function useTrend(period) {
  const {t} = useTranslation();
  const format = useFormat();
  const summaries = useSelector(state => selectTrend(state, period));

  return useMemo(() => {
    const amounts = summaries.flatMap(summary => [
      summary.receivedKopecks,
      summary.profitKopecks,
    ]);
    if (amounts.every(kopecks => kopecks === 0)) {
      return null;
    }
    const hasLoss = summaries.some(summary => summary.profitKopecks < 0);
    return {
      months: summaries.map(summary =>
        describeMonth(summary, period, t, format),
      ),
      ticks: listAxisTicks(amounts),
      formatTick: kopecks => formatTick(kopecks, t, format),
      legend: [
        {label: t('finances.received'), color: 'infoFill'},
        {label: t('finances.profit'), color: 'successFill'},
        hasLoss && {label: t('finances.loss'), color: 'dangerFill'},
      ].filter(Boolean),
    };
  }, [format, period, summaries, t]);
}
