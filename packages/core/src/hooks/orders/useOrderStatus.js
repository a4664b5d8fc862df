import {buildStatusFields, isActiveOrder} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {buildClientUnarchiveChanges} from '../../orderChanges.js';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {getStatusOptions} from './useOrderList.js';

/** Changes an order's status, and moves it to and from the archive. */
export function useOrderStatus(
  {group, client},
  {onAddReceipt, onSetPaymentDue},
) {
  const {t} = useTranslation();
  const store = useStore();
  const {formatAmount} = useFormat();
  const {chooseOption, confirmAction, showMessage} = useFeedback();
  const saveChanges = useSaveChanges();
  const {order} = group;
  const {owedKopecks} = getOrderTotals(group);
  const amount = formatAmount(owedKopecks);

  function saveArchived(archived) {
    // `archived` is sent together with `status`, which can change while a message or question is open.
    const currentOrder =
      selectOrderGroup(store.getState(), order.id)?.order ?? order;
    return saveChanges([createUpdate('orders', currentOrder, {archived})]);
  }

  async function archiveOrder() {
    const isConfirmed =
      owedKopecks === 0 ||
      (await confirmAction({
        title: t('orders.archive.unpaidTitle'),
        message: t(
          order.status === 'cancelled'
            ? 'orders.archive.cancelledMessage'
            : 'orders.archive.unpaidMessage',
          {amount},
        ),
        confirmLabel: t('orders.actions.archive'),
      }));
    if (isConfirmed) {
      await saveArchived(true);
    }
  }

  async function offerNextStep() {
    if (owedKopecks === 0) {
      showMessage({
        text: t('orders.completion.done'),
        action: order.archived
          ? undefined
          : {label: t('orders.actions.archive'), onPress: archiveOrder},
      });
      return;
    }
    const choice = await chooseOption({
      title: t('orders.completion.done'),
      message: t('orders.completion.unpaid', {amount}),
      options: [
        {value: 'receipt', label: t('orders.receipts.record')},
        {value: 'paymentDue', label: t('orders.completion.setPaymentDue')},
        {value: 'later', label: t('orders.completion.later')},
      ],
    });
    if (choice === 'receipt') {
      onAddReceipt();
    } else if (choice === 'paymentDue') {
      onSetPaymentDue();
    }
  }

  async function changeStatus(status) {
    if (status === order.status) {
      return;
    }
    const fields = buildStatusFields(status);
    const isSaved = await saveChanges([
      ...(isActiveOrder(fields) ? buildClientUnarchiveChanges(client) : []),
      createUpdate('orders', order, fields),
    ]);
    if (isSaved && status === 'completed') {
      await offerNextStep();
    }
  }

  return {
    statusOptions: getStatusOptions(t).map(option => ({
      ...option,
      isSelected: option.value === order.status,
    })),
    changeStatus,
    archiveOrder,
    unarchiveOrder: () => saveArchived(false),
  };
}
