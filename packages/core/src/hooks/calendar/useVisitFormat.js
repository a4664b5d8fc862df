import {formatTime} from '@smetka/domain/dateFormats';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';
import {capitalizeText} from '@smetka/domain/text';
import {DAY_MINUTES, HOUR_MINUTES} from '@smetka/domain/visits';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';

/** Formats the local time at `instant`: "9:00". */
export const formatLocalTime = instant => formatTime(getLocalTime(instant));

/** Returns formatters for visits. `times` is a visit or its `{starts_at, ends_at}`. */
export function useVisitFormat() {
  const {t} = useTranslation();
  const format = useFormat();

  return useMemo(() => {
    const {today, formatDate, formatRelativeDate} = format;

    /** "Сегодня" or "Среда, 20 января" */
    const formatDay = date =>
      Math.abs(countDaysBetween(today, date)) > 1 &&
      date.slice(0, 4) === today.slice(0, 4)
        ? capitalizeText(formatDate(date, 'weekdayDayMonth'))
        : formatRelativeDate(date);

    /** "9:00–14:00". A start or an end that is not on `date` follows its own date. */
    const formatHours = (times, date = getLocalDate(times.starts_at)) => {
      const instants = [times.starts_at, times.ends_at];
      const isOnDate = instant => getLocalDate(instant) === date;
      const formatInstant = instant =>
        isOnDate(instant)
          ? formatLocalTime(instant)
          : `${formatDate(getLocalDate(instant))}, ${formatLocalTime(instant)}`;
      return instants
        .map(formatInstant)
        .join(instants.every(isOnDate) ? '–' : ' – ');
    };

    /** "1 день 2 ч 30 мин" */
    const formatDuration = minuteCount =>
      [
        ['visits.duration.days', minuteCount / DAY_MINUTES],
        ['visits.duration.hours', (minuteCount % DAY_MINUTES) / HOUR_MINUTES],
        ['visits.duration.minutes', minuteCount % HOUR_MINUTES],
      ]
        .filter(([, count]) => count >= 1)
        .map(([key, count]) => t(key, {count: Math.floor(count)}))
        .join(' ');

    return {
      formatDay,
      formatHours,
      formatDuration,
      /** "Пн" */
      formatWeekday: date => capitalizeText(formatDate(date, 'shortWeekday')),
      /** "Завтра, 14:00–16:00" */
      formatDayAndHours: times =>
        `${formatDay(getLocalDate(times.starts_at))}, ${formatHours(times)}`,
      /** "За 1 день" */
      formatReminder: minutesBefore =>
        minutesBefore === 0
          ? t('visits.reminders.atStart')
          : t('visits.reminders.before', {
              duration: formatDuration(minutesBefore),
            }),
    };
  }, [format, t]);
}
