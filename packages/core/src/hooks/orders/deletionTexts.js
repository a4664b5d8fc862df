import {sumBy} from '@smetka/domain/collections';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';

const RECORD_GETTERS_BY_TEXT_KEY = {
  'orders.deletion.workLines': group => group.workLines,
  'orders.deletion.receipts': group => group.receipts,
  'orders.deletion.materials': group => group.materials,
  'orders.deletion.expenses': group => group.expenses,
  'orders.deletion.photos': group => group.photos,
  'orders.deletion.tasks': group => group.tasks,
  'orders.deletion.visits': group => group.visits,
  'orders.deletion.shareLinks': group =>
    group.shareLinks.filter(link => !link.revoked),
};

/** Returns a text for each kind of record that is deleted with the OrderGroups `groups`: "2 оплаты на 45 000 ₽". */
export function listDeletedContents(groups, t, formatAmount) {
  const amount = formatAmount(
    sumBy(groups, group => getOrderTotals(group).receivedKopecks),
  );
  return Object.entries(RECORD_GETTERS_BY_TEXT_KEY).flatMap(
    ([key, getRecords]) => {
      const count = sumBy(groups, group => getRecords(group).length);
      return count > 0 ? t(key, {count, amount}) : [];
    },
  );
}
