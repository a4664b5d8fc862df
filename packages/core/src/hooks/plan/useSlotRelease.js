import {formatContact} from '@smetka/domain/contacts';
import {buildStatusFields, canArchiveClient} from '@smetka/domain/orderStatus';
import {hasFreeSlot} from '@smetka/domain/plan';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectOrderGroupsByClientId} from '../../redux/selectors/clientSelectors.js';
import {selectPlan} from '../../redux/selectors/planSelectors.js';
import {selectClientsById} from '../../redux/selectors/recordSelectors.js';
import {
  selectArchivableClients,
  selectCompletableOrders,
} from '../../redux/selectors/slotSelectors.js';
import {useFeedback} from '../useFeedback.js';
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

const getRecordName = record => record.title ?? record.name;

/** The released records no longer fit the plan after a downgrade, or once a resumed save has taken a slot. */
function canUndoUpdates(updates, {usage}) {
  const countUpdates = table =>
    updates.filter(update => update.table === table).length;
  return updates.every(
    ({table}) => usage[table] + countUpdates(table) <= FREE_LIMITS[table],
  );
}

/**
 * Frees a slot of the free plan by completing an order or archiving a client.
 * @param {'orders' | 'clients'} table
 * @param {() => unknown} onReleased Called once one more record fits the plan. Returns the promise of a resumed save.
 */
export function useSlotRelease(table, onReleased) {
  const {t} = useTranslation();
  const store = useStore();
  const {showMessage} = useFeedback();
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
  // An order for a new client would otherwise meet the client limit right after the order limit.
  const shouldArchiveClient =
    listedTable === 'orders' &&
    (table === 'clients' || usage.clients === FREE_LIMITS.clients);

  /** Archives the client of `order`, unless the client has another active order. */
  function buildClientUpdates(order) {
    const client = clientsById.get(order.client_id);
    const otherOrders = selectOrderGroupsByClientId(store.getState())
      .get(order.client_id)
      .map(group => group.order)
      .filter(({id}) => id !== order.id);
    return client && !client.archived && canArchiveClient(otherOrders)
      ? [createUpdate('clients', client, RELEASE_RULES.clients.fields)]
      : [];
  }

  function describeUpdates(updates) {
    const isSingle = updates.length === 1;
    const name = getRecordName(updates[0].record);
    if (listedTable === 'orders') {
      return isSingle
        ? t('plan.upsell.orders.released', {name})
        : t('plan.upsell.orders.releasedWithClient', {name});
    }
    return isSingle
      ? t('plan.upsell.clients.released', {name})
      : t('plan.upsell.clients.archivedAll');
  }

  async function releaseSlots(releasedRecords) {
    const updates = releasedRecords.flatMap(record => [
      createUpdate(listedTable, record, fields),
      ...(shouldArchiveClient ? buildClientUpdates(record) : []),
    ]);
    const isSaved = await saveChanges(updates);
    if (!isSaved || !hasFreeSlot(table, selectPlan(store.getState()))) {
      return;
    }
    await onReleased();
    const text = describeUpdates(updates);
    if (canUndoUpdates(updates, selectPlan(store.getState()))) {
      // A client has to leave the archive before its order reopens.
      showUndoMessage(text, ...updates.reverse());
    } else {
      showMessage({text});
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
    shouldArchiveClient && t('plan.upsell.orders.archiveHint'),
    remainingCount > 1 && t('plan.upsell.remaining', {count: remainingCount}),
  ];

  return {
    title: t(`plan.upsell.${listedTable}.listTitle`),
    hint: hints.filter(Boolean).join(' '),
    actionLabel: t(`plan.upsell.${listedTable}.action`),
    rows: records.slice(0, MAX_ROW_COUNT).map(record => ({
      record,
      title: getRecordName(record),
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
