import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const OrderPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.orders')} />;
};

export default OrderPage;
