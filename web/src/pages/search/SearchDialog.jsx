import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';

const SearchDialog = ({onClose}) => {
  const {t} = useTranslation();
  return <Dialog title={t('common.search')} onClose={onClose} />;
};

export default SearchDialog;
