import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const DebtorsPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.finances')} />;
};

export default DebtorsPage;
