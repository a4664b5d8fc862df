import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {Archive, BadgeCheck, CircleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';

const OrderNotices = ({row, onOpenDocuments, onUnarchive}) => {
  const {t} = useTranslation();
  const {approvalText, failureText} = useOrderDetails(row);
  return (
    <>
      {failureText && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          action={
            <NoticeButton component={Link} to="/sync">
              {t('orders.card.resolveFailure')}
            </NoticeButton>
          }>
          {failureText}
        </Notice>
      )}
      {approvalText && (
        <Notice
          tone="success"
          icon={BadgeCheck}
          action={
            <NoticeButton onClick={onOpenDocuments}>
              {t('orders.card.reviewApproval')}
            </NoticeButton>
          }>
          {approvalText}
        </Notice>
      )}
      {row.group.order.archived && (
        <Notice
          icon={Archive}
          action={
            <NoticeButton onClick={onUnarchive}>
              {t('orders.actions.unarchive')}
            </NoticeButton>
          }>
          {t('orders.card.archived')}
        </Notice>
      )}
    </>
  );
};

export default OrderNotices;
