import {useArchiveOffer} from '@smetka/core/hooks/orders/useArchiveOffer';
import Archive from 'lucide-react-native/icons/archive';
import {Notice} from '~components/Common';

const ArchiveOffer = ({rows}) => {
  const offer = useArchiveOffer(rows);
  return offer && <Notice icon={Archive} tone="info" {...offer} />;
};

export default ArchiveOffer;
