import {
  ActionIcon,
  Box,
  Button,
  Divider,
  Group,
  Text,
  Title,
} from '@mantine/core';
import {Copy} from 'lucide-react';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

const TransferDetails = ({details, onCopy, onCopyAll}) => {
  const {t} = useTranslation();
  return (
    <div>
      <Title order={3} mb="xs">
        {t('billing.invoice.details')}
      </Title>
      {details.map(({label, value}) => (
        <Fragment key={label}>
          <Divider color="var(--color-border)" />
          <Group gap={0} py={4} wrap="nowrap">
            <Box flex={1} miw={0}>
              <Text size="sm" c="dimmed">
                {label}
              </Text>
              <Text fw={600}>{value}</Text>
            </Box>
            <ActionIcon
              variant="subtle"
              size={44}
              aria-label={t('billing.invoice.copy', {label})}
              onClick={() => onCopy(value)}>
              <Copy size={18} />
            </ActionIcon>
          </Group>
        </Fragment>
      ))}
      <Button
        fullWidth
        variant="default"
        mt="xs"
        leftSection={<Copy size={18} />}
        onClick={onCopyAll}>
        {t('billing.invoice.copyAll')}
      </Button>
    </div>
  );
};

export default TransferDetails;
