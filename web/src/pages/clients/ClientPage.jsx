import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const ClientPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.clients')} />;
};

export default ClientPage;
