import {usePurchaseLink} from '@smetka/core/hooks/plan/usePurchaseLink';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {ActionButton} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';

const PurchaseButton = () => {
  const {label, openPurchasePage} = usePurchaseLink();
  const isNarrow = useIsNarrow();
  return (
    <ActionButton
      variant="accent"
      icon={isNarrow ? undefined : ExternalLink}
      label={label}
      onPress={openPurchasePage}
    />
  );
};

export default PurchaseButton;
