import {Center} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import Logo from '../../components/Logo';

const LoadingPage = () => {
  const {t} = useTranslation();
  return (
    <Center mih="100dvh" role="status" aria-label={t('common.loading')}>
      <Logo />
    </Center>
  );
};

export default LoadingPage;
