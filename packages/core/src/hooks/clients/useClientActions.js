import {canArchiveClient} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {buildClientUnarchiveChanges} from '../../orderChanges.js';
import {useCascadeDelete} from '../useCascadeDelete.js';
import {useFeedback} from '../useFeedback.js';
import {usePlan} from '../usePlan.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';

/**
 * The actions and `menuItems` of a client's card. The first argument is the result of useClient.
 * @param {object} callbacks `onEdit` and `onCreateOrder` open an editor. `onLeave` closes the card.
 */
export function useClientActions(
  {client, orderRows},
  {onEdit, onCreateOrder, onLeave},
) {
  const {t} = useTranslation();
  const {showMessage} = useFeedback();
  const {runWithOrderSlot} = usePlan();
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

  const deleteClient = useCascadeDelete({
    table: 'clients',
    record: client,
    groups: orderRows.map(row => row.group),
    onLeave,
  });

  return {
    createOrder: () => runWithOrderSlot(onCreateOrder),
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
