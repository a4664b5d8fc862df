import {getOrderTotals} from '@smetka/core/redux/selectors/orderTotals';
import {canHaveDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {TextButton} from '~components/Common';

/** Offers the status that the order's payments suggest, if any. */
const NextStatusButton = ({group, onChangeStatus}) => {
  const {t} = useTranslation();
  const {order} = group;
  const {totalKopecks, receivedKopecks, owedKopecks} = getOrderTotals(group);
  if (!isActiveOrder(order) || totalKopecks === 0) {
    return null;
  }
  if (owedKopecks === 0) {
    return (
      <TextButton
        icon={Check}
        color="success"
        label={t('orders.actions.complete')}
        onPress={() => onChangeStatus('completed')}
      />
    );
  }
  // The balance of a new order counts in no debt figure, even after an advance.
  const isConfirmed = receivedKopecks > 0 || Boolean(order.agreed_estimate);
  return isConfirmed && !canHaveDebt(order) ? (
    <TextButton
      icon={Play}
      color="info"
      label={t('orders.actions.start')}
      onPress={() => onChangeStatus('in_progress')}
    />
  ) : null;
};

export default NextStatusButton;
