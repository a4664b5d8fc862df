import {formatContact} from '@smetka/domain/contacts';
import {buildStatusFields} from '@smetka/domain/orderStatus';
import {hasFreeSlot} from '@smetka/domain/plan';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectPlan} from '../../redux/selectors/planSelectors.js';
import {selectClientsById} from '../../redux/selectors/recordSelectors.js';
import {
  selectArchivableClients,
  selectCompletableOrders,
} from '../../redux/selectors/slotSelectors.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';
import {FREE_LIMITS} from './planFeatures.js';

// After a downgrade there can be thousands. The next ones appear as these are released.
const MAX_ROW_COUNT = 30;

const RELEASE_RULES = {
  orders: {
    selectRecords: selectCompletableOrders,
    fields: buildStatusFields('completed'),
  },
  clients: {selectRecords: selectArchivableClients, fields: {archived: true}},
};

/**
 * Frees a slot of the free plan by completing an order or archiving a client.
 * @param {'orders' | 'clients'} table
 * @param {() => void} onReleased Called once one more record fits the plan.
 */
export function useSlotRelease(table, onReleased) {
  const {t} = useTranslation();
  const store = useStore();
  const showUndoMessage = useUndoMessage();
  const saveChanges = useSaveChanges();
  // When every client has an active order, an order has to be completed first.
  const listedTable = useSelector(state =>
    RELEASE_RULES[table].selectRecords(state).length > 0 ? table : 'orders',
  );
  const {selectRecords, fields} = RELEASE_RULES[listedTable];
  const records = useSelector(selectRecords);
  const clientsById = useSelector(selectClientsById);
  const {usage} = useSelector(selectPlan);
  const remainingCount = usage[table] - FREE_LIMITS[table] + 1;

  async function releaseSlots(releasedRecords) {
    const updates = releasedRecords.map(record =>
      createUpdate(listedTable, record, fields),
    );
    const isSaved = await saveChanges(updates);
    if (isSaved && hasFreeSlot(table, selectPlan(store.getState()))) {
      onReleased();
      showUndoMessage(
        updates.length > 1
          ? t('plan.upsell.clients.archivedAll')
          : t(`plan.upsell.${table}.released`),
        ...updates,
      );
    }
  }

  const canReleaseAll =
    listedTable === 'clients' &&
    records.length > 1 &&
    records.length <= MAX_ROW_COUNT;
  const hints = [
    listedTable === table && records.length > 0
      ? t(`plan.upsell.${table}.listHint`)
      : t(`plan.upsell.${table}.empty`),
    remainingCount > 1 && t('plan.upsell.remaining', {count: remainingCount}),
  ];

  return {
    title: t(`plan.upsell.${listedTable}.listTitle`),
    hint: hints.filter(Boolean).join(' '),
    actionLabel: t(`plan.upsell.${listedTable}.action`),
    rows: records.slice(0, MAX_ROW_COUNT).map(record => ({
      record,
      title: record.title ?? record.name,
      subtitle: joinDetails([
        clientsById.get(record.client_id)?.name,
        record.phone && formatContact(record.phone),
        record.address,
      ]),
    })),
    releaseSlot: record => releaseSlots([record]),
    bulkAction: canReleaseAll && {
      label: t('plan.upsell.clients.archiveAll', {total: records.length}),
      onPress: () => releaseSlots(records),
    },
  };
}
