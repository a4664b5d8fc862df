// Dates as people read them, in Russian and English.
// The names are listed here because the first Intl.DateTimeFormat adds over 20 ms to the app's start.
import {getWeekdayIndex} from './dates.js';

export const LOCALES = {ru: 'ru-RU', en: 'en-GB'};

const splitNames = text => text.split(' ');

const ENGLISH_MONTHS = splitNames(
  'January February March April May June July August September October November December',
);

const CONVENTIONS_BY_LANGUAGE = {
  ru: {
    months: splitNames(
      'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
    ),
    monthsAfterDay: splitNames(
      'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
    ),
    shortMonths: splitNames(
      'янв. февр. март апр. май июнь июль авг. сент. окт. нояб. дек.',
    ),
    weekdays: splitNames(
      'понедельник вторник среда четверг пятница суббота воскресенье',
    ),
    shortWeekdays: splitNames('пн вт ср чт пт сб вс'),
    weekdaySeparator: ', ',
    numberSeparator: '.',
    yearSuffix: ' г.',
  },
  en: {
    months: ENGLISH_MONTHS,
    monthsAfterDay: ENGLISH_MONTHS,
    shortMonths: splitNames('Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'),
    weekdays: splitNames(
      'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    ),
    shortWeekdays: splitNames('Mon Tue Wed Thu Fri Sat Sun'),
    weekdaySeparator: ' ',
    numberSeparator: '/',
    yearSuffix: '',
  },
};

const getMonthIndex = date => Number(date.slice(5, 7)) - 1;

const formatDayMonth = (date, {monthsAfterDay}) =>
  `${Number(date.slice(8))} ${monthsAfterDay[getMonthIndex(date)]}`;

const FORMATTERS_BY_STYLE = {
  dayMonth: formatDayMonth,
  dayMonthYear: (date, conventions) =>
    `${formatDayMonth(date, conventions)} ${date.slice(0, 4)}${conventions.yearSuffix}`,
  weekdayDayMonth: (date, conventions) =>
    conventions.weekdays[getWeekdayIndex(date)] +
    conventions.weekdaySeparator +
    formatDayMonth(date, conventions),
  numeric: (date, {numberSeparator}) =>
    date.split('-').reverse().join(numberSeparator),
  shortWeekday: (date, {shortWeekdays}) => shortWeekdays[getWeekdayIndex(date)],
  month: (date, {months}) => months[getMonthIndex(date)],
  shortMonth: (date, {shortMonths}) => shortMonths[getMonthIndex(date)],
};

/**
 * Formats a YYYY-MM-DD `date`: style `dayMonth` gives "18 января".
 * @param {keyof typeof FORMATTERS_BY_STYLE} style
 */
export function formatDate(date, style, language) {
  return FORMATTERS_BY_STYLE[style](date, CONVENTIONS_BY_LANGUAGE[language]);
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
