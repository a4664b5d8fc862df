import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {canArchiveClient} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {createDelete, createUpdate} from '../../changes.js';
import {buildClientUnarchiveChanges} from '../../orderChanges.js';
import {isRejectedInsert} from '../../redux/selectors/recordSelectors.js';
import {listDeletedContents} from '../orders/deletionTexts.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';

function describeDeletion(client, groups, t, formatAmount) {
  const items = [
    t('clients.summary.orderCount', {count: groups.length}),
    ...listDeletedContents(groups, t, formatAmount),
  ];
  return [
    groups.length > 0 &&
      t('orders.deletion.contents', {items: items.join(', ')}),
    // The server restores only what it has stored.
    isRejectedInsert(client)
      ? t('clients.deletion.permanent')
      : t('clients.deletion.restorable', {dayCount: DELETION_RETENTION_DAYS}),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * The actions and `menuItems` of a client's card. The first argument is the result of useClient.
 * @param {object} callbacks `onEdit` and `onCreateOrder` open an editor. `onLeave` closes the card.
 */
export function useClientActions(
  {client, orderRows},
  {onEdit, onCreateOrder, onLeave},
) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {confirmAction, showMessage} = useFeedback();
  const {checkOrderSlot} = usePlan();
  const saveChanges = useSaveChanges();
  const showUndoMessage = useUndoMessage();

  async function archiveClient() {
    if (!canArchiveClient(orderRows.map(row => row.group.order))) {
      showMessage({text: t('clients.archive.refused'), isError: true});
      return;
    }
    const update = createUpdate('clients', client, {archived: true});
    if (await saveChanges([update])) {
      showUndoMessage(t('clients.archive.done'), update);
    }
  }

  const unarchiveClient = () =>
    saveChanges(buildClientUnarchiveChanges(client));

  async function deleteClient() {
    const groups = orderRows.map(row => row.group);
    const isConfirmed = await confirmAction({
      title: t('clients.deletion.title'),
      message: describeDeletion(client, groups, t, formatAmount),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onLeave();
    if (await saveChanges([createDelete('clients', client)])) {
      showMessage({text: t('clients.deletion.done')});
    }
  }

  return {
    createOrder: () => checkOrderSlot() && onCreateOrder(),
    unarchiveClient,
    menuItems: [
      {value: 'edit', label: t('common.edit'), onPress: onEdit},
      client.archived
        ? {
            value: 'unarchive',
            label: t('orders.actions.unarchive'),
            onPress: unarchiveClient,
          }
        : {
            value: 'archive',
            label: t('orders.actions.archive'),
            onPress: archiveClient,
          },
      {
        value: 'delete',
        label: t('common.delete'),
        isDestructive: true,
        onPress: deleteClient,
      },
    ],
  };
}
