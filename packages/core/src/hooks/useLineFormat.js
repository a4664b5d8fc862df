import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {getWorkLineKopecks} from '@smetka/domain/totals';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat.js';

/** Returns the formatters of useFormat, plus those for work lines and price items. */
export function useLineFormat() {
  const {t} = useTranslation();
  const format = useFormat();
  const {formatAmount, formatDecimal} = format;
  return {
    ...format,
    /** "28 м² × 450 ₽" */
    formatCalculation: ({qty, unit, price_kopecks}) =>
      `${formatDecimal(qty)}${unit && NO_BREAK_SPACE + unit} × ${formatAmount(price_kopecks)}`,
    /** The quantity of a line times its price: "12 600 ₽" */
    formatLineAmount: (line, options) =>
      formatAmount(getWorkLineKopecks(line), options),
    /** "450 ₽ за м²" */
    formatUnitPrice: ({unit, price_kopecks}) =>
      unit
        ? t('estimate.unitPrice', {price: formatAmount(price_kopecks), unit})
        : formatAmount(price_kopecks),
  };
}
