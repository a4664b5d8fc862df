import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const ExpensesPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.finances')} />;
};

export default ExpensesPage;
