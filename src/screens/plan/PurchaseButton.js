import {usePurchaseLink} from '@smetka/core/hooks/plan/usePurchaseLink';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {ActionButton} from '~components/Common';

const PurchaseButton = () => {
  const {label, openPurchasePage} = usePurchaseLink();
  return (
    <ActionButton
      variant="accent"
      icon={ExternalLink}
      label={label}
      onPress={openPurchasePage}
    />
  );
};

export default PurchaseButton;
