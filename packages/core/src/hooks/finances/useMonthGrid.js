import {buildMonthPeriod, listMonths} from '@smetka/domain/finance/periods';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import {useState} from 'react';
import {useFormat} from '../useFormat.js';
import {formatMonthName} from './financeTexts.js';

const getYear = date => Number(date.slice(0, 4));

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
