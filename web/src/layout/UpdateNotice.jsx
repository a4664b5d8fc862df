import {Anchor} from '@mantine/core';
import {RefreshCw} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../components/Notice';

const UpdateNotice = ({onUpdate}) => {
  const {t} = useTranslation();
  const updateButton = (
    <Anchor
      component="button"
      inherit
      c="inherit"
      underline="always"
      onClick={() => onUpdate()}>
      {t('web.update.action')}
    </Anchor>
  );
  return (
    <Notice tone="info" icon={RefreshCw} action={updateButton}>
      {t('web.update.message')}
    </Notice>
  );
};

export default UpdateNotice;
