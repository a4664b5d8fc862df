import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';

const TaskTemplatesPage = () => {
  const {t} = useTranslation();
  return <PageHeader title={t('web.navigation.templates')} />;
};

export default TaskTemplatesPage;
