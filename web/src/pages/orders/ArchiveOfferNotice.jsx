import {useArchiveOffer} from '@smetka/core/hooks/orders/useArchiveOffer';
import {selectOrderRows} from '@smetka/core/redux/selectors/orderSelectors';
import {Archive} from 'lucide-react';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';

const ArchiveOfferNotice = memo(() => {
  const offer = useArchiveOffer(useSelector(selectOrderRows));
  return (
    offer && (
      <Notice
        icon={Archive}
        action={
          <NoticeButton onClick={offer.onPress}>
            {offer.actionLabel}
          </NoticeButton>
        }>
        {offer.text}
      </Notice>
    )
  );
});

export default ArchiveOfferNotice;
