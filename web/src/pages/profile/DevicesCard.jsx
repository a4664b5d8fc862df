import {Box, Button, Divider, Group} from '@mantine/core';
import {useDevices} from '@smetka/core/hooks/profile/useDevices';
import {Monitor, Smartphone} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import LoadStateCard from '../../components/LoadStateCard';

const DevicesCard = () => {
  const {t} = useTranslation();
  const {devices, errorCode, reloadData, revokeDevice} = useDevices();
  const title = t('account.devices.title');

  if (!devices) {
    return (
      <LoadStateCard title={title} errorCode={errorCode} onRetry={reloadData} />
    );
  }
  return (
    <Card title={title} pb="xs">
      {devices.map((device, index) => (
        <Group key={device.id} gap={0} justify="flex-end">
          {index > 0 && <Divider w="100%" color="var(--color-border)" />}
          <Box flex="1 1 14rem" miw={0}>
            <ListRow
              icon={device.isBrowser ? Monitor : Smartphone}
              tone={device.isCurrent ? 'success' : 'neutral'}
              title={device.name}
              subtitle={device.activity}
            />
          </Box>
          {!device.isCurrent && (
            <Button
              variant="subtle"
              color="danger"
              px="xs"
              aria-label={`${t('account.devices.revoke')}: ${device.name}`}
              onClick={() => revokeDevice(device)}>
              {t('account.devices.revoke')}
            </Button>
          )}
        </Group>
      ))}
    </Card>
  );
};

export default DevicesCard;
