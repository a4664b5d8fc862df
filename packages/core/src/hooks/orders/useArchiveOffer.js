import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {getBalanceKopecks} from '../../redux/selectors/orderTotals.js';
import {getVisitRows} from '../../redux/selectors/visitSelectors.js';
import {useCurrentTime} from '../useCurrentTime.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';

const MIN_ORDER_COUNT = 3;
// Bounds one save. The offer returns for the remaining orders.
const MAX_ORDER_COUNT = 200;

// An archived order gets no reminders, so one with a visit ahead stays.
const isFinished = (group, nowMs) =>
  group.order.status === 'completed' &&
  !group.order.archived &&
  getBalanceKopecks(group) === 0 &&
  getVisitRows(group).every(row => row.startMs <= nowMs);

/** Offers to archive the completed and paid orders among the OrderRows `rows`: `{text, actionLabel, onPress}`, or null. */
export function useArchiveOffer(rows) {
  const {t} = useTranslation();
  const nowMs = useCurrentTime();
  const saveChanges = useSaveChanges();
  const showUndoMessage = useUndoMessage();
  const finishedRows = useMemo(
    () => rows.filter(row => isFinished(row.group, nowMs)),
    [nowMs, rows],
  );

  async function archiveOrders() {
    const updates = finishedRows
      .slice(0, MAX_ORDER_COUNT)
      .map(({group}) => createUpdate('orders', group.order, {archived: true}));
    if (await saveChanges(updates)) {
      showUndoMessage(
        t('orders.archive.archivedCount', {total: updates.length}),
        ...updates,
      );
    }
  }

  return finishedRows.length < MIN_ORDER_COUNT
    ? null
    : {
        text: t('orders.archive.finishedCount', {total: finishedRows.length}),
        actionLabel: t('orders.archive.archiveFinished'),
        onPress: archiveOrders,
      };
}
