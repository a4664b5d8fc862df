import {getVisitTone} from '@smetka/core/hooks/calendar/calendarItems';
import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {useMemo} from 'react';

/** Returns `markedDates` for react-native-calendars. Each marking holds props of DayButton. */
const useMarkedDates = (range, selectedDate) => {
  const days = useCalendarDays(range);
  return useMemo(
    () =>
      Object.fromEntries(
        days.map(({date, visitRows, dueItems}) => [
          date,
          {
            isSelected: date === selectedDate,
            visitTones: visitRows.map(getVisitTone),
            dueCount: dueItems.length,
          },
        ]),
      ),
    [days, selectedDate],
  );
};

export default useMarkedDates;
