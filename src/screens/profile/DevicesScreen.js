import {useDevices} from '@smetka/core/hooks/profile/useDevices';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  IconTile,
  ListCard,
  ListRow,
  LoadStateCard,
  TextButton,
  ThemedText,
} from '~components/Common';
import {Screen, ScreenHeader, ScreenScroll} from '~components/Layout';

const DevicesScreen = () => {
  const {t} = useTranslation();
  const {devices, errorCode, reloadData, revokeDevice} = useDevices();

  const renderDevice = device => (
    <ListRow
      key={device.id}
      leading={
        <IconTile
          icon={device.isBrowser ? Monitor : Smartphone}
          tone={device.isCurrent ? 'success' : 'neutral'}
        />
      }
      title={device.name}
      subtitle={device.activity}
      subtitleColor={device.isCurrent ? 'success' : 'secondaryText'}>
      {!device.isCurrent && (
        <TextButton
          color="danger"
          label={t('account.devices.revoke')}
          aria-label={`${t('account.devices.revoke')}: ${device.name}`}
          style={styles.revoke}
          onPress={() => revokeDevice(device)}
        />
      )}
    </ListRow>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('account.devices.title')}
        subtitle={t('account.devices.subtitle')}
        hasBackButton
      />
      <ScreenScroll canRefresh={false}>
        {devices ? (
          <ListCard>{devices.map(renderDevice)}</ListCard>
        ) : (
          <LoadStateCard errorCode={errorCode} onRetry={reloadData} />
        )}
        {devices?.length > 1 && (
          <ThemedText variant="caption" color="secondaryText" align="center">
            {t('account.devices.hint')}
          </ThemedText>
        )}
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  revoke: {alignSelf: 'flex-start', marginTop: -4, marginBottom: -10},
});

export default DevicesScreen;
