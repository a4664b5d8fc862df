import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';

/** Returns `{key, label, value, isTotal?}` rows: the total, preceded by its parts when it has several. */
export function useTotalsBreakdown(totals, discountPercent) {
  const {t} = useTranslation();
  const {formatAmount, formatDecimal} = useFormat();
  const {workKopecks, discountKopecks, billedMaterialsKopecks, totalKopecks} =
    totals;
  const buildRow = (key, label, kopecks) => ({
    key,
    label,
    value: formatAmount(kopecks),
  });
  const discountLabel = discountPercent
    ? t('estimate.discount.withPercent', {
        percent: formatDecimal(discountPercent),
      })
    : t('estimate.discount.title');
  return [
    discountKopecks + billedMaterialsKopecks > 0 &&
      buildRow('work', t('estimate.workLines'), workKopecks),
    discountKopecks > 0 &&
      buildRow('discount', discountLabel, -discountKopecks),
    billedMaterialsKopecks > 0 &&
      buildRow(
        'materials',
        t('estimate.billedMaterials'),
        billedMaterialsKopecks,
      ),
    {...buildRow('total', t('estimate.total'), totalKopecks), isTotal: true},
  ].filter(Boolean);
}
