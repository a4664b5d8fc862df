import {sumBy} from '@smetka/domain/collections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {
  selectListedClients,
  selectListedOrderGroups,
} from '../../redux/selectors/recordSelectors.js';
import {signOut} from '../../redux/thunks/sessionThunks.js';
import {deleteAccount} from '../../services/accountService.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useErrorText} from '../useErrorText.js';
import {useFormat} from '../useFormat.js';
import {useProfile} from './useProfile.js';

/** States what deleting the account erases, and deletes it once the user has acknowledged that. */
export function useAccountDeletion() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatAmount} = useFormat();
  const {contact} = useProfile();
  const callService = useCallService();
  const getErrorText = useErrorText();
  const isPro = useSelector(selectIsPro);
  const clients = useSelector(selectListedClients);
  const groups = useSelector(selectListedOrderGroups);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  // Shown inside the dialog, which would cover a message from showMessage.
  const [error, setError] = useState(null);

  const [confirmDeletion, isDeleting] = useAsyncAction(() => {
    setError(null);
    return callService(deleteAccount).then(() => dispatch(signOut()), setError);
  });

  return {
    message: t('account.deletion.message', {contact}),
    warning: isPro ? t('account.deletion.proWarning') : null,
    totals: [
      {label: t('account.deletion.clients'), value: clients.length},
      {label: t('account.deletion.orders'), value: groups.length},
      {
        label: t('account.deletion.received'),
        value: formatAmount(
          sumBy(groups, group => getOrderTotals(group).receivedKopecks),
        ),
      },
      {
        label: t('account.deletion.photos'),
        value: sumBy(groups, group => group.photos.length),
      },
    ],
    errorText: error && getErrorText(error.code),
    isAcknowledged,
    setIsAcknowledged,
    confirmDeletion,
    isDeleting,
  };
}
