import {SearchX} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from './EmptyPlaceholder';

const NoResults = ({onReset}) => {
  const {t} = useTranslation();
  return (
    <EmptyPlaceholder
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      actionLabel={t('common.noResults.action')}
      onAction={onReset}
    />
  );
};

export default NoResults;
