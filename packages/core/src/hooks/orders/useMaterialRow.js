import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {
  getMaterialBilledKopecks,
  getMaterialCostKopecks,
  isBilledMaterial,
} from '@smetka/domain/totals';
import {createUpdate} from '../../changes.js';
import {useFormat} from '../useFormat.js';
import {useProfitVisibility} from '../useProfitVisibility.js';
import {useSaveChanges} from '../useSaveChanges.js';

/** The cost texts are null while profit is hidden, and `billedText` is null unless the client pays. */
export function useMaterialRow(material) {
  const {today, formatAmount, formatDate, formatDecimal} = useFormat();
  const {isProfitHidden} = useProfitVisibility();
  const saveChanges = useSaveChanges();
  const quantityText = [formatDecimal(material.qty), material.unit]
    .filter(Boolean)
    .join(NO_BREAK_SPACE);
  const priceText = isProfitHidden
    ? quantityText
    : `${quantityText} × ${formatAmount(material.unit_cost_kopecks)}`;
  return {
    subtitle: material.is_purchased
      ? `${priceText} · ${formatDate(material.date)}`
      : priceText,
    costText: isProfitHidden
      ? null
      : formatAmount(getMaterialCostKopecks(material)),
    billedText: isBilledMaterial(material)
      ? formatAmount(getMaterialBilledKopecks(material))
      : null,
    // Finances count a material in the month of its date.
    markPurchased: () =>
      saveChanges([
        createUpdate('materials', material, {is_purchased: true, date: today}),
      ]),
  };
}
