import {Button, Stack, Text, Title} from '@mantine/core';
import IconTile from './IconTile';

const EmptyPlaceholder = ({
  icon,
  tone = 'warning',
  title,
  message,
  actionLabel,
  actionIcon: ActionIcon,
  onAction,
  children,
}) => (
  <Stack
    align="center"
    gap="md"
    maw={440}
    mx="auto"
    px="xs"
    py="xl"
    ta="center">
    <IconTile icon={icon} tone={tone} size={80} isRound />
    <Stack gap={6} maw="100%" style={{textWrap: 'balance'}}>
      <Title order={2} textWrap="balance">
        {title}
      </Title>
      {message && <Text c="dimmed">{message}</Text>}
    </Stack>
    {actionLabel && onAction && (
      <Button
        leftSection={ActionIcon && <ActionIcon size={18} />}
        onClick={() => onAction()}>
        {actionLabel}
      </Button>
    )}
    {children}
  </Stack>
);

export default EmptyPlaceholder;
