import {countDaysBetween} from '@smetka/domain/dates';
import {getTaskDueDate} from '@smetka/domain/taskDates';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';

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
  const {showMessage} = useFeedback();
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

  const saveDone = done =>
    saveChanges([createUpdate('tasks', {...task, done: !done}, {done})]);

  async function toggleDone() {
    if ((await saveDone(!task.done)) && canUndo && !task.done) {
      showMessage({
        text: t('tasks.completed', {title: task.title}),
        action: {label: t('common.undo'), onPress: () => saveDone(false)},
      });
    }
  }

  return {dueText: getDueText(), isOverdue, toggleDone};
}
