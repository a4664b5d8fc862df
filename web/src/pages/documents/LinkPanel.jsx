import {Button, Group, Stack, Text, Title} from '@mantine/core';
import {listVisibilityItems} from '@smetka/core/hooks/documents/linkItems';
import {Eye} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import StatusBadge from '../../components/StatusBadge';
import classes from './documents.module.css';

/** What a link of `kind` shows a client, followed by its controls in `children`. */
const LinkPanel = ({
  group,
  kind,
  badge,
  description,
  onOpenSection,
  children,
}) => {
  const {t} = useTranslation();
  const visibilityItems =
    kind === 'report' ? listVisibilityItems(group, t) : [];
  return (
    <Stack
      gap="xs"
      p="md"
      data-testid={`${kind}-link`}
      className={classes.outlined}>
      <Group justify="space-between" gap={6}>
        <Title order={3}>{t(`documents.links.kinds.${kind}`)}</Title>
        {badge && <StatusBadge {...badge} />}
      </Group>
      <Text size="sm" c="dimmed">
        {description}
      </Text>
      {visibilityItems.length > 0 && (
        <Group gap={4} ml={-8}>
          {visibilityItems.map(({section, label}) => (
            <Button
              key={section}
              variant="subtle"
              size="compact-sm"
              leftSection={<Eye size={16} />}
              onClick={() => onOpenSection(section)}>
              {label}
            </Button>
          ))}
        </Group>
      )}
      {children}
    </Stack>
  );
};

export default LinkPanel;
