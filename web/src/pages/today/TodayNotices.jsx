import {useUnsentText} from '@smetka/core/hooks/today/useUnsentText';
import {joinDetails} from '@smetka/domain/text';
import {BadgeCheck, CloudUpload} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';

/** Unsent entries, and the clients' approvals that the owner has yet to accept. */
const TodayNotices = ({approvalRows}) => {
  const {t} = useTranslation();
  const unsentText = useUnsentText();
  return (
    <>
      {unsentText && (
        <Notice tone="warning" icon={CloudUpload}>
          {unsentText}
        </Notice>
      )}
      {approvalRows.map(({id, group, client}) => (
        <Notice
          key={id}
          tone="success"
          icon={BadgeCheck}
          action={
            <NoticeButton
              component={Link}
              to={`/orders/${id}?section=documents`}>
              {t('orders.card.reviewApproval')}
            </NoticeButton>
          }>
          {t('today.approval')}:{' '}
          {joinDetails([client?.name, group.order.title])}
        </Notice>
      ))}
    </>
  );
};

export default TodayNotices;
