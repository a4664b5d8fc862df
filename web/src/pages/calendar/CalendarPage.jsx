import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const CalendarPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.calendar')} />;
};

export default CalendarPage;
