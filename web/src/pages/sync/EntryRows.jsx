import {Box, Button, Group, Stack, Text} from '@mantine/core';
import {useEntryDescription} from '@smetka/core/hooks/sync/useEntryDescription';
import {useFailedEntry} from '@smetka/core/hooks/sync/useFailedEntry';
import {CircleAlert} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Notice from '../../components/Notice';

const EntryTexts = ({
  description: {title, subtitle, amount, details},
  detailLineCount,
}) => (
  <div>
    <Group gap="0 0.75rem" justify="space-between">
      <Text fw={600} flex="1 1 8rem" miw={0}>
        {title}
      </Text>
      {amount && <Text fw={600}>{amount}</Text>}
    </Group>
    <Text size="sm" c="dimmed">
      {subtitle}
    </Text>
    <Text size="sm" c="dimmed" lineClamp={detailLineCount}>
      {details}
    </Text>
  </div>
);

export const PendingEntryRow = memo(({entry}) => {
  const {t} = useTranslation();
  const description = useEntryDescription(entry);
  return (
    <Box py="xs">
      <EntryTexts description={description} detailLineCount={2} />
      {description.isBlocked && (
        <Text size="sm" c="warning">
          {t('sync.blocked')}
        </Text>
      )}
    </Box>
  );
});

function getButtonProps({isDestructive}, index) {
  if (isDestructive) {
    return {variant: 'subtle', color: 'danger'};
  }
  return index === 0 ? {} : {variant: 'default'};
}

export const FailedEntryRow = memo(({entry, ...callbacks}) => {
  const navigate = useNavigate();
  const {reason, hint, actions, ...description} = useFailedEntry(entry, {
    ...callbacks,
    onRestore: () => navigate('/deleted'),
  });
  return (
    <Stack gap="xs" py="sm">
      <EntryTexts description={description} />
      <Notice tone="danger" icon={CircleAlert}>
        {reason}
      </Notice>
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
      <Group gap="xs">
        {actions.map((action, index) => (
          <Button
            key={action.name}
            {...getButtonProps(action, index)}
            flex={{base: 'auto', xs: 'none'}}
            onClick={action.onPress}>
            {action.label}
          </Button>
        ))}
      </Group>
    </Stack>
  );
});
