import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const SyncPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.profile')} />;
};

export default SyncPage;
