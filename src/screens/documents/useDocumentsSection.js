import {useTranslation} from 'react-i18next';
import OrderDocuments from './OrderDocuments';

const ROWS = [{key: 'documents', type: 'documents'}];

const useDocumentsSection = group => {
  const {t} = useTranslation();
  return {
    key: 'documents',
    label: t('documents.title'),
    count: 0,
    rows: ROWS,
    renderRow: () => <OrderDocuments group={group} />,
  };
};

export default useDocumentsSection;
