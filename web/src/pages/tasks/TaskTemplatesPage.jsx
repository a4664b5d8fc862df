import {Button, Group, List, SimpleGrid, Stack, Text} from '@mantine/core';
import {
  PREVIEW_STEP_COUNT,
  useTaskTemplates,
} from '@smetka/core/hooks/tasks/useTaskTemplates';
import {Eye, ListChecks, Pencil, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import PageHeader from '../../components/PageHeader';
import StatusBadge from '../../components/StatusBadge';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import {useEditor} from '../../hooks/useEditor';
import TaskTemplateModal from './TaskTemplateModal';

const TemplateCard = ({template, onOpen}) => {
  const {t} = useTranslation();
  const {name, steps} = template;
  const hiddenCount = steps.length - PREVIEW_STEP_COUNT;
  return (
    <Card isFlush>
      <ListRow
        icon={ListChecks}
        tone="warning"
        title={name}
        subtitle={t('tasks.templates.stepCount', {count: steps.length})}
        trailing={<Pencil size={16} color="var(--color-secondary-text)" />}
        onClick={onOpen}
      />
      <Stack gap="xs" px="md" pb="xs">
        <List type="ordered" spacing={4}>
          {steps.slice(0, PREVIEW_STEP_COUNT).map((step, index) => (
            <List.Item key={index}>{step}</List.Item>
          ))}
        </List>
        {hiddenCount > 0 && (
          <Text c="dimmed">
            {t('tasks.templates.moreSteps', {hiddenCount})}
          </Text>
        )}
        <Group gap="xs">
          {template.is_client_visible && (
            <StatusBadge
              tone="info"
              icon={Eye}
              label={t('tasks.visibility.visible')}
            />
          )}
          <SyncStatusLabel record={template} />
        </Group>
      </Stack>
    </Card>
  );
};

const TaskTemplatesPage = () => {
  const {t} = useTranslation();
  const {templates, isEmpty} = useTaskTemplates();
  const [editor, openEditor] = useEditor();
  const createTemplate = () => openEditor(TaskTemplateModal);
  return (
    <>
      <PageHeader
        title={t('tasks.templates.title')}
        subtitle={t('tasks.templates.subtitle')}
        actions={
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={createTemplate}>
            {t('tasks.templates.newTitle')}
          </Button>
        }
      />
      {isEmpty && (
        <Card>
          <EmptyPlaceholder
            icon={ListChecks}
            title={t('tasks.templates.emptyTitle')}
            message={t('tasks.templates.emptyMessage')}
            actionLabel={t('tasks.templates.create')}
            actionIcon={Plus}
            onAction={createTemplate}
          />
        </Card>
      )}
      <SimpleGrid cols={{base: 1, sm: 2, lg: 3}}>
        {templates.map(template => (
          <TemplateCard
            key={template.id}
            template={template}
            onOpen={() =>
              openEditor(TaskTemplateModal, {templateId: template.id})
            }
          />
        ))}
      </SimpleGrid>
      {editor}
    </>
  );
};

export default TaskTemplatesPage;
