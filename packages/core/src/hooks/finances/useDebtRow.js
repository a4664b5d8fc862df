import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';

function describeDueDate(
  {dueDate, overdueDayCount, isDue},
  t,
  {today, formatDate},
) {
  if (overdueDayCount > 0) {
    return {
      label: t('finances.debtors.overdueDays', {count: overdueDayCount}),
      tone: 'danger',
    };
  }
  if (dueDate === today) {
    return {label: t('finances.debtors.dueToday'), tone: 'warning'};
  }
  return {
    label: dueDate
      ? t('finances.debtors.dueDate', {date: formatDate(dueDate)})
      : t('finances.debtors.noDueDate'),
    tone: isDue ? 'warning' : 'neutral',
  };
}

/** Returns the texts of a DebtRow. Its client can be absent, and then the order's title leads. */
export function useDebtRow({client, group: {order}, debt}) {
  const {t} = useTranslation();
  const format = useFormat();
  return {
    title: client?.name ?? order.title,
    subtitle: client && order.title,
    owedText: format.formatAmount(debt.owedKopecks),
    badge: describeDueDate(debt, t, format),
  };
}
