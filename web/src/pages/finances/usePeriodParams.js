// The finance pages keep their period in the query string: `month`, or `from` and `to`.
import {dateRangeSchema} from '@smetka/core/forms/financeSchemas';
import {usePeriod} from '@smetka/core/hooks/finances/usePeriod';
import {isValidDate} from '@smetka/domain/dates';
import {useSearchParams} from 'react-router';

function parsePeriod(searchParams) {
  const month = searchParams.get('month');
  return isValidDate(`${month}-01`)
    ? {month}
    : dateRangeSchema.safeParse({
        startDate: searchParams.get('from'),
        endDate: searchParams.get('to'),
      }).data;
}

export function buildPeriodQuery({month, startDate, endDate}) {
  return new URLSearchParams(month ? {month} : {from: startDate, to: endDate});
}

/** Returns `[period, changePeriod]`. An invalid query gives the current month. */
export function usePeriodParams() {
  const [searchParams, setSearchParams] = useSearchParams();
  const changePeriod = period =>
    setSearchParams(buildPeriodQuery(period), {
      replace: true,
      preventScrollReset: true,
    });
  return [usePeriod(parsePeriod(searchParams)), changePeriod];
}
