import {Box, Checkbox, Text} from '@mantine/core';
import {useTaskRow} from '@smetka/core/hooks/tasks/useTaskRow';
import {memo} from 'react';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import TaskModal from './TaskModal';
import classes from './tasks.module.css';

/** A task with its checkbox. Clicking its text opens the editor through `onOpenEditor` of useEditor. */
const TaskRow = ({task, order, isOrderShown, actions, onOpenEditor}) => {
  const {dueText, isOverdue, toggleDone} = useTaskRow(task, order, {
    canUndo: isOrderShown,
  });
  return (
    <div data-testid="task-row" className={classes.task}>
      <label className={classes.checkbox}>
        <Checkbox
          size="md"
          aria-label={task.title}
          checked={task.done}
          onChange={toggleDone}
        />
      </label>
      <Box flex={1} miw={0}>
        <ListRow
          title={
            <Text span inherit c={task.done ? 'dimmed' : undefined}>
              {task.title}
            </Text>
          }
          subtitle={
            dueText && (
              <>
                <Text span inherit c={isOverdue ? 'danger' : undefined}>
                  {dueText}
                </Text>
                {isOrderShown && ` · ${order.title}`}
              </>
            )
          }
          trailing={
            !task.failed_entry && <SyncStatusLabel record={task} isCompact />
          }
          actions={actions}
          onClick={() =>
            onOpenEditor(TaskModal, {
              orderId: order.id,
              taskId: task.id,
              isOrderShown,
            })
          }>
          {task.failed_entry && <SyncStatusLabel record={task} />}
        </ListRow>
      </Box>
    </div>
  );
};

export default memo(TaskRow);
