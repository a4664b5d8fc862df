import {
  CALENDAR_VIEWS,
  addPeriods,
  getPeriodRange,
} from '@smetka/domain/calendar';
import {isValidDate} from '@smetka/domain/dates';
import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {capitalizeText, joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {selectCalendarDays} from '../../redux/selectors/calendarSelectors.js';
import {selectVisitsInRange} from '../../redux/selectors/visitSelectors.js';
import {useFormat} from '../useFormat.js';

/** Returns a CalendarDay for each date of the range. */
export function useCalendarDays({startDate, endDate}) {
  return useSelector(state => selectCalendarDays(state, startDate, endDate));
}

/**
 * The calendar's headings and navigation. The caller stores `selection`.
 * @param {{view: string, date: string | null}} selection A null `date` follows today.
 */
export function useCalendar(selection, setSelection) {
  const {t} = useTranslation();
  const {today, formatDate, formatDateRange} = useFormat();
  const {view} = selection;
  const date = selection.date ?? today;
  const {startDate, endDate} = getPeriodRange(view, date);
  const visitCount = useSelector(
    state => selectVisitsInRange(state, startDate, endDate).length,
  );
  const isDownloading = useSelector(selectIsDownloading);

  const year = date.slice(0, 4);
  const monthName = capitalizeText(formatDate(date, 'month'));

  const daysText =
    view === 'day'
      ? formatDate(date, 'weekdayDayMonth')
      : formatDateRange(startDate, endDate, 'dayMonth');

  /** Returns whether `nextDate` is within the supported dates, and so was selected. */
  function selectDate(nextDate, nextView = view) {
    const isSupported = isValidDate(nextDate);
    if (isSupported) {
      setSelection({
        view: nextView,
        date: nextDate === today ? null : nextDate,
      });
    }
    return isSupported;
  }

  const countText =
    visitCount > 0
      ? t('visits.count', {count: visitCount}).replace(' ', NO_BREAK_SPACE)
      : t('calendar.noVisits');
  return {
    view,
    date,
    isDownloading,
    title: today.startsWith(year) ? monthName : `${monthName} ${year}`,
    subtitle: capitalizeText(
      joinDetails([view !== 'month' && daysText, !isDownloading && countText]),
    ),
    viewOptions: CALENDAR_VIEWS.map(value => ({
      value,
      label: t(`calendar.views.${value}`),
    })),
    selectDate,
    selectView: nextView => selectDate(date, nextView),
    selectToday: () => selectDate(today),
    shiftPeriod: periodCount => selectDate(addPeriods(view, date, periodCount)),
  };
}
