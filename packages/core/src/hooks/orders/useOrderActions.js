import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {canArchiveOrder} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {createDelete} from '../../changes.js';
import {isRejectedInsert} from '../../redux/selectors/recordSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {listDeletedContents} from './deletionTexts.js';
import {useOrderStatus} from './useOrderStatus.js';

function describeDeletion(group, t, formatAmount) {
  const items = listDeletedContents([group], t, formatAmount);
  return [
    items.length > 0 &&
      t('orders.deletion.contents', {items: items.join(', ')}),
    // The server restores only what it has stored.
    isRejectedInsert(group.order)
      ? t('orders.deletion.permanent')
      : t('orders.deletion.restorable', {dayCount: DELETION_RETENTION_DAYS}),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns the result of useOrderStatus, and the order's `menuItems`: `{key, label, onPress, isDestructive?}`.
 * @param {object} callbacks `onEdit`, `onCopy`, `onAddExpense`, `onAddReceipt` and `onSetPaymentDue` open an
 *   editor. `onLeave` closes the order.
 */
export function useOrderActions(row, callbacks) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {confirmAction, showMessage} = useFeedback();
  const {checkOrderSlot, checkPro} = usePlan();
  const saveChanges = useSaveChanges();
  const status = useOrderStatus(row, callbacks);
  const {order} = row.group;

  async function deleteOrder() {
    const isConfirmed = await confirmAction({
      title: t('orders.deletion.title'),
      message: describeDeletion(row.group, t, formatAmount),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    callbacks.onLeave();
    if (await saveChanges([createDelete('orders', order)])) {
      showMessage({text: t('orders.deletion.done')});
    }
  }

  const menuItems = [
    {key: 'edit', label: t('common.edit'), onPress: callbacks.onEdit},
    {
      key: 'expense',
      label: t('orders.actions.addExpense'),
      onPress: () => checkPro() && callbacks.onAddExpense(),
    },
    {
      key: 'copy',
      label: t('orders.actions.copy'),
      onPress: () => checkOrderSlot() && callbacks.onCopy(),
    },
    order.archived && {
      key: 'unarchive',
      label: t('orders.actions.unarchive'),
      onPress: status.unarchiveOrder,
    },
    !order.archived &&
      canArchiveOrder(order) && {
        key: 'archive',
        label: t('orders.actions.archive'),
        onPress: status.archiveOrder,
      },
    {
      key: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteOrder,
    },
  ].filter(Boolean);

  return {...status, menuItems};
}
