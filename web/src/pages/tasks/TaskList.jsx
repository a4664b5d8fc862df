// An order's tasks. A row moves by its handle, or by its menu for touch and screen readers.
import {ActionIcon} from '@mantine/core';
import {buildRowMenuItems} from '@smetka/core/hooks/tasks/rowMenuItems';
import {Eye, EyeOff, GripVertical} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import VirtualList from '../../components/VirtualList';
import ActionMenu from '../../components/ActionMenu';
import {useRowDrag} from '../../hooks/useRowDrag';
import TaskRow from './TaskRow';
import classes from './tasks.module.css';

const OrderTaskRow = memo(
  ({task, order, isFirst, isLast, actions, onOpenEditor}) => {
    const {t} = useTranslation();
    const isVisible = task.is_client_visible;
    const getMenuItems = () =>
      buildRowMenuItems(t, {
        isFirst,
        isLast,
        onMove: offset => actions.moveTask(task.id, offset),
        onDelete: () => actions.deleteTask(task),
      });
    return (
      <TaskRow
        task={task}
        order={order}
        onOpenEditor={onOpenEditor}
        actions={
          <>
            <ActionIcon
              role="switch"
              aria-checked={isVisible}
              aria-label={t('tasks.visibility.toggle', {title: task.title})}
              title={t(
                isVisible
                  ? 'tasks.visibility.visible'
                  : 'tasks.visibility.hidden',
              )}
              variant={isVisible ? 'light' : 'subtle'}
              color={isVisible ? 'info' : 'neutral'}
              onClick={() => actions.toggleVisibility(task)}>
              {isVisible ? <Eye size={18} /> : <EyeOff size={18} />}
            </ActionIcon>
            <ActionMenu
              size="lg"
              label={t('common.actionsFor', {name: task.title})}
              getItems={getMenuItems}
            />
            <span draggable aria-hidden className={classes.handle}>
              <GripVertical size={16} />
            </span>
          </>
        }
      />
    );
  },
);

const TaskList = ({tasks, order, actions, onOpenEditor}) => {
  const {t} = useTranslation();
  const rows = tasks.map(task => ({
    id: task.id,
    key: task.id,
    type: 'line',
    task,
  }));
  const {getDragProps} = useRowDrag(rows, {dropLine: actions.dropTask});
  return (
    <VirtualList
      label={t('tasks.title')}
      rows={rows}
      renderRow={row => (
        <div className={classes.item} {...getDragProps(row)}>
          <OrderTaskRow
            task={row.task}
            order={order}
            isFirst={row === rows[0]}
            isLast={row === rows.at(-1)}
            actions={actions}
            onOpenEditor={onOpenEditor}
          />
        </div>
      )}
    />
  );
};

export default TaskList;
