import {TriangleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from './EmptyPlaceholder';

/** Its action reloads the page, because a browser caches the failure of a chunk's import. */
const CrashPlaceholder = () => {
  const {t} = useTranslation();
  return (
    <EmptyPlaceholder
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actionLabel={t('common.crash.action')}
      onAction={() => window.location.reload()}
    />
  );
};

export default CrashPlaceholder;
