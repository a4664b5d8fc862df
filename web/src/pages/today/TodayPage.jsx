import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const TodayPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.today')} />;
};

export default TodayPage;
