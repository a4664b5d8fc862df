// Dates as people read them, in Russian and English.

export const LOCALES = {ru: 'ru-RU', en: 'en-GB'};

const OPTIONS_BY_STYLE = {
  dayMonth: {day: 'numeric', month: 'long'},
  dayMonthYear: {day: 'numeric', month: 'long', year: 'numeric'},
  weekdayDayMonth: {weekday: 'long', day: 'numeric', month: 'long'},
  numeric: {day: '2-digit', month: '2-digit', year: 'numeric'},
  shortWeekday: {weekday: 'short'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
};

const formatsByKey = new Map();

/**
 * Formats a YYYY-MM-DD `date`: style `dayMonth` gives "18 января".
 * @param {keyof typeof OPTIONS_BY_STYLE} style
 */
export function formatDate(date, style, language) {
  const key = `${language}/${style}`;
  if (!formatsByKey.has(key)) {
    formatsByKey.set(
      key,
      new Intl.DateTimeFormat(LOCALES[language], {
        ...OPTIONS_BY_STYLE[style],
        timeZone: 'UTC',
      }),
    );
  }
  return formatsByKey.get(key).format(new Date(`${date}T12:00:00Z`));
}

/** Formats `date` as "18 января", with the year when it differs from the year of `today`. */
export function formatNearDate(date, today, language) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear', language);
}

/** Formats an HH:mm `time` without the leading zero: "9:20". */
export function formatTime(time) {
  return time.replace(/^0/, '');
}
