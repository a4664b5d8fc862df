import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from './EmptyPlaceholder';

const NoResultsPlaceholder = ({onReset}) => {
  const {t} = useTranslation();
  return (
    <EmptyPlaceholder
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={{
        label: t('common.noResults.action'),
        variant: 'secondary',
        onPress: onReset,
      }}
    />
  );
};

export default NoResultsPlaceholder;
