import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const ProPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.profile')} />;
};

export default ProPage;
