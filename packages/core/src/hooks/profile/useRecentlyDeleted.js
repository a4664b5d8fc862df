import {getLocalDate} from '@smetka/domain/dates';
import {joinDetails} from '@smetka/domain/text';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectFailedEntries} from '../../redux/selectors/outboxSelectors.js';
import {
  requestSync,
  retryFailedEntry,
} from '../../redux/thunks/outboxThunks.js';
import {listDeletions, restoreDeletion} from '../../services/accountService.js';
import {isRejectedAsDeleted} from '../sync/entryActions.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useServerData} from '../useServerData.js';

/**
 * The deleted orders and clients that can be restored. `deletions` is undefined until they load.
 * @param {(table: 'orders' | 'clients', recordId: string) => void} onOpen Opens a restored record.
 */
export function useRecentlyDeleted(onOpen) {
  const {t} = useTranslation();
  const {dispatch, getState} = useStore();
  const {formatAmount, formatDate} = useFormat();
  const {showMessage} = useFeedback();
  const callService = useCallService();
  const [restoredId, setRestoredId] = useState(null);
  // A delete that is still in the outbox is not in the server's list.
  const loadDeletions = useCallback(
    api => dispatch(requestSync()).then(() => listDeletions(api)),
    [dispatch],
  );
  const {data, errorCode, reloadData} = useServerData(loadDeletions);

  const [restoreRecord, isRestoring] = useAsyncAction(
    async ({id, table, record_id}) => {
      setRestoredId(id);
      // The server must know about a slot that the user has just freed.
      await dispatch(requestSync());
      try {
        await callService(restoreDeletion, id);
      } catch (error) {
        if (error.code !== 'record_not_found') {
          throw error;
        }
        showMessage({text: t('account.deleted.unavailable')});
        await reloadData();
        return;
      }
      for (const entry of selectFailedEntries(getState()).filter(
        isRejectedAsDeleted,
      )) {
        await dispatch(retryFailedEntry(entry.id));
      }
      await reloadData();
      showMessage({
        text: t(`account.deleted.restored.${table}`),
        action: {
          label: t('account.deleted.open'),
          onPress: () => onOpen(table, record_id),
        },
      });
    },
  );

  function describeDeletion(deletion) {
    const isOrder = deletion.table === 'orders';
    const identityTexts = isOrder
      ? [
          t('account.deleted.order', {number: deletion.order_number}),
          deletion.client_name,
        ]
      : [
          t('account.deleted.client'),
          deletion.order_count > 0 &&
            t('account.deleted.orderCount', {count: deletion.order_count}),
        ];
    const receivedText =
      deletion.received_kopecks !== 0 &&
      t('account.deleted.received', {
        amount: formatAmount(deletion.received_kopecks),
      });
    return {
      title: deletion.title,
      subtitle: joinDetails([...identityTexts, receivedText]),
      note: joinDetails([
        t('account.deleted.expiry', {
          date: formatDate(getLocalDate(deletion.expires_at)),
        }),
        isOrder &&
          deletion.is_client_deleted &&
          t('account.deleted.withClient'),
      ]),
    };
  }

  return {
    deletions: data?.deletions,
    errorCode,
    reloadData,
    describeDeletion,
    restoreRecord,
    restoringId: isRestoring ? restoredId : null,
  };
}
