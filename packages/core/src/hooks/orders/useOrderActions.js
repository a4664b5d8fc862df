import {canArchiveOrder} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {useCascadeDelete} from '../useCascadeDelete.js';
import {usePlan} from '../usePlan.js';
import {useOrderStatus} from './useOrderStatus.js';

/**
 * Returns the result of useOrderStatus, and the order's `menuItems`: `{value, label, onPress, isDestructive?}`.
 * @param {object} callbacks `onEdit`, `onCopy`, `onAddExpense`, `onAddReceipt` and `onSetPaymentDue` open an
 *   editor. `onLeave` closes the order.
 */
export function useOrderActions(row, callbacks) {
  const {t} = useTranslation();
  const {runWithOrderSlot, checkPro} = usePlan();
  const status = useOrderStatus(row, callbacks);
  const {order} = row.group;
  const deleteOrder = useCascadeDelete({
    table: 'orders',
    record: order,
    groups: [row.group],
    onLeave: callbacks.onLeave,
  });

  const menuItems = [
    {value: 'edit', label: t('common.edit'), onPress: callbacks.onEdit},
    {
      value: 'expense',
      label: t('finances.expenses.add'),
      onPress: () => checkPro() && callbacks.onAddExpense(),
    },
    {
      value: 'copy',
      label: t('orders.actions.copy'),
      onPress: () => runWithOrderSlot(callbacks.onCopy),
    },
    order.archived && {
      value: 'unarchive',
      label: t('orders.actions.unarchive'),
      onPress: status.unarchiveOrder,
    },
    !order.archived &&
      canArchiveOrder(order) && {
        value: 'archive',
        label: t('orders.actions.archive'),
        onPress: status.archiveOrder,
      },
    {
      value: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteOrder,
    },
  ].filter(Boolean);

  return {...status, menuItems};
}
