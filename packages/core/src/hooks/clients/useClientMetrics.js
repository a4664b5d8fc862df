import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';
import {useClientSummary} from './useClientSummary.js';

/** Returns the `{label, value, tone?, caption?}` of each figure on the client's card: none without orders. */
export function useClientMetrics(clientId) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {summary, totalText, orderCountText, balance} =
    useClientSummary(clientId);
  const {receivedKopecks, owedKopecks, dueKopecks} = summary;
  if (!balance) {
    return [];
  }
  return [
    {label: orderCountText, value: totalText},
    {label: t('orders.money.received'), value: formatAmount(receivedKopecks)},
    {
      label: t('orders.summary.owed'),
      value: formatAmount(owedKopecks),
      tone: dueKopecks > 0 ? 'danger' : undefined,
      caption:
        owedKopecks === 0 || (dueKopecks > 0 && dueKopecks < owedKopecks)
          ? balance.text
          : undefined,
    },
  ];
}
