import {Button} from '@mantine/core';
import {useTranslation} from 'react-i18next';

const FillInButton = ({onClick}) => {
  const {t} = useTranslation();
  return (
    <Button variant="default" size="xs" onClick={onClick}>
      {t('documents.values.fillIn')}
    </Button>
  );
};

export default FillInButton;
