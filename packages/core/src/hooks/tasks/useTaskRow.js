import {countDaysBetween} from '@smetka/domain/dates';
import {getTaskDueDate} from '@smetka/domain/taskDates';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';

function formatOffset(t, offsetDays) {
  if (offsetDays === 0) {
    return t('tasks.due.onStart');
  }
  return t(offsetDays > 0 ? 'tasks.due.afterStart' : 'tasks.due.beforeStart', {
    count: Math.abs(offsetDays),
  });
}

/** Set `canUndo` in a list that drops a task once it is done. `dueText` is null for a task with no due date. */
export function useTaskRow(task, order, {canUndo}) {
  const {t} = useTranslation();
  const {today, formatRelativeDate} = useFormat();
  const showUndoMessage = useUndoMessage();
  const saveChanges = useSaveChanges();
  const dueDate = getTaskDueDate(task, order);
  const isOverdue = !task.done && dueDate !== null && dueDate < today;

  function getDueText() {
    if (isOverdue) {
      return t('tasks.due.overdue', {count: countDaysBetween(dueDate, today)});
    }
    if (dueDate) {
      return formatRelativeDate(dueDate);
    }
    return task.offset_days === null ? null : formatOffset(t, task.offset_days);
  }

  async function toggleDone() {
    const update = createUpdate('tasks', task, {done: !task.done});
    if ((await saveChanges([update])) && canUndo && !task.done) {
      showUndoMessage(t('tasks.completed', {title: task.title}), update);
    }
  }

  return {dueText: getDueText(), isOverdue, toggleDone};
}
