// The tasks of the order card.
import {useNavigation} from '@react-navigation/native';
import {useTaskActions} from '@smetka/core/hooks/tasks/useTaskActions';
import {getListedTasks} from '@smetka/core/redux/selectors/taskSelectors';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyPlaceholder} from '~components/Common';
import buildRecordRows from '~components/Layout/buildRecordRows';
import OrderTaskRow from './OrderTaskRow';
import TaskProgressCard from './TaskProgressCard';

function buildRows(tasks) {
  const rows = buildRecordRows(tasks);
  return tasks.length > 0
    ? [
        {key: 'progress', type: 'progress'},
        ...rows,
        {key: 'template', type: 'template'},
      ]
    : rows;
}

const useTasksSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState(null);
  const {order} = group;
  const tasks = getListedTasks(group);
  const openTemplateEditor = useCallback(
    params => navigation.navigate('TaskTemplateEdit', params),
    [navigation],
  );
  const actions = useTaskActions(order.id, openTemplateEditor);

  const templateAction = {
    label: t('tasks.templates.apply'),
    icon: ListPlus,
    variant: 'secondary',
    onPress: actions.addFromTemplate,
  };
  const renderersByType = {
    progress: () => (
      <TaskProgressCard
        tasks={tasks}
        mode={mode}
        actions={actions}
        onModeChange={setMode}
      />
    ),
    record: ({record, isFirst, isLast}) => (
      <OrderTaskRow
        task={record}
        order={order}
        isFirst={isFirst}
        isLast={isLast}
        mode={mode}
        actions={actions}
      />
    ),
    template: () => <ActionButton isCompact {...templateAction} />,
    empty: () => (
      <EmptyPlaceholder
        icon={ListChecks}
        title={t('tasks.empty.title')}
        message={t('tasks.empty.message')}
        action={templateAction}
      />
    ),
  };

  return {
    key: 'tasks',
    label: t('tasks.title'),
    count: tasks.length,
    rows: isOpen ? buildRows(tasks) : [],
    renderRow: row => renderersByType[row.type](row),
    action: mode
      ? {label: t('common.done'), icon: Check, onPress: () => setMode(null)}
      : {
          label: t('tasks.single'),
          icon: Plus,
          onPress: () => navigation.navigate('TaskEdit', {orderId: order.id}),
        },
  };
};

export default useTasksSection;
