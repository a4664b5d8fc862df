import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const PriceListPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.priceList')} />;
};

export default PriceListPage;
