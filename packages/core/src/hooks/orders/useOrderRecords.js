// The Receipts and Materials sections of an order.
import {sortBy} from '@smetka/domain/collections';
import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {joinDetails} from '@smetka/domain/text';
import {
  getMaterialBilledKopecks,
  getMaterialCostKopecks,
  getSignedReceiptKopecks,
  isBilledMaterial,
} from '@smetka/domain/totals';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {memoizeByObject} from '../../memoize.js';
import {getListedRecords} from '../../redux/selectors/recordSelectors.js';
import {useFormat} from '../useFormat.js';
import {useProfitVisibility} from '../useProfitVisibility.js';
import {useSaveChanges} from '../useSaveChanges.js';

const sortNewestFirst = memoizeByObject(records =>
  sortBy(records, record => record.date + record.id).reverse(),
);

/** Returns the group's receipts or materials, newest first. */
export function listDatedRecords(group, table) {
  return sortNewestFirst(getListedRecords(group, table));
}

export function useReceiptRow(receipt) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormat();
  return {
    isRefund: receipt.kind === 'refund',
    title: t(`common.receiptKind.${receipt.kind}`),
    subtitle: joinDetails([formatDate(receipt.date), receipt.note]),
    amountText: formatAmount(getSignedReceiptKopecks(receipt)),
  };
}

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
