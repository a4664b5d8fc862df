import {usePlan} from '@smetka/core/hooks/usePlan';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from './EmptyPlaceholder';

/** Renders `children` for Pro. A free account sees `title` and `message`, which say what Pro adds here. */
const ProGate = ({title, message, children}) => {
  const {t} = useTranslation();
  const {isPro, checkPro} = usePlan();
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
        onPress: checkPro,
      }}
    />
  );
};

export default ProGate;
