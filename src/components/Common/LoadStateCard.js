import {useErrorText} from '@smetka/core/hooks/useErrorText';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import useTheme from '~theme/useTheme';
import Card from './Card';
import EmptyPlaceholder from './EmptyPlaceholder';

/** The placeholder for data that useServerData has not loaded: a spinner, or `errorCode` with a retry. */
const LoadStateCard = ({errorCode, onRetry}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const getErrorText = useErrorText();
  return errorCode ? (
    <EmptyPlaceholder
      icon={CloudOff}
      tone="neutral"
      title={getErrorText(errorCode)}
      message={t('account.needsServer')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  ) : (
    <Card>
      <ActivityIndicator
        size="large"
        color={colors.secondaryText}
        aria-label={t('common.loading')}
      />
    </Card>
  );
};

export default LoadStateCard;
