import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const OrdersPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.orders')} />;
};

export default OrdersPage;
