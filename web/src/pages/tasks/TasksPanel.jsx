import {Button, Group, Progress, Stack, Text} from '@mantine/core';
import {useTaskActions} from '@smetka/core/hooks/tasks/useTaskActions';
import {useTaskProgress} from '@smetka/core/hooks/tasks/useTaskProgress';
import {getListedTasks} from '@smetka/core/redux/selectors/taskSelectors';
import {BookmarkPlus, ListChecks, ListPlus} from 'lucide-react';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import QuickTaskForm from './QuickTaskForm';
import TaskList from './TaskList';
import TaskTemplateModal from './TaskTemplateModal';

const TaskProgress = ({tasks, onSaveAsTemplate}) => {
  const {t} = useTranslation();
  const {percent, progressText, visibilityText} = useTaskProgress(tasks);
  return (
    <Group px="md" py="xs" gap="0.5rem 1.5rem">
      <Stack gap={6} flex="1 1 15rem">
        <Group justify="space-between" gap="0 0.5rem">
          <Text fw={600}>{progressText}</Text>
          <Text size="sm" c="dimmed">
            {visibilityText}
          </Text>
        </Group>
        <Progress
          value={percent}
          size={6}
          color="var(--color-success-fill)"
          aria-label={progressText}
        />
      </Stack>
      <Button
        variant="default"
        size="sm"
        leftSection={<BookmarkPlus size={16} />}
        onClick={onSaveAsTemplate}>
        {t('tasks.templates.saveFromOrder')}
      </Button>
    </Group>
  );
};

const TasksPanel = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const tasks = getListedTasks(group);
  const openTemplateEditor = useCallback(
    props => onOpenEditor(TaskTemplateModal, props),
    [onOpenEditor],
  );
  const actions = useTaskActions(group.order.id, openTemplateEditor);
  return (
    <Card isFlush>
      {tasks.length > 0 ? (
        <>
          <TaskProgress
            tasks={tasks}
            onSaveAsTemplate={actions.saveAsTemplate}
          />
          <TaskList
            tasks={tasks}
            order={group.order}
            actions={actions}
            onOpenEditor={onOpenEditor}
          />
        </>
      ) : (
        <EmptyPlaceholder
          icon={ListChecks}
          title={t('tasks.empty.title')}
          message={t('tasks.empty.message')}
        />
      )}
      <Group px="md" py="xs" gap="xs" align="flex-start">
        <QuickTaskForm onAdd={actions.addTask} />
        <Button
          variant="default"
          leftSection={<ListPlus size={18} />}
          onClick={actions.addFromTemplate}>
          {t('tasks.templates.apply')}
        </Button>
      </Group>
    </Card>
  );
};

export default TasksPanel;
