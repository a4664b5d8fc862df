// Registers the service worker, which precaches the app, and offers a new version when one is ready.
import {Anchor} from '@mantine/core';
import {RefreshCw} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useRegisterSW} from 'virtual:pwa-register/react';
import Notice from '../components/Notice';

const UpdateNotice = () => {
  const {t} = useTranslation();
  const {
    needRefresh: [hasUpdate],
    updateServiceWorker,
  } = useRegisterSW();
  if (!hasUpdate) {
    return null;
  }
  const updateButton = (
    <Anchor
      component="button"
      inherit
      c="inherit"
      underline="always"
      onClick={() => updateServiceWorker()}>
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
