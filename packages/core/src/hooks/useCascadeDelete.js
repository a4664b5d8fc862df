import {sumBy} from '@smetka/domain/collections';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {useTranslation} from 'react-i18next';
import {createDelete} from '../changes.js';
import {getOrderTotals} from '../redux/selectors/orderTotals.js';
import {isRejectedInsert} from '../redux/selectors/recordSelectors.js';
import {getDeleteQuestion} from './questions.js';
import {useFeedback} from './useFeedback.js';
import {useFormat} from './useFormat.js';
import {useSaveChanges} from './useSaveChanges.js';

const TEXT_KEYS_BY_TABLE = {
  orders: {
    title: 'orders.deletion.title',
    permanent: 'orders.deletion.permanent',
    restorable: 'orders.deletion.restorable',
    done: 'orders.deletion.done',
  },
  clients: {
    title: 'clients.deletion.title',
    permanent: 'clients.deletion.permanent',
    restorable: 'clients.deletion.restorable',
    done: 'clients.deletion.done',
  },
};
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
function listDeletedContents(groups, t, formatAmount) {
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

/**
 * Returns `deleteRecord()` for an order or a client. Its question lists what is deleted with `record`.
 * @param {object} options
 * @param {object[]} options.groups The order's own OrderGroup, or those of the client's orders.
 * @param {() => void} options.onLeave Closes the record's card.
 */
export function useCascadeDelete({table, record, groups, onLeave}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {confirmAction, showMessage} = useFeedback();
  const saveChanges = useSaveChanges();
  const textKeys = TEXT_KEYS_BY_TABLE[table];

  function describeDeletion() {
    const items = listDeletedContents(groups, t, formatAmount);
    if (table === 'clients' && groups.length > 0) {
      items.unshift(t('clients.summary.orderCount', {count: groups.length}));
    }
    // The server restores only what it has stored.
    const outcome = isRejectedInsert(record)
      ? t(textKeys.permanent)
      : t(textKeys.restorable, {dayCount: DELETION_RETENTION_DAYS});
    return items.length > 0
      ? `${t('orders.deletion.contents', {items: items.join(', ')})} ${outcome}`
      : outcome;
  }

  return async () => {
    const question = getDeleteQuestion(t, {
      title: t(textKeys.title),
      message: describeDeletion(),
    });
    if (!(await confirmAction(question))) {
      return;
    }
    onLeave();
    if (await saveChanges([createDelete(table, record)])) {
      showMessage({text: t(textKeys.done)});
    }
  };
}
