import {useFormat} from '@smetka/core/hooks/useFormat';
import {getOrderTotals} from '@smetka/core/redux/selectors/orderTotals';
import {getLocalDate} from '@smetka/domain/dates';
import {canHaveDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {TextButton} from '~components/Common';

const isWorkAhead = ({order, visits}, today) =>
  order.start_date
    ? order.start_date > today
    : visits.some(visit => getLocalDate(visit.starts_at) > today);

/** Offers the status that the order's payments suggest, if any. */
const NextStatusButton = ({group, onChangeStatus}) => {
  const {t} = useTranslation();
  const {today} = useFormat();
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
  if (!isConfirmed || canHaveDebt(order)) {
    return null;
  }
  return isWorkAhead(group, today) ? (
    <TextButton
      icon={CalendarCheck}
      color="info"
      label={t('orders.actions.schedule')}
      onPress={() => onChangeStatus('scheduled')}
    />
  ) : (
    <TextButton
      icon={Play}
      color="info"
      label={t('orders.actions.start')}
      onPress={() => onChangeStatus('in_progress')}
    />
  );
};

export default NextStatusButton;
