import {joinDetails} from '@smetka/domain/text';
import {getSignedReceiptKopecks} from '@smetka/domain/totals';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';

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
