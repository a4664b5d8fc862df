import {useTranslation} from 'react-i18next';
import NoticeButton from '../../components/NoticeButton';

const FillInButton = ({onClick}) => {
  const {t} = useTranslation();
  return (
    <NoticeButton onClick={onClick}>
      {t('documents.values.fillIn')}
    </NoticeButton>
  );
};

export default FillInButton;
