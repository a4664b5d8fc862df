import {ORDER_STATUS_TONES} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {StatusBadge} from '~components/Common';

const OrderStatusBadge = ({status, ...badgeProps}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge
      label={t(`common.orderStatus.${status}`)}
      tone={ORDER_STATUS_TONES[status]}
      {...badgeProps}
    />
  );
};

export default OrderStatusBadge;
