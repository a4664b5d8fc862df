import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {getAccusativeUnit} from '@smetka/domain/text';
import {getWorkLineKopecks} from '@smetka/domain/totals';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat.js';

/** Returns the formatters of useFormat, plus those for work lines and price items. */
export function useLineFormat() {
  const {t} = useTranslation();
  const format = useFormat();
  const {formatAmount, formatDecimal, language} = format;
  const inflectUnit = unit =>
    language === 'ru' ? getAccusativeUnit(unit) : unit;
  return {
    ...format,
    /** "28 м² × 450 ₽" */
    formatCalculation: ({qty, unit, price_kopecks}) =>
      `${formatDecimal(qty)}${unit && NO_BREAK_SPACE + unit} × ${formatAmount(price_kopecks)}`,
    /** The quantity of a line times its price: "12 600 ₽" */
    formatLineAmount: (line, options) =>
      formatAmount(getWorkLineKopecks(line), options),
    /** "за смену", or empty without a unit */
    formatPerUnit: unit =>
      unit && t('priceList.item.perUnit', {unit: inflectUnit(unit)}),
    /** "450 ₽ за м²" */
    formatUnitPrice: ({unit, price_kopecks}) =>
      unit
        ? t('estimate.unitPrice', {
            price: formatAmount(price_kopecks),
            unit: inflectUnit(unit),
          })
        : formatAmount(price_kopecks),
  };
}
