import {addDays} from '@smetka/domain/dates';
import {getTaskDueDate} from '@smetka/domain/taskDates';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {taskDueSchema} from '../../forms/taskSchemas.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';

/** The due date part of the task form. After a downgrade, a task with `hasOffset` keeps an editable offset. */
export function useTaskDueFields(form, {order, hasOffset}) {
  const {t} = useTranslation();
  const {today, formatDate} = useFormat();
  const {isPro, checkPro} = usePlan();
  const [dueKind, due, dayCount, isBeforeStart] = useWatch({
    control: form.control,
    name: ['dueKind', 'due', 'dayCount', 'isBeforeStart'],
  });

  const isOffsetLocked = !isPro && !hasOffset;

  function getOffsetHint() {
    if (order.start_date === null) {
      return t('tasks.due.noStartHint');
    }
    const {data} = taskDueSchema.safeParse({
      dueKind: 'offset',
      dayCount,
      isBeforeStart,
    });
    return (
      data &&
      t('tasks.due.offsetHint', {date: formatDate(getTaskDueDate(data, order))})
    );
  }

  return {
    kind: dueKind,
    isOffsetLocked,
    kindOptions: [
      {value: 'date', label: t('tasks.due.byDate')},
      {
        value: 'offset',
        label: t(
          isOffsetLocked ? 'tasks.due.byOffsetLocked' : 'tasks.due.byOffset',
        ),
      },
    ],
    changeKind(kind) {
      if (kind === 'date' || hasOffset || checkPro()) {
        form.setField('dueKind', kind);
      }
    },
    date: due,
    dateOptions: [
      {value: today, label: t('common.today')},
      {value: addDays(today, 1), label: t('common.tomorrow')},
      {value: addDays(today, 7), label: t('tasks.due.inWeek')},
    ],
    toggleDate: date => form.setField('due', date === due ? null : date),
    directionOptions: [
      {value: false, label: t('tasks.due.after')},
      {value: true, label: t('tasks.due.before')},
    ],
    offsetHint: getOffsetHint(),
  };
}
