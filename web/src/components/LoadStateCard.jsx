import {Center, Loader} from '@mantine/core';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {CloudOff} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from './Card';
import EmptyPlaceholder from './EmptyPlaceholder';

/** The placeholder for data that useServerData has not loaded: a spinner, or `errorCode` with a retry. */
const LoadStateCard = ({title, errorCode, onRetry}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  return (
    <Card title={title}>
      {errorCode ? (
        <EmptyPlaceholder
          icon={CloudOff}
          tone="neutral"
          title={getErrorText(errorCode)}
          message={t('account.needsServer')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      ) : (
        <Center py="xl">
          <Loader role="progressbar" aria-label={t('common.loading')} />
        </Center>
      )}
    </Card>
  );
};

export default LoadStateCard;
