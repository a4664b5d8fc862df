import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {usePlan} from '@smetka/core/hooks/usePlan';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from './EmptyPlaceholder';

/** Renders `children` for Pro. A free account sees `title` and `message`, which say what Pro adds here. */
const ProGate = ({title, message, children}) => {
  const {t} = useTranslation();
  const {isPro} = usePlan();
  const {showProOffer} = useFeedback();
  if (isPro) {
    return children;
  }
  return (
    <EmptyPlaceholder
      icon={Crown}
      title={title}
      message={message}
      action={{
        label: t('common.aboutPro'),
        variant: 'accent',
        onPress: showProOffer,
      }}
    />
  );
};

export default ProGate;
