import {CALENDAR_VIEWS} from '@smetka/domain/calendar';
import {isValidDate} from '@smetka/domain/dates';
import {useSearchParams} from 'react-router';

/** Keeps the calendar's view and date in the URL, so that Back and a reload return to the same period. */
export function useCalendarSelection(defaultView) {
  const [searchParams, setSearchParams] = useSearchParams();
  const {view, date} = Object.fromEntries(searchParams);

  const setSelection = selection =>
    setSearchParams(selection.date ? selection : {view: selection.view}, {
      replace: true,
      preventScrollReset: true,
    });

  return [
    {
      view: CALENDAR_VIEWS.includes(view) ? view : defaultView,
      date: isValidDate(date) ? date : null,
    },
    setSelection,
  ];
}
