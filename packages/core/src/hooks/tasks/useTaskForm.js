import {TABLES} from '@smetka/domain/tables';
import {getTaskDueDate} from '@smetka/domain/taskDates';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getListedTasks} from '../../redux/selectors/taskSelectors.js';
import {taskSchema} from '../../forms/taskSchemas.js';
import {buildNewTaskChanges} from '../../taskChanges.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useEditorGroup} from '../useEditorGroup.js';
import {useRecordForm} from '../useRecordForm.js';
import {useTaskDueFields} from './useTaskDueFields.js';

const NEW_TASK = {...TABLES.tasks.defaults, title: ''};

function getFormValues(task, order) {
  return {
    title: task.title,
    dueKind: task.offset_days === null ? 'date' : 'offset',
    due: getTaskDueDate(task, order),
    dayCount: String(Math.abs(task.offset_days ?? 1)),
    isBeforeStart: task.offset_days < 0,
    done: task.done,
    is_client_visible: task.is_client_visible,
    // Tells a next task with the same title from a double tap, which the form ignores.
    addedCount: 0,
  };
}

/** The editor of a task. `saveAndAddNext` keeps it open for another new task. */
export function useTaskForm({orderId, taskId, onClose}) {
  const {t} = useTranslation();
  const group = useEditorGroup(orderId);
  const {order} = group;
  const task = getListedTasks(group).find(({id}) => id === taskId);
  const shouldStayOpenRef = useRef(false);
  const [addedTitle, setAddedTitle] = useState(null);

  const form = useRecordForm({
    table: 'tasks',
    record: task,
    schema: taskSchema,
    getFormValues: (values = NEW_TASK) => getFormValues(values, order),
    extendChanges: (change, fields) =>
      change.op === 'insert' ? buildNewTaskChanges(group, [fields]) : [change],
    onSaved: (_taskId, {title}) =>
      shouldStayOpenRef.current ? startNextTask(title) : onClose(),
  });
  const due = useTaskDueFields(form, {
    order,
    hasOffset: Number.isInteger(task?.offset_days),
  });
  const deleteRecord = useEditorDelete({
    table: 'tasks',
    orderId,
    form,
    onClose,
  });

  function startNextTask(savedTitle) {
    setAddedTitle(savedTitle);
    form.setFocus('title');
    form.reset(
      {
        ...getFormValues(NEW_TASK, order),
        addedCount: form.getValues('addedCount') + 1,
      },
      {keepFieldsRef: true},
    );
  }

  async function saveAndAddNext() {
    if (!shouldStayOpenRef.current) {
      shouldStayOpenRef.current = true;
      await form.submitForm();
      shouldStayOpenRef.current = false;
    }
  }

  // After a series of tasks, Save with a blank title means that the series is complete.
  const submitForm = () =>
    addedTitle !== null && form.getValues('title') === ''
      ? onClose()
      : form.submitForm();
  const deleteTask = () =>
    deleteRecord({title: t('common.deleteQuestion', {name: task.title})});

  return {
    form: {...form, submitForm},
    task,
    order,
    title: t(form.isNew ? 'tasks.newTitle' : 'tasks.single'),
    addedText: addedTitle && t('tasks.added', {title: addedTitle}),
    due,
    saveAndAddNext,
    deleteTask: task && deleteTask,
  };
}
