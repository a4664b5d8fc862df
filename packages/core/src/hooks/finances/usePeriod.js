import {getMonth} from '@smetka/domain/dates';
import {
  buildMonthPeriod,
  buildRangePeriod,
} from '@smetka/domain/finance/periods';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectToday} from '../../redux/reducers/todaySlice.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';

/**
 * Returns the Period to show, with a stable identity: `chosenPeriod`, or else the current month.
 * A custom range needs Pro.
 */
export function usePeriod(chosenPeriod) {
  const currentMonth = getMonth(useSelector(selectToday));
  const isPro = useSelector(selectIsPro);
  const {month, startDate, endDate} = chosenPeriod ?? {};
  return useMemo(
    () =>
      !month && startDate && isPro
        ? buildRangePeriod({startDate, endDate})
        : buildMonthPeriod(month ?? currentMonth),
    [currentMonth, endDate, isPro, month, startDate],
  );
}
