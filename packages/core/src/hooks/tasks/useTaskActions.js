import {
  insertLines,
  moveLineByOffset,
  moveLineToTarget,
} from '@smetka/domain/estimateLayout';
import {getTaskDueDate} from '@smetka/domain/taskDates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createDelete, createUpdate} from '../../changes.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {
  getListedTasks,
  selectSortedTaskTemplates,
} from '../../redux/selectors/taskSelectors.js';
import {
  buildNewTaskChanges,
  buildTaskChanges,
  buildTemplateChanges,
} from '../../taskChanges.js';
import {useFeedback} from '../useFeedback.js';
import {useQueuedSave} from '../useQueuedSave.js';

const NEW_TEMPLATE_VALUE = 'new';

/** Actions on the tasks of an order. They keep their identity while `onOpenTemplateEditor(parameters)` does. */
export function useTaskActions(orderId, onOpenTemplateEditor) {
  const {t} = useTranslation();
  const store = useStore();
  const {chooseOption, showMessage} = useFeedback();
  const enqueueSave = useQueuedSave(orderId);

  return useMemo(() => {
    const arrangeTasks = getNextTasks =>
      enqueueSave(group => buildTaskChanges(group, getNextTasks));
    const offerUndo = (text, onPress) =>
      showMessage({text, action: {label: t('common.undo'), onPress}});

    async function deleteTask(task) {
      let index;
      let restoredTask;
      const errorCode = await enqueueSave((group, state) => {
        // Undo is an insert, in which the free plan allows no offset.
        restoredTask = selectIsPro(state)
          ? task
          : {
              ...task,
              due: getTaskDueDate(task, group.order),
              offset_days: null,
            };
        index = getListedTasks(group).findIndex(({id}) => id === task.id);
        return [createDelete('tasks', task)];
      });
      if (!errorCode) {
        offerUndo(t('common.deleted', {name: task.title}), () =>
          arrangeTasks(tasks => insertLines(tasks, [restoredTask], index)),
        );
      }
    }

    async function applyTemplate(template) {
      let changes;
      const errorCode = await enqueueSave(group => {
        changes = buildTemplateChanges(group, template);
        return changes;
      });
      if (!errorCode) {
        offerUndo(
          t('tasks.templates.applied', {count: template.steps.length}),
          () =>
            enqueueSave(() =>
              changes
                .filter(({op}) => op === 'insert')
                .map(({record}) => createDelete('tasks', record)),
            ),
        );
      }
    }

    async function addFromTemplate() {
      const templates = selectSortedTaskTemplates(store.getState());
      const templateId = await chooseOption({
        title: t('tasks.templates.apply'),
        message:
          templates.length === 0
            ? t('tasks.templates.emptyMessage')
            : undefined,
        options: [
          ...templates.map(({id, name, steps, is_client_visible}) => ({
            value: id,
            label: name,
            description: [
              t('tasks.templates.stepCount', {count: steps.length}),
              t(
                is_client_visible
                  ? 'tasks.visibility.visible'
                  : 'tasks.visibility.hidden',
              ),
            ].join(' · '),
          })),
          {value: NEW_TEMPLATE_VALUE, label: t('tasks.templates.create')},
        ],
      });
      if (templateId === NEW_TEMPLATE_VALUE) {
        onOpenTemplateEditor({});
      } else if (templateId) {
        await applyTemplate(templates.find(({id}) => id === templateId));
      }
    }

    return {
      /** Resolves with an error code, or null. */
      addTask: title =>
        enqueueSave(group => buildNewTaskChanges(group, [{title}])),
      moveTask: (taskId, offset) =>
        arrangeTasks(tasks => moveLineByOffset(tasks, taskId, offset)),
      dropTask: (taskId, target) =>
        arrangeTasks(tasks => moveLineToTarget(tasks, taskId, target)),
      toggleVisibility: task =>
        enqueueSave(() => [
          createUpdate('tasks', task, {
            is_client_visible: !task.is_client_visible,
          }),
        ]),
      deleteTask,
      addFromTemplate,
      saveAsTemplate: () => onOpenTemplateEditor({orderId}),
    };
  }, [
    chooseOption,
    enqueueSave,
    onOpenTemplateEditor,
    orderId,
    showMessage,
    store,
    t,
  ]);
}
