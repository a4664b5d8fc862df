import {
  formatDate,
  formatNearDate,
  formatTime,
} from '@smetka/domain/dateFormats';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getMonth,
} from '@smetka/domain/dates';
import {formatDecimal} from '@smetka/domain/decimals';
import {formatAmount} from '@smetka/domain/money';
import {capitalizeText} from '@smetka/domain/text';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectToday} from '../redux/reducers/todaySlice.js';

const DAY_KEYS_BY_OFFSET = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** Returns formatters for the app's language, with `language` and `today`. */
export function useFormat() {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const today = useSelector(selectToday);

  return useMemo(() => {
    const getDayName = date => {
      const key = DAY_KEYS_BY_OFFSET[countDaysBetween(today, date)];
      return key && t(key);
    };
    const formatStyledDate = (date, style) =>
      style
        ? formatDate(date, style, language)
        : formatNearDate(date, today, language);
    return {
      language,
      today,
      /** "186 400 ₽" */
      formatAmount: (kopecks, options) =>
        formatAmount(kopecks, {language, ...options}),
      /** The text of an amount field: "186 400", or empty for null. */
      formatAmountInput: kopecks =>
        Number.isInteger(kopecks)
          ? formatAmount(kopecks, {language, hasCurrency: false})
          : '',
      /** "22,5" */
      formatDecimal: value => formatDecimal(value, language),
      /** "18 января", with the year when it is not the current one, or a `style` of @smetka/domain/dateFormats. */
      formatDate: formatStyledDate,
      /** "11–29 января" or "25 января – 3 февраля" */
      formatDateRange: (startDate, endDate, style) =>
        getMonth(startDate) === getMonth(endDate)
          ? `${Number(startDate.slice(8))}–${formatStyledDate(endDate, style)}`
          : `${formatStyledDate(startDate, style)} – ${formatStyledDate(endDate, style)}`,
      /** "Сегодня", "Вчера", "Завтра" or "18 января" */
      formatRelativeDate: date =>
        getDayName(date) ?? formatNearDate(date, today, language),
      /** "сегодня, 9:41" or "18 января, 9:41", in the device's time zone */
      formatTimestamp: instant => {
        const date = getLocalDate(instant);
        const day =
          getDayName(date)?.toLowerCase() ??
          formatNearDate(date, today, language);
        return `${day}, ${formatTime(getLocalTime(instant))}`;
      },
      /** "Сегодня, 18 января" or "Сб, 30 января" */
      formatDateWithDayName: date =>
        [
          getDayName(date) ??
            capitalizeText(formatStyledDate(date, 'shortWeekday')),
          formatStyledDate(date),
        ].join(', '),
    };
  }, [language, t, today]);
}
